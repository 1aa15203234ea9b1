use axum::{extract::State, http::HeaderMap, response::Response};
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    ContentKind, Document, Title,
    collection::{PageBounds, PublishedItem, Resource, create_collection_response},
};
use crate::{
    error::ApiResult,
    input::{HttpUrl, Text},
    media::{Image, StoredFile, StoredImage},
    state::AppState,
};

const INLINE_EXTENSIONS: [&str; 3] = [".mp4", ".m4v", ".m3u8"];

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum VideoType {
    Tutorial,
    Walkthrough,
    LiveSet,
}

#[derive(Debug, Clone, Serialize, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum VideoSource {
    File(StoredFile),
    Url(HttpUrl),
}

#[derive(Debug, Clone, Serialize, Deserialize)]
pub struct VideoDocument {
    pub title: Title,
    pub video_type: VideoType,
    pub description: Text<0, 5000>,
    pub source: VideoSource,
    pub thumbnail: Option<StoredImage>,
    pub duration_sec: Option<u32>,
}

impl Document for VideoDocument {
    const KIND: ContentKind = ContentKind::Video;

    fn list_media_ids(&self) -> Vec<Uuid> {
        let file_id = match &self.source {
            VideoSource::File(file) => Some(file.id),
            VideoSource::Url(_) => None,
        };
        self.thumbnail.iter().map(|thumbnail| thumbnail.id).chain(file_id).collect()
    }
}

/// `inline` is MP4 or HLS, which the app plays. `external` is a web page, which it opens.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum VideoPlayback {
    Inline,
    External,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Video {
    id: Uuid,
    #[serde(rename = "type")]
    video_type: VideoType,
    title: String,
    description: String,
    /// Relative to the server for an uploaded file, and otherwise absolute.
    url: String,
    playback: VideoPlayback,
    #[schema(required)]
    thumbnail: Option<Image>,
    #[schema(required)]
    duration_sec: Option<u32>,
    published_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
struct VideoCollection {
    revision: String,
    items: Vec<Video>,
}

impl Resource for Video {
    type Document = VideoDocument;

    fn from_item(PublishedItem { id, published_at, document, .. }: PublishedItem<VideoDocument>) -> Self {
        let (url, playback) = match document.source {
            VideoSource::File(file) => (file.url(), VideoPlayback::Inline),
            VideoSource::Url(url) => (url.to_string(), get_playback(&url)),
        };
        Self {
            id,
            video_type: document.video_type,
            title: document.title.to_string(),
            description: document.description.to_string(),
            url,
            playback,
            thumbnail: document.thumbnail.map(Image::from),
            duration_sec: document.duration_sec,
            published_at,
        }
    }
}

fn get_playback(url: &HttpUrl) -> VideoPlayback {
    let url_without_query = url.as_str().split(['?', '#']).next().unwrap_or_default().to_ascii_lowercase();
    let is_stream = INLINE_EXTENSIONS.iter().any(|extension| url_without_query.ends_with(extension));
    if is_stream { VideoPlayback::Inline } else { VideoPlayback::External }
}

/// Every published video, newest first.
#[utoipa::path(get, path = "/videos", operation_id = "listVideos", responses((status = OK, body = VideoCollection)))]
pub(super) async fn list_videos(State(state): State<AppState>, headers: HeaderMap) -> ApiResult<Response> {
    let create_body = |revision, items| VideoCollection { revision, items };
    create_collection_response(&state, &headers, PageBounds::default(), create_body).await
}
