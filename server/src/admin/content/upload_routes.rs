use std::path::Path;

use anyhow::Context;
use askama::Template;
use axum::{body::Body, extract::State, http::HeaderMap, response::Response};
use serde::Deserialize;
use uuid::Uuid;

use super::uploads::Uploads;
use crate::{
    admin::{
        page::{Form, render_page},
        values,
    },
    error::{ApiResult, ErrorCode},
    extract::{ApiPath, ApiQuery},
    input::Line,
    media::{self, Media},
    state::AppState,
};

#[derive(Deserialize)]
pub struct UploadQuery {
    file_name: Line<1, 255>,
}

#[derive(Template)]
#[template(path = "admin/content/upload_row.html")]
struct UploadRow {
    form: Form,
    uploads: Uploads,
    field: String,
    media: Media,
}

/// Stores the request body, and responds with the HTML row that adds it to the form's `field`.
pub async fn receive_upload(
    State(state): State<AppState>,
    ApiPath(field): ApiPath<String>,
    ApiQuery(query): ApiQuery<UploadQuery>,
    body: Body,
) -> ApiResult<Response> {
    // The app saves a download under this name, so it must not be a path.
    let file_name = query.file_name.replace(['/', '\\'], "-");
    // A disconnect drops this future, which could leave an object without the row through which cleanup finds it.
    let upload_task = tokio::spawn(store_upload(state, field.clone(), file_name.clone(), body));
    let media = upload_task.await.context("upload task panicked")??;
    let mut form = Form::default();
    form.set_value(&format!("title-{}", media.id()), suggest_title(&file_name));
    render_page(&UploadRow { form, uploads: Uploads::default(), field, media })
}

async fn store_upload(state: AppState, field: String, file_name: String, body: Body) -> ApiResult<Media> {
    Ok(match field.as_str() {
        "image" => Media::Image(media::store_image(&state, body).await?),
        "file" => Media::File(media::store_file(&state, &file_name, body).await?),
        "video" => Media::File(media::store_video(&state, &file_name, body).await?),
        "track" => Media::Master(media::store_master(&state, &file_name, body).await?),
        _ => return Err(ErrorCode::NotFound.into()),
    })
}

/// Serves media like `/media`, but also that of drafts and unsaved forms.
pub async fn get_media(
    State(state): State<AppState>,
    ApiPath((id, name)): ApiPath<(Uuid, String)>,
    headers: HeaderMap,
) -> ApiResult<Response> {
    let media = media::find_media(&state.pool, &[id]).await?.pop().ok_or(ErrorCode::NotFound)?;
    media::create_media_response(&state.media, &media, &name, &headers).await
}

/// Removes the extension and a two-digit track number: `03 - Long_Shadows.wav` gives `Long Shadows`.
fn suggest_title(file_name: &str) -> String {
    let stem = Path::new(file_name).file_stem().unwrap_or_default().to_string_lossy().replace('_', " ");
    match stem.split_once([' ', '-', '.']) {
        Some((number, title)) if number.len() == 2 && number.parse::<u8>().is_ok() => {
            title.trim_start_matches([' ', '-']).to_owned()
        }
        _ => stem,
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn title_is_suggested_from_the_file_name() {
        let titles = ["03 - Long_Shadows.wav", "01. Thaw.flac", "968 Millibars.aif", "07.mp3"].map(suggest_title);
        assert_eq!(titles, ["Long Shadows", "Thaw", "968 Millibars", "07"]);
    }
}
