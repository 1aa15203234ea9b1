//! Text that the private page and e-mail share.

use chrono::{DateTime, Utc};

use super::{Booking, BookingStatus, CHANGE_WINDOW, CancellationReason};
use crate::{input::TimeZone, payments::PaymentStatus};

impl BookingStatus {
    pub fn label(self) -> &'static str {
        match self {
            Self::PendingPayment => "Awaiting payment",
            Self::Confirmed => "Confirmed",
            Self::Cancelled => "Cancelled",
            Self::Completed => "Completed",
        }
    }
}

impl Booking {
    /// Such as "13:00–13:15, New York (GMT-4)".
    pub fn format_time_range(&self, time_zone: &TimeZone) -> String {
        let [start, end] = [self.starts_at, self.ends_at()].map(|instant| time_zone.format_time(instant));
        format!("{start}–{end}, {}", time_zone.format_label(self.starts_at))
    }

    pub(crate) fn describe_change_deadline(&self, now: DateTime<Utc>) -> String {
        if !self.can_student_cancel(now) {
            let hours = CHANGE_WINDOW.num_hours();
            return format!("From {hours} hours before the start, a session can’t be moved or cancelled.");
        }
        let deadline = self.time_zone.format_date_time(self.change_deadline_at());
        format!("You can cancel, or move it in the app, until {deadline}.")
    }

    pub(crate) fn describe_cancellation(&self) -> Option<&'static str> {
        Some(match self.cancellation_reason? {
            CancellationReason::Student => "You cancelled this session.",
            CancellationReason::Editor => "We’re sorry: we had to cancel this session.",
            CancellationReason::PaymentDeclined => "The payment didn’t go through, so the time was released.",
            CancellationReason::PaymentTimeout => "The payment didn’t arrive in time, so the time was released.",
        })
    }

    pub(crate) fn describe_refund(&self) -> Option<String> {
        let payment = self.payment.as_ref()?;
        match payment.status {
            PaymentStatus::RefundPending => Some(format!("Your {} will be refunded in full.", payment.price())),
            PaymentStatus::Refunded => Some(format!("Your {} has been refunded in full.", payment.price())),
            PaymentStatus::Pending | PaymentStatus::Succeeded | PaymentStatus::Declined => None,
        }
    }
}
