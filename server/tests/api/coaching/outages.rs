use chrono::TimeDelta;
use reqwest::{Method, StatusCode};
use slowlight_fakes::GatewayFault;
use slowlight_server::{
    jobs::run_worker,
    mail::{discard_failed_email, list_failed_emails, retry_failed_email},
    payments::mark_paid,
    slots::SlotKind,
};
use sqlx::PgTransaction;
use uuid::Uuid;

use crate::support::{
    ServerProcess, SmtpBehavior, SmtpServer, TestApp,
    coaching::{ARTIST_EMAIL, ONE_WEEK, STUDENT_EMAIL, create_booking_form},
    get_id, wait_until,
};

const MAX_BACKOFF: TimeDelta = TimeDelta::minutes(15);

/// Skips the minute for which a stopped worker keeps its jobs.
async fn expire_worker_heartbeats(app: &TestApp) {
    let statement = "UPDATE apalis.workers SET last_seen = last_seen - interval '1 minute'";
    sqlx::query(statement).execute(&app.state.pool).await.unwrap();
}

/// Runs the apalis worker until `task` completes, then drops it in the middle of its work, as a kill does.
async fn run_worker_during(app: &TestApp, task: impl Future<Output = ()>) {
    tokio::select! {
        () = run_worker(app.state.clone()) => panic!("worker stopped by itself"),
        () = task => {}
    }
}

async fn spawn_with_unsent_confirmation() -> TestApp {
    let app = TestApp::spawn_coaching().await;
    app.mailer.set_unreachable(true);
    app.create_booking(SlotKind::Consult).await;
    app.run_due_jobs().await;
    app
}

async fn find_failed_job_id(app: &TestApp, recipient: &str) -> String {
    let emails = list_failed_emails(&app.state).await.unwrap();
    emails.into_iter().find(|email| email.recipient == recipient).unwrap().job_id
}

#[tokio::test]
async fn day_long_smtp_outage_fails_no_booking_and_loses_no_email() {
    let app = spawn_with_unsent_confirmation().await;
    for _ in 0..24 * 4 {
        app.advance_and_run_jobs(MAX_BACKOFF).await;
    }

    app.mailer.set_unreachable(false);
    app.clock.advance(MAX_BACKOFF);

    assert_eq!(app.deliver_emails(STUDENT_EMAIL).await.len(), 1);
    assert_eq!(app.deliver_emails(ARTIST_EMAIL).await.len(), 1);
}

#[tokio::test]
async fn editor_can_retry_a_failed_email_at_once() {
    let app = spawn_with_unsent_confirmation().await;
    app.mailer.set_unreachable(false);
    assert!(app.deliver_emails(STUDENT_EMAIL).await.is_empty());

    retry_failed_email(&app.state, &find_failed_job_id(&app, STUDENT_EMAIL).await).await.unwrap();

    assert_eq!(app.deliver_emails(STUDENT_EMAIL).await.len(), 1);
}

#[tokio::test]
async fn editor_can_retry_an_email_that_has_no_attempts_left() {
    let app = spawn_with_unsent_confirmation().await;
    let statement = "UPDATE apalis.jobs SET status = 'Killed', attempts = max_attempts WHERE status = 'Failed'";
    sqlx::query(statement).execute(&app.state.pool).await.unwrap();
    app.mailer.set_unreachable(false);

    retry_failed_email(&app.state, &find_failed_job_id(&app, STUDENT_EMAIL).await).await.unwrap();

    assert_eq!(app.deliver_emails(STUDENT_EMAIL).await.len(), 1);
}

#[tokio::test]
async fn discarded_email_is_not_retried() {
    let app = spawn_with_unsent_confirmation().await;
    app.mailer.set_unreachable(false);

    discard_failed_email(&app.state, &find_failed_job_id(&app, STUDENT_EMAIL).await).await.unwrap();
    app.clock.advance(MAX_BACKOFF);

    assert!(app.deliver_emails(STUDENT_EMAIL).await.is_empty());
    assert_eq!(app.deliver_emails(ARTIST_EMAIL).await.len(), 1);
}

#[tokio::test]
async fn process_killed_while_sending_payment_instructions_loses_neither_booking_nor_email() {
    let app = TestApp::spawn_at_current_time().await;
    let hanging_smtp_server = SmtpServer::start(SmtpBehavior::Hang).await;
    let mut killed_server = ServerProcess::start(&app.database, &hanging_smtp_server).await;
    let mut device = app.create_device_for(&killed_server.url);
    let booking = device.book_slot(app.insert_slot(SlotKind::Session, ONE_WEEK).await).await;
    hanging_smtp_server.wait_for_recipients(2).await;

    killed_server.stop_with_signal("KILL").await;
    expire_worker_heartbeats(&app).await;
    let smtp_server = SmtpServer::start(SmtpBehavior::Accept).await;
    let restarted_server = ServerProcess::start(&app.database, &smtp_server).await;
    device.server_url = restarted_server.url.clone();

    assert_eq!(device.reload_booking(&booking).await, booking);
    let email = smtp_server.wait_for_email(STUDENT_EMAIL).await;
    assert!(email.text.contains(booking["payment"]["reference"].as_str().unwrap()));
}

