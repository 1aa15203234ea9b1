use reqwest::StatusCode;
use slowlight_server::slots::SlotKind;

use crate::support::{
    RequestExt, TestApp,
    coaching::{ONE_WEEK, STUDENT_EMAIL, create_application_form, create_booking_form},
};

#[tokio::test]
async fn erasure_is_refused_while_a_session_is_open() {
    for kind in [SlotKind::Consult, SlotKind::Session] {
        let app = TestApp::spawn_coaching().await;
        let (device, _) = app.create_booking(kind).await;

        device.erase_data().await.assert_conflict("session_open");
    }
}

#[tokio::test]
async fn erasure_is_refused_until_a_refund_is_made() {
    let app = TestApp::spawn_coaching().await;
    let (device, booking) = app.create_paid_booking().await;
    device.cancel_booking(&booking).await;

    device.erase_data().await.assert_conflict("refund_open");

    app.run_due_jobs().await;
    assert_eq!(device.erase_data().await.status, StatusCode::NO_CONTENT);
}

#[tokio::test]
async fn erasure_leaves_no_personal_data_in_any_table() {
    let app = TestApp::spawn_coaching().await;
    let (device, _) = app.create_paid_booking().await;
    device.submit_form("/applications", &create_application_form()).await;
    app.advance_and_run_jobs(ONE_WEEK * 2).await;
    device.hold_slot(app.insert_slot(SlotKind::Consult, ONE_WEEK).await).await;
    let dump_before = app.dump_database().await;

    device.erase_data().await;

    let dump_after = app.dump_database().await;
    for personal_text in ["Test Student", STUDENT_EMAIL, "drone piece", "New_York", &device.id.to_string()] {
        assert!(dump_before.contains(personal_text) && !dump_after.contains(personal_text), "{personal_text}");
    }
}

#[tokio::test]
async fn erasure_does_not_affect_other_devices() {
    let app = TestApp::spawn_coaching().await;
    let (device, booking) = app.create_booking(SlotKind::Consult).await;
    let application = device.submit_form("/applications", &create_application_form()).await.json();

    assert_eq!(app.create_device().erase_data().await.status, StatusCode::NO_CONTENT);

    assert_eq!(device.reload_booking(&booking).await, booking);
    assert_eq!(device.get_json("/applications").await[0], application);
}

#[tokio::test]
async fn erasure_disables_the_private_link() {
    let app = TestApp::spawn_coaching().await;
    let (device, _) = app.create_booking(SlotKind::Consult).await;
    let page_url = app.get_booking_page_url().await;
    app.clock.advance(ONE_WEEK * 2);

    device.erase_data().await;

    assert_eq!(app.get(&page_url).fetch().await.status, StatusCode::NOT_FOUND);
}

#[tokio::test]
async fn consultation_stays_used_after_erasure() {
    let app = TestApp::spawn_coaching().await;
    let (device, _) = app.create_booking(SlotKind::Consult).await;
    app.clock.advance(ONE_WEEK * 2);
    assert_eq!(device.erase_data().await.status, StatusCode::NO_CONTENT);

    let form = create_booking_form(app.insert_slot(SlotKind::Consult, ONE_WEEK).await);

    device.hold_and_submit(&form).await.assert_conflict("consultation_already_used");
}
