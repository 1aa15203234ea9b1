//! The back office: server-rendered pages under `/admin` on which editors run coaching and publish content.

mod applications;
mod auth;
mod bookings;
mod calendar;
mod content;
mod dashboard;
mod page;
mod settings;
mod values;

pub use auth::{Command, create_editor, run_command};
use axum::{
    Router,
    http::{HeaderName, StatusCode, header},
    middleware,
    response::Response,
    routing::get,
};
use tower_http::csrf::CsrfLayer;

use crate::state::AppState;

const RESPONSE_HEADERS: [(HeaderName, &str); 3] = [
    (
        header::CONTENT_SECURITY_POLICY,
        "default-src 'self'; base-uri 'none'; object-src 'none'; form-action 'self'; frame-ancestors 'none'",
    ),
    // With `no-referrer`, a browser would send `Origin: null`, which the CSRF check refuses.
    (header::REFERRER_POLICY, "same-origin"),
    (header::CACHE_CONTROL, "no-store"),
];

pub(crate) fn create_router(state: &AppState) -> Router<AppState> {
    Router::new()
        .merge(dashboard::create_router())
        .merge(calendar::create_router())
        .merge(bookings::create_router())
        .merge(applications::create_router())
        .merge(content::create_router())
        .merge(settings::create_router())
        // forms.js requests this before it submits a form.
        .route("/session", get(StatusCode::NO_CONTENT))
        .fallback(StatusCode::NOT_FOUND)
        // Every route above this layer needs a login.
        .layer(middleware::from_fn_with_state(state.clone(), auth::require_editor))
        .merge(auth::create_router())
        .layer(auth::create_session_layer(state))
        .layer(CsrfLayer::new())
        .layer(middleware::from_fn(page::render_error_page))
        .layer(middleware::map_response(async |response: Response| (RESPONSE_HEADERS, response)))
}
