//! E-mail whose last attempt failed. apalis marks a job `Failed` while it has attempts left, then `Killed`.

use chrono::{DateTime, Utc};
use sqlx::types::Json;

use super::{Email, compose_draft};
use crate::{error::ApiResult, state::AppState};

const MAX_LISTED_EMAIL_COUNT: i64 = 100;

pub struct FailedEmail {
    pub job_id: String,
    pub recipient: String,
    pub subject: String,
    pub attempt_count: i32,
    pub last_error: String,
    /// `None` once the automatic attempts are exhausted.
    pub next_attempt_at: Option<DateTime<Utc>>,
}

/// Newest first.
pub async fn list_failed_emails(state: &AppState) -> ApiResult<Vec<FailedEmail>> {
    let jobs = sqlx::query!(
        r#"SELECT id, email AS "email!: Json<Email>", attempts, coalesce(last_result ->> 'Err', '') AS "last_error!",
            CASE WHEN status = 'Failed' AND attempts < max_attempts THEN run_at END AS next_attempt_at
        FROM apalis.jobs, jsonb_extract_path(convert_from(job, 'UTF8')::jsonb, 'send_email') AS email
        WHERE status IN ('Failed', 'Killed') AND email IS NOT NULL
        ORDER BY id DESC LIMIT $1"#,
        MAX_LISTED_EMAIL_COUNT,
    )
    .fetch_all(&state.pool)
    .await?;

    let mut emails = Vec::new();
    for job in jobs {
        emails.extend(compose_draft(state, job.email.0).await?.map(|draft| FailedEmail {
            job_id: job.id,
            recipient: draft.recipient,
            subject: draft.subject,
            attempt_count: job.attempts,
            last_error: job.last_error,
            next_attempt_at: job.next_attempt_at,
        }));
    }
    Ok(emails)
}

/// Sends the e-mail now, with a new series of attempts. It does nothing if the e-mail was sent meanwhile.
pub async fn retry_failed_email(state: &AppState, job_id: &str) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE apalis.jobs SET status = 'Pending', attempts = 0, run_at = $2
        WHERE id = $1 AND status IN ('Failed', 'Killed')",
        job_id,
        state.clock.now(),
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}

/// Stops trying to send the e-mail, such as one to an address that does not exist.
pub async fn discard_failed_email(state: &AppState, job_id: &str) -> ApiResult<()> {
    sqlx::query!(
        "DELETE FROM apalis.jobs
        WHERE id = $1 AND status IN ('Failed', 'Killed') AND convert_from(job, 'UTF8')::jsonb ? 'send_email'",
        job_id,
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}
