use chrono::TimeDelta;
use slowlight_server::{
    content::{
        Item, delete_item, save_item,
        settings::{load_app_settings, save_app_settings},
    },
    error::ErrorCode,
    events::{Change, notify_change},
};

use super::fixtures::{create_message, list_titles, publish_item, schedule_item};
use crate::support::{EventStream, TestApp};

#[tokio::test]
async fn draft_is_not_served() {
    let app = TestApp::spawn().await;

    save_item(&app.state, Item::new(create_message("Draft"), None)).await.unwrap();

    assert!(list_titles(&app, "/messages").await.is_empty());
}

#[tokio::test]
async fn scheduled_item_is_served_from_its_publish_time() {
    let app = TestApp::spawn().await;
    schedule_item(&app, create_message("Half speed"), TimeDelta::seconds(60)).await;

    app.clock.advance(TimeDelta::seconds(59));
    assert!(list_titles(&app, "/messages").await.is_empty());
    app.clock.advance(TimeDelta::seconds(1));
    assert_eq!(list_titles(&app, "/messages").await, ["Half speed"]);
}

#[tokio::test]
async fn every_change_sends_the_content_event() {
    let app = TestApp::spawn().await;
    let mut events = EventStream::open(app.get("/events")).await;

    let item = publish_item(&app, create_message("Half speed")).await;
    assert_eq!(events.read_event().await.unwrap(), "content");
    let item = save_item(&app.state, item).await.unwrap();
    assert_eq!(events.read_event().await.unwrap(), "content");
    delete_item(&app.state, item.id, item.revision.unwrap()).await.unwrap();
    assert_eq!(events.read_event().await.unwrap(), "content");
    let (settings, revision) = load_app_settings(&app.state.pool).await.unwrap();
    save_app_settings(&app.state.pool, &settings, revision).await.unwrap();
    assert_eq!(events.read_event().await.unwrap(), "content");
}

#[tokio::test]
async fn reaching_a_publish_time_sends_the_content_event() {
    let app = TestApp::spawn().await;
    let mut events = EventStream::open(app.get("/events")).await;
    schedule_item(&app, create_message("Half speed"), TimeDelta::hours(1)).await;
    assert_eq!(events.read_event().await.unwrap(), "content");
    app.run_due_jobs().await;
    notify_change(&app.state.pool, Change::Slots).await.unwrap();
    assert_eq!(events.read_event().await.unwrap(), "slots");

    app.clock.advance(TimeDelta::hours(1));
    app.run_due_jobs().await;

    assert_eq!(events.read_event().await.unwrap(), "content");
}

#[tokio::test]
async fn only_one_of_two_concurrent_edits_is_saved() {
    let app = TestApp::spawn().await;
    let item = publish_item(&app, create_message("Original")).await;
    let save_title = |title| save_item(&app.state, Item { document: create_message(title), ..item.clone() });

    let ((Ok(saved), Err(error)) | (Err(error), Ok(saved))) = tokio::join!(save_title("A"), save_title("B")) else {
        panic!("exactly one edit must succeed");
    };

    assert_eq!(error.code(), ErrorCode::EditConflict);
    assert_eq!(list_titles(&app, "/messages").await, [saved.document.title.as_str()]);
}

#[tokio::test]
async fn delete_with_a_stale_revision_is_refused() {
    let app = TestApp::spawn().await;
    let item = publish_item(&app, create_message("Half speed")).await;
    save_item(&app.state, item.clone()).await.unwrap();

    let error = delete_item(&app.state, item.id, item.revision.unwrap()).await.unwrap_err();

    assert_eq!(error.code(), ErrorCode::EditConflict);
}

#[tokio::test]
async fn settings_with_a_stale_revision_are_refused() {
    let app = TestApp::spawn().await;
    let (settings, revision) = load_app_settings(&app.state.pool).await.unwrap();
    save_app_settings(&app.state.pool, &settings, revision).await.unwrap();

    let error = save_app_settings(&app.state.pool, &settings, revision).await.unwrap_err();

    assert_eq!(error.code(), ErrorCode::EditConflict);
}
