use axum::{extract::State, http::HeaderMap, response::Response};
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::{
    ContentKind, Document, Title,
    collection::{Cursor, PageBounds, PublishedItem, Resource, create_collection_response},
};
use crate::{
    error::{ApiError, ApiResult},
    extract::ApiQuery,
    input::{HttpUrl, Text},
    state::AppState,
};

const MAX_PAGE_SIZE: u16 = 500;

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum MessageTopic {
    Inspiration,
    Tips,
    Releases,
    Events,
    Vault,
}

#[derive(Debug, Clone, Serialize, Deserialize)]
pub struct MessageDocument {
    pub title: Title,
    pub topic: MessageTopic,
    pub body: Text<1, 2000>,
    pub related_id: Option<Uuid>,
    pub link_url: Option<HttpUrl>,
}

impl Document for MessageDocument {
    const KIND: ContentKind = ContentKind::Message;

    fn list_media_ids(&self) -> Vec<Uuid> {
        Vec::new()
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Message {
    id: Uuid,
    topic: MessageTopic,
    title: String,
    body: String,
    /// The release, vault item, video, product or story entry that the message is about. It may be unpublished.
    #[schema(required)]
    related_id: Option<Uuid>,
    #[schema(required, value_type = Option<String>)]
    link_url: Option<HttpUrl>,
    published_at: DateTime<Utc>,
    /// Unchanged by edits and republishing. Notify only if it is later than that of every message synced before.
    first_published_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct MessagePage {
    revision: String,
    items: Vec<Message>,
    /// Null on the last page.
    #[schema(required, value_type = Option<String>)]
    next_cursor: Option<Cursor>,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub(super) struct MessageQuery {
    /// The `nextCursor` of the previous page.
    #[param(value_type = Option<String>)]
    cursor: Option<Cursor>,
    #[param(minimum = 1, maximum = 500, default = 500)]
    limit: Option<u16>,
}

impl Resource for Message {
    type Document = MessageDocument;

    fn from_item(
        PublishedItem { id, published_at, first_published_at, document }: PublishedItem<MessageDocument>,
    ) -> Self {
        Self {
            id,
            topic: document.topic,
            title: document.title.to_string(),
            body: document.body.to_string(),
            related_id: document.related_id,
            link_url: document.link_url,
            published_at,
            first_published_at,
        }
    }
}

/// A page of the published messages, newest first.
#[utoipa::path(
    get,
    path = "/messages",
    operation_id = "listMessages",
    params(MessageQuery),
    responses((status = OK, body = MessagePage))
)]
pub(super) async fn list_messages(
    State(state): State<AppState>,
    ApiQuery(query): ApiQuery<MessageQuery>,
    headers: HeaderMap,
) -> ApiResult<Response> {
    let limit = query.limit.unwrap_or(MAX_PAGE_SIZE);
    if !(1..=MAX_PAGE_SIZE).contains(&limit) {
        let message = format!("limit must be between 1 and {MAX_PAGE_SIZE}, received {limit}");
        return Err(ApiError::invalid_input("limit", message));
    }
    // One extra row shows whether another page follows.
    let bounds = PageBounds { cursor: query.cursor, limit: Some(i64::from(limit) + 1) };
    create_collection_response(&state, &headers, bounds, |revision, mut items: Vec<Message>| {
        let has_next_page = items.len() > limit.into();
        items.truncate(limit.into());
        let last_cursor = items.last().map(|message| Cursor { published_at: message.published_at, id: message.id });
        MessagePage { revision, items, next_cursor: last_cursor.filter(|_| has_next_page) }
    })
    .await
}
