use std::cmp::Reverse;

use axum::{extract::State, http::HeaderMap, response::Response};
use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    ContentKind, Document, Title,
    collection::{PageBounds, PublishedItem, Resource, create_collection_response},
};
use crate::{
    error::ApiResult,
    input::{HttpUrl, Line, Text},
    media::{Image, StoredImage},
    state::AppState,
};

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum StoryEntryType {
    Timeline,
    Interview,
    Press,
    Essay,
}

#[derive(Debug, Clone, Serialize, Deserialize)]
pub struct StoryEntryDocument {
    pub title: Title,
    pub entry_type: StoryEntryType,
    pub date: NaiveDate,
    pub body: Text<1, 30_000>,
    pub source_name: Option<Line<1, 80>>,
    pub url: Option<HttpUrl>,
    pub image: Option<StoredImage>,
}

impl Document for StoryEntryDocument {
    const KIND: ContentKind = ContentKind::StoryEntry;

    fn list_media_ids(&self) -> Vec<Uuid> {
        self.image.iter().map(|image| image.id).collect()
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct StoryEntry {
    id: Uuid,
    #[serde(rename = "type")]
    entry_type: StoryEntryType,
    date: NaiveDate,
    title: String,
    /// Paragraphs separated by a blank line. The prefix `## ` marks a subheading, and `> ` a pull quote.
    body: String,
    /// The publication of an interview or a press quote.
    #[schema(required)]
    source_name: Option<String>,
    #[schema(required, value_type = Option<String>)]
    url: Option<HttpUrl>,
    #[schema(required)]
    image: Option<Image>,
    published_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
struct StoryEntryCollection {
    revision: String,
    items: Vec<StoryEntry>,
}

impl Resource for StoryEntry {
    type Document = StoryEntryDocument;

    fn from_item(PublishedItem { id, published_at, document, .. }: PublishedItem<StoryEntryDocument>) -> Self {
        Self {
            id,
            entry_type: document.entry_type,
            date: document.date,
            title: document.title.to_string(),
            body: document.body.to_string(),
            source_name: document.source_name.map(|name| name.to_string()),
            url: document.url,
            image: document.image.map(Image::from),
            published_at,
        }
    }
}

/// Every published story entry, latest date first.
#[utoipa::path(
    get,
    path = "/story-entries",
    operation_id = "listStoryEntries",
    responses((status = OK, body = StoryEntryCollection)),
)]
pub(super) async fn list_story_entries(State(state): State<AppState>, headers: HeaderMap) -> ApiResult<Response> {
    create_collection_response(&state, &headers, PageBounds::default(), |revision, mut items: Vec<StoryEntry>| {
        items.sort_by_key(|entry| Reverse(entry.date));
        StoryEntryCollection { revision, items }
    })
    .await
}
