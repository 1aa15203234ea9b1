use axum::{extract::State, http::StatusCode};

use crate::{error::ApiResult, state::AppState};

/// Succeeds when the server can reach its database.
#[utoipa::path(get, path = "/health", operation_id = "checkHealth", responses((status = OK, description = "Healthy")))]
pub async fn check_health(State(state): State<AppState>) -> ApiResult<StatusCode> {
    sqlx::query("SELECT 1").execute(&state.pool).await?;
    Ok(StatusCode::OK)
}
