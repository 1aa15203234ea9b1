use axum::{
    Router,
    extract::State,
    http::{HeaderMap, HeaderValue, header},
    response::Response,
    routing::get,
};
use sqlx::types::Json;
use uuid::Uuid;

use super::{Media, create_media_response};
use crate::{
    error::{ApiResult, ErrorCode},
    extract::ApiPath,
    state::AppState,
};

const CACHE_CONTROL: HeaderValue = HeaderValue::from_static("public, max-age=31536000, immutable");

pub(crate) fn create_router() -> Router<AppState> {
    Router::new().route("/media/{id}/{name}", get(get_published_media))
}

async fn get_published_media(
    State(state): State<AppState>,
    ApiPath((id, name)): ApiPath<(Uuid, String)>,
    headers: HeaderMap,
) -> ApiResult<Response> {
    let Json(media) = sqlx::query_scalar!(
        r#"SELECT descriptor AS "descriptor: Json<Media>" FROM media
        WHERE id = $1 AND EXISTS (
            SELECT FROM content_media JOIN content_items ON content_items.id = content_id
            WHERE media_id = $1 AND published_at <= $2
        )"#,
        id,
        state.clock.now(),
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or(ErrorCode::NotFound)?;

    let mut response = create_media_response(&state.media, &media, &name, &headers).await?;
    if response.status().is_success() {
        response.headers_mut().insert(header::CACHE_CONTROL, CACHE_CONTROL);
    }
    Ok(response)
}
