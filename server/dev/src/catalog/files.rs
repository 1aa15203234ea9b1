//! Paths are relative to the repository's `dev/catalog/`.

use std::{fs, path::Path};

use anyhow::Context;
use serde::de::DeserializeOwned;
use slowlight_server::{
    content::PresetLink,
    media::{StoredImage, store_image},
    state::AppState,
};

const CATALOG_DIRECTORY: &str = concat!(env!("CARGO_MANIFEST_DIR"), "/../../dev/catalog");

pub fn read_bytes(path: &str) -> anyhow::Result<Vec<u8>> {
    fs::read(Path::new(CATALOG_DIRECTORY).join(path)).with_context(|| format!("cannot read dev/catalog/{path}"))
}

pub fn read_json<T: DeserializeOwned>(path: &str) -> anyhow::Result<T> {
    serde_json::from_slice(&read_bytes(path)?).with_context(|| format!("cannot parse dev/catalog/{path}"))
}

pub fn read_preset_link(slug: &str) -> anyhow::Result<PresetLink> {
    Ok(String::from_utf8(read_bytes(&format!("media/presets/{slug}.txt"))?)?.parse()?)
}

pub async fn upload_image(state: &AppState, name: &str) -> anyhow::Result<StoredImage> {
    Ok(store_image(state, read_bytes(&format!("media/images/{name}.jpg"))?.into()).await?)
}

/// The covers are assets of the app, whose built-in presets show them too.
pub async fn upload_cover(state: &AppState, release_slug: &str) -> anyhow::Result<StoredImage> {
    Ok(store_image(state, read_bytes(&format!("../../assets/covers/{release_slug}.jpg"))?.into()).await?)
}
