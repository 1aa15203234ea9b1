use std::sync::{
    Mutex,
    atomic::{AtomicBool, Ordering},
};

use anyhow::{Context, ensure};
use async_trait::async_trait;
use lettre::Message;
use mail_parser::{MessageParser, MimeHeaders};
use slowlight_server::mail::Mailer;

/// A message as a mail client decodes it.
#[derive(Debug, Clone)]
pub struct SentEmail {
    pub message_id: String,
    pub recipient: String,
    pub subject: String,
    pub text: String,
    pub html: String,
    /// The iCalendar attachment, with folded lines joined.
    pub invite: Option<String>,
}

impl SentEmail {
    pub fn parse(raw_message: &[u8]) -> Option<Self> {
        let message = MessageParser::default().parse(raw_message)?;
        let invite = message.attachments().find(|part| part.is_content_type("text", "calendar"));
        Some(Self {
            message_id: message.message_id()?.to_owned(),
            recipient: message.to()?.first()?.address()?.to_owned(),
            subject: message.subject()?.to_owned(),
            text: message.body_text(0)?.into_owned(),
            html: message.body_html(0)?.into_owned(),
            invite: invite.and_then(|part| part.text_contents()).map(|text| text.replace("\r\n ", "")),
        })
    }
}

/// Keeps messages in memory instead of delivering them.
#[derive(Default)]
pub struct FakeMailer {
    emails: Mutex<Vec<SentEmail>>,
    is_unreachable: AtomicBool,
}

impl FakeMailer {
    /// Oldest first.
    pub fn list_emails(&self) -> Vec<SentEmail> {
        self.emails.lock().unwrap().clone()
    }

    pub fn set_unreachable(&self, is_unreachable: bool) {
        self.is_unreachable.store(is_unreachable, Ordering::SeqCst);
    }
}

#[async_trait]
impl Mailer for FakeMailer {
    async fn send_message(&self, message: Message) -> anyhow::Result<()> {
        ensure!(!self.is_unreachable.load(Ordering::SeqCst), "mail server is unreachable");
        let email = SentEmail::parse(&message.formatted()).context("message lacks a required header or body")?;
        self.emails.lock().unwrap().push(email);
        Ok(())
    }
}
