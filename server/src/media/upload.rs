use anyhow::Context;
use axum::body::{Body, HttpBody, to_bytes};
use bytes::Bytes;
use futures_util::{Stream, StreamExt, TryStreamExt};
use object_store::WriteMultipart;
use sqlx::types::Json;
use tokio::task::spawn_blocking;
use uuid::Uuid;

use super::{
    Media, StoredFile, StoredImage, StoredMaster, StoredPreview, audio,
    descriptor::{ORIGINAL_OBJECT_NAME, PREVIEW_OBJECT_NAME},
    image::resize_image,
    mp3::encode_mp3,
};
use crate::{
    error::{ApiError, ApiResult},
    state::AppState,
};

pub const IMAGE_SIZE_LIMIT: SizeLimit = SizeLimit { max_bytes: 40 << 20, message: "This picture is over 40 MB." };
pub const FILE_SIZE_LIMIT: SizeLimit = SizeLimit { max_bytes: 2 << 30, message: "This file is over 2 GB." };
/// Bounds the memory of an upload.
const MAX_CONCURRENT_PARTS: usize = 2;

#[derive(Clone, Copy)]
pub struct SizeLimit {
    pub max_bytes: u64,
    pub message: &'static str,
}

pub async fn store_image(state: &AppState, body: Body) -> ApiResult<StoredImage> {
    let chunks: Vec<Bytes> = limit_body(body, IMAGE_SIZE_LIMIT)?.try_collect().await?;
    let resized = run_blocking(move || resize_image(&chunks.concat()).map_err(refuse_file)).await?;

    let id = Uuid::new_v4();
    for (size, jpeg) in resized.renditions {
        state.media.write_object(id, size.object_name, jpeg).await?;
    }
    let image = StoredImage { id, width: resized.width, height: resized.height, accent_color: resized.accent_color };
    insert_media(state, Media::Image(image.clone())).await?;
    Ok(image)
}

/// The MIME type follows from the extension of `file_name`.
pub async fn store_file(state: &AppState, file_name: &str, body: Body) -> ApiResult<StoredFile> {
    let (id, size_bytes) = write_original(state, body).await?;
    let mime_type = mime_guess::from_path(file_name).first_or_octet_stream().to_string();
    let file = StoredFile { id, file_name: file_name.to_owned(), mime_type, size_bytes };
    insert_media(state, Media::File(file.clone())).await?;
    Ok(file)
}

pub async fn store_video(state: &AppState, file_name: &str, body: Body) -> ApiResult<StoredFile> {
    let (id, size_bytes) = write_original(state, body).await?;
    let header = state.media.stream_range(id, ORIGINAL_OBJECT_NAME, 0..size_bytes.min(8)).await?;
    // An MP4 file starts with the four-byte length of its `ftyp` box, then that name.
    if to_bytes(header, 8).await.context("cannot read the video's header")?.get(4..) != Some(b"ftyp") {
        state.media.delete_objects(id).await?;
        return Err(refuse_file("This isn’t an MP4 video. Export it as MP4, with H.264 and AAC."));
    }
    let file = StoredFile { id, file_name: file_name.to_owned(), mime_type: "video/mp4".to_owned(), size_bytes };
    insert_media(state, Media::File(file.clone())).await?;
    Ok(file)
}

pub async fn store_master(state: &AppState, file_name: &str, body: Body) -> ApiResult<StoredMaster> {
    let (id, _) = write_original(state, body).await?;
    let file = state.media.open_file(id, ORIGINAL_OBJECT_NAME).await?;
    let duration_sec = run_blocking(|| audio::measure_duration_sec(file).map_err(refuse_file)).await;
    if duration_sec.is_err() {
        state.media.delete_objects(id).await?;
    }
    let master = StoredMaster { id, file_name: file_name.to_owned(), duration_sec: duration_sec? };
    insert_media(state, Media::Master(master.clone())).await?;
    Ok(master)
}

/// `start_sec` must be at most `master.max_preview_start_sec()`.
pub async fn cut_preview(state: &AppState, master: StoredMaster, start_sec: u32) -> ApiResult<StoredPreview> {
    let file = state.media.open_file(master.id, ORIGINAL_OBJECT_NAME).await?;
    let mp3 = run_blocking(move || {
        let clip = audio::decode_preview(file, start_sec).map_err(refuse_file)?;
        Ok(encode_mp3(&clip)?)
    })
    .await?;
    let preview =
        StoredPreview { id: Uuid::new_v4(), start_sec, track_duration_sec: master.duration_sec, master: Some(master) };
    store_preview(state, &preview, mp3).await?;
    Ok(preview)
}

pub async fn store_preview(state: &AppState, preview: &StoredPreview, mp3: Vec<u8>) -> ApiResult<()> {
    state.media.write_object(preview.id, PREVIEW_OBJECT_NAME, mp3).await?;
    insert_media(state, Media::Preview(preview.clone())).await
}

/// Streams `body` to the store, and returns the new media id and the size in bytes.
async fn write_original(state: &AppState, body: Body) -> ApiResult<(Uuid, u64)> {
    let chunks = limit_body(body, FILE_SIZE_LIMIT)?;
    let id = Uuid::new_v4();
    let mut writer = state.media.create_writer(id, ORIGINAL_OBJECT_NAME).await?;
    match copy_chunks(chunks, &mut writer).await {
        Ok(size_bytes) => {
            writer.finish().await.context("cannot complete the upload")?;
            Ok((id, size_bytes))
        }
        Err(error) => {
            writer.abort().await.context("cannot abort the upload")?;
            Err(error)
        }
    }
}

async fn copy_chunks(
    mut chunks: impl Stream<Item = ApiResult<Bytes>> + Unpin,
    writer: &mut WriteMultipart,
) -> ApiResult<u64> {
    let mut size_bytes = 0;
    while let Some(chunk) = chunks.try_next().await? {
        size_bytes += chunk.len() as u64;
        writer.wait_for_capacity(MAX_CONCURRENT_PARTS).await.context("cannot write a part of the upload")?;
        writer.put(chunk);
    }
    if size_bytes == 0 { Err(refuse_file("This file is empty.")) } else { Ok(size_bytes) }
}

/// Refuses a declared length over `limit` at once, and an undeclared one when the stream passes it.
fn limit_body(body: Body, limit: SizeLimit) -> ApiResult<impl Stream<Item = ApiResult<Bytes>> + Unpin> {
    if body.size_hint().lower() > limit.max_bytes {
        return Err(refuse_file(limit.message));
    }
    let mut received_bytes = 0;
    Ok(body.into_data_stream().map(move |chunk| {
        let chunk = chunk.map_err(|_| refuse_file("The upload was interrupted. Try again."))?;
        received_bytes += chunk.len() as u64;
        if received_bytes > limit.max_bytes { Err(refuse_file(limit.message)) } else { Ok(chunk) }
    }))
}

async fn run_blocking<T: Send + 'static>(task: impl FnOnce() -> ApiResult<T> + Send + 'static) -> ApiResult<T> {
    spawn_blocking(task).await.context("media processing panicked")?
}

async fn insert_media(state: &AppState, media: Media) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO media (id, descriptor, created_at) VALUES ($1, $2, $3)",
        media.id(),
        Json(&media) as _,
        state.clock.now(),
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}

fn refuse_file(message: impl ToString) -> ApiError {
    ApiError::invalid_input("file", message)
}
