use chrono::TimeDelta;
use reqwest::StatusCode;
use slowlight_server::slots::SlotKind;
use uuid::Uuid;

use super::support::Page;
use crate::support::{TestApp, coaching::ONE_WEEK};

async fn submit_tuesdays(app: &TestApp, start_times: &str, week_count: &str) -> Page {
    let values = [
        ("kind", "session"),
        ("weekdays", "2"),
        ("start_times", start_times),
        ("first_date", "2027-03-14"),
        ("week_count", week_count),
    ];
    app.submit_page("/admin/calendar/weekly", &values).await
}

async fn submit_single_slot(app: &TestApp, date: &str, time: &str) -> Page {
    app.submit_page("/admin/calendar/slots/new", &[("kind", "consult"), ("date", date), ("time", time)]).await
}

fn get_removal_url(slot_id: Uuid) -> String {
    format!("/admin/calendar/slots/{slot_id}/remove")
}

#[tokio::test]
async fn weekly_time_keeps_its_local_hour_when_the_clocks_change() {
    let app = TestApp::spawn_back_office().await;

    submit_tuesdays(&app, "6 pm", "3").await;

    assert_eq!(app.list_open_starts().await, ["2027-03-16T17:00:00Z", "2027-03-23T17:00:00Z", "2027-03-30T16:00:00Z"]);
}

#[tokio::test]
async fn weekly_form_redirects_to_the_week_of_the_first_new_slot() {
    let app = TestApp::spawn_back_office().await;

    let page = submit_tuesdays(&app, "10-12", "3").await;

    page.assert_contains("Opened 6 times.");
    assert_eq!(page.url, "/admin/calendar?date=2027-03-16");
}

#[tokio::test]
async fn extending_a_schedule_reports_the_skipped_times() {
    let app = TestApp::spawn_back_office().await;
    submit_tuesdays(&app, "18", "2").await;

    submit_tuesdays(&app, "18", "3").await.assert_contains("Opened 1 time. Left out 2");
}

#[tokio::test]
async fn schedule_that_adds_nothing_is_an_error() {
    let app = TestApp::spawn_back_office().await;
    submit_tuesdays(&app, "18", "2").await;

    assert_eq!(submit_tuesdays(&app, "18:30", "2").await.status, StatusCode::UNPROCESSABLE_ENTITY);
}

#[tokio::test]
async fn weekly_form_with_errors_keeps_everything_typed() {
    let app = TestApp::spawn_back_office().await;

    let page = submit_tuesdays(&app, "18:00, 25:00", "three").await;

    for expected in ["2 marked fields", r#"value="18:00, 25:00""#, r#"value="three""#, r#"value="2" checked"#] {
        page.assert_contains(expected);
    }
}

#[tokio::test]
async fn blank_weekly_form_shows_all_its_errors_at_once() {
    let app = TestApp::spawn_back_office().await;

    app.submit_page("/admin/calendar/weekly", &[("kind", "session")]).await.assert_contains("4 marked fields");
}

#[tokio::test]
async fn single_slot_is_read_in_the_artists_zone() {
    let app = TestApp::spawn_back_office().await;

    submit_single_slot(&app, "2027-03-10", "9.30").await;

    assert_eq!(app.list_open_starts().await, ["2027-03-10T08:30:00Z"]);
}

#[tokio::test]
async fn refused_single_slot_names_the_cause() {
    let app = TestApp::spawn_back_office().await;
    submit_single_slot(&app, "2027-03-10", "9:30").await;

    for (date, expected_message) in [
        ("2027-03-10", "This time overlaps another slot."),
        ("2027-02-10", "Choose a time in the next two years."),
        ("0027-03-10", "Check the year."),
        ("", "Choose a date."),
    ] {
        submit_single_slot(&app, date, "9:40").await.assert_contains(expected_message);
    }
}

#[tokio::test]
async fn slot_within_the_lead_time_is_added_with_a_warning() {
    let app = TestApp::spawn_back_office().await;

    submit_single_slot(&app, "2027-03-01", "20:00").await.assert_contains("under 12 hours away");
}

