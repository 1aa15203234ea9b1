use chrono::TimeDelta;
use slowlight_fakes::SentEmail;
use slowlight_server::slots::SlotKind;

use crate::support::{
    RequestExt, TestApp,
    coaching::{ARTIST_EMAIL, ONE_WEEK, STUDENT_EMAIL, create_application_form, create_booking_form, set_field},
};

const ONE_DAY: TimeDelta = TimeDelta::days(1);

fn get_invite_property<'a>(email: &'a SentEmail, name: &str) -> &'a str {
    let mut lines = email.invite.as_ref().unwrap().lines();
    lines.find_map(|line| line.strip_prefix(name)?.strip_prefix(':')).unwrap()
}

async fn count_reminders(app: &TestApp) -> usize {
    app.deliver_emails(STUDENT_EMAIL).await.iter().filter(|email| email.subject.contains("coming up")).count()
}

async fn book_in_zone(app: &TestApp, starts_at: &str, time_zone: &str) {
    let form = create_booking_form(app.insert_slot_at(SlotKind::Consult, starts_at.parse().unwrap()).await);
    app.create_device().hold_and_submit(&set_field(form, "timeZone", time_zone)).await;
}

#[tokio::test]
async fn confirmation_has_the_meeting_link_and_checklist_in_text_and_html() {
    let app = TestApp::spawn_coaching().await;
    let (_, booking) = app.create_booking(SlotKind::Consult).await;

    let email = app.deliver_emails(STUDENT_EMAIL).await.remove(0);

    for body in [email.text, email.html] {
        assert!(body.contains(booking["meetingUrl"].as_str().unwrap()) && body.contains("Pick a track"), "{body}");
    }
}

#[tokio::test]
async fn invite_states_the_session_in_utc() {
    let app = TestApp::spawn_coaching().await;
    book_in_zone(&app, "2027-03-16T17:00:00Z", "America/New_York").await;

    let email = app.deliver_emails(STUDENT_EMAIL).await.remove(0);

    let properties = ["METHOD", "DTSTART", "DTEND"].map(|name| get_invite_property(&email, name));
    assert_eq!(properties, ["REQUEST", "20270316T170000Z", "20270316T171500Z"]);
}

#[tokio::test]
async fn email_and_page_use_the_zone_of_the_student() {
    let app = TestApp::spawn_coaching().await;
    book_in_zone(&app, "2027-03-16T17:00:00Z", "America/New_York").await;

    let email = app.deliver_emails(STUDENT_EMAIL).await.remove(0);
    let page = app.get(&app.get_booking_page_url().await).fetch().await;

    assert_eq!(email.subject, "Your free consultation is confirmed: Tue 16 March, 13:00");
    for text in [&email.text, &email.html, page.text()] {
        assert!(text.contains("13:00–13:15, New York (GMT-4)"), "{text}");
    }
}

#[tokio::test]
async fn date_is_local_to_the_student() {
    let app = TestApp::spawn_coaching().await;

    book_in_zone(&app, "2027-03-09T17:00:00Z", "Pacific/Auckland").await;

    assert!(app.deliver_emails(STUDENT_EMAIL).await[0].subject.ends_with("Wed 10 March, 06:00"));
}

#[tokio::test]
async fn artist_is_notified_in_the_zone_of_the_artist() {
    let app = TestApp::spawn_coaching().await;

    book_in_zone(&app, "2027-03-16T17:00:00Z", "America/New_York").await;

    let email = app.deliver_emails(ARTIST_EMAIL).await.remove(0);
    assert_eq!(email.subject, "Free consultation booked: Test Student, Tue 16 March, 18:00");
}

#[tokio::test]
async fn markup_typed_by_a_student_stays_text() {
    let app = TestApp::spawn_coaching().await;
    let form = create_booking_form(app.insert_slot(SlotKind::Consult, ONE_WEEK).await);
    let form = set_field(set_field(form, "name", "<i>Name</i>"), "goals", "<i>Goals</i>");
    app.create_device().hold_and_submit(&form).await;

    let email = app.deliver_emails(ARTIST_EMAIL).await.remove(0);

    assert!(email.text.contains("<i>Goals</i>"));
    assert!(!email.html.contains("<i>"));
}

