//! The repeated field `track` lists the id of each row in order. A row's own fields are `title-<id>` and `start-<id>`.

use crate::{
    admin::{
        content::uploads::{Uploads, get_track_id},
        page::Form,
        values::{format_duration, parse_duration_sec},
    },
    content::{Title, release::TrackDocument},
    error::{ApiError, ApiResult},
    input::InvalidValue,
    media::{Media, StoredMaster, StoredPreview, cut_preview},
    state::AppState,
};

pub struct TrackInput {
    title: Title,
    preview_source: PreviewSource,
}

enum PreviewSource {
    Existing(StoredPreview),
    Master { master: StoredMaster, start_sec: u32 },
}

pub fn list_track_values(tracks: &[TrackDocument]) -> Vec<(String, String)> {
    let rows = tracks.iter().map(|TrackDocument { title, preview }| {
        let id = get_track_id(preview);
        [
            ("track".to_owned(), id.to_string()),
            ("preview".to_owned(), preview.id.to_string()),
            (format!("title-{id}"), title.to_string()),
            (format!("start-{id}"), format_duration(preview.start_sec)),
        ]
    });
    rows.flatten().collect()
}

pub fn parse_tracks(form: &mut Form, uploads: &Uploads) -> ApiResult<Vec<TrackInput>> {
    let rows = uploads.parse_media(form, "track", |media| Some(media.clone()))?;
    // Collected first, so that every row records its errors.
    let tracks: Vec<_> = rows.into_iter().map(|media| parse_track(form, uploads, media)).collect();
    tracks.into_iter().collect()
}

fn parse_track(form: &mut Form, uploads: &Uploads, media: Media) -> ApiResult<TrackInput> {
    let id = media.id();
    let title = form.parse(&format!("title-{id}"));
    let preview_source = match media {
        Media::Preview(preview) => PreviewSource::Existing(preview),
        Media::Master(master) => {
            let start_sec = form.parse_with(&format!("start-{id}"), |text| parse_start_sec(text, &master))?;
            match uploads.find_preview(id).filter(|preview| preview.start_sec == start_sec) {
                Some(preview) => PreviewSource::Existing(preview.clone()),
                None => PreviewSource::Master { master, start_sec },
            }
        }
        Media::Image(_) | Media::File(_) => return Err(ApiError::invalid_input("track", "Add audio files only.")),
    };
    Ok(TrackInput { title: title?, preview_source })
}

fn parse_start_sec(text: &str, master: &StoredMaster) -> Result<u32, InvalidValue> {
    let start_sec = if text.is_empty() { 0 } else { parse_duration_sec(text)? };
    if start_sec > master.max_preview_start_sec() {
        let latest_start = format_duration(master.max_preview_start_sec());
        return Err(InvalidValue::new(format!("Too near the end. Start by {latest_start}.")));
    }
    Ok(start_sec)
}

/// Cuts the preview of each track that is new or whose start has changed.
pub async fn create_tracks(state: &AppState, inputs: Vec<TrackInput>) -> ApiResult<Vec<TrackDocument>> {
    let mut tracks = Vec::new();
    for TrackInput { title, preview_source } in inputs {
        let preview = match preview_source {
            PreviewSource::Existing(preview) => Ok(preview),
            PreviewSource::Master { master, start_sec } => cut_preview(state, master, start_sec).await,
        };
        if let Err(ApiError::InvalidInput { message, .. }) = preview {
            return Err(ApiError::invalid_input("track", format!("{title}: {message}")));
        }
        tracks.push(TrackDocument { title, preview: preview? });
    }
    Ok(tracks)
}
