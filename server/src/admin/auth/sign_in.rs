use askama::Template;
use axum::{
    Router,
    extract::{Query, State},
    response::{IntoResponse, Redirect, Response},
    routing::{get, post},
};
use serde::Deserialize;
use tower_sessions::Session;
use url::{Position, Url};

use super::{authenticate_editor, start_session};
use crate::{
    admin::page::{Form, render_page},
    error::{ApiError, ApiResult},
    extract::ClientIp,
    input::Line,
    state::AppState,
};

#[derive(Template)]
#[template(path = "admin/sign_in.html")]
struct SignInPage {
    form: Form,
}

#[derive(Deserialize)]
struct SignInQuery {
    #[serde(default)]
    next: String,
}

pub fn create_router() -> Router<AppState> {
    Router::new().route("/sign-in", get(show_sign_in).post(submit_sign_in)).route("/sign-out", post(sign_out))
}

async fn show_sign_in() -> ApiResult<Response> {
    render_page(&SignInPage { form: Form::default() })
}

async fn submit_sign_in(
    State(state): State<AppState>,
    Query(query): Query<SignInQuery>,
    client_ip: ClientIp,
    session: Session,
    mut form: Form,
) -> ApiResult<Response> {
    match sign_in(&state, client_ip, &session, &mut form).await {
        Ok(()) => Ok(Redirect::to(&get_return_path(&state.config.public_url, &query.next)).into_response()),
        Err(error) => form.render_error(error, |form| SignInPage { form }),
    }
}

async fn sign_in(state: &AppState, client_ip: ClientIp, session: &Session, form: &mut Form) -> ApiResult<()> {
    let (email, password) = (form.parse("email"), form.parse::<Line<1, 200>>("password"));
    let editor = authenticate_editor(state, client_ip, &email?, &password?)
        .await?
        .ok_or_else(|| ApiError::invalid_input("password", "This e-mail address and password don’t match."))?;
    start_session(state, session, &editor).await
}

async fn sign_out(session: Session) -> ApiResult<Redirect> {
    session.flush().await?;
    Ok(Redirect::to("/admin/sign-in"))
}

/// Accepts only a back-office page, so that a crafted sign-in link cannot redirect to another site.
fn get_return_path(public_url: &Url, next: &str) -> String {
    match public_url.join(next) {
        Ok(url) if url.path().starts_with("/admin/") => url[Position::BeforePath..].to_owned(),
        _ => "/admin".to_owned(),
    }
}
