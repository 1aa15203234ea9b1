use std::{fmt, str::FromStr};

use anyhow::Context;
use axum::{
    Json,
    http::{HeaderMap, StatusCode},
    response::{IntoResponse, Response},
};
use axum_extra::{
    TypedHeader,
    headers::{CacheControl, ETag, HeaderMapExt, IfNoneMatch},
};
use chrono::{DateTime, Datelike, Utc};
use serde::Serialize;
use serde_with::{DeserializeFromStr, SerializeDisplay};
use uuid::Uuid;

use super::{Document, revisions::get_collection_revision};
use crate::{error::ApiResult, input::InvalidValue, state::AppState};

pub(super) struct PublishedItem<D> {
    pub id: Uuid,
    pub published_at: DateTime<Utc>,
    pub first_published_at: DateTime<Utc>,
    pub document: D,
}

/// The API's representation of a published item.
pub(super) trait Resource: Send + Unpin {
    type Document: Document;

    fn from_item(item: PublishedItem<Self::Document>) -> Self;
}

/// The sort key of the last item of a page. It stays valid when that item is deleted.
#[derive(Clone, Copy, SerializeDisplay, DeserializeFromStr)]
pub(super) struct Cursor {
    pub published_at: DateTime<Utc>,
    pub id: Uuid,
}

/// The default selects every item.
#[derive(Default)]
pub(super) struct PageBounds {
    pub cursor: Option<Cursor>,
    pub limit: Option<i64>,
}

/// Responds with `create_body(revision, items)`, with the published items newest first, or with 304 Not Modified.
pub(super) async fn create_collection_response<R: Resource, Body: Serialize>(
    state: &AppState,
    request_headers: &HeaderMap,
    bounds: PageBounds,
    create_body: impl FnOnce(String, Vec<R>) -> Body,
) -> ApiResult<Response> {
    let now = state.clock.now();
    // One snapshot, so that the revision describes exactly the items that are sent with it.
    let mut transaction = state.pool.begin_with("BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY").await?;
    let revision = get_collection_revision(&mut transaction, R::Document::KIND, now).await?;

    let load_body = async {
        let items = sqlx::query!(
            r#"SELECT id, published_at AS "published_at!", first_published_at AS "first_published_at!",
                document::text AS "document!"
            FROM content_items
            WHERE kind = $1 AND published_at <= $2 AND (published_at, id) < (coalesce($3, timestamptz 'infinity'), $4)
            ORDER BY published_at DESC, id DESC LIMIT $5"#,
            R::Document::KIND as _,
            now,
            bounds.cursor.map(|cursor| cursor.published_at),
            bounds.cursor.map_or(Uuid::max(), |cursor| cursor.id),
            bounds.limit,
        )
        .try_map(|row| {
            Ok(R::from_item(PublishedItem {
                id: row.id,
                published_at: row.published_at,
                first_published_at: row.first_published_at,
                document: serde_json::from_str(&row.document).map_err(sqlx::Error::decode)?,
            }))
        })
        .fetch_all(&mut *transaction)
        .await?;
        Ok(create_body(revision.clone(), items))
    };
    create_conditional_response(request_headers, &revision, load_body).await
}

/// Awaits `load_body` only if `If-None-Match` does not name `revision`.
pub(super) async fn create_conditional_response<Body: Serialize>(
    request_headers: &HeaderMap,
    revision: &str,
    load_body: impl Future<Output = ApiResult<Body>>,
) -> ApiResult<Response> {
    // Weak, because the bytes depend on the content encoding.
    let etag: ETag = format!("W/\"{revision}\"").parse().context("revision is not a valid ETag")?;
    let is_modified = request_headers.typed_get::<IfNoneMatch>().is_none_or(|header| header.precondition_passes(&etag));
    let headers = (TypedHeader(etag), TypedHeader(CacheControl::new().with_no_cache()));
    if !is_modified {
        return Ok((StatusCode::NOT_MODIFIED, headers, ()).into_response());
    }
    Ok((headers, Json(load_body.await?)).into_response())
}

impl fmt::Display for Cursor {
    fn fmt(&self, formatter: &mut fmt::Formatter) -> fmt::Result {
        write!(formatter, "{}_{}", self.published_at.timestamp_micros(), self.id)
    }
}

impl FromStr for Cursor {
    type Err = InvalidValue;

    fn from_str(value: &str) -> Result<Self, InvalidValue> {
        let cursor = value.split_once('_').and_then(|(microseconds, id)| {
            Some(Self {
                published_at: DateTime::from_timestamp_micros(microseconds.parse().ok()?)?,
                id: id.parse().ok()?,
            })
        });
        // PostgreSQL's timestamps start later than chrono's.
        cursor
            .filter(|cursor| cursor.published_at.year() > 0)
            .ok_or_else(|| InvalidValue::new("cursor must be the nextCursor of an earlier page"))
    }
}
