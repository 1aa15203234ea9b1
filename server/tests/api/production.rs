//! Tests of the production binary.

use reqwest::Method;
use slowlight_server::{mail::list_failed_emails, slots::SlotKind};
use tempfile::TempDir;
use uuid::Uuid;

use crate::support::{
    RequestExt, ServerProcess, SmtpBehavior, SmtpServer, TestApp, TestDatabase,
    coaching::{ONE_WEEK, STUDENT_EMAIL},
    create_serve_command, wait_until,
};

async fn start_server(behavior: SmtpBehavior) -> (TestApp, SmtpServer, ServerProcess) {
    let app = TestApp::spawn_at_current_time().await;
    let smtp_server = SmtpServer::start(behavior).await;
    let server = ServerProcess::start(&app.database, &smtp_server).await;
    (app, smtp_server, server)
}

#[tokio::test]
async fn invalid_configuration_stops_the_start_and_names_the_variable() {
    let database = TestDatabase::create().await;
    let smtp_server = SmtpServer::start(SmtpBehavior::Accept).await;
    let media_directory = TempDir::new().unwrap();

    for (variable, value) in [
        ("DATABASE_URL", "slowlight"),
        ("PUBLIC_URL", "https://example.com/api"),
        ("SECRET_KEY", "short"),
        ("SMTP_URL", "mail.example.com"),
        ("SMTP_URL", "smtp://user:password@mail.example.com"),
        ("MAIL_FROM", "Slowlight"),
        ("HOURLY_HOLDS_PER_IP", "0"),
        ("S3_ACCESS_KEY_ID", "key-without-a-bucket"),
    ] {
        let mut command = create_serve_command(&database, &smtp_server, media_directory.path());
        let output = command.env(variable, value).output().await.unwrap();

        assert!(!output.status.success());
        assert!(String::from_utf8_lossy(&output.stderr).contains(variable), "{output:?}");
    }
}

#[tokio::test]
async fn confirmation_is_delivered_over_smtp() {
    let (app, smtp_server, server) = start_server(SmtpBehavior::Accept).await;
    let slot_id = app.insert_slot(SlotKind::Consult, ONE_WEEK).await;

    let booking = app.create_device_for(&server.url).book_slot(slot_id).await;

    let email = smtp_server.wait_for_email(STUDENT_EMAIL).await;
    for part in [email.text, email.html, email.invite.unwrap()] {
        assert!(part.contains(booking["meetingUrl"].as_str().unwrap()), "{part}");
    }
}

#[tokio::test]
async fn rejected_email_is_listed_with_the_reply_of_the_mail_server() {
    let (app, _smtp_server, server) = start_server(SmtpBehavior::RejectRecipient).await;

    app.create_device_for(&server.url).book_slot(app.insert_slot(SlotKind::Consult, ONE_WEEK).await).await;

    let mut emails = Vec::new();
    wait_until(async || {
        emails = list_failed_emails(&app.state).await.unwrap();
        !emails.is_empty()
    })
    .await;
    assert!(emails[0].last_error.contains("user unknown"), "{}", emails[0].last_error);
    assert!(emails[0].next_attempt_at.is_some());
}

#[tokio::test]
async fn log_holds_no_email_address_device_id_or_access_token() {
    let (app, _smtp_server, server) = start_server(SmtpBehavior::RejectRecipient).await;
    let device = app.create_device_for(&server.url);
    let access_token = Uuid::new_v4().to_string();

    device.book_slot(app.insert_slot(SlotKind::Consult, ONE_WEEK).await).await;
    device.request(Method::GET, &format!("/booking/{access_token}")).fetch().await;
    wait_until(async || server.read_log().contains("user unknown")).await;

    let log = server.read_log();
    assert!(log.contains("/booking/{token}"), "{log}");
    for private_text in ["@", &device.id.to_string(), &access_token] {
        assert!(!log.contains(private_text), "{log}");
    }
}

#[tokio::test]
async fn sigterm_ends_event_streams_and_exits_cleanly() {
    let (app, _smtp_server, mut server) = start_server(SmtpBehavior::Accept).await;
    let mut events = app.create_device_for(&server.url).open_events().await;

    let exit_status = server.stop_with_signal("TERM").await;

    assert!(exit_status.success());
    assert_eq!(events.read_event().await, None);
    assert!(!server.read_log().contains("aborting"), "{}", server.read_log());
}
