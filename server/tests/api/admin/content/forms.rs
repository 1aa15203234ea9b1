use reqwest::StatusCode;
use serde_json::{Value, json};

use super::support::{ContentForm, upload_image, upload_media};
use crate::{
    content::fixtures::{create_release, list_items, publish_item, upload_cover},
    support::TestApp,
};

/// Encodes `{"version":1,"name":"Corona"}`.
const PRESET_LINK: &str = "slowlight://preset/eyJ2ZXJzaW9uIjoxLCJuYW1lIjoiQ29yb25hIn0";

/// Publishes `values`, checks that the reopened form shows them and saves unchanged, and returns the served item.
async fn assert_round_trip(app: &TestApp, section: &str, api_path: &str, values: &[(&str, &str)]) -> Value {
    let new_form = ContentForm::open(app, &format!("{section}/new")).await;
    new_form.submit(app, &[values, &[("status", "published")]].concat()).await.assert_contains("” is published.");
    let items = list_items(app, api_path).await;

    let reopened_form = new_form.reopen(app).await;
    reopened_form.assert_has_values(values);
    reopened_form.submit(app, &[]).await.assert_contains("” is published.");
    assert_eq!(list_items(app, api_path).await, items);
    items[0].clone()
}

#[tokio::test]
async fn release_form_round_trips() {
    let app = TestApp::spawn_back_office().await;
    let values = [
        ("title", "Corona"),
        ("project", "second"),
        ("year", "2025"),
        ("image", &upload_image(&app).await),
        ("story", "An eclipse.\n\nFrom memory."),
        ("links", "Apple Music https://example.com/corona"),
        ("preset_link", PRESET_LINK),
    ];

    let release = assert_round_trip(&app, "releases", "/releases", &values).await;

    assert_eq!(release["links"], json!([{ "service": "Apple Music", "url": "https://example.com/corona" }]));
    assert_eq!(release["presetLink"], PRESET_LINK);
}

#[tokio::test]
async fn message_form_round_trips() {
    let app = TestApp::spawn_back_office().await;
    let release_id = publish_item(&app, create_release("Low Sun", &upload_cover(&app).await)).await.id.to_string();
    let values = [
        ("title", "Low Sun is out"),
        ("topic", "releases"),
        ("body", "Eight pieces."),
        ("related_id", &release_id),
        ("link_url", "https://example.com/low-sun"),
    ];

    assert_eq!(assert_round_trip(&app, "messages", "/messages", &values).await["relatedId"], release_id);
}

#[tokio::test]
async fn vault_file_form_round_trips() {
    let app = TestApp::spawn_back_office().await;
    let values = [
        ("title", "Tape Textures"),
        ("type", "samples"),
        ("description", "Six loops."),
        ("image", &upload_image(&app).await),
        ("file", &upload_media(&app, "file", "loops.zip", "loops").await),
    ];

    assert_eq!(assert_round_trip(&app, "vault", "/vault-items", &values).await["file"]["sizeBytes"], 5);
}

#[tokio::test]
async fn vault_preset_form_round_trips() {
    let app = TestApp::spawn_back_office().await;
    let values = [("title", "Corona"), ("type", "preset"), ("preset_link", PRESET_LINK)];

    assert_eq!(assert_round_trip(&app, "vault", "/vault-items", &values).await["presetLink"], PRESET_LINK);
}

#[tokio::test]
async fn video_form_round_trips() {
    let app = TestApp::spawn_back_office().await;
    let values = [
        ("title", "Perihelion, live"),
        ("type", "liveset"),
        ("description", "One sequence."),
        ("image", &upload_image(&app).await),
        ("video", &upload_media(&app, "video", "live.mp4", "\0\0\0\x0cftypisom").await),
        ("duration", "54:00"),
    ];

    assert_eq!(assert_round_trip(&app, "videos", "/videos", &values).await["durationSec"], 3240);
}

#[tokio::test]
async fn product_form_round_trips() {
    let app = TestApp::spawn_back_office().await;
    let values = [
        ("title", "Oxide"),
        ("category", "effect"),
        ("tagline", "Tape delay"),
        ("description", "It wears out."),
        ("image", &upload_image(&app).await),
        ("image", &upload_image(&app).await),
        ("store_url", "https://example.com/oxide"),
        ("platforms", "macOS, Windows"),
        ("formats", "VST3, AU"),
    ];

    assert_eq!(assert_round_trip(&app, "products", "/products", &values).await["formats"], json!(["VST3", "AU"]));
}

#[tokio::test]
async fn story_entry_form_round_trips_at_its_maximum_length() {
    let app = TestApp::spawn_back_office().await;
    let values = [
        ("title", "Three names"),
        ("type", "interview"),
        ("date", "2024-10-03"),
        ("body", &"🎹".repeat(30_000)),
        ("image", &upload_image(&app).await),
        ("source_name", "Splice Block Quarterly"),
        ("url", "https://example.com/interview"),
    ];

    assert_eq!(assert_round_trip(&app, "story", "/story-entries", &values).await["date"], "2024-10-03");
}

#[tokio::test]
async fn form_with_errors_keeps_everything_typed_and_uploaded() {
    let app = TestApp::spawn_back_office().await;
    let values = [
        ("title", "Corona"),
        ("project", "third"),
        ("year", "25"),
        ("image", &upload_image(&app).await),
        ("links", "Shop ftp://example.com"),
        ("preset_link", "slowlight://preset/abc"),
        ("status", "scheduled"),
        ("scheduled_at", "2020-01-01T10:00"),
    ];

    let page = ContentForm::open(&app, "releases/new").await.submit(&app, &values).await;

    page.assert_contains("Check the 4 marked fields");
    ContentForm::from_page(&page).assert_has_values(&values);
}

#[tokio::test]
async fn empty_form_marks_every_required_field() {
    let app = TestApp::spawn_back_office().await;

    for (section, expected_count) in
        [("releases", 2), ("messages", 3), ("vault", 3), ("videos", 3), ("products", 4), ("story", 3)]
    {
        let page = ContentForm::open(&app, &format!("{section}/new")).await.submit(&app, &[]).await;
        assert_eq!(page.status, StatusCode::UNPROCESSABLE_ENTITY);
        assert_eq!(page.html.matches("field-error").count(), expected_count, "{section}");
    }
}

#[tokio::test]
async fn video_with_both_a_file_and_a_link_is_refused() {
    let app = TestApp::spawn_back_office().await;
    let video_id = upload_media(&app, "video", "live.mp4", "\0\0\0\x0cftypisom").await;
    let values = [("title", "Live"), ("type", "liveset"), ("video", &video_id), ("url", "https://example.com/live")];

    ContentForm::open(&app, "videos/new").await.submit(&app, &values).await.assert_contains("not both");
}

#[tokio::test]
async fn link_that_is_too_long_once_percent_encoded_is_refused() {
    let app = TestApp::spawn_back_office().await;
    let link_url = format!("https://example.com/{}", "音".repeat(250));
    let values = [("title", "Tokyo"), ("topic", "events"), ("body", "Live in May."), ("link_url", &link_url)];

    let page = ContentForm::open(&app, "messages/new").await.submit(&app, &values).await;

    page.assert_contains("This link is too long.");
}
