use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor, types::Json};
use uuid::Uuid;

use super::{Booking, BookingStatus, CancellationReason, ChecklistItem, Student};
use crate::{
    error::{ApiResult, ErrorCode},
    input::{DeviceId, TimeZone},
    payments::Payment,
    slots::SlotKind,
    state::AppState,
};

pub async fn get_booking(state: &AppState, booking_id: Uuid) -> ApiResult<Booking> {
    Ok(get_bookings(state, &[booking_id]).await?.pop().ok_or(ErrorCode::NotFound)?)
}

/// In the order of `booking_ids`.
pub async fn get_bookings(state: &AppState, booking_ids: &[Uuid]) -> sqlx::Result<Vec<Booking>> {
    select_bookings(&state.pool, booking_ids, state.clock.now()).await
}

/// Locks the booking, and with it its payment, and then reads both.
pub async fn lock_booking(connection: &mut PgConnection, booking_id: Uuid, now: DateTime<Utc>) -> ApiResult<Booking> {
    sqlx::query!("SELECT FROM bookings WHERE id = $1 FOR UPDATE", booking_id).execute(&mut *connection).await?;
    Ok(select_bookings(connection, &[booking_id], now).await?.pop().ok_or(ErrorCode::NotFound)?)
}

pub async fn lock_device_bookings(
    connection: &mut PgConnection,
    device_id: DeviceId,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<Booking>> {
    let booking_ids = sqlx::query_scalar!("SELECT id FROM bookings WHERE device_id = $1 FOR UPDATE", device_id.0)
        .fetch_all(&mut *connection)
        .await?;
    select_bookings(connection, &booking_ids, now).await
}

pub(super) async fn list_device_bookings(state: &AppState, device_id: DeviceId) -> sqlx::Result<Vec<Booking>> {
    let booking_ids =
        sqlx::query_scalar!("SELECT id FROM bookings WHERE device_id = $1 ORDER BY starts_at, created_at", device_id.0)
            .fetch_all(&state.pool)
            .await?;
    get_bookings(state, &booking_ids).await
}

/// Fails with `NotFound` for another device's booking, as for one that does not exist.
pub(super) async fn check_owner(state: &AppState, device_id: DeviceId, booking_id: Uuid) -> ApiResult<()> {
    sqlx::query_scalar!("SELECT id FROM bookings WHERE id = $1 AND device_id = $2", booking_id, device_id.0)
        .fetch_optional(&state.pool)
        .await?
        .ok_or(ErrorCode::NotFound)?;
    Ok(())
}

pub(super) async fn get_booking_by_token(state: &AppState, access_token: Uuid) -> ApiResult<Booking> {
    let booking_id = sqlx::query_scalar!("SELECT id FROM bookings WHERE access_token = $1", access_token)
        .fetch_optional(&state.pool)
        .await?;
    get_booking(state, booking_id.ok_or(ErrorCode::NotFound)?).await
}

async fn select_bookings(
    executor: impl PgExecutor<'_>,
    booking_ids: &[Uuid],
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<Booking>> {
    sqlx::query!(
        r#"SELECT id, slot_id, kind AS "kind: SlotKind", status AS "status: BookingStatus", starts_at, revision,
            time_zone AS "time_zone: TimeZone", meeting_url, checklist AS "checklist: Json<Vec<ChecklistItem>>",
            cancellation_reason AS "cancellation_reason: CancellationReason", created_at, confirmed_at,
            (SELECT to_jsonb(student) FROM (SELECT name, email, goals, device_id, access_token) AS student
                WHERE device_id IS NOT NULL) AS "student: Json<Student>",
            (SELECT to_jsonb(payments) FROM payments WHERE booking_id = bookings.id) AS "payment: Json<Payment>"
        FROM bookings
        WHERE id = ANY($1)
        ORDER BY array_position($1, id)"#,
        booking_ids,
    )
    .map(|row| Booking {
        id: row.id,
        slot_id: row.slot_id,
        kind: row.kind,
        status: match row.status {
            BookingStatus::Confirmed if row.starts_at + row.kind.duration() <= now => BookingStatus::Completed,
            status => status,
        },
        starts_at: row.starts_at,
        student: row.student.map(|Json(student)| student),
        time_zone: row.time_zone,
        meeting_url: row.meeting_url,
        checklist: row.checklist.0,
        payment: row.payment.map(|Json(payment)| payment),
        cancellation_reason: row.cancellation_reason,
        created_at: row.created_at,
        confirmed_at: row.confirmed_at,
        revision: row.revision,
    })
    .fetch_all(executor)
    .await
}
