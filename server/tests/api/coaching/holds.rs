use chrono::TimeDelta;
use reqwest::StatusCode;
use serde_json::json;
use slowlight_server::{jobs::delete_expired_rows, slots::SlotKind};
use uuid::Uuid;

use crate::support::{
    Device, TestApp,
    coaching::{ONE_WEEK, create_booking_form},
};

async fn spawn_with_held_slot() -> (TestApp, Device, Uuid) {
    let app = TestApp::spawn_coaching().await;
    let slot_id = app.insert_slot(SlotKind::Consult, ONE_WEEK).await;
    let holder = app.create_device();
    holder.hold_slot(slot_id).await.expect_json(StatusCode::OK);
    (app, holder, slot_id)
}

#[tokio::test]
async fn slots_are_listed_in_utc_from_the_given_time() {
    let app = TestApp::spawn_coaching().await;
    app.insert_slot_at(SlotKind::Consult, "2027-03-09T17:00:00Z".parse().unwrap()).await;
    let slot_id = app.insert_slot_at(SlotKind::Session, "2027-03-16T17:00:00Z".parse().unwrap()).await;

    let slots = app.create_device().get_json("/slots?from=2027-03-16T13:00:00-04:00").await;

    let expected = json!({
        "id": slot_id,
        "kind": "session",
        "startUtc": "2027-03-16T17:00:00Z",
        "lengthMin": 60,
        "status": "open",
    });
    assert_eq!(slots, json!([expected]));
}

#[tokio::test]
async fn slot_is_listed_until_exactly_twelve_hours_ahead() {
    let app = TestApp::spawn_coaching().await;
    let slot_id = app.insert_slot(SlotKind::Consult, TimeDelta::hours(12)).await;
    let device = app.create_device();
    assert_eq!(device.list_slot_ids().await, [slot_id]);

    app.clock.advance(TimeDelta::seconds(1));

    assert_eq!(device.get_json("/slots?from=2020-01-01T00:00:00Z").await, json!([]));
}

#[tokio::test]
async fn slot_under_twelve_hours_ahead_cannot_be_held() {
    let app = TestApp::spawn_coaching().await;
    let slot_id = app.insert_slot(SlotKind::Consult, TimeDelta::hours(12) - TimeDelta::seconds(1)).await;

    app.create_device().hold_slot(slot_id).await.assert_conflict("slot_unavailable");
}

#[tokio::test]
async fn holder_sees_the_slot_with_a_countdown() {
    let (app, holder, _) = spawn_with_held_slot().await;

    app.clock.advance(TimeDelta::seconds(18));

    let slots = holder.get_json("/slots").await;
    assert_eq!(slots[0]["status"], "held");
    assert_eq!(slots[0]["holdRemainingSeconds"], 582);
}

#[tokio::test]
async fn held_slot_is_unavailable_to_other_devices() {
    let (app, _, slot_id) = spawn_with_held_slot().await;
    let other_device = app.create_device();

    assert!(other_device.list_slot_ids().await.is_empty());
    other_device.hold_slot(slot_id).await.assert_conflict("slot_unavailable");
    other_device.submit_form("/bookings", &create_booking_form(slot_id)).await.assert_conflict("slot_unavailable");
}

#[tokio::test]
async fn hold_expires_after_ten_minutes_without_a_job() {
    let (app, _, slot_id) = spawn_with_held_slot().await;
    let other_device = app.create_device();

    app.clock.advance(TimeDelta::minutes(10));

    assert_eq!(other_device.get_json("/slots").await[0]["status"], "open");
    assert_eq!(other_device.hold_slot(slot_id).await.status, StatusCode::OK);
}

#[tokio::test]
async fn booking_with_an_expired_hold_is_refused() {
    let (app, holder, slot_id) = spawn_with_held_slot().await;

    app.clock.advance(TimeDelta::minutes(10));

    holder.submit_form("/bookings", &create_booking_form(slot_id)).await.assert_conflict("hold_expired");
}

#[tokio::test]
async fn holding_the_same_slot_again_restarts_the_countdown() {
    let (app, holder, slot_id) = spawn_with_held_slot().await;
    app.clock.advance(TimeDelta::minutes(9));

    assert_eq!(holder.hold_slot(slot_id).await.json()["holdRemainingSeconds"], 600);
}

#[tokio::test]
async fn new_hold_frees_the_previous_one() {
    let (app, holder, first_slot_id) = spawn_with_held_slot().await;

    holder.hold_slot(app.insert_slot(SlotKind::Session, ONE_WEEK * 2).await).await;

    assert_eq!(app.create_device().list_slot_ids().await, [first_slot_id]);
}

#[tokio::test]
async fn refused_hold_keeps_the_previous_one() {
    let (_app, holder, _) = spawn_with_held_slot().await;

    holder.hold_slot(Uuid::new_v4()).await.assert_conflict("slot_unavailable");

    assert_eq!(holder.get_json("/slots").await[0]["status"], "held");
}

#[tokio::test]
async fn only_the_holder_can_release_a_hold() {
    let (app, holder, slot_id) = spawn_with_held_slot().await;
    let other_device = app.create_device();

    assert_eq!(other_device.release_hold(slot_id).await.status, StatusCode::NO_CONTENT);
    assert!(other_device.list_slot_ids().await.is_empty());

    holder.release_hold(slot_id).await;
    assert_eq!(other_device.list_slot_ids().await, [slot_id]);
}

#[tokio::test]
async fn hold_and_its_expiry_are_announced() {
    let app = TestApp::spawn_coaching().await;
    let slot_id = app.insert_slot(SlotKind::Consult, ONE_WEEK).await;
    let mut events = app.create_device().open_events().await;
    events.drain_events(&app).await;

    app.create_device().hold_slot(slot_id).await;
    assert_eq!(events.drain_events(&app).await, ["slots"]);

    app.advance_and_run_jobs(TimeDelta::minutes(10)).await;
    assert_eq!(events.drain_events(&app).await, ["slots"]);
}

#[tokio::test]
async fn cleanup_removes_the_device_id_of_a_hold_once_it_has_expired() {
    let (app, holder, _) = spawn_with_held_slot().await;
    delete_expired_rows(&app.state).await.unwrap();
    assert!(app.dump_database().await.contains(&holder.id.to_string()));

    app.clock.advance(TimeDelta::minutes(10));
    delete_expired_rows(&app.state).await.unwrap();

    assert!(!app.dump_database().await.contains(&holder.id.to_string()));
}
