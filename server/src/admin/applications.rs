use askama::Template;
use axum::{
    Router,
    extract::State,
    response::Response,
    routing::{get, post},
};
use uuid::Uuid;

use super::page::{Flash, ListQuery, Listing, Shell, render_page};
use crate::{
    error::{ApiResult, ErrorCode},
    extract::ApiPath,
    mentorship::{self, Application, ApplicationStatus},
    state::AppState,
};

#[derive(Template)]
#[template(path = "admin/applications/list.html")]
struct ApplicationListPage {
    shell: Shell,
    listing: Listing<Application>,
}

#[derive(Template)]
#[template(path = "admin/applications/detail.html")]
struct ApplicationPage {
    shell: Shell,
    application: Application,
}

pub fn create_router() -> Router<AppState> {
    Router::new()
        .route("/applications", get(list_applications))
        .route("/applications/{id}", get(show_application))
        .route("/applications/{id}/mark-reviewed", post(mark_reviewed))
}

async fn list_applications(State(state): State<AppState>, query: ListQuery, shell: Shell) -> ApiResult<Response> {
    let status = match query.filter.as_str() {
        "new" => Some(ApplicationStatus::Submitted),
        "reviewed" => Some(ApplicationStatus::Reviewed),
        _ => None,
    };
    let applications = mentorship::list_applications(&state, status, query.get_limit(), query.get_offset()).await?;
    render_page(&ApplicationListPage { shell, listing: query.into_listing(applications) })
}

async fn show_application(
    State(state): State<AppState>,
    ApiPath(id): ApiPath<Uuid>,
    shell: Shell,
) -> ApiResult<Response> {
    let application = mentorship::find_application(&state, id).await?.ok_or(ErrorCode::NotFound)?;
    render_page(&ApplicationPage { shell, application })
}

async fn mark_reviewed(State(state): State<AppState>, ApiPath(id): ApiPath<Uuid>, flash: Flash) -> ApiResult<Response> {
    mentorship::mark_reviewed(&state, id).await?;
    let message = "Marked as reviewed. The student sees that in the app.";
    flash.redirect_with_success(&format!("/admin/applications/{id}"), message).await
}
