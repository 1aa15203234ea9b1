use std::future::ready;

use axum::{
    extract::State,
    response::{
        IntoResponse, Sse,
        sse::{Event, KeepAlive},
    },
};
use futures_util::{StreamExt, stream};
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};

use super::Change;
use crate::{
    error::{ApiResult, ErrorCode},
    input::DeviceId,
    state::AppState,
};

const MAX_STREAM_COUNT: usize = 10_000;

/// The data of one server-sent event: what to fetch again. `resync` means everything.
#[derive(Clone, Copy, ToSchema)]
#[schema(rename_all = "snake_case")]
enum ServerEvent {
    Slots,
    Bookings,
    Content,
    Resync,
}

impl ServerEvent {
    fn from_change(change: Change, device_id: Option<DeviceId>) -> Option<Self> {
        match change {
            Change::Slots => Some(Self::Slots),
            Change::Bookings(owner_id) => (device_id == Some(owner_id)).then_some(Self::Bookings),
            Change::Content => Some(Self::Content),
            Change::Unknown => Some(Self::Resync),
        }
    }

    fn as_str(self) -> &'static str {
        match self {
            Self::Slots => "slots",
            Self::Bookings => "bookings",
            Self::Content => "content",
            Self::Resync => "resync",
        }
    }
}

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(stream_events))
}

/// Streams change events, starting with `resync`.
///
/// `bookings` goes only to the device that owns them. An idle stream carries a comment every 15 seconds.
#[utoipa::path(
    get,
    path = "/events",
    operation_id = "streamEvents",
    security((), ("deviceId" = [])),
    responses((status = OK, description = "The stream", body = ServerEvent, content_type = "text/event-stream")),
)]
async fn stream_events(State(state): State<AppState>, device_id: Option<DeviceId>) -> ApiResult<impl IntoResponse> {
    if state.events.subscriber_count() >= MAX_STREAM_COUNT {
        return Err(ErrorCode::ServiceUnavailable.into());
    }
    let events = stream::iter([Change::Unknown])
        .chain(state.events.subscribe())
        .filter_map(move |change| ready(ServerEvent::from_change(change, device_id)))
        .map(|event| ApiResult::Ok(Event::default().data(event.as_str())))
        .take_until(state.shutdown.cancelled_owned());
    // Without this header, nginx buffers the stream.
    Ok(([("x-accel-buffering", "no")], Sse::new(events).keep_alive(KeepAlive::default())))
}
