//! Payment for coaching sessions. Gateway calls happen outside transactions, and each result is then applied
//! under the booking's lock, so a crash or a duplicate call cannot charge or refund twice.

mod checkout;
mod gateway;
mod manual_gateway;
mod price;
mod refunds;
mod settlement;

pub use checkout::reconcile_payment;
pub(crate) use checkout::{create_checkout, insert_payment, poll_payment};
use chrono::{DateTime, Utc};
pub use gateway::{CheckoutRequest, CheckoutStatus, PaymentGateway, RefundStatus};
pub use manual_gateway::ManualGateway;
pub use price::{Currency, Price};
pub use refunds::mark_refunded;
pub(crate) use refunds::{refund_payment, request_refund};
use serde::{Deserialize, Serialize};
pub use settlement::{mark_declined, mark_paid};
use utoipa::ToSchema;
use uuid::Uuid;

/// `manual`: the student follows the editor's instructions, and the editor records the payment.
/// `checkout`: the student pays on a gateway's page.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "payment_method", rename_all = "snake_case")]
pub enum PaymentMethod {
    Manual,
    Checkout,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "payment_status", rename_all = "snake_case")]
pub enum PaymentStatus {
    Pending,
    Succeeded,
    Declined,
    RefundPending,
    Refunded,
}

/// A row of `payments`.
#[derive(Debug, Deserialize)]
pub struct Payment {
    pub id: Uuid,
    pub reference: String,
    pub method: PaymentMethod,
    pub status: PaymentStatus,
    pub deadline_at: DateTime<Utc>,
    pub checkout_url: Option<String>,
    amount_minor_units: i32,
    currency: Currency,
}

impl Payment {
    pub fn price(&self) -> Price {
        Price::new(self.amount_minor_units, self.currency)
    }
}
