use uuid::Uuid;

use super::{Application, ApplicationStatus};
use crate::{
    error::{ApiResult, ErrorCode},
    events::{self, Change},
    input::DeviceId,
    state::AppState,
};

pub async fn find_application(state: &AppState, application_id: Uuid) -> sqlx::Result<Option<Application>> {
    sqlx::query_as!(
        Application,
        r#"SELECT id, name, email, level AS "level: _", goals, sample_url, status AS "status: _", created_at
        FROM applications WHERE id = $1"#,
        application_id,
    )
    .fetch_optional(&state.pool)
    .await
}

/// Newest first, of one status or of all.
pub async fn list_applications(
    state: &AppState,
    status: Option<ApplicationStatus>,
    limit: i64,
    offset: i64,
) -> sqlx::Result<Vec<Application>> {
    sqlx::query_as!(
        Application,
        r#"SELECT id, name, email, level AS "level: _", goals, sample_url, status AS "status: _", created_at
        FROM applications WHERE status = $1 OR $1 IS NULL
        ORDER BY created_at DESC, id LIMIT $2 OFFSET $3"#,
        status as Option<ApplicationStatus>,
        limit,
        offset,
    )
    .fetch_all(&state.pool)
    .await
}

pub(super) async fn list_device_applications(state: &AppState, device_id: DeviceId) -> sqlx::Result<Vec<Application>> {
    sqlx::query_as!(
        Application,
        r#"SELECT id, name, email, level AS "level: _", goals, sample_url, status AS "status: _", created_at
        FROM applications WHERE device_id = $1 ORDER BY created_at DESC"#,
        device_id.0,
    )
    .fetch_all(&state.pool)
    .await
}

pub async fn mark_reviewed(state: &AppState, application_id: Uuid) -> ApiResult<()> {
    let mut transaction = state.pool.begin().await?;
    let device_id = sqlx::query_scalar!(
        "UPDATE applications SET status = 'reviewed' WHERE id = $1 RETURNING device_id",
        application_id,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(ErrorCode::NotFound)?;
    events::notify_change(&mut *transaction, Change::Bookings(DeviceId(device_id))).await?;
    Ok(transaction.commit().await?)
}
