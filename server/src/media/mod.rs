//! Uploaded images, audio and files: processing, storage and delivery.
//!
//! Media is immutable. A changed file is a new upload with a new id, so every URL can be cached forever.

mod audio;
mod cleanup;
mod descriptor;
mod image;
mod mp3;
mod response;
mod routes;
mod store;
mod upload;

pub use cleanup::delete_expired_media;
pub(crate) use cleanup::delete_unreferenced_media;
pub use descriptor::{Image, Media, StoredFile, StoredImage, StoredMaster, StoredPreview, find_media};
pub use response::create_media_response;
pub(crate) use routes::create_router;
pub use store::{MediaConfig, MediaStore};
pub use upload::{
    FILE_SIZE_LIMIT, IMAGE_SIZE_LIMIT, SizeLimit, cut_preview, store_file, store_image, store_master, store_preview,
    store_video,
};
