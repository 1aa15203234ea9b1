use chrono::TimeDelta;
use jiff::civil::{Weekday, date, time};
use reqwest::StatusCode;
use slowlight_server::{
    error::ErrorCode,
    slots::{self, CreatedSlots, SlotKind, WeeklySlots, WithdrawnSlots},
};
use uuid::Uuid;

use crate::support::{
    TestApp,
    coaching::{ONE_WEEK, create_booking_form},
    get_id,
};

/// 18:00 in Berlin on Tuesday 16, 23 and 30 March.
fn create_schedule() -> WeeklySlots {
    WeeklySlots {
        kind: SlotKind::Session,
        weekdays: vec![Weekday::Tuesday],
        start_times: vec![time(18, 0, 0, 0)],
        first_date: date(2027, 3, 15),
        week_count: 3,
    }
}

/// Returns the id of a slot on 16 March whose booking was cancelled after that date became a day off.
async fn cancel_booking_on_day_off(app: &TestApp) -> Uuid {
    let slot_id = app.insert_slot_at(SlotKind::Consult, "2027-03-15T23:30:00Z".parse().unwrap()).await;
    let device = app.create_device();
    let booking = device.book_slot(slot_id).await;
    slots::add_days_off(&app.state, date(2027, 3, 15), date(2027, 3, 17)).await.unwrap();
    device.cancel_booking(&booking).await.expect_json(StatusCode::OK);
    slot_id
}

#[tokio::test]
async fn weekly_slots_keep_their_local_time_across_a_clock_change() {
    let app = TestApp::spawn_coaching().await;

    slots::create_weekly_slots(&app.state, create_schedule()).await.unwrap();

    assert_eq!(app.list_open_starts().await, ["2027-03-16T17:00:00Z", "2027-03-23T17:00:00Z", "2027-03-30T16:00:00Z"]);
}

#[tokio::test]
async fn weekly_slots_skip_past_and_overlapping_times() {
    let app = TestApp::spawn_coaching().await;
    app.insert_slot_at(SlotKind::Consult, "2027-03-23T17:45:00Z".parse().unwrap()).await;
    app.clock.set("2027-03-17T00:00:00Z".parse().unwrap());

    let result = slots::create_weekly_slots(&app.state, create_schedule()).await.unwrap();

    assert_eq!(result, CreatedSlots { created_count: 1, skipped_count: 2 });
}

#[tokio::test]
async fn empty_or_oversized_schedule_is_refused() {
    let app = TestApp::spawn_coaching().await;

    for schedule in [
        WeeklySlots { weekdays: vec![], ..create_schedule() },
        WeeklySlots { start_times: vec![], ..create_schedule() },
        WeeklySlots { week_count: 53, ..create_schedule() },
    ] {
        let error = slots::create_weekly_slots(&app.state, schedule).await.unwrap_err();
        assert_eq!(error.code(), ErrorCode::InvalidInput);
    }
}

#[tokio::test]
async fn single_slot_may_be_adjacent_to_but_not_overlap_another() {
    let app = TestApp::spawn_coaching().await;
    slots::create_weekly_slots(&app.state, create_schedule()).await.unwrap();

    let overlapping = slots::create_slot(&app.state, SlotKind::Consult, date(2027, 3, 16).at(18, 59, 0, 0)).await;
    let adjacent = slots::create_slot(&app.state, SlotKind::Consult, date(2027, 3, 16).at(19, 0, 0, 0)).await;

    assert_eq!(overlapping.unwrap_err().code(), ErrorCode::SlotOverlaps);
    assert!(adjacent.is_ok());
}

#[tokio::test]
async fn single_slot_in_the_past_is_refused() {
    let app = TestApp::spawn_coaching().await;

    let result = slots::create_slot(&app.state, SlotKind::Consult, date(2027, 2, 28).at(18, 0, 0, 0)).await;

    assert_eq!(result.unwrap_err().code(), ErrorCode::InvalidInput);
}

#[tokio::test]
async fn withdrawn_slot_cannot_be_booked_by_its_holder() {
    let app = TestApp::spawn_coaching().await;
    let slot_id = app.insert_slot(SlotKind::Consult, ONE_WEEK).await;
    let holder = app.create_device();
    holder.hold_slot(slot_id).await;

    slots::withdraw_slot(&app.state, slot_id).await.unwrap();

    assert!(holder.list_slot_ids().await.is_empty());
    holder.submit_form("/bookings", &create_booking_form(slot_id)).await.assert_conflict("slot_unavailable");
}

