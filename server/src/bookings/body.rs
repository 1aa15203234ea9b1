use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{Booking, BookingStatus, CancellationReason, ChecklistItem};
use crate::{
    error::{ApiError, ErrorCode},
    payments::{PaymentMethod, PaymentStatus, Price},
    slots::SlotKind,
};

/// A booking as its student sees it.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = Booking)]
pub(super) struct BookingBody {
    id: Uuid,
    slot_id: Uuid,
    kind: SlotKind,
    status: BookingStatus,
    start_utc: DateTime<Utc>,
    end_utc: DateTime<Utc>,
    name: String,
    email: String,
    goals: String,
    time_zone: String,
    /// Null unless the status is `confirmed`.
    #[schema(required)]
    meeting_url: Option<String>,
    checklist: Vec<ChecklistItem>,
    /// A confirmed booking can be cancelled or rescheduled before this time.
    change_deadline_at: DateTime<Utc>,
    #[schema(required)]
    cancellation_reason: Option<CancellationReason>,
    /// Null for a free consultation.
    #[schema(required)]
    payment: Option<PaymentBody>,
    created_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = Payment)]
struct PaymentBody {
    status: PaymentStatus,
    method: PaymentMethod,
    price: Price,
    reference: String,
    /// The page to pay on. Null until the gateway has answered, and once the booking no longer awaits payment.
    #[schema(required)]
    checkout_url: Option<String>,
    /// An unpaid booking is cancelled at this time.
    deadline_at: DateTime<Utc>,
}

impl TryFrom<Booking> for BookingBody {
    type Error = ApiError;

    /// Fails for an erased booking, which no device owns.
    fn try_from(booking: Booking) -> Result<Self, ApiError> {
        let student = booking.student.as_ref().ok_or(ErrorCode::NotFound)?;
        Ok(Self {
            id: booking.id,
            slot_id: booking.slot_id,
            kind: booking.kind,
            status: booking.status,
            start_utc: booking.starts_at,
            end_utc: booking.ends_at(),
            name: student.name.clone(),
            email: student.email.clone(),
            goals: student.goals.clone(),
            time_zone: booking.time_zone.to_string(),
            meeting_url: booking.revealed_meeting_url().map(str::to_owned),
            change_deadline_at: booking.change_deadline_at(),
            checklist: booking.checklist,
            cancellation_reason: booking.cancellation_reason,
            payment: booking.payment.map(|payment| PaymentBody {
                status: payment.status,
                method: payment.method,
                price: payment.price(),
                reference: payment.reference,
                checkout_url: payment.checkout_url.filter(|_| booking.status == BookingStatus::PendingPayment),
                deadline_at: payment.deadline_at,
            }),
            created_at: booking.created_at,
        })
    }
}
