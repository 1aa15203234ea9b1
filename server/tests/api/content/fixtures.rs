use std::{fs, io::Cursor};

use chrono::TimeDelta;
use image::{DynamicImage, ImageFormat, Rgb, RgbImage};
use serde_json::Value;
use slowlight_server::{
    content::{
        Document, Item,
        message::{MessageDocument, MessageTopic},
        release::ReleaseDocument,
        save_item,
        settings::ProjectId,
        vault_item::{VaultItemDocument, VaultItemType, VaultPayload},
    },
    media::{StoredFile, StoredImage, store_file, store_image},
};

use crate::support::{RequestExt, TestApp};

pub fn encode_image(image: impl Into<DynamicImage>, format: ImageFormat) -> Vec<u8> {
    let mut bytes = Cursor::new(Vec::new());
    image.into().write_to(&mut bytes, format).unwrap();
    bytes.into_inner()
}

pub fn create_png(width: u32, height: u32) -> Vec<u8> {
    encode_image(RgbImage::from_pixel(width, height, Rgb([0x20, 0x80, 0xf0])), ImageFormat::Png)
}

pub async fn upload_cover(app: &TestApp) -> StoredImage {
    store_image(&app.state, create_png(16, 16).into()).await.unwrap()
}

pub async fn upload_file(app: &TestApp, file_name: &str, contents: &'static str) -> StoredFile {
    store_file(&app.state, file_name, contents.into()).await.unwrap()
}

pub fn create_message(title: &str) -> MessageDocument {
    MessageDocument {
        title: title.parse().unwrap(),
        topic: MessageTopic::Tips,
        body: "Cut below 250 Hz.".parse().unwrap(),
        related_id: None,
        link_url: None,
    }
}

pub fn create_release(title: &str, cover: &StoredImage) -> ReleaseDocument {
    ReleaseDocument {
        title: title.parse().unwrap(),
        project: ProjectId::First,
        year: 2026,
        cover: cover.clone(),
        story: "Recorded over one winter.".parse().unwrap(),
        tracks: Vec::new(),
        links: Vec::new(),
        preset_link: None,
    }
}

pub fn create_vault_item(file: &StoredFile) -> VaultItemDocument {
    VaultItemDocument {
        title: "Tape Textures".parse().unwrap(),
        item_type: VaultItemType::Samples,
        description: "Six loops.".parse().unwrap(),
        artwork: None,
        payload: VaultPayload::File(file.clone()),
    }
}

pub async fn publish_item<D: Document>(app: &TestApp, document: D) -> Item<D> {
    schedule_item(app, document, TimeDelta::zero()).await
}

pub async fn schedule_item<D: Document>(app: &TestApp, document: D, delay: TimeDelta) -> Item<D> {
    save_item(&app.state, Item::new(document, Some(app.state.clock.now() + delay))).await.unwrap()
}

pub async fn list_items(app: &TestApp, path: &str) -> Vec<Value> {
    app.get(path).fetch().await.json()["items"].as_array().unwrap().clone()
}

pub async fn list_titles(app: &TestApp, path: &str) -> Vec<Value> {
    list_items(app, path).await.iter().map(|item| item["title"].clone()).collect()
}

/// Counts the files in the media directory, those of unfinished uploads included.
pub fn count_stored_objects(app: &TestApp) -> usize {
    let media_directories = fs::read_dir(&app.state.config.media.media_directory).unwrap();
    media_directories.map(|directory| fs::read_dir(directory.unwrap().path()).unwrap().count()).sum()
}
