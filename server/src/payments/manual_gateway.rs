use async_trait::async_trait;
use chrono::{DateTime, TimeDelta, Utc};
use url::Url;
use uuid::Uuid;

use super::{CheckoutRequest, CheckoutStatus, PaymentGateway, PaymentMethod, RefundStatus};

const PAYMENT_PERIOD: TimeDelta = TimeDelta::hours(48);
const MIN_TIME_BEFORE_START: TimeDelta = TimeDelta::hours(2);

/// Payment without a vendor. The booking page shows the editor's instructions, and the editor records each outcome
/// with [`super::mark_paid`], [`super::mark_declined`] or [`super::mark_refunded`].
pub struct ManualGateway;

#[async_trait]
impl PaymentGateway for ManualGateway {
    fn method(&self) -> PaymentMethod {
        PaymentMethod::Manual
    }

    fn get_deadline(&self, now: DateTime<Utc>, session_starts_at: DateTime<Utc>) -> DateTime<Utc> {
        (now + PAYMENT_PERIOD).min(session_starts_at - MIN_TIME_BEFORE_START)
    }

    async fn create_checkout(&self, request: CheckoutRequest) -> anyhow::Result<Url> {
        Ok(request.booking_page_url)
    }

    async fn get_status(&self, _payment_id: Uuid) -> anyhow::Result<CheckoutStatus> {
        Ok(CheckoutStatus::Pending)
    }

    async fn refund_payment(&self, _payment_id: Uuid) -> anyhow::Result<RefundStatus> {
        Ok(RefundStatus::AwaitingEditor)
    }
}
