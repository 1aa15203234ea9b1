use axum::{
    Router,
    extract::State,
    response::Response,
    routing::{get, post},
};

use crate::{
    admin::page::{ConfirmationPage, Flash, Shell, render_page},
    error::{ApiResult, ErrorCode},
    extract::ApiPath,
    input::Line,
    mail::{discard_failed_email, list_failed_emails, retry_failed_email},
    state::AppState,
};

type JobIdPath = ApiPath<Line<1, 64>>;

pub fn create_router() -> Router<AppState> {
    Router::new()
        .route("/emails/{id}/retry", post(retry_email))
        .route("/emails/{id}/discard", get(confirm_discard).post(discard_email))
}

async fn retry_email(State(state): State<AppState>, ApiPath(job_id): JobIdPath, flash: Flash) -> ApiResult<Response> {
    retry_failed_email(&state, &job_id).await?;
    flash.redirect_with_success("/admin", "Sending it again. If that fails, it comes back to this page.").await
}

async fn confirm_discard(
    State(state): State<AppState>,
    ApiPath(job_id): JobIdPath,
    shell: Shell,
) -> ApiResult<Response> {
    let emails = list_failed_emails(&state).await?;
    let email = emails.iter().find(|email| email.job_id == job_id.as_str()).ok_or(ErrorCode::NotFound)?;
    render_page(&ConfirmationPage {
        shell,
        question: "Discard this e-mail?".to_owned(),
        consequence: format!("{} will never get “{}”.", email.recipient, email.subject),
        confirm_url: format!("/admin/emails/{job_id}/discard"),
        confirm_label: "Discard e-mail",
        back_url: "/admin".to_owned(),
    })
}

async fn discard_email(State(state): State<AppState>, ApiPath(job_id): JobIdPath, flash: Flash) -> ApiResult<Response> {
    discard_failed_email(&state, &job_id).await?;
    flash.redirect_with_success("/admin", "E-mail discarded.").await
}
