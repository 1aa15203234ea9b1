use std::ops::{Bound, Range};

use anyhow::Context;
use axum::{
    http::{HeaderMap, StatusCode, header},
    response::{IntoResponse, Response},
};
use axum_extra::{
    TypedHeader,
    headers::{self, AcceptRanges, ContentLength, ContentRange, HeaderMapExt},
};

use super::{
    Media, MediaStore,
    descriptor::{ORIGINAL_OBJECT_NAME, PREVIEW_OBJECT_NAME},
    image::ImageSize,
};
use crate::error::{ApiResult, ErrorCode};

/// Streams the object of `media` whose URL ends in `name`, or the part of it that the `Range` header selects.
pub async fn create_media_response(
    store: &MediaStore,
    media: &Media,
    name: &str,
    request_headers: &HeaderMap,
) -> ApiResult<Response> {
    let (object_name, content_type) = match media {
        Media::Image(_) if ImageSize::DESCENDING.iter().any(|size| size.object_name == name) => (name, "image/jpeg"),
        Media::Preview(_) if name == PREVIEW_OBJECT_NAME => (name, "audio/mpeg"),
        Media::File(file) if name == file.file_name => (ORIGINAL_OBJECT_NAME, file.mime_type.as_str()),
        _ => return Err(ErrorCode::NotFound.into()),
    };
    let size_bytes = store.get_size_bytes(media.id(), object_name).await?;

    let (status, content_range, range) = match find_requested_range(request_headers, size_bytes) {
        None => (StatusCode::OK, None, 0..size_bytes),
        Some(range) if range.is_empty() => {
            let content_range = TypedHeader(ContentRange::unsatisfied_bytes(size_bytes));
            return Ok((StatusCode::RANGE_NOT_SATISFIABLE, content_range).into_response());
        }
        Some(range) => {
            let content_range = ContentRange::bytes(range.clone(), size_bytes).context("invalid Content-Range")?;
            (StatusCode::PARTIAL_CONTENT, Some(TypedHeader(content_range)), range)
        }
    };
    // Media shares an origin with the back office, so an uploaded HTML or SVG file must never render as a page.
    let disposition = if matches!(media, Media::File(_)) { "attachment" } else { "inline" };
    let headers = (
        [(header::CONTENT_TYPE, content_type), (header::CONTENT_DISPOSITION, disposition)],
        // iOS resumes a download only if the response has a validator.
        [(header::ETAG, format!("\"{}\"", media.id()))],
        TypedHeader(AcceptRanges::bytes()),
        TypedHeader(ContentLength(range.end - range.start)),
        content_range,
    );
    Ok((status, headers, store.stream_range(media.id(), object_name, range).await?).into_response())
}

/// The first range of the `Range` header, clamped to `size_bytes`. It is empty if it starts beyond the end.
fn find_requested_range(request_headers: &HeaderMap, size_bytes: u64) -> Option<Range<u64>> {
    match request_headers.typed_get::<headers::Range>()?.satisfiable_ranges(size_bytes).next()? {
        (Bound::Included(start), Bound::Included(last)) => Some(start..last.saturating_add(1).min(size_bytes)),
        (Bound::Included(start), Bound::Unbounded) => Some(start..size_bytes),
        _ => None,
    }
}
