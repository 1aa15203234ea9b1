use chrono::TimeDelta;
use reqwest::StatusCode;
use serde_json::Value;
use slowlight_server::content::{
    Item, delete_item, save_item,
    settings::{load_app_settings, save_app_settings},
};

use super::fixtures::{create_message, create_release, publish_item, schedule_item, upload_cover};
use crate::support::{RequestExt, TestApp};

const COLLECTIONS: [(&str, &str); 7] = [
    ("releases", "/releases"),
    ("messages", "/messages"),
    ("vaultItems", "/vault-items"),
    ("videos", "/videos"),
    ("products", "/products"),
    ("storyEntries", "/story-entries"),
    ("settings", "/app-settings"),
];

async fn get_revisions(app: &TestApp) -> Value {
    app.get("/revisions").fetch().await.json()
}

async fn list_changed_collections(app: &TestApp, change: impl Future) -> Vec<&'static str> {
    let before = get_revisions(app).await;
    change.await;
    let after = get_revisions(app).await;
    COLLECTIONS.into_iter().map(|(name, _)| name).filter(|name| before[name] != after[name]).collect()
}

#[tokio::test]
async fn edit_changes_only_the_revision_of_its_collection() {
    let app = TestApp::spawn().await;
    publish_item(&app, create_message("Half speed")).await;
    let release = publish_item(&app, create_release("Low Sun", &upload_cover(&app).await)).await;

    assert_eq!(list_changed_collections(&app, save_item(&app.state, release)).await, ["releases"]);
}

#[tokio::test]
async fn deletion_changes_the_revision() {
    let app = TestApp::spawn().await;
    let item = publish_item(&app, create_message("Half speed")).await;

    let deletion = delete_item(&app.state, item.id, item.revision.unwrap());

    assert_eq!(list_changed_collections(&app, deletion).await, ["messages"]);
}

#[tokio::test]
async fn reaching_a_publish_time_changes_the_revision_without_a_job() {
    let app = TestApp::spawn().await;
    schedule_item(&app, create_message("Half speed"), TimeDelta::hours(1)).await;

    let advance_clock = async { app.clock.advance(TimeDelta::hours(1)) };

    assert_eq!(list_changed_collections(&app, advance_clock).await, ["messages"]);
}

#[tokio::test]
async fn saving_settings_changes_their_revision() {
    let app = TestApp::spawn().await;
    let (settings, revision) = load_app_settings(&app.state.pool).await.unwrap();

    let save = save_app_settings(&app.state.pool, &settings, revision);

    assert_eq!(list_changed_collections(&app, save).await, ["settings"]);
}

#[tokio::test]
async fn saving_a_draft_changes_no_revision() {
    let app = TestApp::spawn().await;

    let save_draft = async { save_item(&app.state, Item::new(create_message("Draft"), None)).await.unwrap() };

    assert!(list_changed_collections(&app, save_draft).await.is_empty());
}

#[tokio::test]
async fn every_collection_carries_the_revision_that_the_index_lists() {
    let app = TestApp::spawn().await;
    publish_item(&app, create_message("Half speed")).await;
    publish_item(&app, create_release("Low Sun", &upload_cover(&app).await)).await;
    let revisions = get_revisions(&app).await;

    for (name, path) in COLLECTIONS {
        assert_eq!(app.get(path).fetch().await.json()["revision"], revisions[name].as_str().unwrap());
    }
}

#[tokio::test]
async fn current_etag_gets_not_modified() {
    let app = TestApp::spawn().await;

    for (_, path) in COLLECTIONS {
        let etag = &app.get(path).fetch().await.headers["etag"];
        assert_eq!(app.get(path).header("if-none-match", etag).fetch().await.status, StatusCode::NOT_MODIFIED);
    }
}

#[tokio::test]
async fn stale_etag_gets_the_collection() {
    let app = TestApp::spawn().await;
    let etag = &app.get("/messages").fetch().await.headers["etag"];
    publish_item(&app, create_message("Half speed")).await;

    let response = app.get("/messages").header("if-none-match", etag).fetch().await;

    assert_eq!(response.json()["items"][0]["title"], "Half speed");
}

#[tokio::test]
async fn collection_is_compressed() {
    let app = TestApp::spawn().await;
    publish_item(&app, create_message("Half speed")).await;

    let response = app.get("/messages").header("accept-encoding", "gzip").fetch().await;

    assert_eq!(response.headers["content-encoding"], "gzip");
}

#[tokio::test]
async fn revision_index_stays_under_one_kilobyte_with_500_releases_and_5000_messages() {
    let app = TestApp::spawn().await;
    publish_item(&app, create_message("Half speed")).await;
    publish_item(&app, create_release("Low Sun", &upload_cover(&app).await)).await;
    let duplicate_items = "INSERT INTO content_items (id, kind, document, published_at, first_published_at)
        SELECT gen_random_uuid(), kind, document, published_at, first_published_at
        FROM content_items, generate_series(2, CASE kind WHEN 'release' THEN 500 ELSE 5000 END)";
    sqlx::query(duplicate_items).execute(&app.state.pool).await.unwrap();

    let response = app.get("/revisions").fetch().await;

    let header_bytes: usize = response.headers.iter().map(|(name, value)| name.as_str().len() + value.len() + 4).sum();
    assert_eq!(response.status, StatusCode::OK);
    assert!(header_bytes + response.body.len() < 1000);
}