#[tokio::test]
async fn booked_slot_cannot_be_withdrawn() {
    let app = TestApp::spawn_coaching().await;
    let slot_id = app.insert_slot(SlotKind::Session, ONE_WEEK).await;
    app.create_device().book_slot(slot_id).await;

    assert_eq!(slots::withdraw_slot(&app.state, slot_id).await.unwrap_err().code(), ErrorCode::SlotBooked);
}

#[tokio::test]
async fn day_off_withdraws_the_unbooked_slots_of_the_local_date() {
    let app = TestApp::spawn_coaching().await;
    for starts_at in ["2027-03-15T22:45:00Z", "2027-03-15T23:00:00Z", "2027-03-16T23:00:00Z"] {
        app.insert_slot_at(SlotKind::Consult, starts_at.parse().unwrap()).await;
    }
    let booked_slot_id = app.insert_slot_at(SlotKind::Consult, "2027-03-16T17:00:00Z".parse().unwrap()).await;
    app.create_device().book_slot(booked_slot_id).await;

    let result = slots::add_days_off(&app.state, date(2027, 3, 16), date(2027, 3, 16)).await.unwrap();

    assert_eq!(result, WithdrawnSlots { withdrawn_count: 1, booked_count: 1 });
    assert_eq!(app.list_open_starts().await, ["2027-03-15T22:45:00Z", "2027-03-16T23:00:00Z"]);
}

#[tokio::test]
async fn cancellation_does_not_reopen_a_slot_on_a_day_off() {
    let app = TestApp::spawn_coaching().await;

    let slot_id = cancel_booking_on_day_off(&app).await;

    assert!(app.list_open_starts().await.is_empty());
    app.create_device().hold_slot(slot_id).await.assert_conflict("slot_unavailable");
}

#[tokio::test]
async fn removing_a_day_off_reopens_the_slot_of_a_cancelled_booking() {
    let app = TestApp::spawn_coaching().await;
    let slot_id = cancel_booking_on_day_off(&app).await;

    slots::remove_day_off(&app.state, date(2027, 3, 16)).await.unwrap();

    assert_eq!(app.create_device().list_slot_ids().await, [slot_id]);
}

#[tokio::test]
async fn single_slot_added_on_a_day_off_is_open() {
    let app = TestApp::spawn_coaching().await;
    slots::add_days_off(&app.state, date(2027, 3, 16), date(2027, 3, 16)).await.unwrap();

    slots::create_slot(&app.state, SlotKind::Consult, date(2027, 3, 16).at(18, 0, 0, 0)).await.unwrap();

    assert_eq!(app.list_open_starts().await, ["2027-03-16T17:00:00Z"]);
}

#[tokio::test]
async fn weekly_slots_skip_days_off_that_were_not_removed() {
    let app = TestApp::spawn_coaching().await;
    slots::add_days_off(&app.state, date(2027, 3, 16), date(2027, 3, 30)).await.unwrap();
    slots::remove_day_off(&app.state, date(2027, 3, 23)).await.unwrap();

    slots::create_weekly_slots(&app.state, create_schedule()).await.unwrap();

    assert_eq!(app.list_open_starts().await, ["2027-03-23T17:00:00Z"]);
}

#[tokio::test]
async fn calendar_distinguishes_booked_held_and_open_slots() {
    let app = TestApp::spawn_coaching().await;
    let (device, booking) = app.create_booking(SlotKind::Consult).await;
    device.hold_slot(app.insert_slot(SlotKind::Consult, TimeDelta::days(8)).await).await;
    app.insert_slot(SlotKind::Consult, TimeDelta::days(9)).await;
    let now = app.state.clock.now();

    let calendar = slots::list_calendar_slots(&app.state, now..now + ONE_WEEK * 2).await.unwrap();

    let states: Vec<_> = calendar.iter().map(|slot| (slot.booking_id, slot.is_held)).collect();
    assert_eq!(states, [(Some(get_id(&booking)), false), (None, true), (None, false)]);
}
