use chrono::{DateTime, TimeDelta, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{HOLD_DURATION, LEAD_TIME, Slot, SlotKind};
use crate::{
    database::begin_device_transaction,
    error::{ApiResult, ErrorCode},
    events::{self, Change},
    extract::ClientIp,
    input::DeviceId,
    jobs::{Job, enqueue_job},
    rate_limit::{self, RateLimit},
    state::AppState,
};

/// The open slots of the year after `from`, and the one that `device_id` holds.
pub(super) async fn list_open_slots(
    state: &AppState,
    device_id: Option<DeviceId>,
    from: Option<DateTime<Utc>>,
) -> sqlx::Result<Vec<Slot>> {
    let now = state.clock.now();
    let earliest_start = from.unwrap_or(now).max(now + LEAD_TIME);
    // Fetching through the pool would pass every row through one more stream.
    let mut connection = state.pool.acquire().await?;
    sqlx::query_file_as!(Slot, "src/slots/list_open_slots.sql", earliest_start, now, device_id.map(|id| id.0))
        .fetch_all(&mut *connection)
        .await
}

/// Holds the slot in place of the device's previous one, which a refusal leaves held.
pub(super) async fn hold_slot(
    state: &AppState,
    client_ip: ClientIp,
    device_id: DeviceId,
    slot_id: Uuid,
) -> ApiResult<Slot> {
    let limit = RateLimit {
        name: "holds per IP address",
        subject: rate_limit::get_ip_subject(client_ip),
        max_request_count: state.config.rate_limits.hourly_holds_per_ip,
        window: TimeDelta::hours(1),
    };
    rate_limit::count_request(state, &state.pool, limit).await?;

    let mut transaction = begin_device_transaction(&state.pool, device_id).await?;
    lock_slots(&mut transaction, device_id, slot_id).await?;
    clear_hold(&mut transaction, device_id, None).await?;

    let now = state.clock.now();
    let slot = sqlx::query_as!(
        Slot,
        r#"UPDATE slots SET hold_device_id = $2, hold_expires_at = $3
        WHERE id = $1 AND withdrawn_at IS NULL AND day_off IS NULL AND starts_at >= $4
            AND (hold_device_id IS NULL OR hold_expires_at <= $5)
            AND NOT EXISTS (SELECT FROM bookings WHERE slot_id = $1 AND status <> 'cancelled')
        RETURNING id, kind AS "kind: SlotKind", starts_at, hold_expires_at"#,
        slot_id,
        device_id.0,
        now + HOLD_DURATION,
        now + LEAD_TIME,
        now,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(ErrorCode::SlotUnavailable)?;

    enqueue_job(&mut transaction, Job::Notify(Change::Slots), now + HOLD_DURATION).await?;
    events::notify_change(&mut *transaction, Change::Slots).await?;
    transaction.commit().await?;
    Ok(slot)
}

pub(super) async fn release_hold(state: &AppState, device_id: DeviceId, slot_id: Uuid) -> sqlx::Result<()> {
    let mut transaction = begin_device_transaction(&state.pool, device_id).await?;
    clear_hold(&mut transaction, device_id, Some(slot_id)).await?;
    transaction.commit().await
}

/// Ends the device's hold so that the same transaction can book the slot, which stays locked until it commits.
pub async fn consume_hold(
    connection: &mut PgConnection,
    device_id: DeviceId,
    slot_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<Slot> {
    lock_slots(connection, device_id, slot_id).await?;
    let slot = sqlx::query_as!(
        Slot,
        r#"SELECT id, kind AS "kind: SlotKind", starts_at, hold_expires_at FROM slots
        WHERE id = $1 AND withdrawn_at IS NULL AND day_off IS NULL
            AND (hold_device_id IS NULL OR hold_expires_at <= $2 OR hold_device_id = $3)
            AND NOT EXISTS (SELECT FROM bookings WHERE slot_id = $1 AND status <> 'cancelled')"#,
        slot_id,
        now,
        device_id.0,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or(ErrorCode::SlotUnavailable)?;

    if slot.hold_expires_at.is_none_or(|expires_at| expires_at <= now) {
        return Err(ErrorCode::HoldExpired.into());
    }
    clear_hold(connection, device_id, Some(slot_id)).await?;
    Ok(slot)
}

/// Clears the device's hold: any, or only one on `slot_id`.
pub async fn clear_hold(connection: &mut PgConnection, device_id: DeviceId, slot_id: Option<Uuid>) -> sqlx::Result<()> {
    let result = sqlx::query!(
        "UPDATE slots SET hold_device_id = NULL, hold_expires_at = NULL
        WHERE hold_device_id = $1 AND (id = $2 OR $2 IS NULL)",
        device_id.0,
        slot_id,
    )
    .execute(&mut *connection)
    .await?;
    if result.rows_affected() > 0 {
        events::notify_change(connection, Change::Slots).await?;
    }
    Ok(())
}

/// An expired hold has no effect; this only stops storing its device id.
pub async fn clear_expired_holds(state: &AppState) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE slots SET hold_device_id = NULL, hold_expires_at = NULL
        WHERE id IN (
            SELECT id FROM slots WHERE hold_device_id IS NOT NULL AND hold_expires_at <= $1
            FOR NO KEY UPDATE SKIP LOCKED
        )",
        state.clock.now(),
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}

/// Locks `slot_id` and the slot that the device holds.
///
/// This must be a statement of its own. A statement that waits for a row lock keeps its earlier snapshot of other
/// tables, so it would miss the booking that the lock's holder committed.
pub async fn lock_slots(connection: &mut PgConnection, device_id: DeviceId, slot_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "SELECT FROM slots WHERE id = $1 OR hold_device_id = $2 ORDER BY id FOR NO KEY UPDATE",
        slot_id,
        device_id.0
    )
    .execute(connection)
    .await?;
    Ok(())
}
