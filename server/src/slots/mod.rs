//! Open times, the holds on them, and the editor's calendar.

mod availability;
mod calendar;
mod days_off;
mod holds;
mod routes;

pub use availability::{CreatedSlots, WeeklySlots, create_slot, create_weekly_slots, withdraw_slot};
pub use calendar::{CalendarSlot, list_calendar_slots};
use chrono::{DateTime, TimeDelta, Utc};
pub use days_off::{WithdrawnSlots, add_days_off, list_days_off, remove_day_off};
pub(crate) use holds::{clear_expired_holds, clear_hold, consume_hold, lock_slots};
pub(crate) use routes::create_router;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

pub(crate) const HOLD_DURATION: TimeDelta = TimeDelta::minutes(10);
/// A slot is listed and can be held while its start is at least this far ahead.
pub const LEAD_TIME: TimeDelta = TimeDelta::hours(12);

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "slot_kind", rename_all = "snake_case")]
pub enum SlotKind {
    Consult,
    Session,
}

impl SlotKind {
    pub fn duration(self) -> TimeDelta {
        match self {
            Self::Consult => TimeDelta::minutes(15),
            Self::Session => TimeDelta::minutes(60),
        }
    }

    pub fn label(self) -> &'static str {
        match self {
            Self::Consult => "Free consultation",
            Self::Session => "Coaching session",
        }
    }
}

pub(crate) struct Slot {
    pub id: Uuid,
    pub kind: SlotKind,
    pub starts_at: DateTime<Utc>,
    hold_expires_at: Option<DateTime<Utc>>,
}
