//! Change notifications: a transaction calls [`notify_change`], and every process forwards it to its event streams.

mod hub;
mod routes;

pub use hub::EventHub;
pub(crate) use routes::create_router;
use serde::{Deserialize, Serialize};
use sqlx::{PgExecutor, types::Json};

use crate::input::DeviceId;

const CHANNEL: &str = "slowlight_changes";

/// What clients must fetch again. It carries no data, so order and duplicates do not matter.
#[derive(Debug, Clone, Copy, Serialize, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum Change {
    Slots,
    /// The bookings or applications of one device.
    Bookings(DeviceId),
    Content,
    /// Notifications may have been missed.
    Unknown,
}

/// In a transaction, PostgreSQL delivers the notification at commit and drops it at rollback.
pub async fn notify_change(executor: impl PgExecutor<'_>, change: Change) -> sqlx::Result<()> {
    sqlx::query!("SELECT FROM pg_notify($1, $2::jsonb::text)", CHANNEL, Json(change) as _).execute(executor).await?;
    Ok(())
}
