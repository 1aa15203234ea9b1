use reqwest::StatusCode;
use serde_json::json;
use slowlight_server::mentorship::{ApplicationStatus, list_applications, mark_reviewed};

use crate::support::{
    TestApp,
    coaching::{ARTIST_EMAIL, STUDENT_EMAIL, create_application_form, set_field},
    get_id,
};

#[tokio::test]
async fn application_is_listed_only_for_its_device() {
    let app = TestApp::spawn().await;
    let device = app.create_device();

    let response = device.submit_form("/applications", &create_application_form()).await;

    assert_eq!(device.get_json("/applications").await, json!([response.expect_json(StatusCode::CREATED)]));
    assert_eq!(app.create_device().get_json("/applications").await, json!([]));
}

#[tokio::test]
async fn applicant_gets_a_receipt() {
    let app = TestApp::spawn().await;

    app.create_device().submit_form("/applications", &create_application_form()).await;

    assert_eq!(app.deliver_emails(STUDENT_EMAIL).await[0].subject, "We received your mentorship application");
}

#[tokio::test]
async fn artist_gets_the_whole_application() {
    let app = TestApp::spawn_coaching().await;
    let form = set_field(create_application_form(), "sampleUrl", "example.com/demo");

    app.create_device().submit_form("/applications", &form).await;

    let text = app.deliver_emails(ARTIST_EMAIL).await.remove(0).text;
    for expected in ["Test Student", STUDENT_EMAIL, "New to producing", "drone piece", "https://example.com/demo"] {
        assert!(text.contains(expected), "{expected} is not in {text}");
    }
}

#[tokio::test]
async fn notice_goes_to_the_sender_address_until_another_is_set() {
    let app = TestApp::spawn().await;

    app.create_device().submit_form("/applications", &create_application_form()).await;

    assert_eq!(app.deliver_emails(app.state.config.mail_from.email.as_ref()).await.len(), 1);
}

#[tokio::test]
async fn reviewed_application_is_no_longer_new() {
    let app = TestApp::spawn().await;
    let device = app.create_device();
    let application = device.submit_form("/applications", &create_application_form()).await.json();
    assert_eq!(list_applications(&app.state, Some(ApplicationStatus::Submitted), 10, 0).await.unwrap().len(), 1);

    mark_reviewed(&app.state, get_id(&application)).await.unwrap();

    assert!(list_applications(&app.state, Some(ApplicationStatus::Submitted), 10, 0).await.unwrap().is_empty());
    assert_eq!(device.get_json("/applications").await[0]["status"], "reviewed");
}
