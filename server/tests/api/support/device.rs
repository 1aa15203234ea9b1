use reqwest::{Client, Method, RequestBuilder, StatusCode};
use serde_json::{Value, json};
use url::Url;
use uuid::Uuid;

use super::{EventStream, RequestExt, TestApp, coaching::create_booking_form, response::TestResponse};

/// One installation of the app.
pub struct Device {
    pub id: Uuid,
    pub server_url: Url,
    client: Client,
}

pub fn get_id(resource: &Value) -> Uuid {
    resource["id"].as_str().unwrap().parse().unwrap()
}

impl TestApp {
    pub fn create_device(&self) -> Device {
        self.create_device_for(&self.url)
    }

    pub fn create_device_for(&self, server_url: &Url) -> Device {
        Device { id: Uuid::new_v4(), server_url: server_url.clone(), client: self.client.clone() }
    }
}

impl Device {
    pub fn request(&self, method: Method, path: &str) -> RequestBuilder {
        self.client.request(method, self.server_url.join(path).unwrap()).header("X-Device-Id", self.id.to_string())
    }

    pub async fn get_json(&self, path: &str) -> Value {
        self.request(Method::GET, path).fetch().await.expect_json(StatusCode::OK)
    }

    pub async fn open_events(&self) -> EventStream {
        EventStream::open(self.request(Method::GET, "/events")).await
    }

    pub async fn list_slot_ids(&self) -> Vec<Uuid> {
        self.get_json("/slots").await.as_array().unwrap().iter().map(get_id).collect()
    }

    pub async fn hold_slot(&self, slot_id: Uuid) -> TestResponse {
        self.request(Method::POST, &format!("/slots/{slot_id}/hold")).fetch().await
    }

    pub async fn release_hold(&self, slot_id: Uuid) -> TestResponse {
        self.request(Method::DELETE, &format!("/slots/{slot_id}/hold")).fetch().await
    }

    pub async fn submit_form(&self, path: &str, form: &Value) -> TestResponse {
        self.submit_form_with_key(path, form, Uuid::new_v4()).await
    }

    pub async fn submit_form_with_key(&self, path: &str, form: &Value, idempotency_key: Uuid) -> TestResponse {
        self.request(Method::POST, path).header("Idempotency-Key", idempotency_key.to_string()).json(form).fetch().await
    }

    pub async fn hold_and_submit(&self, form: &Value) -> TestResponse {
        self.hold_slot(form["slotId"].as_str().unwrap().parse().unwrap()).await;
        self.submit_form("/bookings", form).await
    }

    pub async fn book_slot(&self, slot_id: Uuid) -> Value {
        self.hold_and_submit(&create_booking_form(slot_id)).await.expect_json(StatusCode::CREATED)
    }

    pub async fn reload_booking(&self, booking: &Value) -> Value {
        self.get_json(&format!("/bookings/{}", get_id(booking))).await
    }

    pub async fn cancel_booking(&self, booking: &Value) -> TestResponse {
        self.request(Method::POST, &format!("/bookings/{}/cancel", get_id(booking))).fetch().await
    }

    pub async fn hold_and_reschedule(&self, booking: &Value, slot_id: Uuid) -> TestResponse {
        self.hold_slot(slot_id).await;
        let path = format!("/bookings/{}/reschedule", get_id(booking));
        self.request(Method::POST, &path).json(&json!({ "slotId": slot_id })).fetch().await
    }

    pub async fn tick_checklist_item(&self, booking: &Value, item_index: usize) -> TestResponse {
        let path = format!("/bookings/{}/checklist/{item_index}", get_id(booking));
        self.request(Method::PUT, &path).json(&json!({ "done": true })).fetch().await
    }

    pub async fn erase_data(&self) -> TestResponse {
        self.request(Method::DELETE, "/personal-data").fetch().await
    }
}
