use chrono::TimeDelta;
use slowlight_server::{
    bookings::{BookingFilter, BookingSearch, search_bookings},
    error::ErrorCode,
    payments::{mark_declined, mark_paid, mark_refunded},
    slots::SlotKind,
};
use uuid::Uuid;

use crate::support::{
    RequestExt, TestApp,
    coaching::{ONE_WEEK, STUDENT_EMAIL, create_booking_form, set_field},
    get_id,
};

async fn search_booking_ids(app: &TestApp, filter: BookingFilter, text: &str) -> Vec<Uuid> {
    let bookings = search_bookings(&app.state, BookingSearch { filter, text, limit: 10, offset: 0 }).await.unwrap();
    bookings.iter().map(|booking| booking.id).collect()
}

#[tokio::test]
async fn page_and_email_give_instructions_and_reference_but_no_meeting_link() {
    let app = TestApp::spawn_with_manual_payment().await;
    let (_, booking) = app.create_booking(SlotKind::Session).await;

    let page = app.get(booking["payment"]["checkoutUrl"].as_str().unwrap()).fetch().await;
    let email = app.deliver_emails(STUDENT_EMAIL).await.remove(0);

    for text in [page.text(), &email.text, &email.html] {
        for expected in ["Transfer to account 12345.", "90.00 USD", booking["payment"]["reference"].as_str().unwrap()] {
            assert!(text.contains(expected), "{expected} is not in {text}");
        }
        assert!(!text.contains("meet.example.com"));
    }
    assert_eq!(email.invite, None);
}

#[tokio::test]
async fn deadline_is_48_hours_ahead() {
    let app = TestApp::spawn_with_manual_payment().await;

    let (_, booking) = app.create_booking(SlotKind::Session).await;

    assert_eq!(booking["payment"]["deadlineAt"], "2027-03-03T12:00:00Z");
}

#[tokio::test]
async fn deadline_is_two_hours_before_the_start_if_that_is_sooner() {
    let app = TestApp::spawn_with_manual_payment().await;
    let slot_id = app.insert_slot_at(SlotKind::Session, "2027-03-02T09:00:00Z".parse().unwrap()).await;

    let booking = app.create_device().book_slot(slot_id).await;

    assert_eq!(booking["payment"]["deadlineAt"], "2027-03-02T07:00:00Z");
}

#[tokio::test]
async fn student_is_told_when_the_deadline_cancels_the_booking() {
    let app = TestApp::spawn_with_manual_payment().await;
    app.create_booking(SlotKind::Session).await;

    app.advance_and_run_jobs(TimeDelta::hours(47)).await;
    app.advance_and_run_jobs(TimeDelta::hours(1)).await;

    assert!(app.deliver_emails(STUDENT_EMAIL).await[1].text.contains("didn’t arrive in time"));
}

#[tokio::test]
async fn device_can_have_one_unpaid_booking() {
    let app = TestApp::spawn_with_manual_payment().await;
    let (device, _) = app.create_booking(SlotKind::Session).await;
    let form = create_booking_form(app.insert_slot(SlotKind::Session, ONE_WEEK * 2).await);

    let response = device.hold_and_submit(&set_field(form, "email", "other@example.com")).await;

    response.assert_conflict("unpaid_booking_exists");
}

#[tokio::test]
async fn email_address_can_have_one_unpaid_booking() {
    let app = TestApp::spawn_with_manual_payment().await;
    app.create_booking(SlotKind::Session).await;
    let form = create_booking_form(app.insert_slot(SlotKind::Session, ONE_WEEK * 2).await);

    app.create_device().hold_and_submit(&form).await.assert_conflict("unpaid_booking_exists");
}

