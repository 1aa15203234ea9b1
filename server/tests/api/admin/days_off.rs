use slowlight_server::slots::{SlotKind, list_days_off};

use crate::support::{TestApp, coaching::ONE_WEEK};

const PAGE_URL: &str = "/admin/calendar/days-off";
/// These include the date that is `ONE_WEEK` ahead.
const DATES: [(&str, &str); 2] = [("first_date", "2027-03-08"), ("last_date", "2027-03-10")];

#[tokio::test]
async fn blank_last_day_means_one_day() {
    let app = TestApp::spawn_back_office().await;

    app.submit_page(PAGE_URL, &[DATES[0], ("last_date", "")]).await;

    assert_eq!(list_days_off(&app.state.pool).await.unwrap(), ["2027-03-08".parse().unwrap()]);
}

#[tokio::test]
async fn days_with_open_slots_require_confirmation() {
    let app = TestApp::spawn_back_office().await;
    app.insert_slot(SlotKind::Session, ONE_WEEK).await;

    app.submit_page(PAGE_URL, &DATES).await.assert_contains("This removes 1 open time");

    assert_eq!(app.list_open_starts().await.len(), 1);
}

#[tokio::test]
async fn confirmation_removes_open_slots_only_for_its_own_dates() {
    let app = TestApp::spawn_back_office().await;
    app.insert_slot(SlotKind::Session, ONE_WEEK).await;

    for (confirmed_dates, expected_slot_count) in [("2027-03-08/2027-03-09", 1), ("2027-03-08/2027-03-10", 0)] {
        app.submit_page(PAGE_URL, &[DATES[0], DATES[1], ("confirmed_dates", confirmed_dates)]).await;
        assert_eq!(app.list_open_starts().await.len(), expected_slot_count);
    }
}

#[tokio::test]
async fn booked_session_on_a_day_off_is_reported() {
    let app = TestApp::spawn_back_office().await;
    app.create_booking(SlotKind::Consult).await;

    app.submit_page(PAGE_URL, &DATES).await.assert_contains("You still have 1 booked session");
}

#[tokio::test]
async fn calendar_shows_a_cancelled_session_on_a_day_off_as_closed() {
    let app = TestApp::spawn_back_office().await;
    let (device, booking) = app.create_booking(SlotKind::Consult).await;
    app.submit_page(PAGE_URL, &DATES).await;

    device.cancel_booking(&booking).await;

    app.open_page("/admin/calendar?date=2027-03-08").await.assert_contains(">Closed<");
}

#[tokio::test]
async fn backward_range_is_refused() {
    let app = TestApp::spawn_back_office().await;

    let page = app.submit_page(PAGE_URL, &[DATES[0], ("last_date", "2027-03-07")]).await;

    page.assert_contains("The last day can’t be before the first.");
}

#[tokio::test]
async fn reopening_removes_one_run_of_days() {
    let app = TestApp::spawn_back_office().await;
    app.submit_page(PAGE_URL, &[("first_date", "2027-03-12")]).await;
    let page = app.submit_page(PAGE_URL, &DATES).await;

    app.submit_page(page.find_url("/reopen"), &[]).await;

    assert_eq!(list_days_off(&app.state.pool).await.unwrap(), ["2027-03-12".parse().unwrap()]);
}
