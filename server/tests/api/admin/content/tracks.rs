use reqwest::StatusCode;
use serde_json::Value;

use super::support::{ContentForm, upload_media};
use crate::{
    content::{
        audio_fixtures::{MARKER_FLAC, create_wav, measure_peaks},
        fixtures::{create_release, list_items, publish_item, upload_cover},
    },
    support::{RequestExt, TestApp},
};

/// Publishes a release of "Marker" (40 s) and "Coda" (2 s), and returns its form and the ids of the two rows.
async fn publish_two_tracks(app: &TestApp) -> (ContentForm, [String; 2]) {
    let release = publish_item(app, create_release("Low Sun", &upload_cover(app).await)).await;
    let marker_id = upload_media(app, "track", "marker.flac", MARKER_FLAC).await;
    let coda_id = upload_media(app, "track", "coda.wav", create_wav(&vec![0; 96_000], 48_000, 1)).await;
    let form = ContentForm::open(app, &format!("releases/{}", release.id)).await;
    let values = [
        ("track", marker_id.as_str()),
        (&format!("title-{marker_id}"), "Marker"),
        ("track", &coda_id),
        (&format!("title-{coda_id}"), "Coda"),
    ];
    form.submit(app, &values).await;
    (form.reopen(app).await, [marker_id, coda_id])
}

async fn list_track_values(app: &TestApp, field: &str) -> Vec<Value> {
    list_items(app, "/releases").await[0]["tracks"]
        .as_array()
        .unwrap()
        .iter()
        .map(|track| track[field].clone())
        .collect()
}

#[tokio::test]
async fn uploaded_tracks_are_published_with_their_durations() {
    let app = TestApp::spawn_back_office().await;

    publish_two_tracks(&app).await;

    assert_eq!(list_track_values(&app, "durationSec").await, [40, 2]);
}

#[tokio::test]
async fn reordering_tracks_keeps_their_previews() {
    let app = TestApp::spawn_back_office().await;
    let (form, [marker_id, coda_id]) = publish_two_tracks(&app).await;
    let expected_urls: Vec<_> = list_track_values(&app, "previewUrl").await.into_iter().rev().collect();

    form.submit(&app, &[("track", &coda_id), ("track", &marker_id)]).await;

    assert_eq!(list_track_values(&app, "title").await, ["Coda", "Marker"]);
    assert_eq!(list_track_values(&app, "previewUrl").await, expected_urls);
}

#[tokio::test]
async fn changing_the_start_cuts_a_new_preview() {
    let app = TestApp::spawn_back_office().await;
    let (form, [marker_id, _]) = publish_two_tracks(&app).await;

    form.submit(&app, &[(&format!("start-{marker_id}"), "0:10")]).await;

    let preview = app.get(list_track_values(&app, "previewUrl").await[0].as_str().unwrap()).fetch().await;
    assert_eq!(measure_peaks(preview.body.into()).iter().position(|peak| *peak > 0.2), Some(50));
}

#[tokio::test]
async fn start_that_leaves_under_thirty_seconds_is_refused_and_kept() {
    let app = TestApp::spawn_back_office().await;
    let (form, [marker_id, _]) = publish_two_tracks(&app).await;
    let start_field = format!("start-{marker_id}");

    let page = form.submit(&app, &[(&start_field, "0:11")]).await;

    page.assert_contains("Start by 0:10.");
    ContentForm::from_page(&page).assert_has_values(&[("track", &marker_id), (&start_field, "0:11")]);
}

#[tokio::test]
async fn master_is_not_served_to_an_editor_either() {
    let app = TestApp::spawn_back_office().await;
    let master_id = upload_media(&app, "track", "marker.flac", MARKER_FLAC).await;

    for name in ["original", "marker.flac"] {
        assert_eq!(app.get(&format!("/admin/media/{master_id}/{name}")).fetch().await.status, StatusCode::NOT_FOUND);
    }
}
