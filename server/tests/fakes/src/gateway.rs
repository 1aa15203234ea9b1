use std::{collections::HashMap, future, sync::Mutex};

use anyhow::bail;
use async_trait::async_trait;
use chrono::{DateTime, TimeDelta, Utc};
use slowlight_server::payments::{CheckoutRequest, CheckoutStatus, PaymentGateway, PaymentMethod, RefundStatus};
use url::Url;
use uuid::Uuid;

const CHECKOUT_DURATION: TimeDelta = TimeDelta::minutes(15);

#[derive(Clone)]
pub struct FakeCheckout {
    pub request: CheckoutRequest,
    pub status: CheckoutStatus,
    pub refund_call_count: usize,
}

/// How a call fails after it has taken effect.
#[derive(Clone, Copy)]
pub enum GatewayFault {
    Timeout,
    Hang,
}

/// A hosted checkout in memory, which a test or the development checkout page approves or declines.
pub struct FakeGateway {
    public_url: Url,
    checkouts: Mutex<HashMap<Uuid, FakeCheckout>>,
    fault: Mutex<Option<GatewayFault>>,
}

impl FakeGateway {
    pub fn new(public_url: Url) -> Self {
        Self { public_url, checkouts: Mutex::default(), fault: Mutex::default() }
    }

    pub fn list_checkouts(&self) -> Vec<FakeCheckout> {
        self.checkouts.lock().unwrap().values().cloned().collect()
    }

    pub fn find_checkout(&self, payment_id: Uuid) -> Option<FakeCheckout> {
        self.checkouts.lock().unwrap().get(&payment_id).cloned()
    }

    /// Ends a pending checkout, also after its deadline.
    pub fn complete_checkout(&self, payment_id: Uuid, status: CheckoutStatus) {
        if let Some(checkout) = self.checkouts.lock().unwrap().get_mut(&payment_id)
            && checkout.status == CheckoutStatus::Pending
        {
            checkout.status = status;
        }
    }

    pub fn set_fault(&self, fault: Option<GatewayFault>) {
        *self.fault.lock().unwrap() = fault;
    }

    async fn send_response<T>(&self, response: T) -> anyhow::Result<T> {
        let fault = *self.fault.lock().unwrap();
        match fault {
            None => Ok(response),
            Some(GatewayFault::Timeout) => bail!("payment gateway timed out"),
            Some(GatewayFault::Hang) => future::pending().await,
        }
    }
}

#[async_trait]
impl PaymentGateway for FakeGateway {
    fn method(&self) -> PaymentMethod {
        PaymentMethod::Checkout
    }

    fn get_deadline(&self, now: DateTime<Utc>, _session_starts_at: DateTime<Utc>) -> DateTime<Utc> {
        now + CHECKOUT_DURATION
    }

    async fn create_checkout(&self, request: CheckoutRequest) -> anyhow::Result<Url> {
        let payment_id = request.payment_id;
        let checkout = FakeCheckout { request, status: CheckoutStatus::Pending, refund_call_count: 0 };
        self.checkouts.lock().unwrap().entry(payment_id).or_insert(checkout);
        self.send_response(self.public_url.join(&format!("/dev/checkout/{payment_id}"))?).await
    }

    async fn get_status(&self, payment_id: Uuid) -> anyhow::Result<CheckoutStatus> {
        // Checkouts are not persisted across restarts of the development server.
        let status = self.find_checkout(payment_id).map_or(CheckoutStatus::Declined, |checkout| checkout.status);
        self.send_response(status).await
    }

    async fn refund_payment(&self, payment_id: Uuid) -> anyhow::Result<RefundStatus> {
        self.checkouts.lock().unwrap().entry(payment_id).and_modify(|checkout| checkout.refund_call_count += 1);
        self.send_response(RefundStatus::Refunded).await
    }
}
