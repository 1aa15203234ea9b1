//! What the artist publishes: six kinds of item with one publishing mechanism, and the app's settings.
//!
//! The module of each kind declares its stored [`Document`] and the JSON that the API makes of it.

mod collection;
mod course_link;
mod item;
pub mod message;
mod preset_link;
pub mod product;
mod publishing;
pub mod release;
mod revisions;
pub mod settings;
pub mod story_entry;
pub mod vault_item;
pub mod video;

pub use course_link::CourseLink;
pub use item::{ContentKind, Document, Item, Title};
pub use preset_link::PresetLink;
pub use publishing::{delete_item, find_item, save_item};
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub(crate) fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(revisions::get_revisions))
        .routes(routes!(release::list_releases))
        .routes(routes!(message::list_messages))
        .routes(routes!(vault_item::list_vault_items))
        .routes(routes!(video::list_videos))
        .routes(routes!(product::list_products))
        .routes(routes!(story_entry::list_story_entries))
        .routes(routes!(settings::get_app_settings))
}
