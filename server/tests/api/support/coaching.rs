use std::sync::Arc;

use chrono::{DateTime, TimeDelta, Utc};
use serde_json::{Value, json};
use slowlight_fakes::SentEmail;
use slowlight_server::{
    config::Config,
    offers::{self, CoachingSettingsInput},
    payments::{CheckoutStatus, ManualGateway},
    slots::{self, SlotKind},
    state::Services,
};
use uuid::Uuid;

use super::{Device, TestApp, get_id};

pub const ARTIST_EMAIL: &str = "artist@example.com";
pub const STUDENT_EMAIL: &str = "student@example.com";
pub const ONE_WEEK: TimeDelta = TimeDelta::weeks(1);

pub fn create_settings() -> CoachingSettingsInput {
    CoachingSettingsInput {
        time_zone: "Europe/Berlin".parse().unwrap(),
        notification_email: Some(ARTIST_EMAIL.parse().unwrap()),
        price_minor_units: Some(9000),
        currency: "USD".parse().unwrap(),
        payment_instructions: "Transfer to account 12345.".parse().unwrap(),
        consult_meeting_url_template: Some("https://meet.example.com/consult-{code}".parse().unwrap()),
        session_meeting_url_template: Some("https://meet.example.com/session-{code}".parse().unwrap()),
        consult_checklist: vec!["Pick a track".parse().unwrap(), "Test your microphone".parse().unwrap()],
        session_checklist: vec!["Export a rough mix".parse().unwrap()],
    }
}

pub fn create_booking_form(slot_id: Uuid) -> Value {
    json!({
        "slotId": slot_id,
        "name": "Test Student",
        "email": STUDENT_EMAIL,
        "goals": "Finish a drone piece",
        "timeZone": "America/New_York",
    })
}

pub fn create_application_form() -> Value {
    json!({ "name": "Test Student", "email": STUDENT_EMAIL, "level": "new", "goals": "Finish a drone piece" })
}

pub fn set_field(mut form: Value, field: &str, value: impl Into<Value>) -> Value {
    form[field] = value.into();
    form
}

impl TestApp {
    /// With settings under which both kinds can be booked, and no slot.
    pub async fn spawn_coaching() -> Self {
        Self::spawn_coaching_with(|_, _| {}).await
    }

    pub async fn spawn_coaching_with(customize: impl FnOnce(&mut Config, &mut Services)) -> Self {
        let app = Self::spawn_with(customize).await;
        app.save_coaching_settings(create_settings()).await;
        app
    }

    pub async fn spawn_with_manual_payment() -> Self {
        Self::spawn_coaching_with(|_, services| services.gateway = Arc::new(ManualGateway)).await
    }

    /// For tests with the apalis worker or the production binary, which read the real time.
    pub async fn spawn_at_current_time() -> Self {
        let app = Self::spawn_coaching().await;
        app.clock.set(Utc::now());
        app
    }

    pub async fn save_coaching_settings(&self, settings: CoachingSettingsInput) {
        let version = offers::get_settings(&self.state.pool).await.unwrap().version;
        offers::update_settings(&self.state, version, settings).await.unwrap();
    }

    pub async fn insert_slot(&self, kind: SlotKind, time_until_start: TimeDelta) -> Uuid {
        self.insert_slot_at(kind, self.state.clock.now() + time_until_start).await
    }

    pub async fn insert_slot_at(&self, kind: SlotKind, starts_at: DateTime<Utc>) -> Uuid {
        let time_zone = offers::get_settings(&self.state.pool).await.unwrap().time_zone;
        slots::create_slot(&self.state, kind, time_zone.to_local(starts_at).datetime()).await.unwrap()
    }

    /// The starts of the slots that the app offers, in ascending order.
    pub async fn list_open_starts(&self) -> Vec<String> {
        let slots = self.create_device().get_json("/slots").await;
        slots.as_array().unwrap().iter().map(|slot| slot["startUtc"].as_str().unwrap().to_owned()).collect()
    }

    /// Books a new slot a week ahead from a new device. A session is left unpaid.
    pub async fn create_booking(&self, kind: SlotKind) -> (Device, Value) {
        let device = self.create_device();
        let booking = device.book_slot(self.insert_slot(kind, ONE_WEEK).await).await;
        (device, booking)
    }

    pub async fn create_paid_booking(&self) -> (Device, Value) {
        let (device, booking) = self.create_booking(SlotKind::Session).await;
        self.approve_checkout(&booking);
        self.advance_and_run_jobs(TimeDelta::minutes(1)).await;
        let booking = device.reload_booking(&booking).await;
        assert_eq!(booking["status"], "confirmed");
        (device, booking)
    }

    pub fn approve_checkout(&self, booking: &Value) {
        self.complete_checkout(booking, CheckoutStatus::Approved { approved_at: self.state.clock.now() });
    }

    pub fn complete_checkout(&self, booking: &Value, status: CheckoutStatus) {
        let checkouts = self.gateway.list_checkouts();
        let checkout = checkouts.iter().find(|checkout| checkout.request.booking_id == get_id(booking)).unwrap();
        self.gateway.complete_checkout(checkout.request.payment_id, status);
    }

    pub fn count_refund_calls(&self) -> usize {
        self.gateway.list_checkouts().iter().map(|checkout| checkout.refund_call_count).sum()
    }

    pub async fn advance_and_run_jobs(&self, duration: TimeDelta) {
        self.clock.advance(duration);
        self.run_due_jobs().await;
    }

    /// Runs the due jobs and returns all e-mail to `recipient`, oldest first.
    pub async fn deliver_emails(&self, recipient: &str) -> Vec<SentEmail> {
        self.run_due_jobs().await;
        self.mailer.list_emails().into_iter().filter(|email| email.recipient == recipient).collect()
    }

    /// The link to the private booking page in the student's latest e-mail.
    pub async fn get_booking_page_url(&self) -> String {
        let email = self.deliver_emails(STUDENT_EMAIL).await.pop().unwrap();
        email.text.split_whitespace().find(|word| word.contains("/booking/")).unwrap().to_owned()
    }
}
