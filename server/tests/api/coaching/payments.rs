use chrono::TimeDelta;
use serde_json::{Value, json};
use slowlight_fakes::GatewayFault;
use slowlight_server::{
    payments::{CheckoutStatus, mark_declined},
    slots::SlotKind,
};

use crate::support::{TestApp, coaching::ONE_WEEK, get_id};

const ONE_MINUTE: TimeDelta = TimeDelta::minutes(1);
const CHECKOUT_DURATION: TimeDelta = TimeDelta::minutes(15);

#[tokio::test]
async fn session_awaits_payment_without_a_meeting_link() {
    let app = TestApp::spawn_coaching().await;

    let (device, booking) = app.create_booking(SlotKind::Session).await;

    assert_eq!(booking["status"], "pending_payment");
    assert!(booking["payment"]["checkoutUrl"].is_string());
    assert_eq!(booking["payment"]["deadlineAt"], "2027-03-01T12:15:00Z");
    assert!(!json!([booking, device.get_json("/bookings").await]).to_string().contains("meet.example.com"));
}

#[tokio::test]
async fn approval_confirms_the_booking_and_reveals_the_link() {
    let app = TestApp::spawn_coaching().await;

    let (_, booking) = app.create_paid_booking().await;

    assert_eq!(booking["payment"]["status"], "succeeded");
    assert_eq!(booking["payment"]["checkoutUrl"], Value::Null);
    assert!(booking["meetingUrl"].as_str().unwrap().starts_with("https://meet.example.com/session-"));
}

#[tokio::test]
async fn acceptance_check_9_declined_payment_reopens_the_slot_and_confirms_nothing() {
    let app = TestApp::spawn_coaching().await;
    let (device, booking) = app.create_booking(SlotKind::Session).await;
    assert!(device.list_slot_ids().await.is_empty());

    app.complete_checkout(&booking, CheckoutStatus::Declined);
    app.advance_and_run_jobs(ONE_MINUTE).await;

    let booking = device.reload_booking(&booking).await;
    assert_eq!([&booking["status"], &booking["cancellationReason"]], ["cancelled", "payment_declined"]);
    assert_eq!(app.create_device().get_json("/slots").await[0]["id"], booking["slotId"]);
    assert!(app.mailer.list_emails().is_empty());
}

#[tokio::test]
async fn unpaid_booking_is_cancelled_at_its_deadline() {
    let app = TestApp::spawn_coaching().await;
    let (device, booking) = app.create_booking(SlotKind::Session).await;

    app.advance_and_run_jobs(CHECKOUT_DURATION - ONE_MINUTE).await;
    assert_eq!(device.reload_booking(&booking).await["status"], "pending_payment");

    app.advance_and_run_jobs(ONE_MINUTE).await;
    assert_eq!(device.reload_booking(&booking).await["cancellationReason"], "payment_timeout");
}

#[tokio::test]
async fn timeout_while_creating_the_checkout_is_retried_without_a_second_checkout() {
    let app = TestApp::spawn_coaching().await;
    app.gateway.set_fault(Some(GatewayFault::Timeout));
    let (device, booking) = app.create_booking(SlotKind::Session).await;
    assert_eq!(booking["payment"]["checkoutUrl"], Value::Null);

    app.gateway.set_fault(None);
    app.advance_and_run_jobs(ONE_MINUTE).await;

    assert!(device.reload_booking(&booking).await["payment"]["checkoutUrl"].is_string());
    assert_eq!(app.gateway.list_checkouts().len(), 1);
}

#[tokio::test]
async fn booking_that_never_got_a_checkout_frees_its_slot_at_the_deadline() {
    let app = TestApp::spawn_coaching().await;
    app.gateway.set_fault(Some(GatewayFault::Timeout));
    let (device, _) = app.create_booking(SlotKind::Session).await;

    app.advance_and_run_jobs(CHECKOUT_DURATION).await;

    assert_eq!(device.list_slot_ids().await.len(), 1);
}

