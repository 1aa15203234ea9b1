use axum::{Json, extract::State, response::IntoResponse};
use axum_extra::{TypedHeader, headers::CacheControl};
use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;

use super::ContentKind;
use crate::{error::ApiResult, state::AppState};

/// An opaque value for each collection, which changes whenever the collection's response does.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Revisions {
    releases: String,
    messages: String,
    vault_items: String,
    videos: String,
    products: String,
    story_entries: String,
    settings: String,
}

/// The start of every sync: a client then fetches only the collections whose revision differs from its copy.
#[utoipa::path(get, path = "/revisions", operation_id = "getRevisions", responses((status = OK, body = Revisions)))]
pub(super) async fn get_revisions(State(state): State<AppState>) -> ApiResult<impl IntoResponse> {
    let revisions = sqlx::query_as!(
        Revisions,
        r#"SELECT get_collection_revision('release', $1) AS "releases!",
            get_collection_revision('message', $1) AS "messages!",
            get_collection_revision('vault_item', $1) AS "vault_items!",
            get_collection_revision('video', $1) AS "videos!",
            get_collection_revision('product', $1) AS "products!",
            get_collection_revision('story_entry', $1) AS "story_entries!",
            to_hex(revision) AS "settings!"
        FROM app_settings"#,
        state.clock.now(),
    )
    .fetch_one(&state.pool)
    .await?;
    Ok((TypedHeader(CacheControl::new().with_no_store()), Json(revisions)))
}

pub(super) async fn get_collection_revision(
    connection: &mut PgConnection,
    kind: ContentKind,
    now: DateTime<Utc>,
) -> sqlx::Result<String> {
    sqlx::query_scalar!(r#"SELECT get_collection_revision($1, $2) AS "revision!""#, kind as _, now)
        .fetch_one(connection)
        .await
}
