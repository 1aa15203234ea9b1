use axum::{extract::State, http::HeaderMap, response::Response};
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    ContentKind, Document, PresetLink, Title,
    collection::{PageBounds, PublishedItem, Resource, create_collection_response},
};
use crate::{
    error::ApiResult,
    input::Text,
    media::{Image, StoredFile, StoredImage},
    state::AppState,
};

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum VaultItemType {
    Tutorial,
    Samples,
    Preset,
    Guide,
}

#[derive(Debug, Clone, Serialize, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum VaultPayload {
    File(StoredFile),
    PresetLink(PresetLink),
}

#[derive(Debug, Clone, Serialize, Deserialize)]
pub struct VaultItemDocument {
    pub title: Title,
    pub item_type: VaultItemType,
    pub description: Text<0, 5000>,
    pub artwork: Option<StoredImage>,
    pub payload: VaultPayload,
}

impl Document for VaultItemDocument {
    const KIND: ContentKind = ContentKind::VaultItem;

    fn list_media_ids(&self) -> Vec<Uuid> {
        let file_id = match &self.payload {
            VaultPayload::File(file) => Some(file.id),
            VaultPayload::PresetLink(_) => None,
        };
        self.artwork.iter().map(|artwork| artwork.id).chain(file_id).collect()
    }
}

/// Exactly one of `file` and `presetLink` is set.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct VaultItem {
    id: Uuid,
    #[serde(rename = "type")]
    item_type: VaultItemType,
    title: String,
    description: String,
    #[schema(required)]
    artwork: Option<Image>,
    #[schema(required)]
    file: Option<VaultFile>,
    /// A soundscape preset, as a `slowlight://preset/` link.
    #[schema(required, value_type = Option<String>)]
    preset_link: Option<PresetLink>,
    published_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct VaultFile {
    /// Relative to the server. It changes when the file is replaced.
    url: String,
    file_name: String,
    mime_type: String,
    size_bytes: u64,
}

#[derive(Serialize, ToSchema)]
struct VaultItemCollection {
    revision: String,
    items: Vec<VaultItem>,
}

impl From<StoredFile> for VaultFile {
    fn from(file: StoredFile) -> Self {
        Self { url: file.url(), file_name: file.file_name, mime_type: file.mime_type, size_bytes: file.size_bytes }
    }
}

impl Resource for VaultItem {
    type Document = VaultItemDocument;

    fn from_item(PublishedItem { id, published_at, document, .. }: PublishedItem<VaultItemDocument>) -> Self {
        let (file, preset_link) = match document.payload {
            VaultPayload::File(file) => (Some(file.into()), None),
            VaultPayload::PresetLink(link) => (None, Some(link)),
        };
        Self {
            id,
            item_type: document.item_type,
            title: document.title.to_string(),
            description: document.description.to_string(),
            artwork: document.artwork.map(Image::from),
            file,
            preset_link,
            published_at,
        }
    }
}

/// Every published vault item, newest first.
#[utoipa::path(
    get,
    path = "/vault-items",
    operation_id = "listVaultItems",
    responses((status = OK, body = VaultItemCollection)),
)]
pub(super) async fn list_vault_items(State(state): State<AppState>, headers: HeaderMap) -> ApiResult<Response> {
    let create_body = |revision, items| VaultItemCollection { revision, items };
    create_collection_response(&state, &headers, PageBounds::default(), create_body).await
}
