use std::time::Duration;

use chrono::TimeDelta;
use futures_util::{StreamExt, future::join_all, stream};
use reqwest::StatusCode;
use slowlight_server::{
    bookings::cancel_as_editor,
    payments::reconcile_payment,
    slots::{SlotKind, withdraw_slot},
};

use crate::support::{
    ServerProcess, SmtpBehavior, SmtpServer, TestApp,
    coaching::{ONE_WEEK, create_booking_form, set_field},
    get_id, wait_until,
};

/// Far more than the servers' database connections, and within macOS's default of 256 open files.
const CONCURRENT_REQUEST_COUNT: usize = 50;
const ROUND_COUNT: usize = 20;

fn count_status(statuses: &[StatusCode], status: StatusCode) -> usize {
    statuses.iter().filter(|candidate| **candidate == status).count()
}

async fn wait_for_blocked_statements(app: &TestApp, expected_count: i64) {
    let query =
        "SELECT count(*) >= $1 FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
    wait_until(async || sqlx::query_scalar(query).bind(expected_count).fetch_one(&app.state.pool).await.unwrap()).await;
}

#[tokio::test]
async fn two_hundred_devices_racing_across_two_processes_get_one_booking() {
    let app = TestApp::spawn_at_current_time().await;
    let smtp_server = SmtpServer::start(SmtpBehavior::Accept).await;
    let servers = join_all([(); 2].map(|()| ServerProcess::start(&app.database, &smtp_server))).await;
    let slot_id = app.insert_slot(SlotKind::Consult, ONE_WEEK).await;

    let attempts = stream::iter(0..200).map(async |index| {
        let form = set_field(create_booking_form(slot_id), "email", format!("student{index}@example.com"));
        app.create_device_for(&servers[index % 2].url).hold_and_submit(&form).await.status
    });
    let statuses: Vec<_> = attempts.buffer_unordered(CONCURRENT_REQUEST_COUNT).collect().await;

    assert_eq!(count_status(&statuses, StatusCode::CREATED), 1);
    assert_eq!(count_status(&statuses, StatusCode::CONFLICT), 199);
    let row_count: i64 = sqlx::query_scalar("SELECT count(*) FROM bookings").fetch_one(&app.state.pool).await.unwrap();
    assert_eq!(row_count, 1);
}

#[tokio::test]
async fn one_email_address_racing_for_many_slots_gets_one_consultation() {
    let app = TestApp::spawn_coaching().await;
    let mut forms = Vec::new();
    for day_count in 1..=20 {
        forms.push(create_booking_form(app.insert_slot(SlotKind::Consult, TimeDelta::days(day_count)).await));
    }

    let statuses =
        join_all(forms.iter().map(async |form| app.create_device().hold_and_submit(form).await.status)).await;

    assert_eq!(count_status(&statuses, StatusCode::CREATED), 1);
    assert_eq!(count_status(&statuses, StatusCode::CONFLICT), 19);
}

#[tokio::test]
async fn approval_racing_two_cancellations_is_refunded_once() {
    let app = TestApp::spawn_coaching().await;
    let slot_id = app.insert_slot(SlotKind::Session, ONE_WEEK).await;
    let device = app.create_device();

    for round_index in 0..ROUND_COUNT {
        let booking = device.book_slot(slot_id).await;
        app.approve_checkout(&booking);

        let (reconciled, student_response, editor_result) = tokio::join!(
            reconcile_payment(&app.state, get_id(&booking)),
            device.cancel_booking(&booking),
            cancel_as_editor(&app.state, get_id(&booking)),
        );
        app.run_due_jobs().await;

        assert!(reconciled.is_ok() && editor_result.is_ok() && student_response.status.is_success());
        assert_eq!(app.count_refund_calls(), round_index + 1);
    }
}

#[tokio::test]
async fn booking_racing_a_withdrawal_has_one_winner() {
    let app = TestApp::spawn_coaching().await;
    let device = app.create_device();

    for round_index in 0..ROUND_COUNT {
        app.clock.advance(TimeDelta::hours(1));
        let slot_id = app.insert_slot(SlotKind::Consult, ONE_WEEK).await;
        let form = set_field(create_booking_form(slot_id), "email", format!("student{round_index}@example.com"));
        device.hold_slot(slot_id).await;

        // The growing delay moves the withdrawal from before the booking's transaction to after it.
        let (response, withdrawal) = tokio::join!(device.submit_form("/bookings", &form), async {
            tokio::time::sleep(Duration::from_millis(round_index as u64)).await;
            withdraw_slot(&app.state, slot_id).await
        });

        assert_eq!(response.status, if withdrawal.is_ok() { StatusCode::CONFLICT } else { StatusCode::CREATED });
    }
}

#[tokio::test]
async fn cancellation_racing_a_retried_reschedule_does_not_deadlock() {
    let app = TestApp::spawn_coaching().await;
    let slot_id = app.insert_slot(SlotKind::Consult, ONE_WEEK).await;
    let device = app.create_device();
    let booking = device.book_slot(slot_id).await;
    let mut booking_lock = app.state.pool.begin().await.unwrap();
    sqlx::query("SELECT FROM bookings FOR UPDATE").execute(&mut *booking_lock).await.unwrap();

    // The cancellation acquires the booking's lock while the reschedule holds the slot's.
    let (cancellation, reschedule, ()) = tokio::join!(
        device.cancel_booking(&booking),
        async {
            wait_for_blocked_statements(&app, 1).await;
            device.hold_and_reschedule(&booking, slot_id).await
        },
        async {
            wait_for_blocked_statements(&app, 2).await;
            booking_lock.rollback().await.unwrap();
        },
    );

    assert_eq!(cancellation.status, StatusCode::OK);
    reschedule.assert_conflict("booking_not_confirmed");
}
