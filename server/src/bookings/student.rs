//! The student's changes to a booking. The caller has checked the device id or the access token.

use chrono::TimeDelta;
use uuid::Uuid;

use super::{
    BookingEvent, BookingStatus, CancellationReason, cancel_booking, lock_booking, transitions::announce_event,
};
use crate::{
    database::begin_device_transaction,
    error::{ApiError, ApiResult, ErrorCode},
    input::DeviceId,
    rate_limit::{self, RateLimit},
    slots,
    state::AppState,
};

/// Succeeds for a booking that is already cancelled, so a retry is safe.
pub(super) async fn cancel_as_student(state: &AppState, booking_id: Uuid) -> ApiResult<()> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let booking = lock_booking(&mut transaction, booking_id, now).await?;
    if booking.status != BookingStatus::Cancelled && !booking.can_student_cancel(now) {
        return Err(ErrorCode::CancellationWindowClosed.into());
    }
    cancel_booking(&mut transaction, &booking, CancellationReason::Student, now).await?;
    Ok(transaction.commit().await?)
}

/// Moves the booking to a slot that the device holds. Succeeds if it is already there, so a retry is safe.
pub(super) async fn reschedule_booking(
    state: &AppState,
    device_id: DeviceId,
    booking_id: Uuid,
    slot_id: Uuid,
) -> ApiResult<()> {
    let now = state.clock.now();
    let mut transaction = begin_device_transaction(&state.pool, device_id).await?;
    slots::lock_slots(&mut transaction, device_id, slot_id).await?;
    let booking = lock_booking(&mut transaction, booking_id, now).await?;
    if matches!(booking.status, BookingStatus::PendingPayment | BookingStatus::Cancelled) {
        return Err(ErrorCode::BookingNotConfirmed.into());
    }
    if booking.slot_id == slot_id {
        return Ok(());
    }
    if now >= booking.change_deadline_at() {
        return Err(ErrorCode::CancellationWindowClosed.into());
    }
    let slot = slots::consume_hold(&mut transaction, device_id, slot_id, now).await?;
    if slot.kind != booking.kind {
        return Err(ApiError::invalid_input("slotId", "Choose a time for the same kind of session."));
    }
    // Each move sends e-mail to an unverified address.
    let limit = RateLimit {
        name: "reschedules per booking",
        subject: booking_id.to_string(),
        max_request_count: state.config.rate_limits.daily_forms_per_email,
        window: TimeDelta::days(1),
    };
    rate_limit::count_request(state, &mut *transaction, limit).await?;

    sqlx::query!("UPDATE bookings SET slot_id = $2, starts_at = $3 WHERE id = $1", booking_id, slot.id, slot.starts_at)
        .execute(&mut *transaction)
        .await?;
    announce_event(&mut transaction, &booking, BookingEvent::Rescheduled, now).await?;
    Ok(transaction.commit().await?)
}

pub(super) async fn update_checklist_item(
    state: &AppState,
    booking_id: Uuid,
    item_index: u8,
    is_done: bool,
) -> ApiResult<()> {
    sqlx::query_scalar!(
        "UPDATE bookings SET checklist = jsonb_set(checklist, ARRAY[$2::integer::text, 'done'], to_jsonb($3::boolean))
        WHERE id = $1 AND $2 < jsonb_array_length(checklist)
        RETURNING id",
        booking_id,
        i32::from(item_index),
        is_done,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or(ErrorCode::NotFound)?;
    Ok(())
}
