//! The `EditableDocument` of each kind. Its fields are in the template of the same name in `admin/content/forms/`.

pub mod message;
pub mod product;
mod release;
mod release_links;
pub mod story_entry;
mod tracks;
pub mod vault_item;
pub mod video;

pub use message::{RelatedItem, list_related_items};