#[tokio::test]
async fn timeout_is_unknown_so_a_timely_approval_counts_after_the_deadline() {
    let app = TestApp::spawn_coaching().await;
    let (device, booking) = app.create_booking(SlotKind::Session).await;
    app.approve_checkout(&booking);

    app.gateway.set_fault(Some(GatewayFault::Timeout));
    app.advance_and_run_jobs(TimeDelta::hours(1)).await;
    assert_eq!(device.reload_booking(&booking).await["status"], "pending_payment");

    app.gateway.set_fault(None);
    app.advance_and_run_jobs(ONE_MINUTE).await;
    assert_eq!(device.reload_booking(&booking).await["status"], "confirmed");
}

#[tokio::test]
async fn approval_after_the_deadline_is_refunded() {
    let app = TestApp::spawn_coaching().await;
    let (device, booking) = app.create_booking(SlotKind::Session).await;
    app.advance_and_run_jobs(CHECKOUT_DURATION).await;

    app.approve_checkout(&booking);
    app.advance_and_run_jobs(TimeDelta::hours(1)).await;

    let booking = device.reload_booking(&booking).await;
    assert_eq!([&booking["status"], &booking["payment"]["status"]], ["cancelled", "refunded"]);
    assert_eq!(app.count_refund_calls(), 1);
}

#[tokio::test]
async fn late_approval_is_refunded_even_if_no_job_ran_at_the_deadline() {
    let app = TestApp::spawn_coaching().await;
    let (device, booking) = app.create_booking(SlotKind::Session).await;
    app.clock.advance(CHECKOUT_DURATION + ONE_MINUTE);

    app.approve_checkout(&booking);
    app.run_due_jobs().await;

    assert_eq!(device.reload_booking(&booking).await["payment"]["status"], "refunded");
}

#[tokio::test]
async fn approval_first_seen_after_the_session_began_is_refunded() {
    let app = TestApp::spawn_coaching().await;
    let (device, booking) = app.create_booking(SlotKind::Session).await;

    app.approve_checkout(&booking);
    app.advance_and_run_jobs(ONE_WEEK).await;

    assert_eq!(device.reload_booking(&booking).await["payment"]["status"], "refunded");
}

#[tokio::test]
async fn approval_after_the_student_cancelled_is_refunded() {
    let app = TestApp::spawn_coaching().await;
    let (device, booking) = app.create_booking(SlotKind::Session).await;
    device.cancel_booking(&booking).await;

    app.approve_checkout(&booking);
    app.advance_and_run_jobs(ONE_MINUTE).await;

    let booking = device.reload_booking(&booking).await;
    assert_eq!([&booking["cancellationReason"], &booking["payment"]["status"]], ["student", "refunded"]);
}

#[tokio::test]
async fn approval_after_the_editor_declined_is_refunded() {
    let app = TestApp::spawn_coaching().await;
    let (device, booking) = app.create_booking(SlotKind::Session).await;
    mark_declined(&app.state, get_id(&booking)).await.unwrap();

    app.approve_checkout(&booking);
    app.advance_and_run_jobs(ONE_MINUTE).await;

    assert_eq!(device.reload_booking(&booking).await["payment"]["status"], "refunded");
}

#[tokio::test]
async fn refund_stays_pending_until_the_gateway_answers() {
    let app = TestApp::spawn_coaching().await;
    let (device, booking) = app.create_paid_booking().await;
    app.gateway.set_fault(Some(GatewayFault::Timeout));

    device.cancel_booking(&booking).await;
    app.run_due_jobs().await;
    assert_eq!(device.reload_booking(&booking).await["payment"]["status"], "refund_pending");

    app.gateway.set_fault(None);
    app.advance_and_run_jobs(ONE_MINUTE).await;
    assert_eq!(device.reload_booking(&booking).await["payment"]["status"], "refunded");
}