#[tokio::test]
async fn week_starts_at_midnight_in_the_artists_zone() {
    let app = TestApp::spawn_back_office().await;
    let slot_id = app.insert_slot_at(SlotKind::Consult, "2027-03-07T23:15:00Z".parse().unwrap()).await;

    app.open_page("/admin/calendar?date=2027-03-07").await.assert_lacks(&get_removal_url(slot_id));
    app.open_page("/admin/calendar?date=2027-03-08").await.assert_contains(&get_removal_url(slot_id));
}

#[tokio::test]
async fn week_shows_the_state_of_each_slot() {
    let app = TestApp::spawn_back_office().await;
    app.insert_slot(SlotKind::Session, TimeDelta::hours(1)).await;
    app.insert_slot(SlotKind::Session, TimeDelta::days(1)).await;
    app.create_device().hold_slot(app.insert_slot(SlotKind::Session, TimeDelta::days(2)).await).await;
    app.create_device().book_slot(app.insert_slot(SlotKind::Session, TimeDelta::days(3)).await).await;
    app.create_device().book_slot(app.insert_slot(SlotKind::Consult, TimeDelta::days(4)).await).await;

    let page = app.open_page("/admin/calendar").await;

    for label in ["Closed", "Open", "Being booked", "Unpaid: Test Student", "Test Student"] {
        page.assert_contains(&format!(">{label}<"));
    }
}

#[tokio::test]
async fn week_warns_while_booking_is_off() {
    let app = TestApp::spawn().await;
    app.sign_in().await;

    app.open_page("/admin/calendar").await.assert_contains("Nobody can book a free consultation");
}

#[tokio::test]
async fn removing_a_slot_requires_confirmation() {
    let app = TestApp::spawn_back_office().await;
    let slot_id = app.insert_slot(SlotKind::Session, ONE_WEEK).await;

    app.open_page(&get_removal_url(slot_id)).await.assert_contains("Monday 8 March at 13:00");

    assert_eq!(app.create_device().list_slot_ids().await, [slot_id]);
}

#[tokio::test]
async fn removing_one_slot_keeps_the_other_weeks() {
    let app = TestApp::spawn_back_office().await;
    let page = submit_tuesdays(&app, "18", "2").await;

    app.submit_page(page.find_url("/remove"), &[("scope", "single")]).await;

    assert_eq!(app.list_open_starts().await, ["2027-03-23T17:00:00Z"]);
}

#[tokio::test]
async fn removing_a_series_keeps_earlier_weeks_and_other_times() {
    let app = TestApp::spawn_back_office().await;
    submit_tuesdays(&app, "18", "3").await;
    app.insert_slot_at(SlotKind::Session, "2027-03-30T17:00:00Z".parse().unwrap()).await;
    let second_slot_id = app.create_device().list_slot_ids().await[1];

    app.submit_page(&get_removal_url(second_slot_id), &[("scope", "series")]).await;

    assert_eq!(app.list_open_starts().await, ["2027-03-16T17:00:00Z", "2027-03-30T17:00:00Z"]);
}

#[tokio::test]
async fn removing_a_series_keeps_its_booked_slots() {
    let app = TestApp::spawn_back_office().await;
    submit_tuesdays(&app, "18", "3").await;
    let slot_ids = app.create_device().list_slot_ids().await;
    app.create_device().book_slot(slot_ids[1]).await;

    let page = app.submit_page(&get_removal_url(slot_ids[0]), &[("scope", "series")]).await;

    page.assert_contains("Removed 2 times. Kept 1 booked session.");
}

#[tokio::test]
async fn booked_slot_cannot_be_removed() {
    let app = TestApp::spawn_back_office().await;
    let slot_id = app.insert_slot(SlotKind::Consult, ONE_WEEK).await;
    app.create_device().book_slot(slot_id).await;

    let page = app.submit_page(&get_removal_url(slot_id), &[("scope", "single")]).await;

    page.assert_contains("This slot is booked. Cancel the booking first.");
    page.assert_contains(">Test Student<");
}
