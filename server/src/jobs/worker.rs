use std::time::Duration;

use apalis::prelude::{Attempt, BackendExt, BoxDynError, Data, TaskId, WorkerBuilder, WorkerBuilderExt, WorkerError};
use apalis_postgres::{Config, PostgresStorage};
use uuid::Uuid;

use super::{Job, QUEUE, cleanup};
use crate::{error::ApiError, state::AppState};

const CONCURRENT_JOB_COUNT: usize = 4;
const POLL_INTERVAL: Duration = Duration::from_millis(500);
const RESTART_DELAY: Duration = Duration::from_secs(1);
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(5);
/// The jobs of a killed worker are enqueued again after this many intervals.
const MAX_MISSED_HEARTBEATS: usize = 12;
const MIN_BACKOFF: Duration = Duration::from_secs(2);
const MAX_BACKOFF: Duration = Duration::from_mins(15);

/// Runs jobs until `state.shutdown` is cancelled, then finishes those in progress.
pub async fn run_worker(state: AppState) {
    tokio::join!(supervise_worker(&state), state.shutdown.run_until_cancelled(cleanup::run_cleanup_loop(&state)));
}

/// An apalis worker stops permanently at its first database error.
async fn supervise_worker(state: &AppState) {
    while !state.shutdown.is_cancelled() {
        if let Err(error) = poll_jobs(state).await {
            tracing::warn!(%error, "job worker stopped; restarting in {RESTART_DELAY:?}");
            tokio::time::sleep(RESTART_DELAY).await;
        }
    }
}

async fn poll_jobs(state: &AppState) -> Result<(), WorkerError> {
    let config = Config::default()
        .queue(QUEUE)
        .batch_size(CONCURRENT_JOB_COUNT)
        .heartbeat_interval(HEARTBEAT_INTERVAL)
        .missed_heartbeats(MAX_MISSED_HEARTBEATS);
    let backend = PostgresStorage::<Job>::new(&state.pool).with_config(config).poll_with_interval(POLL_INTERVAL);
    let shutdown = state.shutdown.clone();

    // With a reused name, the heartbeat would keep the stopped worker's jobs locked.
    WorkerBuilder::new(format!("worker-{}", Uuid::new_v4()))
        .backend(backend)
        .catch_panic()
        .concurrency(CONCURRENT_JOB_COUNT)
        .data(state.clone())
        .build(handle_task)
        .run_until(async move {
            shutdown.cancelled().await;
            Ok::<(), WorkerError>(())
        })
        .await
}

async fn handle_task(job: Job, state: Data<AppState>, task_id: TaskId, attempt: Attempt) -> Result<(), BoxDynError> {
    run_attempt(&state, &task_id.to_string(), job, attempt.current()).await
}

/// Runs `job` once. A failure postpones its row, because apalis would retry without delay.
pub async fn run_attempt(state: &AppState, job_id: &str, job: Job, attempt_number: usize) -> Result<(), BoxDynError> {
    let cause = match job.run(state).await {
        Ok(()) => return Ok(()),
        Err(ApiError::Internal(error)) => format!("{error:#}"),
        Err(ApiError::DatabaseUnavailable(error)) => error.to_string(),
        Err(error) => error.to_string(),
    };
    tracing::warn!(job_id, attempt_number, "job failed: {cause}");
    let retry_at = state.clock.now() + get_backoff(attempt_number);
    sqlx::query!("UPDATE apalis.jobs SET run_at = $2 WHERE id = $1", job_id, retry_at).execute(&state.pool).await?;
    Err(cause.into())
}

fn get_backoff(attempt_number: usize) -> Duration {
    let exponent = u32::try_from(attempt_number.saturating_sub(1)).unwrap_or(u32::MAX);
    MIN_BACKOFF.saturating_mul(2_u32.saturating_pow(exponent)).min(MAX_BACKOFF)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn backoff_doubles_up_to_fifteen_minutes() {
        let seconds = [1, 2, 3, 9, 10, 5000].map(|attempt_number| get_backoff(attempt_number).as_secs());
        assert_eq!(seconds, [2, 4, 8, 512, 900, 900]);
    }
}
