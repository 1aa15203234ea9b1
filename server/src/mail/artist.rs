use super::{
    invite::create_event_invite,
    message::{Draft, Labelled, list_booking_details},
};
use crate::{
    bookings::{Booking, BookingEvent, CancellationReason, Student},
    mentorship::Application,
    offers::CoachingSettings,
    payments::{PaymentMethod, PaymentStatus},
    state::AppState,
};

pub(super) fn compose_booking_notice(
    state: &AppState,
    settings: &CoachingSettings,
    booking: &Booking,
    student: &Student,
    event: BookingEvent,
) -> Draft {
    let time_zone = &settings.time_zone;
    let recipient = get_recipient(state, settings);
    let heading = format!("{} {}", booking.kind.label(), describe_event(event));
    let mut draft = Draft {
        invite: create_event_invite(state, booking, event, &recipient),
        recipient,
        reply_to: Some(student.email.clone()),
        subject: format!("{heading}: {}, {}", student.name, time_zone.format_date_time(booking.starts_at)),
        heading,
        paragraphs: booking.cancellation_reason.map(describe_reason).into_iter().map(str::to_owned).collect(),
        details: vec![Labelled::new("Student", &student.name), Labelled::new("E-mail", &student.email)],
        quotation: (!student.goals.is_empty()).then(|| Labelled::new("Goals", &student.goals)),
        button: Some(create_back_office_link(state, &format!("/admin/bookings/{}", booking.id))),
        ..Draft::default()
    };
    draft.details.extend(list_booking_details(booking, time_zone));
    if let Some(payment) = &booking.payment {
        if event == BookingEvent::PaymentRequested {
            let deadline = time_zone.format_date_time(payment.deadline_at);
            draft.paragraphs.push(format!("Unless you mark it paid by {deadline}, the time is released."));
        }
        if (payment.method, payment.status) == (PaymentMethod::Manual, PaymentStatus::RefundPending) {
            draft.paragraphs.push(format!("Refund {}, then mark it refunded.", payment.price()));
        }
    }
    draft
}

pub(super) fn compose_application_notice(
    state: &AppState,
    settings: &CoachingSettings,
    application: Application,
) -> Draft {
    let mut details = vec![
        Labelled::new("Name", &application.name),
        Labelled::new("E-mail", &application.email),
        Labelled::new("Level", application.level.label()),
    ];
    details.extend(application.sample_url.map(|sample_url| Labelled::new("Sample", sample_url)));
    Draft {
        recipient: get_recipient(state, settings),
        reply_to: Some(application.email),
        subject: format!("New mentorship application: {}", application.name),
        heading: "New mentorship application".to_owned(),
        details,
        quotation: Some(Labelled::new("Goals", application.goals)),
        button: Some(create_back_office_link(state, &format!("/admin/applications/{}", application.id))),
        ..Draft::default()
    }
}

fn get_recipient(state: &AppState, settings: &CoachingSettings) -> String {
    settings.notification_email.clone().unwrap_or_else(|| state.config.mail_from.email.to_string())
}

fn create_back_office_link(state: &AppState, path: &str) -> Labelled {
    Labelled::new("Open in the back office", state.config.get_public_url(path))
}

fn describe_event(event: BookingEvent) -> &'static str {
    match event {
        BookingEvent::PaymentRequested => "awaiting payment",
        BookingEvent::Confirmed => "booked",
        BookingEvent::Rescheduled => "moved",
        BookingEvent::MeetingUrlChanged => "has a new link",
        BookingEvent::ReminderDue => "coming up",
        BookingEvent::Cancelled => "cancelled",
        BookingEvent::Refunded => "refunded",
    }
}

fn describe_reason(reason: CancellationReason) -> &'static str {
    match reason {
        CancellationReason::Student => "The student cancelled.",
        CancellationReason::Editor => "It was cancelled in the back office.",
        CancellationReason::PaymentDeclined => "The payment was declined.",
        CancellationReason::PaymentTimeout => "It wasn’t paid by the deadline.",
    }
}
