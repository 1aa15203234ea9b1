//! A student's address is unverified, so these messages repeat nothing that was typed into a form.

use super::{
    invite::create_event_invite,
    message::{Draft, Labelled, list_booking_details},
};
use crate::{
    bookings::{Booking, BookingEvent, Student, get_page_url},
    mentorship::Application,
    offers::CoachingSettings,
    state::AppState,
};

pub(super) fn compose_booking_notice(
    state: &AppState,
    settings: &CoachingSettings,
    booking: &Booking,
    student: &Student,
    event: BookingEvent,
) -> Draft {
    let time_zone = &booking.time_zone;
    let heading = format_heading(booking, event);
    let mut draft = Draft {
        recipient: student.email.clone(),
        subject: format!("{heading}: {}", time_zone.format_date_time(booking.starts_at)),
        heading,
        paragraphs: format_paragraphs(booking, event),
        details: list_booking_details(booking, time_zone),
        footer_link: Some(Labelled::new("View your booking", get_page_url(&state.config, student))),
        invite: create_event_invite(state, booking, event, &student.email),
        ..Draft::default()
    };
    if let Some(payment) = &booking.payment
        && event == BookingEvent::PaymentRequested
    {
        draft.details.push(Labelled::new("Pay by", time_zone.format_date_time(payment.deadline_at)));
        draft.quotation = Some(Labelled::new("How to pay", &settings.payment_instructions));
    }
    if let Some(meeting_url) = booking.revealed_meeting_url() {
        draft.button = Some(Labelled::new("Join the call", meeting_url));
        draft.checklist = booking.checklist.iter().filter(|item| !item.done).map(|item| item.label.clone()).collect();
        draft.footnote = Some(booking.describe_change_deadline(state.clock.now()));
    }
    draft
}

pub(super) fn compose_application_receipt(application: Application) -> Draft {
    Draft {
        recipient: application.email,
        subject: "We received your mentorship application".to_owned(),
        heading: "Application received".to_owned(),
        paragraphs: vec![
            "Thank you for applying for the six-week mentorship.".to_owned(),
            "We read every application and will reply to this address. There’s nothing else you need to do.".to_owned(),
        ],
        footnote: Some("If you didn’t apply, you can ignore this message.".to_owned()),
        ..Draft::default()
    }
}

fn format_heading(booking: &Booking, event: BookingEvent) -> String {
    let kind = booking.kind.label().to_lowercase();
    match event {
        BookingEvent::PaymentRequested => format!("Pay to confirm your {kind}"),
        BookingEvent::Confirmed => format!("Your {kind} is confirmed"),
        BookingEvent::Rescheduled => format!("Your {kind} has moved"),
        BookingEvent::MeetingUrlChanged => format!("Your {kind} has a new link"),
        BookingEvent::ReminderDue => format!("Your {kind} is coming up"),
        BookingEvent::Cancelled => format!("Your {kind} is cancelled"),
        BookingEvent::Refunded => format!("Your {kind} was refunded"),
    }
}

fn format_paragraphs(booking: &Booking, event: BookingEvent) -> Vec<String> {
    let advice = match event {
        BookingEvent::PaymentRequested => {
            "The time is reserved for you. Include the reference with your payment, and we’ll send the meeting link \
             once it arrives."
        }
        BookingEvent::Confirmed => "We look forward to meeting you. The attached invite adds it to your calendar.",
        BookingEvent::Rescheduled => "Here is the new time. The attached invite updates your calendar.",
        BookingEvent::MeetingUrlChanged => "Use the link below to join. The attached invite updates your calendar.",
        BookingEvent::ReminderDue => "Here is everything you need for the call.",
        BookingEvent::Cancelled => "You can pick a new time in the app whenever you’re ready.",
        BookingEvent::Refunded => "It can take a few days to show in your account.",
    };
    let mut paragraphs = Vec::new();
    paragraphs.extend(booking.describe_cancellation().map(str::to_owned));
    paragraphs.extend(booking.describe_refund());
    paragraphs.push(advice.to_owned());
    paragraphs
}
