use reqwest::StatusCode;
use serde_json::{Value, json};

use crate::support::{
    Device, TestApp,
    coaching::{create_application_form, set_field},
    get_id,
};

/// Returns the URL of the application's page.
async fn submit_application(device: &Device, form: &Value) -> String {
    let application = device.submit_form("/applications", form).await.expect_json(StatusCode::CREATED);
    format!("/admin/applications/{}", get_id(&application))
}

#[tokio::test]
async fn page_shows_what_the_student_wrote() {
    let app = TestApp::spawn_back_office().await;
    let form = set_field(create_application_form(), "sampleUrl", "https://example.com/demo");
    let url = submit_application(&app.create_device(), &form).await;

    let page = app.open_page(&url).await;

    for expected in ["student@example.com", "New to producing", "Finish a drone piece", "https://example.com/demo"] {
        page.assert_contains(expected);
    }
}

#[tokio::test]
async fn student_sees_that_the_application_was_reviewed() {
    let app = TestApp::spawn_back_office().await;
    let device = app.create_device();
    let url = submit_application(&device, &create_application_form()).await;

    app.submit_page(app.open_page(&url).await.find_url("/mark-reviewed"), &[]).await;

    assert_eq!(device.get_json("/applications").await[0]["status"], "reviewed");
}

#[tokio::test]
async fn application_is_on_the_dashboard_until_it_is_reviewed() {
    let app = TestApp::spawn_back_office().await;
    let url = submit_application(&app.create_device(), &create_application_form()).await;
    app.open_page("/admin").await.assert_contains(&url);

    app.submit_page(&format!("{url}/mark-reviewed"), &[]).await;

    app.open_page("/admin").await.assert_lacks(&url);
}

#[tokio::test]
async fn list_has_25_rows_a_page() {
    let app = TestApp::spawn_back_office().await;
    for _ in 0..26 {
        submit_application(&app.create_device(), &create_application_form()).await;
    }

    let first_page = app.open_page("/admin/applications").await;
    let second_page = app.open_page(&format!("/admin/applications{}", first_page.find_url("page=2"))).await;

    assert_eq!([&first_page, &second_page].map(|page| page.html.matches("Test Student").count()), [25, 1]);
    second_page.assert_lacks("page=3");
}

#[tokio::test]
async fn markup_typed_by_a_student_shows_as_text() {
    let app = TestApp::spawn_back_office().await;
    let form = json!({ "name": "<u>Ada", "email": "ada@example.com", "level": "new", "goals": "<u>Mixing" });
    let application_url = submit_application(&app.create_device(), &form).await;

    for url in ["/admin", "/admin/applications", &application_url] {
        let page = app.open_page(url).await;
        page.assert_contains("&#60;u&#62;Ada");
        page.assert_lacks("<u>");
    }
}

#[tokio::test]
async fn address_cannot_add_parameters_to_the_reply_link() {
    let app = TestApp::spawn_back_office().await;
    let form = set_field(create_application_form(), "email", "ada?bcc=other@example.com");
    let url = submit_application(&app.create_device(), &form).await;

    app.open_page(&url).await.assert_contains("mailto:ada%3Fbcc%3Dother%40example.com");
}
