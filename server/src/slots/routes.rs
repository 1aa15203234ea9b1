use anyhow::Context;
use axum::{
    Json,
    extract::State,
    http::{StatusCode, header},
    response::IntoResponse,
};
use chrono::{DateTime, SecondsFormat, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{Slot, SlotKind, holds};
use crate::{
    error::ApiResult,
    extract::{ApiPath, ApiQuery, ClientIp},
    input::DeviceId,
    state::AppState,
};

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct SlotQuery {
    /// The earliest start. It is never earlier than the lead time allows.
    from: Option<DateTime<Utc>>,
}

/// `held` means held by the caller. Booked slots and other devices' holds are not listed.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum SlotStatus {
    Open,
    Held,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = Slot)]
struct SlotBody {
    id: Uuid,
    kind: SlotKind,
    #[schema(value_type = DateTime<Utc>)]
    start_utc: String,
    length_min: i64,
    status: SlotStatus,
    /// Present while held. A duration, so that the countdown does not depend on the device's clock.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    hold_remaining_seconds: Option<i64>,
}

impl SlotBody {
    fn new(slot: Slot, now: DateTime<Utc>) -> Self {
        let hold_expires_at = slot.hold_expires_at.filter(|expires_at| *expires_at > now);
        Self {
            id: slot.id,
            kind: slot.kind,
            // chrono's `Serialize` writes digit by digit, which doubles the time to serialize a list of slots.
            start_utc: slot.starts_at.to_rfc3339_opts(SecondsFormat::Secs, true),
            length_min: slot.kind.duration().num_minutes(),
            status: if hold_expires_at.is_some() { SlotStatus::Held } else { SlotStatus::Open },
            hold_remaining_seconds: hold_expires_at.map(|expires_at| (expires_at - now).num_seconds()),
        }
    }
}

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(list_slots)).routes(routes!(hold_slot, release_hold))
}

/// Lists a year of open slots, and the caller's held slot, by start time.
#[utoipa::path(
    get,
    path = "/slots",
    operation_id = "listSlots",
    params(SlotQuery),
    security((), ("deviceId" = [])),
    responses((status = OK, description = "The slots", body = Vec<SlotBody>)),
)]
async fn list_slots(
    State(state): State<AppState>,
    device_id: Option<DeviceId>,
    ApiQuery(query): ApiQuery<SlotQuery>,
) -> ApiResult<impl IntoResponse> {
    let slots = holds::list_open_slots(&state, device_id, query.from).await?;
    let now = state.clock.now();
    let bodies: Vec<SlotBody> = slots.into_iter().map(|slot| SlotBody::new(slot, now)).collect();
    // `Json` writes each token through `BytesMut`, which is slower than a `Vec` for a list this long.
    let json = serde_json::to_vec(&bodies).context("cannot serialize the slots")?;
    Ok(([(header::CONTENT_TYPE, "application/json")], json))
}

/// Holds a slot for 10 minutes and releases the device's previous hold.
///
/// Refusals: `slot_unavailable`, `rate_limited`.
#[utoipa::path(
    post,
    path = "/slots/{id}/hold",
    operation_id = "holdSlot",
    params(("id" = Uuid, Path)),
    security(("deviceId" = [])),
    responses((status = OK, description = "The held slot", body = SlotBody)),
)]
async fn hold_slot(
    State(state): State<AppState>,
    client_ip: ClientIp,
    device_id: DeviceId,
    ApiPath(slot_id): ApiPath<Uuid>,
) -> ApiResult<Json<SlotBody>> {
    let slot = holds::hold_slot(&state, client_ip, device_id, slot_id).await?;
    Ok(Json(SlotBody::new(slot, state.clock.now())))
}

/// Releases the device's hold on a slot, if it has one.
#[utoipa::path(
    delete,
    path = "/slots/{id}/hold",
    operation_id = "releaseHold",
    params(("id" = Uuid, Path)),
    security(("deviceId" = [])),
    responses((status = NO_CONTENT, description = "The device does not hold the slot")),
)]
async fn release_hold(
    State(state): State<AppState>,
    device_id: DeviceId,
    ApiPath(slot_id): ApiPath<Uuid>,
) -> ApiResult<StatusCode> {
    holds::release_hold(&state, device_id, slot_id).await?;
    Ok(StatusCode::NO_CONTENT)
}
