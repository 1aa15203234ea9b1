use axum::{Json, extract::State, http::StatusCode};
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    body::BookingBody,
    create::{self, NewBooking},
    queries, student,
};
use crate::{
    error::ApiResult,
    extract::{ApiJson, ApiPath},
    input::DeviceId,
    state::AppState,
    submission::Submission,
};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Reschedule {
    /// A slot of the same kind that the device holds.
    slot_id: Uuid,
}

#[derive(Deserialize, ToSchema)]
struct ChecklistUpdate {
    done: bool,
}

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_bookings, create_booking))
        .routes(routes!(get_booking))
        .routes(routes!(cancel_booking))
        .routes(routes!(reschedule_booking))
        .routes(routes!(update_checklist_item))
}

/// Lists the device's bookings of every status, by start time.
#[utoipa::path(
    get,
    path = "/bookings",
    operation_id = "listBookings",
    security(("deviceId" = [])),
    responses((status = OK, description = "The bookings", body = Vec<BookingBody>)),
)]
async fn list_bookings(State(state): State<AppState>, device_id: DeviceId) -> ApiResult<Json<Vec<BookingBody>>> {
    let bookings = queries::list_device_bookings(&state, device_id).await?;
    Ok(Json(bookings.into_iter().map(BookingBody::try_from).collect::<ApiResult<_>>()?))
}

/// Books a held slot: a consultation is confirmed at once, and a session awaits payment.
///
/// A retry with the same `Idempotency-Key` returns the same booking. Refusals: `slot_unavailable`, `hold_expired`,
/// `consultation_already_used`, `unpaid_booking_exists`, `offer_unavailable`, `idempotency_key_reused`,
/// `rate_limited`.
#[utoipa::path(
    post,
    path = "/bookings",
    operation_id = "createBooking",
    params(("Idempotency-Key" = Uuid, Header)),
    request_body = NewBooking,
    security(("deviceId" = [])),
    responses((status = CREATED, description = "The booking", body = BookingBody)),
)]
async fn create_booking(
    State(state): State<AppState>,
    submission: Submission,
    ApiJson(form): ApiJson<NewBooking>,
) -> ApiResult<(StatusCode, Json<BookingBody>)> {
    let booking = create::create_booking(&state, submission, &form).await?;
    Ok((StatusCode::CREATED, Json(booking.try_into()?)))
}

/// Returns one of the device's bookings.
#[utoipa::path(
    get,
    path = "/bookings/{id}",
    operation_id = "getBooking",
    params(("id" = Uuid, Path)),
    security(("deviceId" = [])),
    responses((status = OK, description = "The booking", body = BookingBody)),
)]
async fn get_booking(
    State(state): State<AppState>,
    device_id: DeviceId,
    ApiPath(booking_id): ApiPath<Uuid>,
) -> ApiResult<Json<BookingBody>> {
    queries::check_owner(&state, device_id, booking_id).await?;
    get_body(&state, booking_id).await
}

/// Cancels a booking and refunds its payment. A retry is safe.
///
/// Refusal: `cancellation_window_closed`.
#[utoipa::path(
    post,
    path = "/bookings/{id}/cancel",
    operation_id = "cancelBooking",
    params(("id" = Uuid, Path)),
    security(("deviceId" = [])),
    responses((status = OK, description = "The cancelled booking", body = BookingBody)),
)]
async fn cancel_booking(
    State(state): State<AppState>,
    device_id: DeviceId,
    ApiPath(booking_id): ApiPath<Uuid>,
) -> ApiResult<Json<BookingBody>> {
    queries::check_owner(&state, device_id, booking_id).await?;
    student::cancel_as_student(&state, booking_id).await?;
    get_body(&state, booking_id).await
}

/// Moves a confirmed booking to a held slot, keeping its payment, meeting link and checklist. A retry is safe.
///
/// Refusals: `slot_unavailable`, `hold_expired`, `cancellation_window_closed`, `booking_not_confirmed`,
/// `rate_limited`.
#[utoipa::path(
    post,
    path = "/bookings/{id}/reschedule",
    operation_id = "rescheduleBooking",
    params(("id" = Uuid, Path)),
    request_body = Reschedule,
    security(("deviceId" = [])),
    responses((status = OK, description = "The moved booking", body = BookingBody)),
)]
async fn reschedule_booking(
    State(state): State<AppState>,
    device_id: DeviceId,
    ApiPath(booking_id): ApiPath<Uuid>,
    ApiJson(request): ApiJson<Reschedule>,
) -> ApiResult<Json<BookingBody>> {
    queries::check_owner(&state, device_id, booking_id).await?;
    student::reschedule_booking(&state, device_id, booking_id, request.slot_id).await?;
    get_body(&state, booking_id).await
}

/// Ticks or unticks the checklist item at a zero-based index.
#[utoipa::path(
    put,
    path = "/bookings/{id}/checklist/{index}",
    operation_id = "updateChecklistItem",
    params(("id" = Uuid, Path), ("index" = u8, Path)),
    request_body = ChecklistUpdate,
    security(("deviceId" = [])),
    responses((status = OK, description = "The updated booking", body = BookingBody)),
)]
async fn update_checklist_item(
    State(state): State<AppState>,
    device_id: DeviceId,
    ApiPath((booking_id, item_index)): ApiPath<(Uuid, u8)>,
    ApiJson(update): ApiJson<ChecklistUpdate>,
) -> ApiResult<Json<BookingBody>> {
    queries::check_owner(&state, device_id, booking_id).await?;
    student::update_checklist_item(&state, booking_id, item_index, update.done).await?;
    get_body(&state, booking_id).await
}

async fn get_body(state: &AppState, booking_id: Uuid) -> ApiResult<Json<BookingBody>> {
    Ok(Json(queries::get_booking(state, booking_id).await?.try_into()?))
}
