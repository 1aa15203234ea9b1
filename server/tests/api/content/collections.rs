use chrono::TimeDelta;
use serde_json::{Value, json};
use slowlight_server::content::{
    ContentKind,
    release::ReleaseDocument,
    settings::{AppSettingsDocument, load_app_settings, save_app_settings},
    video::{VideoDocument, VideoSource, VideoType},
};
use uuid::Uuid;

use super::fixtures::{create_release, list_items, list_titles, publish_item, upload_cover};
use crate::support::{RequestExt, TestApp};

/// A fixture's `stored` document is in the format that databases hold. If it no longer reads, write a migration.
async fn assert_served_as_in_fixture(kind: ContentKind, path: &str, fixture_json: &str) {
    let app = TestApp::spawn().await;
    let fixture: Value = serde_json::from_str(fixture_json).unwrap();
    sqlx::query(
        "INSERT INTO content_items (id, kind, document, published_at, first_published_at) VALUES ($1, $2, $3, $4, $4)",
    )
    .bind(Uuid::from_u128(1))
    .bind(kind)
    .bind(&fixture["stored"])
    .bind(app.state.clock.now())
    .execute(&app.state.pool)
    .await
    .unwrap();

    assert_eq!(list_items(&app, path).await, [fixture["served"].clone()]);
}

#[tokio::test]
async fn stored_release_is_served_whole() {
    assert_served_as_in_fixture(ContentKind::Release, "/releases", include_str!("data/release.json")).await;
}

#[tokio::test]
async fn stored_message_is_served_whole() {
    assert_served_as_in_fixture(ContentKind::Message, "/messages", include_str!("data/message.json")).await;
}

#[tokio::test]
async fn stored_vault_item_is_served_whole() {
    assert_served_as_in_fixture(ContentKind::VaultItem, "/vault-items", include_str!("data/vault_item.json")).await;
}

#[tokio::test]
async fn stored_video_is_served_whole() {
    assert_served_as_in_fixture(ContentKind::Video, "/videos", include_str!("data/video.json")).await;
}

#[tokio::test]
async fn stored_product_is_served_whole() {
    assert_served_as_in_fixture(ContentKind::Product, "/products", include_str!("data/product.json")).await;
}

#[tokio::test]
async fn stored_story_entry_is_served_whole() {
    assert_served_as_in_fixture(ContentKind::StoryEntry, "/story-entries", include_str!("data/story_entry.json")).await;
}

#[tokio::test]
async fn back_catalog_added_later_is_listed_by_its_year() {
    let app = TestApp::spawn().await;
    let cover = upload_cover(&app).await;

    for (title, year) in [("Low Sun", 2026), ("Night Ferry", 2016), ("Corona", 2025)] {
        app.clock.advance(TimeDelta::minutes(1));
        publish_item(&app, ReleaseDocument { year, ..create_release(title, &cover) }).await;
    }

    assert_eq!(list_titles(&app, "/releases").await, ["Low Sun", "Corona", "Night Ferry"]);
}

#[tokio::test]
async fn mp4_and_hls_play_inline_and_a_page_opens_outside() {
    let app = TestApp::spawn().await;

    for (url, expected_playback) in [
        ("https://example.com/set.MP4?token=1", "inline"),
        ("https://example.com/set/index.m3u8#t=10", "inline"),
        ("https://example.com/watch?file=set.mp4", "external"),
    ] {
        app.clock.advance(TimeDelta::minutes(1));
        let video = VideoDocument {
            title: "Perihelion, live".parse().unwrap(),
            video_type: VideoType::LiveSet,
            description: Default::default(),
            source: VideoSource::Url(url.parse().unwrap()),
            thumbnail: None,
            duration_sec: None,
        };
        publish_item(&app, video).await;
        assert_eq!(list_items(&app, "/videos").await[0]["playback"], expected_playback, "{url}");
    }
}

#[tokio::test]
async fn app_settings_name_the_projects_and_the_course() {
    let app = TestApp::spawn().await;
    let (_, revision) = load_app_settings(&app.state.pool).await.unwrap();
    let document = AppSettingsDocument {
        project_names: ["Slowlight", "Outer Signal", "Fieldwork"].map(|name| name.parse().unwrap()),
        course_link: Some("course://start".parse().unwrap()),
    };

    save_app_settings(&app.state.pool, &document, revision).await.unwrap();

    let settings = app.get("/app-settings").fetch().await.json();
    assert_eq!(settings["projects"][1], json!({ "id": "second", "name": "Outer Signal" }));
    assert_eq!(settings["courseUrl"], "course://start");
}
