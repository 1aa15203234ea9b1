use chrono::TimeDelta;

use super::support::ContentForm;
use crate::{
    admin::support::Page,
    content::fixtures::{
        count_stored_objects, create_message, create_release, list_items, list_titles, publish_item, schedule_item,
        upload_cover,
    },
    support::{EventStream, TestApp},
};

async fn submit_message(app: &TestApp, publication: &[(&str, &str)]) -> Page {
    let values = [&[("title", "Half speed"), ("topic", "tips"), ("body", "An octave down.")], publication].concat();
    ContentForm::open(app, "messages/new").await.submit(app, &values).await
}

#[tokio::test]
async fn new_item_is_a_draft_by_default() {
    let app = TestApp::spawn_back_office().await;

    submit_message(&app, &[]).await.assert_contains("is saved as a draft");

    assert!(list_titles(&app, "/messages").await.is_empty());
}

#[tokio::test]
async fn published_message_reaches_open_apps_at_once() {
    let app = TestApp::spawn_back_office().await;
    let mut events = EventStream::open(app.get("/events")).await;

    submit_message(&app, &[("status", "published")]).await;

    assert_eq!(events.read_event().await.unwrap(), "content");
    assert_eq!(list_titles(&app, "/messages").await, ["Half speed"]);
}

#[tokio::test]
async fn scheduled_time_is_read_in_the_artists_zone() {
    let app = TestApp::spawn_back_office().await;

    submit_message(&app, &[("status", "scheduled"), ("scheduled_at", "2027-03-30T18:00")]).await;
    app.clock.advance(TimeDelta::days(30));

    assert_eq!(list_items(&app, "/messages").await[0]["publishedAt"], "2027-03-30T16:00:00Z");
}

#[tokio::test]
async fn published_status_with_a_future_time_is_refused() {
    let app = TestApp::spawn_back_office().await;

    let page = submit_message(&app, &[("status", "published"), ("published_at", "2027-03-30T18:00")]).await;

    page.assert_contains("That time is still to come.");
}

#[tokio::test]
async fn edit_keeps_the_exact_publish_time_even_if_it_passes_meanwhile() {
    let app = TestApp::spawn_back_office().await;
    let item = schedule_item(&app, create_message("Half speed"), TimeDelta::seconds(90)).await;
    let form = ContentForm::open(&app, &format!("messages/{}", item.id)).await;

    app.clock.advance(TimeDelta::hours(1));
    form.submit(&app, &[("title", "Quarter speed")]).await.assert_contains("” is published.");
    form.reopen(&app).await.submit(&app, &[("title", "Full speed")]).await.assert_contains("” is published.");

    assert_eq!(list_items(&app, "/messages").await[0]["publishedAt"], "2027-03-01T12:01:30Z");
}

#[tokio::test]
async fn saving_as_a_draft_unpublishes() {
    let app = TestApp::spawn_back_office().await;
    let item = publish_item(&app, create_message("Half speed")).await;

    ContentForm::open(&app, &format!("messages/{}", item.id)).await.submit(&app, &[("status", "draft")]).await;

    assert!(list_titles(&app, "/messages").await.is_empty());
}

#[tokio::test]
async fn item_and_its_media_are_deleted_only_after_confirmation() {
    let app = TestApp::spawn_back_office().await;
    let item = publish_item(&app, create_release("Low Sun", &upload_cover(&app).await)).await;

    let confirmation = app.open_page(&format!("/admin/content/releases/{}/delete", item.id)).await;
    assert_eq!(list_titles(&app, "/releases").await, ["Low Sun"]);
    app.submit_page(confirmation.find_url(&item.revision.unwrap().to_string()), &[]).await;

    assert!(list_titles(&app, "/releases").await.is_empty());
    assert_eq!(count_stored_objects(&app), 0);
}
