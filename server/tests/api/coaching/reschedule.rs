use chrono::TimeDelta;
use reqwest::StatusCode;
use serde_json::json;
use slowlight_server::slots::SlotKind;

use crate::support::{
    TestApp,
    coaching::{ONE_WEEK, STUDENT_EMAIL},
};

#[tokio::test]
async fn reschedule_takes_the_new_slot_and_frees_the_old() {
    let app = TestApp::spawn_coaching().await;
    let (device, booking) = app.create_booking(SlotKind::Consult).await;
    let slot_id = app.insert_slot_at(SlotKind::Consult, "2027-03-16T17:00:00Z".parse().unwrap()).await;

    let moved = device.hold_and_reschedule(&booking, slot_id).await.expect_json(StatusCode::OK);

    assert_eq!(moved["startUtc"], "2027-03-16T17:00:00Z");
    assert_eq!(json!(device.list_slot_ids().await), json!([booking["slotId"]]));
}

#[tokio::test]
async fn reschedule_keeps_the_payment_link_and_ticks() {
    let app = TestApp::spawn_coaching().await;
    let (device, booking) = app.create_paid_booking().await;
    let booking = device.tick_checklist_item(&booking, 0).await.json();
    let slot_id = app.insert_slot(SlotKind::Session, ONE_WEEK * 2).await;

    let moved = device.hold_and_reschedule(&booking, slot_id).await.expect_json(StatusCode::OK);

    for field in ["id", "status", "payment", "meetingUrl", "checklist"] {
        assert_eq!(moved[field], booking[field]);
    }
}

#[tokio::test]
async fn reschedule_to_a_lost_slot_changes_nothing() {
    let app = TestApp::spawn_coaching().await;
    let (device, booking) = app.create_booking(SlotKind::Consult).await;
    let slot_id = app.insert_slot(SlotKind::Consult, ONE_WEEK * 2).await;
    app.create_device().hold_slot(slot_id).await;

    device.hold_and_reschedule(&booking, slot_id).await.assert_conflict("slot_unavailable");

    assert_eq!(device.reload_booking(&booking).await, booking);
}

#[tokio::test]
async fn reschedule_exactly_24_hours_ahead_is_refused() {
    let app = TestApp::spawn_coaching().await;
    let (device, booking) = app.create_booking(SlotKind::Consult).await;
    let slot_id = app.insert_slot(SlotKind::Consult, ONE_WEEK * 2).await;
    app.clock.advance(ONE_WEEK - TimeDelta::hours(24));

    device.hold_and_reschedule(&booking, slot_id).await.assert_conflict("cancellation_window_closed");
}

#[tokio::test]
async fn consultation_cannot_move_to_a_paid_slot() {
    let app = TestApp::spawn_coaching().await;
    let (device, booking) = app.create_booking(SlotKind::Consult).await;
    let slot_id = app.insert_slot(SlotKind::Session, ONE_WEEK * 2).await;

    device.hold_and_reschedule(&booking, slot_id).await.assert_invalid_field("slotId");
}

#[tokio::test]
async fn unpaid_booking_cannot_be_rescheduled() {
    let app = TestApp::spawn_coaching().await;
    let (device, booking) = app.create_booking(SlotKind::Session).await;
    let slot_id = app.insert_slot(SlotKind::Session, ONE_WEEK * 2).await;

    device.hold_and_reschedule(&booking, slot_id).await.assert_conflict("booking_not_confirmed");
}

#[tokio::test]
async fn retry_succeeds_although_the_new_time_is_within_24_hours() {
    let app = TestApp::spawn_coaching().await;
    let (device, booking) = app.create_booking(SlotKind::Consult).await;
    let slot_id = app.insert_slot(SlotKind::Consult, TimeDelta::hours(13)).await;

    for _ in 0..2 {
        assert_eq!(device.hold_and_reschedule(&booking, slot_id).await.status, StatusCode::OK);
        assert_eq!(app.deliver_emails(STUDENT_EMAIL).await.len(), 1);
    }
}
