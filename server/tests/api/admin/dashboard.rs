use slowlight_server::{mail::list_failed_emails, slots::SlotKind};

use crate::support::{TestApp, coaching::ONE_WEEK, get_id};

/// The student's confirmation and the artist's notice have both failed.
async fn spawn_with_two_failed_emails() -> TestApp {
    let app = TestApp::spawn_back_office().await;
    app.mailer.set_unreachable(true);
    app.create_booking(SlotKind::Consult).await;
    app.run_due_jobs().await;
    app.mailer.set_unreachable(false);
    app
}

#[tokio::test]
async fn empty_database_has_no_setup_step_done() {
    let app = TestApp::spawn().await;
    app.sign_in().await;

    app.open_page("/admin").await.assert_contains("0 of 6 done");
}

#[tokio::test]
async fn coaching_settings_and_a_slot_complete_three_setup_steps() {
    let app = TestApp::spawn_back_office().await;
    app.insert_slot(SlotKind::Consult, ONE_WEEK).await;

    app.open_page("/admin").await.assert_contains("3 of 6 done");
}

#[tokio::test]
async fn confirmed_booking_is_among_the_next_sessions() {
    let app = TestApp::spawn_back_office().await;
    let (_, booking) = app.create_booking(SlotKind::Consult).await;

    app.open_page("/admin").await.assert_contains(&format!("/admin/bookings/{}", get_id(&booking)));
}

#[tokio::test]
async fn payment_to_confirm_shows_its_amount_and_reference() {
    let app = TestApp::spawn_back_office().await;
    let (_, booking) = app.create_booking(SlotKind::Session).await;
    let reference = booking["payment"]["reference"].as_str().unwrap();

    app.open_page("/admin").await.assert_contains(&format!("90.00 USD · {reference}"));
}

#[tokio::test]
async fn failed_email_shows_its_cause() {
    let app = spawn_with_two_failed_emails().await;

    app.open_page("/admin").await.assert_contains("mail server is unreachable");
}

#[tokio::test]
async fn retry_sends_one_failed_email() {
    let app = spawn_with_two_failed_emails().await;

    app.submit_page(app.open_page("/admin").await.find_url("/retry"), &[]).await;
    app.run_due_jobs().await;

    assert_eq!(app.mailer.list_emails().len(), 1);
}

#[tokio::test]
async fn failed_email_is_discarded_after_confirmation() {
    let app = spawn_with_two_failed_emails().await;
    let confirmation_page = app.open_page(app.open_page("/admin").await.find_url("/discard")).await;
    assert_eq!(list_failed_emails(&app.state).await.unwrap().len(), 2);

    app.submit_page(confirmation_page.find_url("/discard"), &[]).await;

    assert_eq!(list_failed_emails(&app.state).await.unwrap().len(), 1);
}
