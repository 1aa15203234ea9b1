use std::ops::Range;

use chrono::{DateTime, Utc};
use uuid::Uuid;

use super::{LEAD_TIME, SlotKind};
use crate::state::AppState;

/// A slot as the editor sees it.
pub struct CalendarSlot {
    pub id: Uuid,
    pub kind: SlotKind,
    pub starts_at: DateTime<Utc>,
    pub is_held: bool,
    /// It cannot be held, because of the lead time or a day off.
    pub is_closed: bool,
    /// The booking that occupies the slot, paid or not.
    pub booking_id: Option<Uuid>,
}

pub async fn list_calendar_slots(state: &AppState, starts: Range<DateTime<Utc>>) -> sqlx::Result<Vec<CalendarSlot>> {
    let now = state.clock.now();
    sqlx::query_as!(
        CalendarSlot,
        r#"SELECT id, kind AS "kind: SlotKind", starts_at, (hold_expires_at > $3) IS TRUE AS "is_held!",
            starts_at < $4 OR day_off IS NOT NULL AS "is_closed!",
            (SELECT id FROM bookings WHERE slot_id = slots.id AND status <> 'cancelled') AS booking_id
        FROM slots
        WHERE withdrawn_at IS NULL AND starts_at >= $1 AND starts_at < $2
        ORDER BY starts_at"#,
        starts.start,
        starts.end,
        now,
        now + LEAD_TIME,
    )
    .fetch_all(&state.pool)
    .await
}
