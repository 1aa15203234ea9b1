use chrono::TimeDelta;
use reqwest::{Method, StatusCode};
use serde_json::Value;
use slowlight_server::{config::RateLimitConfig, slots::SlotKind};
use uuid::Uuid;

use crate::support::{
    Device, RequestExt, TestApp,
    coaching::{ONE_WEEK, create_application_form, create_booking_form, set_field},
};

async fn spawn_with_default_limits() -> TestApp {
    TestApp::spawn_coaching_with(|config, _| config.rate_limits = RateLimitConfig::DEFAULT).await
}

async fn spawn_with_one_hold_per_ip(trusted_proxy_count: usize) -> TestApp {
    TestApp::spawn_with(|config, _| {
        config.rate_limits.hourly_holds_per_ip = 1;
        config.trusted_proxy_count = trusted_proxy_count;
    })
    .await
}

/// The hold and the submission of one booking use up the limit.
async fn spawn_at_write_limit() -> (TestApp, Device, Value) {
    let app = TestApp::spawn_coaching_with(|config, _| config.rate_limits.hourly_writes_per_ip = 2).await;
    let (device, booking) = app.create_booking(SlotKind::Consult).await;
    (app, device, booking)
}

async fn is_hold_limited(app: &TestApp, forwarded_for: &str) -> bool {
    let request = app.create_device().request(Method::POST, &format!("/slots/{}/hold", Uuid::new_v4()));
    request.header("X-Forwarded-For", forwarded_for).fetch().await.status == StatusCode::TOO_MANY_REQUESTS
}

async fn submit_application(app: &TestApp, email: impl Into<Value>) -> StatusCode {
    app.create_device().submit_form("/applications", &set_field(create_application_form(), "email", email)).await.status
}

#[tokio::test]
async fn ip_address_gets_30_holds_an_hour() {
    let app = spawn_with_default_limits().await;
    let slot_id = app.insert_slot(SlotKind::Consult, ONE_WEEK).await;
    let device = app.create_device();
    for _ in 0..30 {
        assert_eq!(device.hold_slot(slot_id).await.status, StatusCode::OK);
    }

    device.hold_slot(slot_id).await.assert_error(StatusCode::TOO_MANY_REQUESTS, "rate_limited");

    app.clock.advance(TimeDelta::hours(1));
    assert_eq!(device.hold_slot(slot_id).await.status, StatusCode::OK);
}

#[tokio::test]
async fn refusal_states_the_time_until_the_limit_resets() {
    let app = spawn_with_one_hold_per_ip(0).await;
    app.create_device().hold_slot(Uuid::new_v4()).await;
    app.clock.advance(TimeDelta::minutes(20));

    let response = app.create_device().hold_slot(Uuid::new_v4()).await;

    assert_eq!(response.json()["retryAfterSeconds"], 2400);
    assert_eq!(response.headers["retry-after"], "2400");
}

#[tokio::test]
async fn ip_address_gets_10_bookings_or_applications_a_day() {
    let app = spawn_with_default_limits().await;
    app.create_booking(SlotKind::Consult).await;
    for index in 0..9 {
        assert_eq!(submit_application(&app, format!("student{index}@example.com")).await, StatusCode::CREATED);
    }

    app.clock.advance(TimeDelta::hours(23));
    assert_eq!(submit_application(&app, "other@example.com").await, StatusCode::TOO_MANY_REQUESTS);

    app.clock.advance(TimeDelta::hours(1));
    assert_eq!(submit_application(&app, "other@example.com").await, StatusCode::CREATED);
}

#[tokio::test]
async fn email_address_gets_5_bookings_or_applications_a_day() {
    let app = spawn_with_default_limits().await;
    app.create_booking(SlotKind::Consult).await;
    for _ in 0..4 {
        assert_eq!(submit_application(&app, "student@example.com").await, StatusCode::CREATED);
    }

    assert_eq!(submit_application(&app, "STUDENT@example.com").await, StatusCode::TOO_MANY_REQUESTS);
    assert_eq!(submit_application(&app, "other@example.com").await, StatusCode::CREATED);
}

