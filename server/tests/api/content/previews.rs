use reqwest::StatusCode;
use slowlight_server::{
    content::release::{ReleaseDocument, TrackDocument},
    media::{StoredPreview, cut_preview, store_master},
};

use super::{
    audio_fixtures::{MARKER_FLAC, create_aiff, create_marker_samples, create_mp3, create_wav, measure_peaks},
    fixtures::{count_stored_objects, create_png, create_release, list_items, publish_item, upload_cover},
};
use crate::support::{RequestExt, TestApp};

async fn publish_track(app: &TestApp, audio: Vec<u8>, start_sec: u32) -> StoredPreview {
    let master = store_master(&app.state, "master.wav", audio.into()).await.unwrap();
    let preview = cut_preview(&app.state, master, start_sec).await.unwrap();
    let tracks = vec![TrackDocument { title: "First Frost".parse().unwrap(), preview: preview.clone() }];
    publish_item(app, ReleaseDocument { tracks, ..create_release("Low Sun", &upload_cover(app).await) }).await;
    preview
}

async fn fetch_peaks(app: &TestApp, preview: &StoredPreview) -> Vec<f32> {
    measure_peaks(app.get(&preview.url()).fetch().await.body.into())
}

/// A preview of the marker track from 0:05 lasts 30 seconds and has the tone at 0:10.
async fn assert_marker_preview(audio: Vec<u8>) {
    let app = TestApp::spawn().await;

    let preview = publish_track(&app, audio, 5).await;

    let peaks = fetch_peaks(&app, &preview).await;
    assert_eq!(list_items(&app, "/releases").await[0]["tracks"][0]["durationSec"], 40);
    assert_eq!(peaks.len(), 300);
    assert_eq!(peaks.iter().position(|peak| *peak > 0.2), Some(100));
}

async fn assert_refused(audio: Vec<u8>, expected_message: &str) {
    let app = TestApp::spawn().await;

    let error = store_master(&app.state, "master.wav", audio.into()).await.unwrap_err();

    assert!(error.to_string().contains(expected_message), "{error}");
    assert_eq!(count_stored_objects(&app), 0);
}

fn create_tone_wav(duration_sec: usize) -> Vec<u8> {
    let cycle: Vec<i16> = (0..100).map(|index| ((index as f32 * 0.0628).sin() * 16_384.0) as i16).collect();
    create_wav(&cycle.repeat(441 * duration_sec), 44_100, 1)
}

#[tokio::test]
async fn mono_wav_at_48_khz_gives_a_duration_and_a_preview() {
    assert_marker_preview(create_wav(&create_marker_samples(48_000, 1), 48_000, 1)).await;
}

#[tokio::test]
async fn stereo_wav_at_96_khz_gives_a_duration_and_a_preview() {
    assert_marker_preview(create_wav(&create_marker_samples(96_000, 2), 96_000, 2)).await;
}

#[tokio::test]
async fn sample_rates_from_8_to_192_khz_give_a_preview() {
    let app = TestApp::spawn().await;

    for sample_rate in [8000, 11_025, 16_000, 192_000] {
        let wav = create_wav(&create_marker_samples(sample_rate, 1), sample_rate, 1);
        let peaks = fetch_peaks(&app, &publish_track(&app, wav, 5).await).await;
        assert!(peaks.iter().any(|peak| *peak > 0.2), "{sample_rate} Hz");
    }
}

#[tokio::test]
async fn wav_of_undeclared_length_gives_a_duration_and_a_preview() {
    let mut wav = create_wav(&create_marker_samples(48_000, 1), 48_000, 1);
    // A program that writes to a pipe leaves the RIFF and data lengths at their maximum.
    wav[4..8].fill(0xff);
    wav[40..44].fill(0xff);

    assert_marker_preview(wav).await;
}

#[tokio::test]
async fn aiff_gives_a_duration_and_a_preview() {
    assert_marker_preview(create_aiff(&create_marker_samples(44_100, 1))).await;
}

#[tokio::test]
async fn flac_gives_a_duration_and_a_preview() {
    assert_marker_preview(MARKER_FLAC.to_vec()).await;
}

#[tokio::test]
async fn variable_bit_rate_mp3_gives_a_duration_and_a_preview() {
    assert_marker_preview(create_mp3(&create_marker_samples(44_100, 1))).await;
}

#[tokio::test]
async fn preview_fades_in_and_out() {
    let app = TestApp::spawn().await;

    let peaks = fetch_peaks(&app, &publish_track(&app, create_tone_wav(32), 1).await).await;

    let levels = [0, 4, 150, 285, 299].map(|index| (peaks[index] / peaks[150] * 4.0).round() / 4.0);
    assert_eq!(levels, [0.0, 0.5, 1.0, 0.5, 0.0]);
}

#[tokio::test]
async fn track_under_thirty_seconds_is_previewed_whole() {
    let app = TestApp::spawn().await;

    let peaks = fetch_peaks(&app, &publish_track(&app, create_tone_wav(2), 0).await).await;

    assert_eq!(peaks.len(), 20);
}

#[tokio::test]
async fn master_of_a_published_track_is_never_served() {
    let app = TestApp::spawn().await;
    let master = publish_track(&app, create_tone_wav(2), 0).await.master.unwrap();

    for name in ["original", "master.wav", "preview.mp3"] {
        let response = app.get(&format!("/media/{}/{name}", master.id)).fetch().await;
        response.assert_error(StatusCode::NOT_FOUND, "not_found");
    }
}

#[tokio::test]
async fn file_that_is_not_audio_is_refused() {
    assert_refused(create_png(16, 16), "can’t be read as audio").await;
}

#[tokio::test]
async fn surround_track_is_refused() {
    assert_refused(create_wav(&vec![0; 6 * 48_000], 48_000, 6), "has 6 channels").await;
}

#[tokio::test]
async fn sample_rate_below_8_khz_is_refused() {
    assert_refused(create_wav(&[0; 8000], 4000, 1), "is at 4000 Hz").await;
}

#[tokio::test]
async fn truncated_wav_is_refused() {
    assert_refused(create_tone_wav(4)[..200_000].to_vec(), "damaged or incomplete").await;
}

#[tokio::test]
async fn truncated_mp3_is_refused() {
    assert_refused(include_bytes!("data/truncated.mp3").to_vec(), "damaged or incomplete").await;
}

#[tokio::test]
async fn truncated_flac_is_refused() {
    assert_refused(MARKER_FLAC[..MARKER_FLAC.len() / 2].to_vec(), "damaged or incomplete").await;
}
