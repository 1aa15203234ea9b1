//! State changes that the student, the editor and payments share. The caller holds the booking's lock.

use chrono::{DateTime, TimeDelta, Utc};
use sqlx::PgConnection;

use super::{Booking, BookingEvent, BookingStatus, CancellationReason};
use crate::{
    error::ApiResult,
    events::{self, Change},
    jobs::{Job, enqueue_job},
    mail::{BookingNotice, Email},
    payments::{self, PaymentMethod},
};

const REMINDER_LEAD_TIME: TimeDelta = TimeDelta::days(1);

pub async fn confirm_booking(connection: &mut PgConnection, booking: &Booking, now: DateTime<Utc>) -> ApiResult<()> {
    sqlx::query!("UPDATE bookings SET status = 'confirmed', confirmed_at = $2 WHERE id = $1", booking.id, now)
        .execute(&mut *connection)
        .await?;
    announce_event(connection, booking, BookingEvent::Confirmed, now).await
}

/// Frees the slot and refunds a payment that succeeded. It does nothing to a cancelled booking.
pub async fn cancel_booking(
    connection: &mut PgConnection,
    booking: &Booking,
    reason: CancellationReason,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    if booking.status == BookingStatus::Cancelled {
        return Ok(());
    }
    sqlx::query!(
        "UPDATE bookings SET status = 'cancelled', cancellation_reason = $2 WHERE id = $1",
        booking.id,
        reason as CancellationReason,
    )
    .execute(&mut *connection)
    .await?;
    payments::request_refund(connection, booking.id, now).await?;
    events::notify_change(&mut *connection, Change::Slots).await?;

    // No e-mail announces a checkout, so none announces that it was abandoned.
    let is_checkout = booking.payment.as_ref().is_some_and(|payment| payment.method == PaymentMethod::Checkout);
    if is_checkout && booking.status == BookingStatus::PendingPayment {
        return Ok(notify_student(connection, booking).await?);
    }
    announce_event(connection, booking, BookingEvent::Cancelled, now).await
}

/// Tells the student and the artist about a change that the transaction has made.
///
/// The new revision supersedes the booking's unsent e-mail, including its reminder, which is scheduled again.
pub(super) async fn announce_event(
    connection: &mut PgConnection,
    booking: &Booking,
    event: BookingEvent,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let updated = sqlx::query!(
        r#"UPDATE bookings SET revision = revision + 1 WHERE id = $1
        RETURNING revision, starts_at, status AS "status: BookingStatus""#,
        booking.id,
    )
    .fetch_one(&mut *connection)
    .await?;

    let notice = BookingNotice { booking_id: booking.id, revision: updated.revision, event };
    enqueue_job(connection, Job::SendEmail(Email::BookingToStudent(notice)), now).await?;
    enqueue_job(connection, Job::SendEmail(Email::BookingToArtist(notice)), now).await?;

    let reminder_at = updated.starts_at - REMINDER_LEAD_TIME;
    if updated.status == BookingStatus::Confirmed && reminder_at > now {
        let reminder = BookingNotice { event: BookingEvent::ReminderDue, ..notice };
        enqueue_job(connection, Job::SendEmail(Email::BookingToStudent(reminder)), reminder_at).await?;
    }
    Ok(notify_student(connection, booking).await?)
}

/// Sends a `bookings` event to the student's device.
pub async fn notify_student(connection: &mut PgConnection, booking: &Booking) -> sqlx::Result<()> {
    match &booking.student {
        Some(student) => events::notify_change(connection, Change::Bookings(student.device_id)).await,
        None => Ok(()),
    }
}