#[tokio::test]
async fn refused_booking_counts_against_the_ip_address_only() {
    let app = spawn_with_default_limits().await;
    let (device, _) = app.create_booking(SlotKind::Consult).await;
    let form = create_booking_form(app.insert_slot(SlotKind::Consult, ONE_WEEK * 2).await);
    for _ in 0..9 {
        device.hold_and_submit(&form).await.assert_conflict("consultation_already_used");
    }

    assert_eq!(device.hold_and_submit(&form).await.status, StatusCode::TOO_MANY_REQUESTS);
}

#[tokio::test]
async fn retries_are_not_counted() {
    let app = spawn_with_default_limits().await;
    let slot_id = app.insert_slot(SlotKind::Consult, ONE_WEEK).await;
    let (device, idempotency_key) = (app.create_device(), Uuid::new_v4());
    device.hold_slot(slot_id).await;

    for _ in 0..12 {
        let response = device.submit_form_with_key("/bookings", &create_booking_form(slot_id), idempotency_key).await;
        assert_eq!(response.status, StatusCode::CREATED);
    }
}

#[tokio::test]
async fn booking_can_be_rescheduled_5_times_a_day() {
    let app = spawn_with_default_limits().await;
    let (device, booking) = app.create_booking(SlotKind::Consult).await;

    let mut statuses = Vec::new();
    for week_count in 2..8 {
        let slot_id = app.insert_slot(SlotKind::Consult, ONE_WEEK * week_count).await;
        statuses.push(device.hold_and_reschedule(&booking, slot_id).await.status);
    }

    assert_eq!(statuses, [200, 200, 200, 200, 200, 429]);
}

#[tokio::test]
async fn writes_of_every_kind_share_one_limit() {
    let (_app, device, booking) = spawn_at_write_limit().await;

    for response in [
        device.release_hold(Uuid::new_v4()).await,
        device.tick_checklist_item(&booking, 0).await,
        device.cancel_booking(&booking).await,
        device.erase_data().await,
    ] {
        response.assert_error(StatusCode::TOO_MANY_REQUESTS, "rate_limited");
    }
}

#[tokio::test]
async fn write_limit_does_not_apply_to_reads() {
    let (_app, device, booking) = spawn_at_write_limit().await;

    assert_eq!(device.reload_booking(&booking).await, booking);
}

#[tokio::test]
async fn write_limit_resets_after_an_hour() {
    let (app, device, booking) = spawn_at_write_limit().await;

    app.clock.advance(TimeDelta::minutes(59));
    assert_eq!(device.cancel_booking(&booking).await.status, StatusCode::TOO_MANY_REQUESTS);

    app.clock.advance(TimeDelta::minutes(1));
    assert_eq!(device.cancel_booking(&booking).await.status, StatusCode::OK);
}

#[tokio::test]
async fn private_link_reports_the_write_limit_as_a_page() {
    let (app, _, _) = spawn_at_write_limit().await;

    let page = app.post(&(app.get_booking_page_url().await + "/cancel")).fetch().await;

    assert_eq!(page.status, StatusCode::TOO_MANY_REQUESTS);
    assert_eq!(page.headers["content-type"], "text/html; charset=utf-8");
    assert!(page.text().contains("Too many requests"));
}

#[tokio::test]
async fn forwarded_header_is_ignored_by_default() {
    let app = spawn_with_one_hold_per_ip(0).await;

    assert!(!is_hold_limited(&app, "192.0.2.1").await);
    assert!(is_hold_limited(&app, "192.0.2.2").await);
}

#[tokio::test]
async fn behind_a_proxy_only_the_entry_that_it_appended_counts() {
    let app = spawn_with_one_hold_per_ip(1).await;

    assert!(!is_hold_limited(&app, "192.0.2.1").await);
    assert!(is_hold_limited(&app, "192.0.2.2, 192.0.2.1").await);
    assert!(!is_hold_limited(&app, "192.0.2.1, 192.0.2.2").await);
}

#[tokio::test]
async fn ipv6_addresses_of_one_network_share_a_limit() {
    let app = spawn_with_one_hold_per_ip(1).await;

    assert!(!is_hold_limited(&app, "2001:db8:0:1::1").await);
    assert!(is_hold_limited(&app, "2001:db8:0:1::2").await);
    assert!(!is_hold_limited(&app, "2001:db8:0:2::1").await);
}
