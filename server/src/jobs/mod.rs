//! Background jobs on apalis. A job runs at least once, so it holds only ids and reads the current state.

mod cleanup;
mod worker;

use anyhow::Context;
use apalis::prelude::TaskBuilder;
use chrono::{DateTime, Utc};
pub use cleanup::delete_expired_rows;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use uuid::Uuid;
pub use worker::{run_attempt, run_worker};

use crate::{
    error::ApiResult,
    events::{self, Change},
    mail::{self, Email},
    payments,
    state::AppState,
};

/// Fixed, because apalis otherwise names the queue after the Rust type and a rename would orphan jobs.
const QUEUE: &str = "slowlight";
/// About four days at the maximum backoff. After that, the editor can retry.
const MAX_EMAIL_ATTEMPTS: usize = 400;
/// The largest count that apalis can store.
const UNLIMITED_ATTEMPTS: usize = i32::MAX as usize;

/// Stored as JSON, so the names of variants and fields must stay readable by later releases.
#[derive(Debug, Clone, Serialize, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum Job {
    /// Announces a change that the passing of time causes, such as an expired hold.
    Notify(Change),
    SendEmail(Email),
    PollPayment {
        booking_id: Uuid,
    },
    RefundPayment {
        booking_id: Uuid,
    },
}

impl Job {
    async fn run(self, state: &AppState) -> ApiResult<()> {
        match self {
            Self::Notify(change) => Ok(events::notify_change(&state.pool, change).await?),
            Self::SendEmail(email) => mail::send_email(state, email).await,
            Self::PollPayment { booking_id } => payments::poll_payment(state, booking_id).await,
            Self::RefundPayment { booking_id } => payments::refund_payment(state, booking_id).await,
        }
    }

    fn max_attempts(&self) -> usize {
        match self {
            Self::SendEmail(_) => MAX_EMAIL_ATTEMPTS,
            _ => UNLIMITED_ATTEMPTS,
        }
    }

    /// Higher runs first, so that a backlog for a slow mail server does not delay payments.
    fn priority(&self) -> usize {
        match self {
            Self::SendEmail(_) => 0,
            _ => 1,
        }
    }
}

/// Call this in the transaction that causes the job, so that both commit or neither does.
pub async fn enqueue_job(connection: &mut PgConnection, job: Job, run_at: DateTime<Utc>) -> ApiResult<()> {
    // apalis stores whole seconds. Rounding up keeps a job from running before `run_at`.
    let run_at_seconds = u64::try_from(run_at.timestamp_millis()).unwrap_or(0).div_ceil(1000);
    let payload = serde_json::to_vec(&job).context("cannot serialize job")?;
    let task = TaskBuilder::new(payload)
        .run_at_timestamp(run_at_seconds)
        .max_attempts(job.max_attempts())
        .priority(job.priority())
        .build();
    apalis_postgres::queries::push_tasks(connection, QUEUE, vec![task]).await.map_err(|error| match error {
        apalis_postgres::Error::Database(error) => error.into(),
        error => anyhow::Error::new(error).into(),
    })
}
