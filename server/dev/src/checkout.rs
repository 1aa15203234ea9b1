//! The fake gateway's checkout page.

use std::sync::Arc;

use askama::Template;
use axum::{
    Form, Router,
    extract::{Path, State},
    response::{Html, Redirect},
    routing::get,
};
use serde::Deserialize;
use slowlight_fakes::{FakeCheckout, FakeGateway};
use slowlight_server::{
    error::{ApiResult, ErrorCode},
    payments::{self, CheckoutStatus},
    state::AppState,
};
use uuid::Uuid;

#[derive(Clone)]
struct CheckoutState {
    app: AppState,
    gateway: Arc<FakeGateway>,
}

#[derive(Template)]
#[template(path = "checkout.html")]
struct CheckoutPage {
    checkout: FakeCheckout,
}

#[derive(Deserialize)]
struct CheckoutForm {
    is_approved: bool,
}

pub fn create_router(app: AppState, gateway: Arc<FakeGateway>) -> Router {
    Router::new()
        .route("/dev/checkout/{payment_id}", get(show_checkout).post(complete_checkout))
        .with_state(CheckoutState { app, gateway })
}

async fn show_checkout(State(state): State<CheckoutState>, Path(payment_id): Path<Uuid>) -> ApiResult<Html<String>> {
    let checkout = state.gateway.find_checkout(payment_id).ok_or(ErrorCode::NotFound)?;
    Ok(Html(CheckoutPage { checkout }.render()?))
}

async fn complete_checkout(
    State(state): State<CheckoutState>,
    Path(payment_id): Path<Uuid>,
    Form(form): Form<CheckoutForm>,
) -> ApiResult<Redirect> {
    let checkout = state.gateway.find_checkout(payment_id).ok_or(ErrorCode::NotFound)?;
    let approved_at = state.app.clock.now();
    let status = if form.is_approved { CheckoutStatus::Approved { approved_at } } else { CheckoutStatus::Declined };
    state.gateway.complete_checkout(payment_id, status);
    payments::reconcile_payment(&state.app, checkout.request.booking_id).await?;
    Ok(Redirect::to(&format!("/dev/checkout/{payment_id}")))
}
