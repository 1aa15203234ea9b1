use chrono::{DateTime, Utc};
use serde::{Serialize, de::DeserializeOwned};
use uuid::Uuid;

use crate::input::Line;

pub type Title = Line<1, 120>;

#[derive(Debug, Clone, Copy, PartialEq, Eq, sqlx::Type)]
#[sqlx(type_name = "content_kind", rename_all = "snake_case")]
pub enum ContentKind {
    Release,
    Message,
    VaultItem,
    Video,
    Product,
    StoryEntry,
}

/// The fields of one kind of item, which must include `title`.
///
/// A document is stored as JSON. Renaming a field, adding a required one or lowering a limit needs a migration.
pub trait Document: Serialize + DeserializeOwned + Send + Sync + Unpin + 'static {
    const KIND: ContentKind;

    /// The media that is public while the item is, and is deleted with it.
    fn list_media_ids(&self) -> Vec<Uuid>;
}

#[derive(Debug, Clone)]
pub struct Item<D> {
    pub id: Uuid,
    /// The stored revision that this copy is based on, or `None` for an item that was never saved.
    pub revision: Option<i64>,
    /// `None` for a draft. The item is served from this time on.
    pub published_at: Option<DateTime<Utc>>,
    pub document: D,
}

impl<D> Item<D> {
    pub fn new(document: D, published_at: Option<DateTime<Utc>>) -> Self {
        Self { id: Uuid::new_v4(), revision: None, published_at, document }
    }
}
