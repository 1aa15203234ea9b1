use chrono::TimeDelta;
use slowlight_server::content::{Item, delete_item, save_item};

use super::fixtures::{create_message, list_items, list_titles, publish_item, schedule_item};
use crate::support::{RequestExt, TestApp};

async fn get_second_page_path(app: &TestApp, first_page_path: &str) -> String {
    format!("/messages?cursor={}", app.get(first_page_path).fetch().await.json()["nextCursor"].as_str().unwrap())
}

#[tokio::test]
async fn first_page_has_the_newest_500_and_the_cursor_leads_to_the_rest() {
    let app = TestApp::spawn().await;
    for age_days in 0..502 {
        schedule_item(&app, create_message(&age_days.to_string()), TimeDelta::days(-age_days)).await;
    }

    let titles = list_titles(&app, "/messages").await;

    assert_eq!(titles, (0..500).map(|age_days| age_days.to_string()).collect::<Vec<_>>());
    assert_eq!(list_titles(&app, &get_second_page_path(&app, "/messages").await).await, ["500", "501"]);
}

#[tokio::test]
async fn full_last_page_has_no_cursor() {
    let app = TestApp::spawn().await;
    publish_item(&app, create_message("Only")).await;

    assert!(app.get("/messages?limit=1").fetch().await.json()["nextCursor"].is_null());
}

#[tokio::test]
async fn messages_with_one_publish_time_are_paged_without_a_gap_or_a_repeat() {
    let app = TestApp::spawn().await;
    for title in ["A", "B", "C", "D"] {
        publish_item(&app, create_message(title)).await;
    }

    let first_page = list_titles(&app, "/messages?limit=2").await;
    let second_page = list_titles(&app, &get_second_page_path(&app, "/messages?limit=2").await).await;

    assert_eq!([first_page, second_page].concat(), list_titles(&app, "/messages").await);
}

#[tokio::test]
async fn cursor_works_after_its_message_is_deleted() {
    let app = TestApp::spawn().await;
    schedule_item(&app, create_message("Older"), TimeDelta::days(-1)).await;
    let newer = publish_item(&app, create_message("Newer")).await;
    let path = get_second_page_path(&app, "/messages?limit=1").await;

    delete_item(&app.state, newer.id, newer.revision.unwrap()).await.unwrap();

    assert_eq!(list_titles(&app, &path).await, ["Older"]);
}

#[tokio::test]
async fn invalid_paging_parameter_is_named() {
    let app = TestApp::spawn().await;

    for (name, value) in [
        ("limit", "0"),
        ("limit", "501"),
        ("cursor", "yesterday"),
        ("cursor", "-999999999999999999_00000000-0000-0000-0000-000000000000"),
    ] {
        app.get(&format!("/messages?{name}={value}")).fetch().await.assert_invalid_field(name);
    }
}

#[tokio::test]
async fn republishing_keeps_the_first_publish_time() {
    let app = TestApp::spawn().await;
    let item = publish_item(&app, create_message("Half speed")).await;
    let item = save_item(&app.state, Item { published_at: None, ..item }).await.unwrap();

    app.clock.advance(TimeDelta::days(1));
    save_item(&app.state, Item { published_at: Some(app.state.clock.now()), ..item }).await.unwrap();

    let message = &list_items(&app, "/messages").await[0];
    assert_eq!(message["publishedAt"], "2027-03-02T12:00:00Z");
    assert_eq!(message["firstPublishedAt"], "2027-03-01T12:00:00Z");
}

#[tokio::test]
async fn postponing_a_scheduled_message_moves_the_first_publish_time() {
    let app = TestApp::spawn().await;
    let item = schedule_item(&app, create_message("Half speed"), TimeDelta::hours(1)).await;

    let published_at = Some(app.state.clock.now() + TimeDelta::days(1));
    save_item(&app.state, Item { published_at, ..item }).await.unwrap();
    app.clock.advance(TimeDelta::days(1));

    assert_eq!(list_items(&app, "/messages").await[0]["firstPublishedAt"], "2027-03-02T12:00:00Z");
}
