use std::{path::PathBuf, sync::Arc};

use axum::Router;
use clap::Args;
use object_store::{ObjectStore, local::LocalFileSystem};

use crate::state::AppState;

#[derive(Args, Clone)]
pub struct MediaConfig {
    /// Directory of uploaded files
    #[arg(long, env, default_value = "data/media")]
    media_directory: PathBuf,
}

impl MediaConfig {
    pub fn from_directory(media_directory: PathBuf) -> Self {
        Self { media_directory }
    }
}

#[derive(Clone)]
pub struct MediaStore(pub Arc<dyn ObjectStore>);

impl MediaStore {
    pub(crate) fn new(config: &MediaConfig) -> anyhow::Result<Self> {
        std::fs::create_dir_all(&config.media_directory)?;
        Ok(Self(Arc::new(LocalFileSystem::new_with_prefix(&config.media_directory)?)))
    }
}

pub(crate) fn create_router() -> Router<AppState> {
    Router::new()
}