#[tokio::test]
async fn request_aborted_during_the_gateway_call_leaves_a_booking_that_can_be_paid() {
    let app = TestApp::spawn_coaching().await;
    let slot_id = app.insert_slot(SlotKind::Session, ONE_WEEK).await;
    let device = app.create_device();
    device.hold_slot(slot_id).await;
    app.gateway.set_fault(Some(GatewayFault::Hang));
    let request = device.request(Method::POST, "/bookings").header("Idempotency-Key", Uuid::new_v4().to_string());
    let request_task = tokio::spawn(request.json(&create_booking_form(slot_id)).send());
    wait_until(async || app.gateway.list_checkouts().len() == 1).await;

    request_task.abort();
    app.gateway.set_fault(None);
    app.advance_and_run_jobs(TimeDelta::minutes(1)).await;
    let booking = &device.get_json("/bookings").await[0];
    app.approve_checkout(booking);
    app.advance_and_run_jobs(TimeDelta::minutes(1)).await;

    assert_eq!(device.reload_booking(booking).await["status"], "confirmed");
    assert_eq!(app.gateway.list_checkouts().len(), 1);
}

#[tokio::test]
async fn worker_killed_during_a_refund_loses_no_refund() {
    let app = TestApp::spawn_at_current_time().await;
    let (device, booking) = app.create_booking(SlotKind::Session).await;
    mark_paid(&app.state, get_id(&booking)).await.unwrap();
    device.cancel_booking(&booking).await;
    app.gateway.set_fault(Some(GatewayFault::Hang));

    run_worker_during(&app, wait_until(async || app.count_refund_calls() == 1)).await;
    app.gateway.set_fault(None);
    expire_worker_heartbeats(&app).await;

    let is_refunded = async || device.reload_booking(&booking).await["payment"]["status"] == "refunded";
    run_worker_during(&app, wait_until(is_refunded)).await;
    assert_eq!(app.count_refund_calls(), 2);
}

#[tokio::test]
async fn booking_disconnected_from_the_database_gets_503_and_succeeds_on_retry() {
    let app = TestApp::spawn_coaching().await;
    let slot_id = app.insert_slot(SlotKind::Consult, ONE_WEEK).await;
    let (device, form, idempotency_key) = (app.create_device(), create_booking_form(slot_id), Uuid::new_v4());
    device.hold_slot(slot_id).await;
    let table_lock = lock_job_table(&app).await;

    let (response, ()) = tokio::join!(
        device.submit_form_with_key("/bookings", &form, idempotency_key),
        terminate_connections_once_blocked(table_lock),
    );

    response.assert_error(StatusCode::SERVICE_UNAVAILABLE, "service_unavailable");
    assert_eq!(device.submit_form_with_key("/bookings", &form, idempotency_key).await.status, StatusCode::CREATED);
    assert_eq!(app.deliver_emails(STUDENT_EMAIL).await.len(), 1);
}

#[tokio::test]
async fn worker_disconnected_from_the_database_restarts_and_sends_email() {
    let app = TestApp::spawn_at_current_time().await;
    let (device, booking) = app.create_booking(SlotKind::Consult).await;
    let find_cancellation_email =
        || app.mailer.list_emails().into_iter().find(|email| email.subject.contains("is cancelled"));

    run_worker_during(&app, async {
        wait_until(async || app.mailer.list_emails().len() == 2).await;
        terminate_connections_once_blocked(lock_job_table(&app).await).await;
        assert_eq!(device.cancel_booking(&booking).await.status, StatusCode::OK);

        wait_until(async || find_cancellation_email().is_some()).await;
    })
    .await;

    assert_eq!(find_cancellation_email().unwrap().recipient, STUDENT_EMAIL);
}

/// Blocks each statement that enqueues or fetches a job, so that it can be interrupted reliably.
async fn lock_job_table(app: &TestApp) -> PgTransaction<'static> {
    let mut transaction = app.state.pool.begin().await.unwrap();
    sqlx::query("LOCK TABLE apalis.jobs").execute(&mut *transaction).await.unwrap();
    transaction
}

async fn terminate_connections_once_blocked(mut table_lock: PgTransaction<'static>) {
    let is_blocked =
        "SELECT EXISTS (SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid)))";
    wait_until(async || sqlx::query_scalar(is_blocked).fetch_one(&mut *table_lock).await.unwrap()).await;
    sqlx::query(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity
        WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()",
    )
    .execute(&mut *table_lock)
    .await
    .unwrap();
    table_lock.rollback().await.unwrap();
}
