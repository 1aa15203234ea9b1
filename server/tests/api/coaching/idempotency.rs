use chrono::TimeDelta;
use futures_util::future::join_all;
use reqwest::StatusCode;
use serde_json::Value;
use slowlight_server::slots::SlotKind;
use uuid::Uuid;

use crate::support::{
    Device, TestApp,
    coaching::{ONE_WEEK, STUDENT_EMAIL, create_application_form, create_booking_form, set_field},
};

const KEY: Uuid = Uuid::from_u128(1);

async fn spawn_with_form(kind: SlotKind) -> (TestApp, Device, Value) {
    let app = TestApp::spawn_coaching().await;
    let slot_id = app.insert_slot(kind, ONE_WEEK).await;
    let device = app.create_device();
    device.hold_slot(slot_id).await;
    (app, device, create_booking_form(slot_id))
}

#[tokio::test]
async fn retried_consultation_returns_the_first_booking() {
    let (app, device, form) = spawn_with_form(SlotKind::Consult).await;
    let booking = device.submit_form_with_key("/bookings", &form, KEY).await.json();
    app.clock.advance(TimeDelta::hours(1));

    let retry = device.submit_form_with_key("/bookings", &form, KEY).await;

    assert_eq!(retry.expect_json(StatusCode::CREATED), booking);
    assert_eq!(app.deliver_emails(STUDENT_EMAIL).await.len(), 1);
}

#[tokio::test]
async fn concurrent_retries_create_one_booking_and_one_checkout() {
    let (app, device, form) = spawn_with_form(SlotKind::Session).await;

    let responses = join_all((0..10).map(|_| device.submit_form_with_key("/bookings", &form, KEY))).await;

    for response in &responses {
        assert_eq!(response.expect_json(StatusCode::CREATED), responses[0].json());
    }
    assert_eq!(app.gateway.list_checkouts().len(), 1);
}

#[tokio::test]
async fn key_reused_with_another_body_is_refused() {
    let (_app, device, booking_form) = spawn_with_form(SlotKind::Consult).await;

    for (path, form) in [("/bookings", booking_form), ("/applications", create_application_form())] {
        device.submit_form_with_key(path, &form, KEY).await;
        let response = device.submit_form_with_key(path, &set_field(form, "name", "Other Name"), KEY).await;

        response.assert_error(StatusCode::UNPROCESSABLE_ENTITY, "idempotency_key_reused");
    }
}

#[tokio::test]
async fn refusal_does_not_consume_the_key() {
    let (app, device, form) = spawn_with_form(SlotKind::Consult).await;
    let unheld_form = create_booking_form(app.insert_slot(SlotKind::Consult, ONE_WEEK * 2).await);
    device.submit_form_with_key("/bookings", &unheld_form, KEY).await.assert_conflict("hold_expired");

    assert_eq!(device.submit_form_with_key("/bookings", &form, KEY).await.status, StatusCode::CREATED);
}

#[tokio::test]
async fn key_does_not_reveal_a_booking_to_another_device() {
    let (app, device, form) = spawn_with_form(SlotKind::Consult).await;
    device.submit_form_with_key("/bookings", &form, KEY).await;

    app.create_device().submit_form_with_key("/bookings", &form, KEY).await.assert_conflict("slot_unavailable");
}

#[tokio::test]
async fn retried_application_returns_the_first_application() {
    let app = TestApp::spawn().await;
    let device = app.create_device();
    let application = device.submit_form_with_key("/applications", &create_application_form(), KEY).await.json();

    let retry = device.submit_form_with_key("/applications", &create_application_form(), KEY).await;

    assert_eq!(retry.expect_json(StatusCode::CREATED), application);
    assert_eq!(app.deliver_emails(STUDENT_EMAIL).await.len(), 1);
}
