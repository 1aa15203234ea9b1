use reqwest::{Method, StatusCode};
use serde_json::json;
use slowlight_server::slots::SlotKind;
use uuid::Uuid;

use crate::support::{
    RequestExt, TestApp,
    coaching::{ONE_WEEK, create_application_form, create_booking_form, set_field},
};

#[tokio::test]
async fn invalid_booking_field_is_named() {
    let app = TestApp::spawn().await;

    for (field, value) in [
        ("slotId", json!("first")),
        ("name", json!("  ")),
        ("name", json!("x".repeat(81))),
        ("name", json!("a\0b")),
        ("name", json!(null)),
        ("email", json!("student@example")),
        ("goals", json!("x".repeat(1001))),
        ("goals", json!(7)),
        ("timeZone", json!("Europe/Atlantis")),
        ("timeZone", json!("Etc/Unknown")),
    ] {
        let form = set_field(create_booking_form(Uuid::new_v4()), field, value);
        app.create_device().submit_form("/bookings", &form).await.assert_invalid_field(field);
    }
}

#[tokio::test]
async fn invalid_application_field_is_named() {
    let app = TestApp::spawn().await;

    for (field, value) in [("level", "expert"), ("goals", ""), ("sampleUrl", "javascript:alert(1)")] {
        let form = set_field(create_application_form(), field, value);
        app.create_device().submit_form("/applications", &form).await.assert_invalid_field(field);
    }
}

#[tokio::test]
async fn missing_field_is_named() {
    let app = TestApp::spawn().await;

    let response = app.create_device().submit_form("/bookings", &json!({ "slotId": Uuid::new_v4() })).await;

    response.assert_invalid_field("name");
}

#[tokio::test]
async fn message_is_written_for_the_user() {
    let app = TestApp::spawn().await;
    let form = set_field(create_application_form(), "name", "x".repeat(81));

    let response = app.create_device().submit_form("/applications", &form).await;

    assert_eq!(response.json()["message"], "Use at most 80 characters, not 81.");
}

#[tokio::test]
async fn server_and_database_both_count_code_points() {
    let app = TestApp::spawn_coaching().await;
    let form = create_booking_form(app.insert_slot(SlotKind::Consult, ONE_WEEK).await);
    let form = set_field(set_field(form, "name", "🎹".repeat(80)), "goals", "🎧".repeat(1000));

    let booking = app.create_device().hold_and_submit(&form).await.expect_json(StatusCode::CREATED);

    assert_eq!([&booking["name"], &booking["goals"]], [&form["name"], &form["goals"]]);
}

#[tokio::test]
async fn missing_or_invalid_header_is_named() {
    let app = TestApp::spawn().await;

    app.get("/bookings").fetch().await.assert_invalid_field("X-Device-Id");
    app.get("/slots").header("X-Device-Id", "phone").fetch().await.assert_invalid_field("X-Device-Id");
    app.create_device().request(Method::POST, "/bookings").fetch().await.assert_invalid_field("Idempotency-Key");
}

#[tokio::test]
async fn invalid_parameter_is_named() {
    let app = TestApp::spawn().await;

    app.get("/slots?from=tomorrow").fetch().await.assert_invalid_field("from");
    app.create_device().request(Method::GET, "/bookings/first").fetch().await.assert_invalid_field("id");
}

#[tokio::test]
async fn start_in_the_far_future_lists_nothing() {
    let app = TestApp::spawn().await;

    assert_eq!(app.create_device().get_json("/slots?from=%2B262142-12-31T00:00:00Z").await, json!([]));
}

#[tokio::test]
async fn body_that_is_not_json_is_refused() {
    let app = TestApp::spawn().await;
    let request = app.create_device().request(Method::POST, &format!("/bookings/{}/reschedule", Uuid::new_v4()));

    request.header("Content-Type", "application/json").body("{").fetch().await.assert_invalid_field("body");
}

#[tokio::test]
async fn body_over_64_kib_is_refused() {
    let app = TestApp::spawn().await;
    let form = set_field(create_application_form(), "goals", "x".repeat(64 * 1024));

    let response = app.create_device().submit_form("/applications", &form).await;

    response.assert_error(StatusCode::PAYLOAD_TOO_LARGE, "payload_too_large");
}
