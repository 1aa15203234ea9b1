use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::ExperienceLevel;
use crate::{
    database::begin_device_transaction,
    error::{ApiResult, ErrorCode},
    input::{EmailAddress, HttpUrl, Line, Text},
    jobs::{Job, enqueue_job},
    mail::Email,
    state::AppState,
    submission::{Submission, compute_request_hash, count_form_for_email, count_form_from_ip},
};

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct NewApplication {
    #[schema(value_type = String, min_length = 1, max_length = 80)]
    name: Line<1, 80>,
    #[schema(value_type = String, format = Email)]
    email: EmailAddress,
    level: ExperienceLevel,
    #[schema(value_type = String, min_length = 1, max_length = 1000)]
    goals: Text<1, 1000>,
    /// An http or https link. One without a scheme gets https.
    #[schema(value_type = Option<String>, max_length = 2000)]
    sample_url: Option<HttpUrl>,
}

/// Returns the id of the new application or, for a retry, of the first.
pub(super) async fn create_application(
    state: &AppState,
    submission: Submission,
    form: &NewApplication,
) -> ApiResult<Uuid> {
    let now = state.clock.now();
    let request_hash = compute_request_hash(form)?;
    let mut transaction = begin_device_transaction(&state.pool, submission.device_id).await?;
    let existing = sqlx::query!(
        "SELECT id, request_hash FROM applications WHERE device_id = $1 AND idempotency_key = $2",
        submission.device_id.0,
        submission.idempotency_key.0,
    )
    .fetch_optional(&mut *transaction)
    .await?;
    if let Some(existing) = existing {
        let is_retry = existing.request_hash == request_hash;
        return if is_retry { Ok(existing.id) } else { Err(ErrorCode::IdempotencyKeyReused.into()) };
    }

    count_form_from_ip(state, &mut transaction, submission.client_ip).await?;
    count_form_for_email(state, &mut transaction, &form.email).await?;
    let application_id = sqlx::query_scalar!(
        "INSERT INTO applications
            (device_id, idempotency_key, request_hash, name, email, level, goals, sample_url, created_at)
        VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
        RETURNING id",
        submission.device_id.0,
        submission.idempotency_key.0,
        request_hash,
        form.name.as_str(),
        form.email.as_str(),
        form.level as ExperienceLevel,
        form.goals.as_str(),
        form.sample_url.as_ref().map(HttpUrl::as_str),
        now,
    )
    .fetch_one(&mut *transaction)
    .await?;

    enqueue_job(&mut transaction, Job::SendEmail(Email::ApplicationToStudent { application_id }), now).await?;
    enqueue_job(&mut transaction, Job::SendEmail(Email::ApplicationToArtist { application_id }), now).await?;
    transaction.commit().await?;
    Ok(application_id)
}
