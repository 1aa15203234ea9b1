use axum::{Json, extract::State};
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};

use super::{UnavailableReason, get_settings};
use crate::{
    bookings::CHANGE_WINDOW,
    error::ApiResult,
    payments::{PaymentMethod, Price},
    slots::{HOLD_DURATION, LEAD_TIME, SlotKind},
    state::AppState,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Offers {
    /// One for each kind.
    offers: Vec<Offer>,
    payment_method: PaymentMethod,
    hold_seconds: i64,
    /// A slot can be held until this long before it starts.
    lead_time_hours: i64,
    /// A confirmed booking can be cancelled or rescheduled while its start is more than this far ahead.
    change_window_hours: i64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Offer {
    kind: SlotKind,
    length_min: i64,
    /// Null for the free consultation, and while no price is set.
    #[schema(required)]
    price: Option<Price>,
    /// Null if this kind can be booked.
    #[schema(required)]
    unavailable_reason: Option<UnavailableReason>,
}

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_offers))
}

/// Returns the kinds of session and the booking rules. A `slots` event announces a change.
#[utoipa::path(
    get,
    path = "/offers",
    operation_id = "getOffers",
    responses((status = OK, description = "The offers", body = Offers)),
)]
async fn get_offers(State(state): State<AppState>) -> ApiResult<Json<Offers>> {
    let settings = get_settings(&state.pool).await?;
    let payment_method = state.gateway.method();
    let offers = [SlotKind::Consult, SlotKind::Session].map(|kind| Offer {
        kind,
        length_min: kind.duration().num_minutes(),
        price: settings.get_price(kind),
        unavailable_reason: settings.get_terms(kind, payment_method).err(),
    });
    Ok(Json(Offers {
        offers: offers.into(),
        payment_method,
        hold_seconds: HOLD_DURATION.num_seconds(),
        lead_time_hours: LEAD_TIME.num_hours(),
        change_window_hours: CHANGE_WINDOW.num_hours(),
    }))
}
