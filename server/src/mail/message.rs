use askama::Template;
use lettre::{
    Address, Message,
    message::{Attachment, Mailbox, MultiPart},
};
use uuid::Uuid;

use super::invite::Invite;
use crate::{bookings::Booking, input::TimeZone};

/// The parts of a message, in the order in which the text and HTML templates show them.
#[derive(Default)]
pub(super) struct Draft {
    pub recipient: String,
    pub reply_to: Option<String>,
    pub subject: String,
    pub heading: String,
    pub paragraphs: Vec<String>,
    pub details: Vec<Labelled>,
    /// Multi-line text that a person wrote.
    pub quotation: Option<Labelled>,
    pub button: Option<Labelled>,
    pub checklist: Vec<String>,
    pub footnote: Option<String>,
    pub footer_link: Option<Labelled>,
    pub invite: Option<Invite>,
}

pub(super) struct Labelled {
    label: &'static str,
    value: String,
}

#[derive(Template)]
#[template(path = "mail/message.txt")]
struct TextBody<'a> {
    draft: &'a Draft,
}

#[derive(Template)]
#[template(path = "mail/message.html")]
struct HtmlBody<'a> {
    draft: &'a Draft,
}

impl Labelled {
    pub fn new(label: &'static str, value: impl ToString) -> Self {
        Self { label, value: value.to_string() }
    }
}

pub(super) fn list_booking_details(booking: &Booking, time_zone: &TimeZone) -> Vec<Labelled> {
    let mut details = vec![
        Labelled::new("Date", time_zone.format_date(booking.starts_at)),
        Labelled::new("Time", booking.format_time_range(time_zone)),
    ];
    if let Some(payment) = &booking.payment {
        details.extend([Labelled::new("Price", payment.price()), Labelled::new("Reference", &payment.reference)]);
    }
    details
}

impl Draft {
    pub fn into_message(self, sender: &Mailbox, message_id: Uuid) -> anyhow::Result<Message> {
        let mut body =
            MultiPart::alternative_plain_html(TextBody { draft: &self }.render()?, HtmlBody { draft: &self }.render()?);
        if let Some(invite) = self.invite {
            let attachment = Attachment::new("invite.ics".to_owned()).body(invite.text, invite.content_type.parse()?);
            body = MultiPart::mixed().multipart(body).singlepart(attachment);
        }

        let mut builder = Message::builder()
            .message_id(Some(format!("<{message_id}@{}>", sender.email.domain())))
            .from(sender.clone())
            .to(self.recipient.parse::<Address>()?.into())
            .subject(self.subject);
        if let Some(reply_to) = self.reply_to {
            builder = builder.reply_to(reply_to.parse::<Address>()?.into());
        }
        Ok(builder.multipart(body)?)
    }
}
