//! The list, edit and delete pages, written once and mounted for each kind of item. `forms` holds what differs.

mod delete;
mod edit;
mod forms;
mod list;
mod publication;
mod section;
mod upload_routes;
mod uploads;

use axum::{
    Router,
    routing::{get, post},
};
use section::EditableDocument;

use crate::{
    content::{
        message::MessageDocument, product::ProductDocument, release::ReleaseDocument, story_entry::StoryEntryDocument,
        vault_item::VaultItemDocument, video::VideoDocument,
    },
    state::AppState,
};

pub fn create_router() -> Router<AppState> {
    Router::new()
        .merge(create_section_router::<ReleaseDocument>())
        .merge(create_section_router::<MessageDocument>())
        .merge(create_section_router::<VaultItemDocument>())
        .merge(create_section_router::<VideoDocument>())
        .merge(create_section_router::<ProductDocument>())
        .merge(create_section_router::<StoryEntryDocument>())
        .route("/uploads/{field}", post(upload_routes::receive_upload))
        .route("/media/{id}/{name}", get(upload_routes::get_media))
}

fn create_section_router<D: EditableDocument>() -> Router<AppState> {
    let path = format!("/content/{}", D::SECTION.slug);
    Router::new()
        .route(&path, get(list::list_items::<D>))
        .route(&format!("{path}/new"), get(edit::show_new_item::<D>))
        .route(&format!("{path}/{{id}}"), get(edit::show_item::<D>).post(edit::submit_item::<D>))
        .route(&format!("{path}/{{id}}/delete"), get(delete::show_confirmation::<D>).post(delete::submit_deletion::<D>))
}
