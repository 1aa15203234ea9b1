use axum::{extract::State, http::HeaderMap, response::Response};
use serde::{Deserialize, Serialize};
use sqlx::{PgPool, types::Json};
use utoipa::ToSchema;

use super::{CourseLink, collection::create_conditional_response};
use crate::{
    error::{ApiResult, ErrorCode},
    events::{Change, notify_change},
    input::Line,
    state::AppState,
};

/// One of the artist's three projects, which the app settings name.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ProjectId {
    First,
    Second,
    Third,
}

impl ProjectId {
    pub const ALL: [Self; 3] = [Self::First, Self::Second, Self::Third];
}

/// Stored as JSON, under the same rules as a [`super::Document`].
#[derive(Debug, Clone, Serialize, Deserialize)]
pub struct AppSettingsDocument {
    /// In the order of [`ProjectId::ALL`].
    pub project_names: [Line<1, 40>; 3],
    pub course_link: Option<CourseLink>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct AppSettings {
    revision: String,
    projects: Vec<Project>,
    /// A web URL, or one with the course app's own scheme.
    #[schema(required, value_type = Option<String>)]
    course_url: Option<CourseLink>,
}

#[derive(Serialize, ToSchema)]
struct Project {
    id: ProjectId,
    name: String,
}

/// Returns the settings and their revision.
pub async fn load_app_settings(pool: &PgPool) -> sqlx::Result<(AppSettingsDocument, i64)> {
    sqlx::query!(r#"SELECT document AS "document: Json<AppSettingsDocument>", revision FROM app_settings"#)
        .map(|row| (row.document.0, row.revision))
        .fetch_one(pool)
        .await
}

/// Fails with `EditConflict` unless `expected_revision` is the stored revision.
pub async fn save_app_settings(pool: &PgPool, settings: &AppSettingsDocument, expected_revision: i64) -> ApiResult<()> {
    let mut transaction = pool.begin().await?;
    sqlx::query!(
        "UPDATE app_settings SET document = $1, revision = DEFAULT WHERE revision = $2 RETURNING revision",
        Json(settings) as _,
        expected_revision,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(ErrorCode::EditConflict)?;
    notify_change(&mut *transaction, Change::Content).await?;
    Ok(transaction.commit().await?)
}

/// The project names and the link to the course app.
#[utoipa::path(
    get,
    path = "/app-settings",
    operation_id = "getAppSettings",
    responses((status = OK, body = AppSettings)),
)]
pub(super) async fn get_app_settings(State(state): State<AppState>, headers: HeaderMap) -> ApiResult<Response> {
    let (document, revision) = load_app_settings(&state.pool).await?;
    let revision = format!("{revision:x}");
    let projects = ProjectId::ALL.into_iter().zip(document.project_names);
    let settings = AppSettings {
        revision: revision.clone(),
        projects: projects.map(|(id, name)| Project { id, name: name.to_string() }).collect(),
        course_url: document.course_link,
    };
    create_conditional_response(&headers, &revision, async { Ok(settings) }).await
}
