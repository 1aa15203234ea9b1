use chrono::TimeDelta;
use slowlight_server::content::{Item, save_item};

use crate::{
    content::fixtures::{create_message, create_release, publish_item, schedule_item, upload_cover},
    support::{RequestExt, TestApp},
};

async fn list_message_titles(app: &TestApp, query: &str) -> Vec<String> {
    let page = app.open_page(&format!("/admin/content/messages?{query}")).await;
    let rows = page.html.split("<strong class=\"truncated\">").skip(1);
    rows.map(|row| row.split_once('<').unwrap().0.to_owned()).collect()
}

#[tokio::test]
async fn each_filter_selects_its_status() {
    let app = TestApp::spawn_back_office().await;
    publish_item(&app, create_message("published")).await;
    schedule_item(&app, create_message("scheduled"), TimeDelta::hours(1)).await;
    save_item(&app.state, Item::new(create_message("draft"), None)).await.unwrap();

    assert_eq!(list_message_titles(&app, "").await, ["draft", "scheduled", "published"]);
    for status in ["draft", "scheduled", "published"] {
        assert_eq!(list_message_titles(&app, &format!("filter={status}")).await, [status]);
    }
}

#[tokio::test]
async fn search_ignores_case_and_has_no_wildcards() {
    let app = TestApp::spawn_back_office().await;
    publish_item(&app, create_message("100% Wet")).await;
    publish_item(&app, create_message("100 ms wet")).await;

    assert_eq!(list_message_titles(&app, "search=100%25+wet").await, ["100% Wet"]);
}

#[tokio::test]
async fn second_page_continues_after_25_rows() {
    let app = TestApp::spawn_back_office().await;
    for age_days in 0..27 {
        schedule_item(&app, create_message(&age_days.to_string()), TimeDelta::days(-age_days)).await;
    }

    assert_eq!(list_message_titles(&app, "page=2").await, ["25", "26"]);
}

#[tokio::test]
async fn artwork_of_a_draft_is_shown_to_the_editor() {
    let app = TestApp::spawn_back_office().await;
    save_item(&app.state, Item::new(create_release("Low Sun", &upload_cover(&app).await), None)).await.unwrap();

    let page = app.open_page("/admin/content/releases").await;

    assert_eq!(app.get(page.find_url("small.jpg")).fetch().await.headers["content-type"], "image/jpeg");
}

#[tokio::test]
async fn markup_in_a_title_shows_as_text() {
    let app = TestApp::spawn_back_office().await;
    let item = publish_item(&app, create_message("\"><marquee>")).await;

    for path in [String::new(), format!("/{}", item.id), format!("/{}/delete", item.id)] {
        let page = app.open_page(&format!("/admin/content/messages{path}")).await;
        page.assert_contains("&#60;marquee&#62;");
        page.assert_lacks("<marquee>");
    }
}
