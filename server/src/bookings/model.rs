use chrono::{DateTime, TimeDelta, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    input::{DeviceId, TimeZone},
    payments::{Payment, PaymentStatus},
    slots::SlotKind,
};

/// A student can change a confirmed booking while its start is more than this far ahead.
pub const CHANGE_WINDOW: TimeDelta = TimeDelta::hours(24);

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "booking_status", rename_all = "snake_case")]
pub enum BookingStatus {
    PendingPayment,
    Confirmed,
    Cancelled,
    /// Never stored: a confirmed booking is read as completed from its end.
    Completed,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "cancellation_reason", rename_all = "snake_case")]
pub enum CancellationReason {
    Student,
    Editor,
    PaymentDeclined,
    PaymentTimeout,
}

/// The occasion of an e-mail about a booking.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum BookingEvent {
    PaymentRequested,
    Confirmed,
    Rescheduled,
    MeetingUrlChanged,
    ReminderDue,
    Cancelled,
    Refunded,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
pub struct ChecklistItem {
    pub label: String,
    pub done: bool,
}

/// The personal data of a booking.
#[derive(Debug, Deserialize)]
pub struct Student {
    pub name: String,
    pub email: String,
    pub goals: String,
    pub(crate) device_id: DeviceId,
    /// The credential in the link to the private booking page.
    pub(crate) access_token: Uuid,
}

pub struct Booking {
    pub id: Uuid,
    pub slot_id: Uuid,
    pub kind: SlotKind,
    pub status: BookingStatus,
    pub starts_at: DateTime<Utc>,
    /// `None` after erasure.
    pub student: Option<Student>,
    /// The student's zone.
    pub time_zone: TimeZone,
    /// For the editor. A student gets [`Self::revealed_meeting_url`].
    pub meeting_url: String,
    pub checklist: Vec<ChecklistItem>,
    /// `None` for a free consultation.
    pub payment: Option<Payment>,
    pub cancellation_reason: Option<CancellationReason>,
    pub created_at: DateTime<Utc>,
    pub confirmed_at: Option<DateTime<Utc>>,
    /// The number of changes announced by e-mail.
    pub revision: i32,
}

impl Booking {
    pub fn ends_at(&self) -> DateTime<Utc> {
        self.starts_at + self.kind.duration()
    }

    /// The first instant at which the student can no longer change a confirmed booking.
    pub fn change_deadline_at(&self) -> DateTime<Utc> {
        self.starts_at - CHANGE_WINDOW
    }

    pub fn payment_status(&self) -> Option<PaymentStatus> {
        self.payment.as_ref().map(|payment| payment.status)
    }

    /// The meeting link from confirmation until the end of the session.
    pub fn revealed_meeting_url(&self) -> Option<&str> {
        (self.status == BookingStatus::Confirmed).then_some(&self.meeting_url)
    }

    pub(crate) fn can_student_cancel(&self, now: DateTime<Utc>) -> bool {
        match self.status {
            BookingStatus::PendingPayment => true,
            BookingStatus::Confirmed => now < self.change_deadline_at(),
            BookingStatus::Cancelled | BookingStatus::Completed => false,
        }
    }
}
