//! Each function uploads the media of one sample and returns its document. Long text is an array of paragraphs.

use std::collections::HashMap;

use anyhow::Context;
use chrono::NaiveDate;
use futures_util::future::try_join_all;
use serde::{Deserialize, de::IgnoredAny};
use slowlight_server::{
    content::{
        Title,
        message::{MessageDocument, MessageTopic},
        product::{ProductCategory, ProductDocument},
        release::{ReleaseDocument, ReleaseLink, TrackDocument},
        settings::ProjectId,
        story_entry::{StoryEntryDocument, StoryEntryType},
        vault_item::{VaultItemDocument, VaultItemType, VaultPayload},
        video::{VideoDocument, VideoSource, VideoType},
    },
    input::{HttpUrl, Line},
    media::{StoredPreview, store_file, store_preview, store_video},
    state::AppState,
};
use uuid::Uuid;

use super::files::{read_bytes, read_preset_link, upload_cover, upload_image};

#[derive(Deserialize)]
pub struct SampleRelease {
    title: Title,
    project: ProjectId,
    year: u16,
    services: Vec<Line<1, 40>>,
    story: Vec<String>,
    tracks: Vec<SampleTrack>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct SampleTrack {
    title: Title,
    duration_sec: u32,
}

pub async fn create_release(state: &AppState, slug: &str, sample: SampleRelease) -> anyhow::Result<ReleaseDocument> {
    let mut tracks = Vec::new();
    for (track, number) in sample.tracks.into_iter().zip(1..) {
        let preview =
            StoredPreview { id: Uuid::new_v4(), start_sec: 0, track_duration_sec: track.duration_sec, master: None };
        store_preview(state, &preview, read_bytes(&format!("media/previews/{slug}-{number}.mp3"))?).await?;
        tracks.push(TrackDocument { title: track.title, preview });
    }
    let mut links = Vec::new();
    for service in sample.services {
        let url = format!("https://example.com/{}/{slug}", service.to_lowercase().replace(' ', "-")).parse()?;
        links.push(ReleaseLink { service, url });
    }
    Ok(ReleaseDocument {
        title: sample.title,
        project: sample.project,
        year: sample.year,
        cover: upload_cover(state, slug).await?,
        story: sample.story.join("\n\n").parse()?,
        tracks,
        links,
        preset_link: Some(read_preset_link(slug)?),
    })
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct SampleMessage {
    topic: MessageTopic,
    title: Title,
    body: Vec<String>,
    related_slug: Option<String>,
    link_url: Option<HttpUrl>,
}

pub fn create_message(sample: SampleMessage, ids_by_slug: &HashMap<String, Uuid>) -> anyhow::Result<MessageDocument> {
    let find_id = |slug| ids_by_slug.get(&slug).copied().with_context(|| format!("relatedSlug {slug} names no item"));
    Ok(MessageDocument {
        title: sample.title,
        topic: sample.topic,
        body: sample.body.join("\n\n").parse()?,
        related_id: sample.related_slug.map(find_id).transpose()?,
        link_url: sample.link_url,
    })
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct SampleVaultItem {
    r#type: VaultItemType,
    title: Title,
    description: Vec<String>,
    /// `None` for a preset.
    file_name: Option<String>,
}

pub async fn create_vault_item(
    state: &AppState,
    slug: &str,
    sample: SampleVaultItem,
) -> anyhow::Result<VaultItemDocument> {
    let payload = match sample.file_name {
        Some(file_name) => {
            let bytes = read_bytes(&format!("media/vault/{file_name}"))?;
            VaultPayload::File(store_file(state, &file_name, bytes.into()).await?)
        }
        None => VaultPayload::PresetLink(read_preset_link(slug)?),
    };
    Ok(VaultItemDocument {
        title: sample.title,
        item_type: sample.r#type,
        description: sample.description.join("\n\n").parse()?,
        artwork: Some(upload_image(state, slug).await?),
        payload,
    })
}

#[derive(Deserialize)]
pub struct SampleVideo {
    r#type: VideoType,
    title: Title,
    description: Vec<String>,
    scenes: Vec<SampleScene>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct SampleScene {
    duration_sec: u32,
}

pub async fn create_video(state: &AppState, slug: &str, sample: SampleVideo) -> anyhow::Result<VideoDocument> {
    let file_name = format!("{slug}.mp4");
    let bytes = read_bytes(&format!("media/videos/{file_name}"))?;
    Ok(VideoDocument {
        title: sample.title,
        video_type: sample.r#type,
        description: sample.description.join("\n\n").parse()?,
        source: VideoSource::File(store_video(state, &file_name, bytes.into()).await?),
        thumbnail: Some(upload_image(state, slug).await?),
        duration_sec: Some(sample.scenes.iter().map(|scene| scene.duration_sec).sum()),
    })
}

#[derive(Deserialize)]
pub struct SampleProduct {
    name: Title,
    category: ProductCategory,
    tagline: Line<1, 60>,
    platforms: Vec<Line<1, 40>>,
    formats: Vec<Line<1, 40>>,
    description: Vec<String>,
    /// Each panel of the interface has one image.
    panels: Vec<IgnoredAny>,
}

pub async fn create_product(state: &AppState, slug: &str, sample: SampleProduct) -> anyhow::Result<ProductDocument> {
    let uploads = (1..=sample.panels.len()).map(async |number| upload_image(state, &format!("{slug}-{number}")).await);
    Ok(ProductDocument {
        title: sample.name,
        category: sample.category,
        tagline: sample.tagline,
        platforms: sample.platforms,
        formats: sample.formats,
        description: sample.description.join("\n\n").parse()?,
        images: try_join_all(uploads).await?,
        store_url: format!("https://example.com/store/{slug}").parse()?,
    })
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct SampleStoryEntry {
    r#type: StoryEntryType,
    date: NaiveDate,
    title: Title,
    body: Vec<String>,
    source_name: Option<Line<1, 80>>,
    url: Option<HttpUrl>,
    /// The slug of the release whose cover illustrates the entry.
    cover: Option<String>,
}

pub async fn create_story_entry(
    state: &AppState,
    _slug: &str,
    sample: SampleStoryEntry,
) -> anyhow::Result<StoryEntryDocument> {
    Ok(StoryEntryDocument {
        title: sample.title,
        entry_type: sample.r#type,
        date: sample.date,
        body: sample.body.join("\n\n").parse()?,
        source_name: sample.source_name,
        url: sample.url,
        image: match sample.cover {
            Some(release_slug) => Some(upload_cover(state, &release_slug).await?),
            None => None,
        },
    })
}
