use std::time::Duration;

use anyhow::Context;
use async_trait::async_trait;
use chrono::{DateTime, Utc};
use url::Url;
use uuid::Uuid;

use super::{PaymentMethod, Price};

const GATEWAY_TIMEOUT: Duration = Duration::from_secs(8);

#[derive(Clone)]
pub struct CheckoutRequest {
    pub payment_id: Uuid,
    pub booking_id: Uuid,
    pub price: Price,
    pub deadline_at: DateTime<Utc>,
    /// The student's private booking page, to return to after paying.
    pub booking_page_url: Url,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum CheckoutStatus {
    Pending,
    Approved { approved_at: DateTime<Utc> },
    Declined,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum RefundStatus {
    Refunded,
    /// The editor must make the refund and record it.
    AwaitingEditor,
}

/// Takes and refunds payments.
///
/// Any call may be repeated with the same `payment_id`, and must then have no further effect. An error means that
/// the outcome is unknown, never that the payment was declined.
#[async_trait]
pub trait PaymentGateway: Send + Sync {
    fn method(&self) -> PaymentMethod;

    /// The time until which a booking made at `now` keeps its slot without payment.
    fn get_deadline(&self, now: DateTime<Utc>, session_starts_at: DateTime<Utc>) -> DateTime<Utc>;

    /// Returns the URL of the page on which the student pays.
    async fn create_checkout(&self, request: CheckoutRequest) -> anyhow::Result<Url>;

    async fn get_status(&self, payment_id: Uuid) -> anyhow::Result<CheckoutStatus>;

    async fn refund_payment(&self, payment_id: Uuid) -> anyhow::Result<RefundStatus>;
}

pub(super) async fn call_with_timeout<T>(call: impl Future<Output = anyhow::Result<T>>) -> anyhow::Result<T> {
    tokio::time::timeout(GATEWAY_TIMEOUT, call)
        .await
        .with_context(|| format!("payment gateway did not answer within {GATEWAY_TIMEOUT:?}"))?
}
