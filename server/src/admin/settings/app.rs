use askama::Template;
use axum::{extract::State, response::Response};

use crate::{
    admin::page::{Flash, Form, Shell, render_page},
    content::{
        CourseLink,
        settings::{AppSettingsDocument, load_app_settings, save_app_settings},
    },
    error::{ApiResult, ErrorCode},
    state::AppState,
};

const PROJECT_FIELDS: [&str; 3] = ["first_project", "second_project", "third_project"];

#[derive(Template)]
#[template(path = "admin/settings/app.html")]
struct AppSettingsPage {
    shell: Shell,
    form: Form,
}

pub async fn show_settings(State(state): State<AppState>, shell: Shell) -> ApiResult<Response> {
    render_page(&AppSettingsPage { shell, form: load_form(&state).await? })
}

pub async fn submit_settings(
    State(state): State<AppState>,
    shell: Shell,
    flash: Flash,
    mut form: Form,
) -> ApiResult<Response> {
    let Err(error) = save_form(&state, &mut form).await else {
        return flash.redirect_with_success("/admin/settings/app", "Saved. Open apps show the change at once.").await;
    };
    if error.code() == ErrorCode::EditConflict {
        form.record_conflict(load_form(&state).await?);
    }
    form.render_error(error, |form| AppSettingsPage { shell, form })
}

async fn load_form(state: &AppState) -> ApiResult<Form> {
    let (settings, revision) = load_app_settings(&state.pool).await?;
    let mut form = Form::from_values(PROJECT_FIELDS.into_iter().zip(settings.project_names.iter().map(|name| &**name)));
    form.set_value("course_link", settings.course_link.as_ref().map_or("", CourseLink::as_str));
    form.set_value("revision", revision);
    Ok(form)
}

async fn save_form(state: &AppState, form: &mut Form) -> ApiResult<()> {
    let [first_name, second_name, third_name] = PROJECT_FIELDS.map(|field| form.parse(field));
    let course_link = form.parse_optional("course_link")?;
    let settings = AppSettingsDocument { project_names: [first_name?, second_name?, third_name?], course_link };
    save_app_settings(&state.pool, &settings, form.parse_revision()?).await
}
