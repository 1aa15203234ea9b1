use anyhow::Context;
use askama::Template;
use axum::{extract::State, response::Response};
use tower_sessions::Session;

use crate::{
    admin::{
        auth::{Editor, Password, authenticate_editor, set_password, start_session},
        page::{Flash, Form, Shell, render_page},
    },
    error::{ApiError, ApiResult, ErrorCode},
    extract::ClientIp,
    state::AppState,
};

#[derive(Template)]
#[template(path = "admin/settings/password.html")]
struct PasswordPage {
    shell: Shell,
    form: Form,
}

pub async fn show_form(shell: Shell) -> ApiResult<Response> {
    render_page(&PasswordPage { shell, form: Form::default() })
}

pub async fn submit_form(
    State(state): State<AppState>,
    client_ip: ClientIp,
    session: Session,
    shell: Shell,
    flash: Flash,
    mut form: Form,
) -> ApiResult<Response> {
    match change_password(&state, client_ip, &shell.editor_email, &mut form).await {
        Ok(editor) => {
            start_session(&state, &session, &editor).await?;
            let message = "Password changed. Your other devices are signed out.";
            flash.redirect_with_success("/admin/settings/password", message).await
        }
        Err(error) => form.render_error(error, |form| PasswordPage { shell, form }),
    }
}

async fn change_password(state: &AppState, client_ip: ClientIp, email: &str, form: &mut Form) -> ApiResult<Editor> {
    let new_password: Password = form.parse("new_password")?;
    if form.get_value("repeated_password") != form.get_value("new_password") {
        return Err(ApiError::invalid_input("repeated_password", "The two new passwords differ."));
    }
    let email = email.parse().context("editors.email is not an e-mail address")?;
    authenticate_editor(state, client_ip, &email, form.get_value("current_password"))
        .await?
        .ok_or_else(|| ApiError::invalid_input("current_password", "This isn’t your current password."))?;
    Ok(set_password(&state.pool, &email, &new_password).await?.ok_or(ErrorCode::NotFound)?)
}
