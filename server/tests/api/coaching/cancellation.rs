use chrono::TimeDelta;
use reqwest::StatusCode;
use serde_json::Value;
use slowlight_server::{bookings::cancel_as_editor, slots::SlotKind};

use crate::support::{TestApp, get_id};

#[tokio::test]
async fn cancellation_just_over_24_hours_ahead_frees_the_slot_and_hides_the_link() {
    let app = TestApp::spawn_coaching().await;
    let slot_id = app.insert_slot(SlotKind::Consult, TimeDelta::hours(24) + TimeDelta::seconds(1)).await;
    let device = app.create_device();
    let booking = device.book_slot(slot_id).await;

    let booking = device.cancel_booking(&booking).await.expect_json(StatusCode::OK);

    assert_eq!(booking["status"], "cancelled");
    assert_eq!(booking["meetingUrl"], Value::Null);
    assert_eq!(app.create_device().list_slot_ids().await, [slot_id]);
}

#[tokio::test]
async fn cancellation_exactly_24_hours_ahead_is_refused() {
    let app = TestApp::spawn_coaching().await;
    let device = app.create_device();
    let booking = device.book_slot(app.insert_slot(SlotKind::Consult, TimeDelta::hours(24)).await).await;

    device.cancel_booking(&booking).await.assert_conflict("cancellation_window_closed");
}

#[tokio::test]
async fn change_deadline_is_24_elapsed_hours_ahead_across_a_clock_change() {
    let app = TestApp::spawn_coaching().await;
    let slot_id = app.insert_slot_at(SlotKind::Consult, "2027-03-14T16:00:00Z".parse().unwrap()).await;

    let booking = app.create_device().book_slot(slot_id).await;

    assert_eq!(booking["changeDeadlineAt"], "2027-03-13T16:00:00Z");
}

#[tokio::test]
async fn unpaid_booking_can_be_cancelled_within_24_hours() {
    let app = TestApp::spawn_coaching().await;
    let device = app.create_device();
    let booking = device.book_slot(app.insert_slot(SlotKind::Session, TimeDelta::hours(13)).await).await;

    assert_eq!(device.cancel_booking(&booking).await.json()["status"], "cancelled");
}

#[tokio::test]
async fn repeated_cancellation_refunds_once() {
    let app = TestApp::spawn_coaching().await;
    let (device, booking) = app.create_paid_booking().await;

    for _ in 0..2 {
        assert_eq!(device.cancel_booking(&booking).await.status, StatusCode::OK);
        app.run_due_jobs().await;
    }

    assert_eq!(device.reload_booking(&booking).await["payment"]["status"], "refunded");
    assert_eq!(app.count_refund_calls(), 1);
}

#[tokio::test]
async fn editor_cancellation_within_24_hours_refunds_once() {
    let app = TestApp::spawn_coaching().await;
    let (device, booking) = app.create_paid_booking().await;
    app.clock.set(booking["startUtc"].as_str().unwrap().parse().unwrap());

    for _ in 0..2 {
        cancel_as_editor(&app.state, get_id(&booking)).await.unwrap();
        app.run_due_jobs().await;
    }

    assert_eq!(device.reload_booking(&booking).await["cancellationReason"], "editor");
    assert_eq!(app.count_refund_calls(), 1);
}
