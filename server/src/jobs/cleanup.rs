use std::time::Duration;

use crate::{media, rate_limit, slots, state::AppState};

const CLEANUP_INTERVAL: Duration = Duration::from_hours(1);

pub(super) async fn run_cleanup_loop(state: &AppState) {
    loop {
        if let Err(error) = delete_expired_rows(state).await {
            tracing::warn!(%error, "cannot delete expired rows");
        }
        tokio::time::sleep(CLEANUP_INTERVAL).await;
    }
}

/// Deletes finished jobs, stopped workers, and expired holds, uploads and rate-limit counters.
pub async fn delete_expired_rows(state: &AppState) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM apalis.jobs WHERE status = 'Done'").execute(&state.pool).await?;
    // apalis sets `last_seen` from the database's clock.
    sqlx::query!(
        "DELETE FROM apalis.workers
        WHERE last_seen < now() - interval '1 day' AND NOT EXISTS (SELECT FROM apalis.jobs WHERE lock_by = workers.id)"
    )
    .execute(&state.pool)
    .await?;
    slots::clear_expired_holds(state).await?;
    media::delete_expired_media(state).await?;
    rate_limit::delete_expired_counters(state).await
}
