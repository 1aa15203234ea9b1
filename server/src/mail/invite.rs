use icalendar::{Calendar, Component, Event, EventLike, EventStatus, Property};

use crate::{
    bookings::{Booking, BookingEvent},
    state::AppState,
};

/// The iTIP methods of RFC 5546.
#[derive(Clone, Copy)]
pub enum InviteMethod {
    /// A file to import.
    Publish,
    /// A new or changed invitation.
    Request,
    Cancel,
}

pub struct Invite {
    pub content_type: String,
    pub text: String,
}

/// The invite that goes with an e-mail about `event`, if that changes the recipient's calendar.
pub(super) fn create_event_invite(
    state: &AppState,
    booking: &Booking,
    event: BookingEvent,
    recipient: &str,
) -> Option<Invite> {
    let method = match event {
        BookingEvent::Confirmed | BookingEvent::Rescheduled | BookingEvent::MeetingUrlChanged => InviteMethod::Request,
        BookingEvent::Cancelled if booking.confirmed_at.is_some() => InviteMethod::Cancel,
        _ => return None,
    };
    Some(create_invite(state, booking, method, Some(recipient)))
}

/// A calendar replaces its entry when an invite has the same UID and a higher SEQUENCE.
pub fn create_invite(state: &AppState, booking: &Booking, method: InviteMethod, attendee: Option<&str>) -> Invite {
    let (method_name, status) = match method {
        InviteMethod::Publish => ("PUBLISH", EventStatus::Confirmed),
        InviteMethod::Request => ("REQUEST", EventStatus::Confirmed),
        InviteMethod::Cancel => ("CANCEL", EventStatus::Cancelled),
    };
    let mut event = Event::with_uid(&booking.id.to_string());
    event
        .sequence(booking.revision.unsigned_abs())
        .timestamp(state.clock.now())
        .status(status)
        .starts(booking.starts_at)
        .ends(booking.ends_at())
        .summary(&format!("Slowlight: {}", booking.kind.label()))
        .add_property("ORGANIZER", format!("mailto:{}", state.config.mail_from.email));
    if let Some(meeting_url) = booking.revealed_meeting_url() {
        event.location(meeting_url).description(&format!("Join the call: {meeting_url}"));
    }
    if let Some(attendee) = attendee {
        let mut property = Property::new("ATTENDEE", format!("mailto:{attendee}"));
        event.append_property(property.add_parameter("PARTSTAT", "ACCEPTED"));
    }

    let mut calendar = Calendar::new();
    calendar.append_property(("METHOD", method_name)).push(event);
    Invite { content_type: format!("text/calendar; charset=utf-8; method={method_name}"), text: calendar.to_string() }
}
