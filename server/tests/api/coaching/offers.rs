use serde_json::{Value, json};
use slowlight_server::{
    error::ErrorCode,
    offers::{CoachingSettingsInput, get_settings, update_settings},
    slots::SlotKind,
};

use crate::support::{
    TestApp,
    coaching::{ONE_WEEK, create_booking_form, create_settings},
};

/// For the consultation and the session.
async fn get_unavailable_reasons(app: &TestApp) -> Value {
    let offers = &app.create_device().get_json("/offers").await["offers"];
    json!([offers[0]["unavailableReason"], offers[1]["unavailableReason"]])
}

#[tokio::test]
async fn offers_state_the_price_and_the_rules() {
    let app = TestApp::spawn_coaching().await;

    let offers = app.create_device().get_json("/offers").await;

    let price = json!({ "amountMinorUnits": 9000, "currency": "USD", "fractionDigits": 2 });
    let expected = json!({
        "offers": [
            { "kind": "consult", "lengthMin": 15, "price": null, "unavailableReason": null },
            { "kind": "session", "lengthMin": 60, "price": price, "unavailableReason": null },
        ],
        "paymentMethod": "checkout",
        "holdSeconds": 600,
        "leadTimeHours": 12,
        "changeWindowHours": 24,
    });
    assert_eq!(offers, expected);
}

#[tokio::test]
async fn booking_is_off_without_a_meeting_link_template() {
    let app = TestApp::spawn().await;
    let form = create_booking_form(app.insert_slot(SlotKind::Consult, ONE_WEEK).await);

    assert_eq!(get_unavailable_reasons(&app).await, json!(["meeting_link_missing", "meeting_link_missing"]));
    app.create_device().hold_and_submit(&form).await.assert_conflict("offer_unavailable");
}

#[tokio::test]
async fn paid_booking_is_off_without_a_price() {
    let app = TestApp::spawn_coaching().await;
    let form = create_booking_form(app.insert_slot(SlotKind::Session, ONE_WEEK).await);

    app.save_coaching_settings(CoachingSettingsInput { price_minor_units: None, ..create_settings() }).await;

    assert_eq!(get_unavailable_reasons(&app).await, json!([null, "price_missing"]));
    app.create_device().hold_and_submit(&form).await.assert_conflict("offer_unavailable");
}

#[tokio::test]
async fn manual_payment_is_off_without_instructions() {
    let app = TestApp::spawn_with_manual_payment().await;
    let settings = CoachingSettingsInput { payment_instructions: " ".parse().unwrap(), ..create_settings() };

    app.save_coaching_settings(settings).await;

    assert_eq!(get_unavailable_reasons(&app).await, json!([null, "payment_instructions_missing"]));
}

#[tokio::test]
async fn booking_keeps_its_price_when_the_settings_change() {
    let app = TestApp::spawn_coaching().await;
    let (device, booking) = app.create_booking(SlotKind::Session).await;

    app.save_coaching_settings(CoachingSettingsInput { price_minor_units: Some(12000), ..create_settings() }).await;

    assert_eq!(device.reload_booking(&booking).await["payment"]["price"]["amountMinorUnits"], 9000);
}

#[tokio::test]
async fn save_from_a_stale_version_is_refused() {
    let app = TestApp::spawn_coaching().await;
    let stale_version = get_settings(&app.state.pool).await.unwrap().version;
    app.save_coaching_settings(CoachingSettingsInput { price_minor_units: Some(12000), ..create_settings() }).await;

    let result = update_settings(&app.state, stale_version, create_settings()).await;

    assert_eq!(result.unwrap_err().code(), ErrorCode::EditConflict);
    assert_eq!(get_settings(&app.state.pool).await.unwrap().price_minor_units, Some(12000));
}
