use reqwest::StatusCode;
use slowlight_server::{payments::mark_paid, slots::SlotKind};

use crate::support::{RequestExt, TestApp, coaching::ONE_WEEK, get_id};

#[tokio::test]
async fn private_link_shows_the_booking_without_a_device_id() {
    let app = TestApp::spawn_coaching().await;
    let (_, booking) = app.create_booking(SlotKind::Consult).await;

    let page = app.get(&app.get_booking_page_url().await).fetch().await;

    assert!(page.text().contains(booking["meetingUrl"].as_str().unwrap()));
}

#[tokio::test]
async fn private_link_is_neither_cached_nor_sent_as_a_referrer() {
    let app = TestApp::spawn_coaching().await;
    app.create_booking(SlotKind::Consult).await;

    let page = app.get(&app.get_booking_page_url().await).fetch().await;

    assert_eq!([&page.headers["cache-control"], &page.headers["referrer-policy"]], ["no-store", "no-referrer"]);
}

#[tokio::test]
async fn private_link_cancels_only_by_post() {
    let app = TestApp::spawn_coaching().await;
    let (device, booking) = app.create_booking(SlotKind::Consult).await;
    let cancel_url = app.get_booking_page_url().await + "/cancel";

    app.get(&cancel_url).fetch().await;
    assert_eq!(device.reload_booking(&booking).await["status"], "confirmed");

    assert_eq!(app.post(&cancel_url).fetch().await.status, StatusCode::SEE_OTHER);
    assert_eq!(device.reload_booking(&booking).await["status"], "cancelled");
}

#[tokio::test]
async fn private_link_cannot_cancel_within_24_hours() {
    let app = TestApp::spawn_coaching().await;
    app.create_booking(SlotKind::Consult).await;
    let page_url = app.get_booking_page_url().await;
    app.clock.advance(ONE_WEEK);

    let response = app.post(&format!("{page_url}/cancel")).fetch().await;

    assert_eq!(response.status, StatusCode::CONFLICT);
    assert!(response.text().contains("until 24 hours before"));
}

#[tokio::test]
async fn booking_id_or_truncated_token_opens_no_page() {
    let app = TestApp::spawn_coaching().await;
    let (_, booking) = app.create_booking(SlotKind::Consult).await;
    let page_url = app.get_booking_page_url().await;

    for url in [&format!("/booking/{}", get_id(&booking)), &page_url[..page_url.len() - 1]] {
        let page = app.get(url).fetch().await;

        assert_eq!(page.status, StatusCode::NOT_FOUND);
        assert!(page.text().contains("Booking not found"));
    }
}

#[tokio::test]
async fn calendar_file_exists_only_once_the_booking_is_confirmed() {
    let app = TestApp::spawn_with_manual_payment().await;
    let (_, booking) = app.create_booking(SlotKind::Session).await;
    let invite_url = app.get_booking_page_url().await + "/invite.ics";
    assert_eq!(app.get(&invite_url).fetch().await.status, StatusCode::CONFLICT);

    mark_paid(&app.state, get_id(&booking)).await.unwrap();

    assert!(app.get(&invite_url).fetch().await.text().contains("LOCATION:https://meet.example.com/session-"));
}
