use axum::{Json, extract::State, http::StatusCode};
use utoipa_axum::{router::OpenApiRouter, routes};

use super::{
    Application,
    create::{self, NewApplication},
    queries,
};
use crate::{
    error::{ApiResult, ErrorCode},
    extract::ApiJson,
    input::DeviceId,
    state::AppState,
    submission::Submission,
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(list_applications, create_application))
}

/// Lists the device's mentorship applications, newest first. A `bookings` event announces a review.
#[utoipa::path(
    get,
    path = "/applications",
    operation_id = "listApplications",
    security(("deviceId" = [])),
    responses((status = OK, description = "The applications", body = Vec<Application>)),
)]
async fn list_applications(State(state): State<AppState>, device_id: DeviceId) -> ApiResult<Json<Vec<Application>>> {
    Ok(Json(queries::list_device_applications(&state, device_id).await?))
}

/// Applies for the mentorship.
///
/// A retry with the same `Idempotency-Key` returns the same application. Refusals: `idempotency_key_reused`,
/// `rate_limited`.
#[utoipa::path(
    post,
    path = "/applications",
    operation_id = "createApplication",
    params(("Idempotency-Key" = uuid::Uuid, Header)),
    request_body = NewApplication,
    security(("deviceId" = [])),
    responses((status = CREATED, description = "The application", body = Application)),
)]
async fn create_application(
    State(state): State<AppState>,
    submission: Submission,
    ApiJson(form): ApiJson<NewApplication>,
) -> ApiResult<(StatusCode, Json<Application>)> {
    let application_id = create::create_application(&state, submission, &form).await?;
    let application = queries::find_application(&state, application_id).await?.ok_or(ErrorCode::NotFound)?;
    Ok((StatusCode::CREATED, Json(application)))
}
