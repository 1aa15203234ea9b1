use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{CheckoutStatus, Payment, PaymentMethod, PaymentStatus, request_refund};
use crate::{
    bookings::{self, Booking, BookingStatus, CancellationReason},
    error::{ApiResult, ErrorCode},
    state::AppState,
};

/// Records that the money arrived. That confirms the booking or, if it was cancelled meanwhile, makes a refund due.
pub async fn mark_paid(state: &AppState, booking_id: Uuid) -> ApiResult<()> {
    apply_status(state, booking_id, CheckoutStatus::Approved { approved_at: state.clock.now() }).await
}

/// Cancels an unpaid booking. Fails with `PaymentStatusChanged` if it was paid meanwhile.
pub async fn mark_declined(state: &AppState, booking_id: Uuid) -> ApiResult<()> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let booking = bookings::lock_booking(&mut transaction, booking_id, now).await?;
    let payment = booking.payment.as_ref().ok_or(ErrorCode::NotFound)?;
    if !matches!(payment.status, PaymentStatus::Pending | PaymentStatus::Declined) {
        return Err(ErrorCode::PaymentStatusChanged.into());
    }
    // The student can still complete a checkout, so it stays pending and the poll job refunds an approval.
    if payment.method == PaymentMethod::Manual {
        set_payment_status(&mut transaction, &booking, PaymentStatus::Declined).await?;
    }
    bookings::cancel_booking(&mut transaction, &booking, CancellationReason::PaymentDeclined, now).await?;
    Ok(transaction.commit().await?)
}

/// Applying the same status again changes nothing.
pub(super) async fn apply_status(state: &AppState, booking_id: Uuid, status: CheckoutStatus) -> ApiResult<()> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let booking = bookings::lock_booking(&mut transaction, booking_id, now).await?;
    let payment = booking.payment.as_ref().ok_or(ErrorCode::NotFound)?;

    match (payment.status, status) {
        (PaymentStatus::Pending | PaymentStatus::Declined, CheckoutStatus::Approved { approved_at }) => {
            record_approval(&mut transaction, &booking, payment, approved_at, now).await?;
        }
        (PaymentStatus::Pending, CheckoutStatus::Declined) => {
            set_payment_status(&mut transaction, &booking, PaymentStatus::Declined).await?;
            bookings::cancel_booking(&mut transaction, &booking, CancellationReason::PaymentDeclined, now).await?;
        }
        (PaymentStatus::Pending, CheckoutStatus::Pending) if now >= payment.deadline_at => {
            bookings::cancel_booking(&mut transaction, &booking, CancellationReason::PaymentTimeout, now).await?;
        }
        _ => {}
    }
    Ok(transaction.commit().await?)
}

pub(super) async fn set_payment_status(
    connection: &mut PgConnection,
    booking: &Booking,
    status: PaymentStatus,
) -> sqlx::Result<()> {
    sqlx::query!("UPDATE payments SET status = $2 WHERE booking_id = $1", booking.id, status as PaymentStatus)
        .execute(&mut *connection)
        .await?;
    bookings::notify_student(connection, booking).await
}

async fn record_approval(
    connection: &mut PgConnection,
    booking: &Booking,
    payment: &Payment,
    approved_at: DateTime<Utc>,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    set_payment_status(connection, booking, PaymentStatus::Succeeded).await?;
    // After an outage, a timely approval may be seen past the deadline. It counts unless the session has begun.
    let is_in_time = approved_at < payment.deadline_at && now < booking.starts_at;
    if booking.status == BookingStatus::Cancelled {
        request_refund(connection, booking.id, now).await
    } else if is_in_time {
        bookings::confirm_booking(connection, booking, now).await
    } else {
        bookings::cancel_booking(connection, booking, CancellationReason::PaymentTimeout, now).await
    }
}
