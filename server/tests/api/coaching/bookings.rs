use chrono::TimeDelta;
use reqwest::{Method, StatusCode};
use serde_json::{Value, json};
use slowlight_server::{bookings::set_meeting_url, error::ErrorCode, slots::SlotKind};

use crate::support::{
    RequestExt, TestApp,
    coaching::{ONE_WEEK, STUDENT_EMAIL, create_booking_form, set_field},
    get_id,
};

#[tokio::test]
async fn acceptance_check_8_free_consultation_is_confirmed_once_per_email() {
    let app = TestApp::spawn_coaching().await;

    let (device, _) = app.create_booking(SlotKind::Consult).await;

    let booking = &device.get_json("/bookings").await[0];
    assert_eq!(booking["status"], "confirmed");
    assert!(booking["meetingUrl"].as_str().unwrap().starts_with("https://meet.example.com/consult-"));
    assert_eq!(
        booking["checklist"],
        json!([{ "label": "Pick a track", "done": false }, { "label": "Test your microphone", "done": false }])
    );
    let second_form = create_booking_form(app.insert_slot(SlotKind::Consult, ONE_WEEK * 2).await);
    device.hold_and_submit(&second_form).await.assert_conflict("consultation_already_used");
}

#[tokio::test]
async fn used_consultation_is_recognized_despite_case_and_spaces() {
    let app = TestApp::spawn_coaching().await;
    app.create_booking(SlotKind::Consult).await;
    let form = create_booking_form(app.insert_slot(SlotKind::Consult, ONE_WEEK * 2).await);

    let response = app.create_device().hold_and_submit(&set_field(form, "email", "  Student@EXAMPLE.com ")).await;

    response.assert_conflict("consultation_already_used");
}

#[tokio::test]
async fn cancelled_consultation_does_not_count_as_used() {
    let app = TestApp::spawn_coaching().await;
    let (device, booking) = app.create_booking(SlotKind::Consult).await;
    device.cancel_booking(&booking).await;

    let second_booking = device.book_slot(app.insert_slot(SlotKind::Consult, ONE_WEEK * 2).await).await;

    assert_eq!(second_booking["status"], "confirmed");
}

#[tokio::test]
async fn refused_booking_keeps_the_hold() {
    let app = TestApp::spawn_coaching().await;
    let (device, _) = app.create_booking(SlotKind::Consult).await;
    let form = create_booking_form(app.insert_slot(SlotKind::Consult, ONE_WEEK * 2).await);

    device.hold_and_submit(&form).await.assert_conflict("consultation_already_used");

    assert_eq!(device.get_json("/slots").await[0]["status"], "held");
}

#[tokio::test]
async fn booked_slot_is_unavailable() {
    let app = TestApp::spawn_coaching().await;
    let slot_id = app.insert_slot(SlotKind::Consult, ONE_WEEK).await;
    let device = app.create_device();

    device.book_slot(slot_id).await;

    assert!(device.list_slot_ids().await.is_empty());
    app.create_device().hold_slot(slot_id).await.assert_conflict("slot_unavailable");
}

#[tokio::test]
async fn another_device_gets_404_for_a_booking() {
    let app = TestApp::spawn_coaching().await;
    let (_, booking) = app.create_booking(SlotKind::Consult).await;
    let slot_id = app.insert_slot(SlotKind::Consult, ONE_WEEK * 2).await;
    let other_device = app.create_device();

    assert_eq!(other_device.get_json("/bookings").await, json!([]));
    for response in [
        other_device.request(Method::GET, &format!("/bookings/{}", get_id(&booking))).fetch().await,
        other_device.cancel_booking(&booking).await,
        other_device.hold_and_reschedule(&booking, slot_id).await,
        other_device.tick_checklist_item(&booking, 0).await,
    ] {
        response.assert_error(StatusCode::NOT_FOUND, "not_found");
    }
}

#[tokio::test]
async fn booking_event_reaches_only_its_device() {
    let app = TestApp::spawn_coaching().await;
    let device = app.create_device();
    let mut own_events = device.open_events().await;
    let mut other_events = app.create_device().open_events().await;

    device.book_slot(app.insert_slot(SlotKind::Consult, ONE_WEEK).await).await;

    assert!(own_events.drain_events(&app).await.contains(&"bookings".to_owned()));
    assert!(!other_events.drain_events(&app).await.contains(&"bookings".to_owned()));
}

#[tokio::test]
async fn each_booking_gets_its_own_room() {
    let app = TestApp::spawn_coaching().await;
    let (device, first_booking) = app.create_booking(SlotKind::Consult).await;
    let form = create_booking_form(app.insert_slot(SlotKind::Consult, ONE_WEEK * 2).await);

    let response = device.hold_and_submit(&set_field(form, "email", "other@example.com")).await;

    assert_ne!(response.expect_json(StatusCode::CREATED)["meetingUrl"], first_booking["meetingUrl"]);
}

#[tokio::test]
async fn booking_can_be_joined_until_its_end_and_is_then_completed() {
    let app = TestApp::spawn_coaching().await;
    let (device, booking) = app.create_booking(SlotKind::Consult).await;

    app.clock.advance(ONE_WEEK + TimeDelta::minutes(15) - TimeDelta::seconds(1));
    assert_eq!(device.reload_booking(&booking).await, booking);

    app.clock.advance(TimeDelta::seconds(1));
    let booking = device.reload_booking(&booking).await;
    assert_eq!(booking["status"], "completed");
    assert_eq!(booking["meetingUrl"], Value::Null);
}

#[tokio::test]
async fn tick_changes_only_its_checklist_item() {
    let app = TestApp::spawn_coaching().await;
    let (device, booking) = app.create_booking(SlotKind::Consult).await;

    device.tick_checklist_item(&booking, 1).await;

    let checklist = &device.reload_booking(&booking).await["checklist"];
    assert_eq!([&checklist[0]["done"], &checklist[1]["done"]], [false, true]);
}

#[tokio::test]
async fn tick_beyond_the_checklist_is_not_found() {
    let app = TestApp::spawn_coaching().await;
    let (device, booking) = app.create_booking(SlotKind::Consult).await;

    device.tick_checklist_item(&booking, 2).await.assert_error(StatusCode::NOT_FOUND, "not_found");
}

#[tokio::test]
async fn meeting_link_override_reaches_the_student() {
    let app = TestApp::spawn_coaching().await;
    let (device, booking) = app.create_booking(SlotKind::Consult).await;
    let url = "https://video.example.com/studio".parse().unwrap();

    set_meeting_url(&app.state, get_id(&booking), booking["meetingUrl"].as_str().unwrap(), &url).await.unwrap();

    assert_eq!(device.reload_booking(&booking).await["meetingUrl"], url.as_str());
    assert!(app.deliver_emails(STUDENT_EMAIL).await.pop().unwrap().text.contains(url.as_str()));
}

#[tokio::test]
async fn meeting_link_override_from_a_stale_page_is_refused() {
    let app = TestApp::spawn_coaching().await;
    let (_, booking) = app.create_booking(SlotKind::Consult).await;
    let url = "https://video.example.com/studio".parse().unwrap();

    let result = set_meeting_url(&app.state, get_id(&booking), "https://video.example.com/old", &url).await;

    assert_eq!(result.unwrap_err().code(), ErrorCode::EditConflict);
}
