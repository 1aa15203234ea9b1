use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{PaymentStatus, RefundStatus, gateway::call_with_timeout, settlement::set_payment_status};
use crate::{
    bookings::{self, BookingEvent},
    error::{ApiResult, ErrorCode},
    jobs::{Job, enqueue_job},
    mail::{BookingNotice, Email},
    state::AppState,
};

/// Does nothing unless the booking's payment has succeeded, so a payment is refunded at most once.
pub async fn request_refund(connection: &mut PgConnection, booking_id: Uuid, now: DateTime<Utc>) -> ApiResult<()> {
    let result = sqlx::query!(
        "UPDATE payments SET status = 'refund_pending' WHERE booking_id = $1 AND status = 'succeeded'",
        booking_id,
    )
    .execute(&mut *connection)
    .await?;
    if result.rows_affected() > 0 {
        enqueue_job(connection, Job::RefundPayment { booking_id }, now).await?;
    }
    Ok(())
}

/// The job that asks the gateway for a refund that is due.
pub async fn refund_payment(state: &AppState, booking_id: Uuid) -> ApiResult<()> {
    let booking = bookings::get_booking(state, booking_id).await?;
    let Some(payment) = booking.payment.filter(|payment| payment.status == PaymentStatus::RefundPending) else {
        return Ok(());
    };
    match call_with_timeout(state.gateway.refund_payment(payment.id)).await? {
        RefundStatus::Refunded => mark_refunded(state, booking_id).await,
        RefundStatus::AwaitingEditor => Ok(()),
    }
}

/// Records that a refund was made and tells the student. Fails with `PaymentStatusChanged` if none was due.
pub async fn mark_refunded(state: &AppState, booking_id: Uuid) -> ApiResult<()> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let booking = bookings::lock_booking(&mut transaction, booking_id, now).await?;
    match booking.payment_status() {
        Some(PaymentStatus::RefundPending) => {}
        Some(PaymentStatus::Refunded) => return Ok(()),
        _ => return Err(ErrorCode::PaymentStatusChanged.into()),
    }
    set_payment_status(&mut transaction, &booking, PaymentStatus::Refunded).await?;
    let notice = BookingNotice { booking_id, revision: booking.revision, event: BookingEvent::Refunded };
    enqueue_job(&mut transaction, Job::SendEmail(Email::BookingToStudent(notice)), now).await?;
    Ok(transaction.commit().await?)
}
