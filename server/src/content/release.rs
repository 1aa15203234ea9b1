use std::cmp::Reverse;

use axum::{extract::State, http::HeaderMap, response::Response};
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    ContentKind, Document, PresetLink, Title,
    collection::{PageBounds, PublishedItem, Resource, create_collection_response},
    settings::ProjectId,
};
use crate::{
    error::ApiResult,
    input::{HttpUrl, Line, Text},
    media::{Image, StoredImage, StoredPreview},
    state::AppState,
};

#[derive(Debug, Clone, Serialize, Deserialize)]
pub struct ReleaseDocument {
    pub title: Title,
    pub project: ProjectId,
    pub year: u16,
    pub cover: StoredImage,
    pub story: Text<0, 5000>,
    pub tracks: Vec<TrackDocument>,
    pub links: Vec<ReleaseLink>,
    pub preset_link: Option<PresetLink>,
}

#[derive(Debug, Clone, Serialize, Deserialize)]
pub struct TrackDocument {
    pub title: Title,
    pub preview: StoredPreview,
}

#[derive(Debug, Clone, Serialize, Deserialize, ToSchema)]
pub struct ReleaseLink {
    /// The name of a streaming service or a store.
    #[schema(value_type = String)]
    pub service: Line<1, 40>,
    #[schema(value_type = String)]
    pub url: HttpUrl,
}

impl Document for ReleaseDocument {
    const KIND: ContentKind = ContentKind::Release;

    fn list_media_ids(&self) -> Vec<Uuid> {
        let preview_ids = self.tracks.iter().map(|track| track.preview.id);
        let master_ids = self.tracks.iter().filter_map(|track| Some(track.preview.master.as_ref()?.id));
        preview_ids.chain(master_ids).chain([self.cover.id]).collect()
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Release {
    id: Uuid,
    title: String,
    project: ProjectId,
    year: u16,
    cover: Image,
    story: String,
    tracks: Vec<Track>,
    links: Vec<ReleaseLink>,
    /// The release's soundscape, as a `slowlight://preset/` link.
    #[schema(required, value_type = Option<String>)]
    preset_link: Option<PresetLink>,
    published_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Track {
    id: Uuid,
    number: usize,
    title: String,
    /// Of the whole track.
    duration_sec: u32,
    /// An MP3 file of up to 30 seconds, relative to the server.
    preview_url: String,
}

#[derive(Serialize, ToSchema)]
struct ReleaseCollection {
    revision: String,
    items: Vec<Release>,
}

impl Resource for Release {
    type Document = ReleaseDocument;

    fn from_item(PublishedItem { id, published_at, document, .. }: PublishedItem<ReleaseDocument>) -> Self {
        let tracks = document.tracks.iter().enumerate().map(|(index, track)| Track {
            id: track.preview.id,
            number: index + 1,
            title: track.title.to_string(),
            duration_sec: track.preview.track_duration_sec,
            preview_url: track.preview.url(),
        });
        Self {
            id,
            title: document.title.to_string(),
            project: document.project,
            year: document.year,
            cover: document.cover.into(),
            story: document.story.to_string(),
            tracks: tracks.collect(),
            links: document.links,
            preset_link: document.preset_link,
            published_at,
        }
    }
}

/// Every published release, latest year first.
#[utoipa::path(
    get,
    path = "/releases",
    operation_id = "listReleases",
    responses((status = OK, body = ReleaseCollection)),
)]
pub(super) async fn list_releases(State(state): State<AppState>, headers: HeaderMap) -> ApiResult<Response> {
    create_collection_response(&state, &headers, PageBounds::default(), |revision, mut items: Vec<Release>| {
        items.sort_by_key(|release| Reverse(release.year));
        ReleaseCollection { revision, items }
    })
    .await
}
