use chrono::TimeDelta;
use reqwest::StatusCode;
use slowlight_server::content::{Item, save_item};

use super::fixtures::{create_vault_item, publish_item, schedule_item, upload_file};
use crate::support::{RequestExt, TestApp};

const CONTENTS: &str = "0123456789";

/// Returns the file's URL.
async fn publish_file(app: &TestApp, file_name: &str) -> String {
    let file = upload_file(app, file_name, CONTENTS).await;
    publish_item(app, create_vault_item(&file)).await;
    file.url()
}

#[tokio::test]
async fn file_is_served_with_its_type_and_length_and_cached_forever() {
    let app = TestApp::spawn().await;

    let response = app.get(&publish_file(&app, "Guide.PDF").await).fetch().await;

    assert_eq!(response.headers["content-type"], "application/pdf");
    assert_eq!(response.headers["content-length"], "10");
    assert_eq!(response.headers["cache-control"], "public, max-age=31536000, immutable");
}

#[tokio::test]
async fn file_name_with_reserved_characters_gives_a_working_url() {
    let app = TestApp::spawn().await;

    let response = app.get(&publish_file(&app, "Höhe #2 (100%) a+b?.zip").await).fetch().await;

    assert_eq!(response.text(), CONTENTS);
}

#[tokio::test]
async fn range_request_gets_only_its_bytes() {
    let app = TestApp::spawn().await;
    let url = publish_file(&app, "set.mp4").await;

    for (range, expected_body, expected_range) in
        [("2-4", "234", "2-4"), ("7-", "789", "7-9"), ("-2", "89", "8-9"), ("8-500", "89", "8-9")]
    {
        let response = app.get(&url).header("range", format!("bytes={range}")).fetch().await;
        assert_eq!((response.status, response.text()), (StatusCode::PARTIAL_CONTENT, expected_body));
        assert_eq!(response.headers["content-range"], format!("bytes {expected_range}/10"));
    }
}

#[tokio::test]
async fn range_beyond_the_end_is_not_satisfiable() {
    let app = TestApp::spawn().await;

    let response = app.get(&publish_file(&app, "set.mp4").await).header("range", "bytes=10-").fetch().await;

    assert_eq!(response.status, StatusCode::RANGE_NOT_SATISFIABLE);
    assert_eq!(response.headers["content-range"], "bytes */10");
}

#[tokio::test]
async fn uploaded_html_is_served_as_an_attachment() {
    let app = TestApp::spawn().await;

    let response = app.get(&publish_file(&app, "guide.html").await).fetch().await;

    assert_eq!(response.headers["content-disposition"], "attachment");
}

#[tokio::test]
async fn file_of_a_scheduled_item_is_served_from_the_publish_time() {
    let app = TestApp::spawn().await;
    let file = upload_file(&app, "loops.zip", CONTENTS).await;
    schedule_item(&app, create_vault_item(&file), TimeDelta::hours(1)).await;

    assert_eq!(app.get(&file.url()).fetch().await.status, StatusCode::NOT_FOUND);
    app.clock.advance(TimeDelta::hours(1));
    assert_eq!(app.get(&file.url()).fetch().await.status, StatusCode::OK);
}

#[tokio::test]
async fn file_of_an_unpublished_item_is_not_served() {
    let app = TestApp::spawn().await;
    let file = upload_file(&app, "loops.zip", CONTENTS).await;
    let item = publish_item(&app, create_vault_item(&file)).await;

    save_item(&app.state, Item { published_at: None, ..item }).await.unwrap();

    assert_eq!(app.get(&file.url()).fetch().await.status, StatusCode::NOT_FOUND);
}
