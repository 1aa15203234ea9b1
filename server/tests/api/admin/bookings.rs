use chrono::TimeDelta;
use reqwest::StatusCode;
use serde_json::Value;
use slowlight_server::slots::SlotKind;

use super::support::Page;
use crate::support::{
    TestApp,
    coaching::{ONE_WEEK, create_booking_form, set_field},
    get_id,
};

fn get_page_url(booking: &Value) -> String {
    format!("/admin/bookings/{}", get_id(booking))
}

/// Fails unless the booking's page offers `action`.
async fn submit_action(app: &TestApp, booking: &Value, action: &str) -> Page {
    let page = app.open_page(&get_page_url(booking)).await;
    app.submit_page(page.find_url(&format!("/{action}")), &[]).await
}

async fn submit_meeting_url(app: &TestApp, booking: &Value, meeting_url: &str) -> Page {
    let values = [("revision", booking["meetingUrl"].as_str().unwrap()), ("meeting_url", meeting_url)];
    app.submit_page(&get_page_url(booking), &values).await
}

#[tokio::test]
async fn page_shows_the_time_in_the_artists_and_the_students_zone() {
    let app = TestApp::spawn_back_office().await;
    let slot_id = app.insert_slot_at(SlotKind::Consult, "2027-03-16T17:00:00Z".parse().unwrap()).await;
    let booking = app.create_device().book_slot(slot_id).await;

    let page = app.open_page(&get_page_url(&booking)).await;

    page.assert_contains("18:00–18:15, Berlin (GMT+1)");
    page.assert_contains("13:00–13:15, New York (GMT-4)");
}

#[tokio::test]
async fn marking_paid_confirms_the_booking() {
    let app = TestApp::spawn_back_office().await;
    let (device, booking) = app.create_booking(SlotKind::Session).await;

    submit_action(&app, &booking, "mark-paid").await;

    assert_eq!(device.reload_booking(&booking).await["status"], "confirmed");
}

#[tokio::test]
async fn payment_that_arrives_after_the_deadline_makes_a_refund_due() {
    let app = TestApp::spawn_back_office().await;
    let (_, booking) = app.create_booking(SlotKind::Session).await;
    app.advance_and_run_jobs(TimeDelta::days(3)).await;

    let page = submit_action(&app, &booking, "mark-paid").await;

    page.assert_contains("Refund the money.");
    page.assert_contains("Mark refunded");
}

#[tokio::test]
async fn marking_declined_opens_the_slot_again() {
    let app = TestApp::spawn_back_office().await;
    let (_, booking) = app.create_booking(SlotKind::Session).await;

    submit_action(&app, &booking, "mark-declined").await;

    assert_eq!(app.list_open_starts().await.len(), 1);
}

#[tokio::test]
async fn payment_that_another_editor_marked_paid_cannot_be_declined() {
    let app = TestApp::spawn_back_office().await;
    let (device, booking) = app.create_booking(SlotKind::Session).await;
    submit_action(&app, &booking, "mark-paid").await;

    let page = app.submit_page(&format!("{}/mark-declined", get_page_url(&booking)), &[]).await;

    page.assert_contains("This payment has changed since the page was loaded.");
    assert_eq!(device.reload_booking(&booking).await["status"], "confirmed");
}

#[tokio::test]
async fn cancelling_requires_confirmation_and_names_the_refund() {
    let app = TestApp::spawn_back_office().await;
    let (device, booking) = app.create_booking(SlotKind::Session).await;
    let page = submit_action(&app, &booking, "mark-paid").await;

    let confirmation_page = app.open_page(page.find_url("/cancel")).await;

    confirmation_page.assert_contains("A refund of 90.00 USD becomes due.");
    assert_eq!(device.reload_booking(&booking).await["status"], "confirmed");
}

#[tokio::test]
async fn refund_of_a_cancelled_session_is_on_the_dashboard_until_it_is_marked() {
    let app = TestApp::spawn_back_office().await;
    let (_, booking) = app.create_booking(SlotKind::Session).await;
    submit_action(&app, &booking, "mark-paid").await;
    submit_action(&app, &booking, "cancel").await;
    app.open_page("/admin").await.assert_contains("Refunds to make");

    submit_action(&app, &booking, "mark-refunded").await;

    app.open_page("/admin").await.assert_lacks("Refunds to make");
}

#[tokio::test]
async fn meeting_link_typed_without_a_scheme_reaches_the_student() {
    let app = TestApp::spawn_back_office().await;
    let (device, booking) = app.create_booking(SlotKind::Consult).await;

    submit_meeting_url(&app, &booking, " call.example.com/room ").await;

    assert_eq!(device.reload_booking(&booking).await["meetingUrl"], "https://call.example.com/room");
}

#[tokio::test]
async fn stale_form_does_not_overwrite_a_meeting_link() {
    let app = TestApp::spawn_back_office().await;
    let (device, booking) = app.create_booking(SlotKind::Consult).await;
    submit_meeting_url(&app, &booking, "https://call.example.com/first").await;

    let page = submit_meeting_url(&app, &booking, "https://call.example.com/second").await;

    page.assert_contains("Their version: https://call.example.com/first");
    assert_eq!(device.reload_booking(&booking).await["meetingUrl"], "https://call.example.com/first");
}

#[tokio::test]
async fn list_is_filtered_by_status() {
    let app = TestApp::spawn_back_office().await;
    app.create_booking(SlotKind::Session).await;

    for (filter, expected) in [("", false), ("unpaid", true), ("refund-due", false), ("all", true)] {
        let page = app.open_page(&format!("/admin/bookings?filter={filter}")).await;
        assert_eq!(page.html.contains("Test Student"), expected, "{filter}");
    }
}

#[tokio::test]
async fn search_matches_name_address_and_reference() {
    let app = TestApp::spawn_back_office().await;
    let (_, booking) = app.create_booking(SlotKind::Session).await;
    let reference = booking["payment"]["reference"].as_str().unwrap();

    for (text, expected) in [("test stu", true), ("STUDENT@", true), (reference, true), ("%25", false)] {
        let page = app.open_page(&format!("/admin/bookings?filter=all&search={text}")).await;
        assert_eq!(page.html.contains("Test Student"), expected, "{text}");
    }
}

#[tokio::test]
async fn booking_opens_after_the_student_erased_their_data() {
    let app = TestApp::spawn_back_office().await;
    let (device, booking) = app.create_booking(SlotKind::Consult).await;
    device.cancel_booking(&booking).await;
    device.erase_data().await;

    app.open_page(&get_page_url(&booking)).await.assert_contains("Former student");
}

#[tokio::test]
async fn markup_typed_by_a_student_shows_as_text() {
    let app = TestApp::spawn_back_office().await;
    let form = create_booking_form(app.insert_slot(SlotKind::Session, ONE_WEEK).await);
    let form = set_field(set_field(form, "name", "\"><u>Ada"), "goals", "<u>Mixing");
    let page_url = get_page_url(&app.create_device().hold_and_submit(&form).await.expect_json(StatusCode::CREATED));

    for url in [
        "/admin",
        "/admin/calendar?date=2027-03-08",
        "/admin/bookings?filter=all",
        &page_url,
        &format!("{page_url}/cancel"),
        &format!("{page_url}/mark-declined"),
    ] {
        let page = app.open_page(url).await;
        page.assert_contains("&#34;&#62;&#60;u&#62;Ada");
        page.assert_lacks("<u>");
    }
}
