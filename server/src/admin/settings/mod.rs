//! Three forms that are saved separately: coaching, the app's own settings and the editor's password.

mod app;
mod coaching;
mod password;
mod price_input;

use axum::{Router, routing::get};

use crate::state::AppState;

pub fn create_router() -> Router<AppState> {
    Router::new()
        .route("/settings", get(coaching::show_settings).post(coaching::submit_settings))
        .route("/settings/app", get(app::show_settings).post(app::submit_settings))
        .route("/settings/password", get(password::show_form).post(password::submit_form))
}
