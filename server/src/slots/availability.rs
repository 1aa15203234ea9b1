//! The editor's transactions on slots. Dates and times are in the artist's time zone.

use chrono::{DateTime, TimeDelta, Utc};
use jiff::{ToSpan, civil};
use sqlx::{PgConnection, PgTransaction};
use uuid::Uuid;

use super::{SlotKind, list_days_off};
use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    events::{self, Change},
    offers::get_settings,
    state::AppState,
};

const MAX_WEEK_COUNT: usize = 52;
/// One for every 15 minutes of a day.
const MAX_START_TIME_COUNT: usize = 96;
const MAX_TIME_UNTIL_START: TimeDelta = TimeDelta::days(2 * 366);

pub struct WeeklySlots {
    pub kind: SlotKind,
    pub weekdays: Vec<civil::Weekday>,
    pub start_times: Vec<civil::Time>,
    pub first_date: civil::Date,
    pub week_count: usize,
}

#[derive(Debug, PartialEq, Eq)]
pub struct CreatedSlots {
    pub created_count: usize,
    /// Times that are past, over two years ahead, on a day off, or overlap another slot.
    pub skipped_count: usize,
}

impl WeeklySlots {
    fn validate(&self) -> ApiResult<()> {
        if self.weekdays.is_empty() {
            return Err(ApiError::invalid_input("weekdays", "Choose at least one day."));
        }
        if !(1..=MAX_START_TIME_COUNT).contains(&self.start_times.len()) {
            return Err(ApiError::invalid_input("start_times", format!("Enter 1 to {MAX_START_TIME_COUNT} times.")));
        }
        if !(1..=MAX_WEEK_COUNT).contains(&self.week_count) {
            return Err(ApiError::invalid_input("week_count", format!("Enter 1 to {MAX_WEEK_COUNT} weeks.")));
        }
        Ok(())
    }

    fn list_local_starts(&self) -> Vec<civil::DateTime> {
        let dates = self.first_date.series(1.day()).take(self.week_count * 7);
        dates
            .filter(|date| self.weekdays.contains(&date.weekday()))
            .flat_map(|date| self.start_times.iter().map(move |time| date.to_datetime(*time)))
            .collect()
    }
}

/// Each slot keeps its wall-clock time when the artist's clocks change.
pub async fn create_weekly_slots(state: &AppState, schedule: WeeklySlots) -> ApiResult<CreatedSlots> {
    schedule.validate()?;
    let mut transaction = begin_calendar_transaction(state).await?;
    let time_zone = get_settings(&mut *transaction).await?.time_zone;
    let days_off = list_days_off(&mut *transaction).await?;

    let local_starts = schedule.list_local_starts();
    let starts: Vec<DateTime<Utc>> = local_starts
        .iter()
        .filter(|local_start| !days_off.contains(&local_start.date()))
        .filter_map(|local_start| time_zone.to_utc(*local_start))
        .filter(|starts_at| is_schedulable(*starts_at, state.clock.now()))
        .collect();
    let created_count = insert_slots(&mut transaction, schedule.kind, &starts).await?.len();
    transaction.commit().await?;
    Ok(CreatedSlots { created_count, skipped_count: local_starts.len() - created_count })
}

/// Creates one slot, also on a day off. Fails with `SlotOverlaps`.
pub async fn create_slot(state: &AppState, kind: SlotKind, local_start: civil::DateTime) -> ApiResult<Uuid> {
    let mut transaction = begin_calendar_transaction(state).await?;
    let time_zone = get_settings(&mut *transaction).await?.time_zone;
    let starts_at = time_zone
        .to_utc(local_start)
        .filter(|starts_at| is_schedulable(*starts_at, state.clock.now()))
        .ok_or_else(|| ApiError::invalid_input("date", "Choose a time in the next two years."))?;
    let slot_id = insert_slots(&mut transaction, kind, &[starts_at]).await?.pop().ok_or(ErrorCode::SlotOverlaps)?;
    transaction.commit().await?;
    Ok(slot_id)
}

/// Withdraws an open or held slot. Fails with `SlotBooked`.
pub async fn withdraw_slot(state: &AppState, slot_id: Uuid) -> ApiResult<()> {
    let mut transaction = begin_calendar_transaction(state).await?;
    sqlx::query_scalar!("SELECT id FROM slots WHERE id = $1 FOR NO KEY UPDATE", slot_id)
        .fetch_optional(&mut *transaction)
        .await?
        .ok_or(ErrorCode::NotFound)?;
    if withdraw_unbooked_slots(&mut transaction, &[slot_id], state.clock.now()).await? == 0 {
        return Err(ErrorCode::SlotBooked.into());
    }
    Ok(transaction.commit().await?)
}

/// Serializes changes to the calendar: concurrent inserts of overlapping slots would deadlock.
pub(super) async fn begin_calendar_transaction(state: &AppState) -> sqlx::Result<PgTransaction<'static>> {
    let mut transaction = state.pool.begin().await?;
    sqlx::query!("SELECT FROM pg_advisory_xact_lock(hashtextextended('calendar', 0))")
        .execute(&mut *transaction)
        .await?;
    Ok(transaction)
}

/// The caller must have locked the slots in an earlier statement. Returns the number withdrawn.
pub(super) async fn withdraw_unbooked_slots(
    connection: &mut PgConnection,
    slot_ids: &[Uuid],
    now: DateTime<Utc>,
) -> sqlx::Result<usize> {
    let withdrawn_ids = sqlx::query_scalar!(
        "UPDATE slots SET withdrawn_at = $2, hold_device_id = NULL, hold_expires_at = NULL
        WHERE id = ANY($1) AND NOT EXISTS (SELECT FROM bookings WHERE slot_id = slots.id AND status <> 'cancelled')
        RETURNING id",
        slot_ids,
        now,
    )
    .fetch_all(&mut *connection)
    .await?;
    events::notify_change(connection, Change::Slots).await?;
    Ok(withdrawn_ids.len())
}

fn is_schedulable(starts_at: DateTime<Utc>, now: DateTime<Utc>) -> bool {
    (now..now + MAX_TIME_UNTIL_START).contains(&starts_at)
}

/// Skips each start that overlaps another slot.
async fn insert_slots(
    connection: &mut PgConnection,
    kind: SlotKind,
    starts: &[DateTime<Utc>],
) -> sqlx::Result<Vec<Uuid>> {
    let slot_ids = sqlx::query_scalar!(
        "INSERT INTO slots (kind, starts_at, ends_at)
        SELECT $1, starts_at, starts_at + $2 FROM unnest($3::timestamptz[]) AS starts_at
        ON CONFLICT DO NOTHING
        RETURNING id",
        kind as SlotKind,
        kind.duration() as TimeDelta,
        starts,
    )
    .fetch_all(&mut *connection)
    .await?;
    events::notify_change(connection, Change::Slots).await?;
    Ok(slot_ids)
}