#[tokio::test]
async fn email_to_a_student_repeats_nothing_that_was_typed() {
    let app = TestApp::spawn_coaching().await;
    let (device, booking) = app.create_paid_booking().await;
    device.cancel_booking(&booking).await;
    device.submit_form("/applications", &create_application_form()).await;

    let emails = app.deliver_emails(STUDENT_EMAIL).await;

    assert_eq!(emails.len(), 4);
    let all_text = format!("{emails:?}");
    assert!(!all_text.contains("Test Student") && !all_text.contains("drone piece"));
}

#[tokio::test]
async fn later_invites_keep_the_uid_and_raise_the_sequence() {
    let app = TestApp::spawn_coaching().await;
    let (device, booking) = app.create_booking(SlotKind::Consult).await;
    app.run_due_jobs().await;
    device.hold_and_reschedule(&booking, app.insert_slot(SlotKind::Consult, ONE_WEEK * 2).await).await;
    app.run_due_jobs().await;
    device.cancel_booking(&booking).await;

    let emails = app.deliver_emails(STUDENT_EMAIL).await;

    let uid = booking["id"].as_str().unwrap();
    let invites: Vec<_> =
        emails.iter().map(|email| ["UID", "SEQUENCE", "METHOD"].map(|name| get_invite_property(email, name))).collect();
    assert_eq!(invites, [[uid, "1", "REQUEST"], [uid, "2", "REQUEST"], [uid, "3", "CANCEL"]]);
}

#[tokio::test]
async fn job_that_runs_twice_reuses_its_message_id() {
    let app = TestApp::spawn_coaching().await;
    app.create_booking(SlotKind::Consult).await;
    let artist_email = app.deliver_emails(ARTIST_EMAIL).await.remove(0);

    sqlx::query("UPDATE apalis.jobs SET status = 'Pending'").execute(&app.state.pool).await.unwrap();

    let emails = app.deliver_emails(STUDENT_EMAIL).await;
    assert_eq!(emails[0].message_id, emails[1].message_id);
    assert_ne!(emails[0].message_id, artist_email.message_id);
}

#[tokio::test]
async fn uncommon_addresses_receive_email() {
    let app = TestApp::spawn().await;

    for (typed, expected) in [
        ("first.o'last+tag@example.com", "first.o'last+tag@example.com"),
        ("schüler@example.com", "schüler@example.com"),
        ("student@bücher.example", "student@xn--bcher-kva.example"),
    ] {
        app.create_device().submit_form("/applications", &set_field(create_application_form(), "email", typed)).await;

        assert_eq!(app.deliver_emails(expected).await.len(), 1, "{typed}");
    }
}

#[tokio::test]
async fn reminder_is_sent_a_day_ahead() {
    let app = TestApp::spawn_coaching().await;
    app.create_booking(SlotKind::Consult).await;

    app.clock.advance(ONE_WEEK - ONE_DAY - TimeDelta::seconds(1));
    assert_eq!(count_reminders(&app).await, 0);

    app.clock.advance(TimeDelta::seconds(1));
    assert_eq!(count_reminders(&app).await, 1);
}

#[tokio::test]
async fn reminder_follows_a_reschedule() {
    let app = TestApp::spawn_coaching().await;
    let (device, booking) = app.create_booking(SlotKind::Consult).await;
    device.hold_and_reschedule(&booking, app.insert_slot(SlotKind::Consult, ONE_WEEK * 2).await).await;

    app.clock.advance(ONE_WEEK - ONE_DAY);
    assert_eq!(count_reminders(&app).await, 0);

    app.clock.advance(ONE_WEEK);
    assert_eq!(count_reminders(&app).await, 1);
}

#[tokio::test]
async fn cancelled_booking_gets_no_reminder() {
    let app = TestApp::spawn_coaching().await;
    let (device, booking) = app.create_booking(SlotKind::Consult).await;
    device.cancel_booking(&booking).await;

    app.clock.advance(ONE_WEEK - ONE_DAY);

    assert_eq!(count_reminders(&app).await, 0);
}

#[tokio::test]
async fn booking_made_within_a_day_gets_no_reminder() {
    let app = TestApp::spawn_coaching().await;

    app.create_device().book_slot(app.insert_slot(SlotKind::Consult, TimeDelta::hours(13)).await).await;

    assert_eq!(count_reminders(&app).await, 0);
}

#[tokio::test]
async fn delayed_reminder_is_not_sent_after_the_session() {
    let app = TestApp::spawn_coaching().await;
    app.create_booking(SlotKind::Consult).await;

    app.clock.advance(ONE_WEEK + ONE_DAY);

    assert_eq!(count_reminders(&app).await, 0);
}
