//! Descriptors are stored as JSON, so the names of variants and fields must stay readable by later releases.

use percent_encoding::{AsciiSet, NON_ALPHANUMERIC, utf8_percent_encode};
use serde::{Deserialize, Serialize};
use sqlx::{PgPool, types::Json};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{audio::PREVIEW_DURATION_SEC, image::ImageSize};

pub(super) const PREVIEW_OBJECT_NAME: &str = "preview.mp3";
pub(super) const ORIGINAL_OBJECT_NAME: &str = "original";
const ESCAPED_PATH_CHARACTERS: &AsciiSet = &NON_ALPHANUMERIC.remove(b'.').remove(b'-').remove(b'_');

#[derive(Debug, Clone, Serialize, Deserialize)]
#[serde(tag = "kind", rename_all = "snake_case")]
pub enum Media {
    Image(StoredImage),
    File(StoredFile),
    Master(StoredMaster),
    Preview(StoredPreview),
}

#[derive(Debug, Clone, Serialize, Deserialize)]
pub struct StoredImage {
    pub id: Uuid,
    pub width: u32,
    pub height: u32,
    pub accent_color: String,
}

/// A vault file or a video, served as it was uploaded.
#[derive(Debug, Clone, Serialize, Deserialize)]
pub struct StoredFile {
    pub id: Uuid,
    pub file_name: String,
    pub mime_type: String,
    pub size_bytes: u64,
}

/// A whole track. It has no URL, and is kept so that an editor can move the start of its preview.
#[derive(Debug, Clone, Serialize, Deserialize)]
pub struct StoredMaster {
    pub id: Uuid,
    pub file_name: String,
    pub duration_sec: u32,
}

#[derive(Debug, Clone, Serialize, Deserialize)]
pub struct StoredPreview {
    pub id: Uuid,
    pub start_sec: u32,
    pub track_duration_sec: u32,
    /// `None` if the preview was cut elsewhere.
    pub master: Option<StoredMaster>,
}

/// JPEG renditions of one picture. URLs are relative to the server. A small upload is never enlarged.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Image {
    /// At most 240 pixels on the longer side.
    pub small_url: String,
    /// At most 640 pixels on the longer side.
    pub medium_url: String,
    /// At most 1280 pixels on the longer side.
    pub large_url: String,
    /// Of the large rendition, in pixels.
    pub width: u32,
    pub height: u32,
    /// The dominant color, as `#rrggbb`.
    pub accent_color: String,
}

impl Media {
    pub fn id(&self) -> Uuid {
        match self {
            Self::Image(image) => image.id,
            Self::File(file) => file.id,
            Self::Master(master) => master.id,
            Self::Preview(preview) => preview.id,
        }
    }
}

impl From<StoredImage> for Image {
    fn from(image: StoredImage) -> Self {
        let [large_url, medium_url, small_url] =
            ImageSize::DESCENDING.map(|size| format_url(image.id, size.object_name));
        Self {
            small_url,
            medium_url,
            large_url,
            width: image.width,
            height: image.height,
            accent_color: image.accent_color,
        }
    }
}

impl StoredFile {
    pub fn url(&self) -> String {
        format_url(self.id, &self.file_name)
    }
}

impl StoredMaster {
    /// The latest start that leaves a whole preview.
    pub fn max_preview_start_sec(&self) -> u32 {
        self.duration_sec.saturating_sub(PREVIEW_DURATION_SEC)
    }
}

impl StoredPreview {
    pub fn url(&self) -> String {
        format_url(self.id, PREVIEW_OBJECT_NAME)
    }
}

fn format_url(media_id: Uuid, name: &str) -> String {
    format!("/media/{media_id}/{}", utf8_percent_encode(name, ESCAPED_PATH_CHARACTERS))
}

/// The media among `ids` that exists, whether or not an item refers to it.
pub async fn find_media(pool: &PgPool, ids: &[Uuid]) -> sqlx::Result<Vec<Media>> {
    sqlx::query!(r#"SELECT descriptor AS "descriptor: Json<Media>" FROM media WHERE id = ANY($1)"#, ids)
        .map(|row| row.descriptor.0)
        .fetch_all(pool)
        .await
}