#[tokio::test]
async fn marking_paid_twice_confirms_once() {
    let app = TestApp::spawn_with_manual_payment().await;
    let (device, booking) = app.create_booking(SlotKind::Session).await;

    for _ in 0..2 {
        mark_paid(&app.state, get_id(&booking)).await.unwrap();
        app.run_due_jobs().await;
    }

    assert_eq!(device.reload_booking(&booking).await["status"], "confirmed");
    assert_eq!(app.deliver_emails(STUDENT_EMAIL).await.len(), 1);
}

#[tokio::test]
async fn marking_declined_frees_the_slot() {
    let app = TestApp::spawn_with_manual_payment().await;
    let (device, booking) = app.create_booking(SlotKind::Session).await;

    mark_declined(&app.state, get_id(&booking)).await.unwrap();

    assert_eq!(device.reload_booking(&booking).await["cancellationReason"], "payment_declined");
    assert_eq!(device.list_slot_ids().await.len(), 1);
}

#[tokio::test]
async fn paid_booking_cannot_be_marked_declined_or_refunded() {
    let app = TestApp::spawn_with_manual_payment().await;
    let (device, booking) = app.create_booking(SlotKind::Session).await;
    let booking_id = get_id(&booking);
    mark_paid(&app.state, booking_id).await.unwrap();

    for result in [mark_declined(&app.state, booking_id).await, mark_refunded(&app.state, booking_id).await] {
        assert_eq!(result.unwrap_err().code(), ErrorCode::PaymentStatusChanged);
    }
    assert_eq!(device.reload_booking(&booking).await["status"], "confirmed");
}

#[tokio::test]
async fn payment_recorded_after_the_deadline_makes_a_refund_due() {
    let app = TestApp::spawn_with_manual_payment().await;
    let (device, booking) = app.create_booking(SlotKind::Session).await;
    app.advance_and_run_jobs(TimeDelta::hours(49)).await;

    mark_paid(&app.state, get_id(&booking)).await.unwrap();

    assert_eq!(device.reload_booking(&booking).await["payment"]["status"], "refund_pending");
}

#[tokio::test]
async fn refund_is_due_until_the_editor_marks_it() {
    let app = TestApp::spawn_with_manual_payment().await;
    let (device, booking) = app.create_booking(SlotKind::Session).await;
    mark_paid(&app.state, get_id(&booking)).await.unwrap();
    device.cancel_booking(&booking).await;
    app.advance_and_run_jobs(ONE_WEEK).await;
    assert_eq!(search_booking_ids(&app, BookingFilter::RefundDue, "").await, [get_id(&booking)]);

    mark_refunded(&app.state, get_id(&booking)).await.unwrap();

    assert!(search_booking_ids(&app, BookingFilter::RefundDue, "").await.is_empty());
    assert!(app.deliver_emails(STUDENT_EMAIL).await.pop().unwrap().text.contains("90.00 USD has been refunded"));
}

#[tokio::test]
async fn payment_moves_a_booking_from_awaiting_payment_to_upcoming() {
    let app = TestApp::spawn_with_manual_payment().await;
    let booking_id = get_id(&app.create_booking(SlotKind::Session).await.1);
    assert_eq!(search_booking_ids(&app, BookingFilter::AwaitingPayment, "").await, [booking_id]);
    assert!(search_booking_ids(&app, BookingFilter::Upcoming, "").await.is_empty());

    mark_paid(&app.state, booking_id).await.unwrap();

    assert!(search_booking_ids(&app, BookingFilter::AwaitingPayment, "").await.is_empty());
    assert_eq!(search_booking_ids(&app, BookingFilter::Upcoming, "").await, [booking_id]);
}

#[tokio::test]
async fn booking_is_found_by_its_payment_reference() {
    let app = TestApp::spawn_with_manual_payment().await;
    let (_, booking) = app.create_booking(SlotKind::Session).await;
    let reference = booking["payment"]["reference"].as_str().unwrap().to_lowercase();

    assert_eq!(search_booking_ids(&app, BookingFilter::All, &reference).await, [get_id(&booking)]);
    assert!(search_booking_ids(&app, BookingFilter::All, "SL-%").await.is_empty());
}
