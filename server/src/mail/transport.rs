use std::time::Duration;

use anyhow::{Context, anyhow, ensure};
use async_trait::async_trait;
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};
use url::Url;

const SEND_TIMEOUT: Duration = Duration::from_secs(20);

#[async_trait]
pub trait Mailer: Send + Sync {
    /// The error is logged, so it must not contain an e-mail address.
    async fn send_message(&self, message: Message) -> anyhow::Result<()>;
}

pub struct SmtpMailer(AsyncSmtpTransport<Tokio1Executor>);

impl SmtpMailer {
    pub fn from_url(url: &str) -> anyhow::Result<Self> {
        let parsed_url = Url::parse(url)?;
        let is_encrypted = parsed_url.scheme() == "smtps" || parsed_url.query() == Some("tls=required");
        ensure!(is_encrypted || parsed_url.password().is_none(), "a URL with a password needs smtps or ?tls=required");
        Ok(Self(AsyncSmtpTransport::<Tokio1Executor>::from_url(url)?.build()))
    }
}

#[async_trait]
impl Mailer for SmtpMailer {
    async fn send_message(&self, message: Message) -> anyhow::Result<()> {
        tokio::time::timeout(SEND_TIMEOUT, self.0.send(message))
            .await
            .with_context(|| format!("SMTP server did not accept the message within {SEND_TIMEOUT:?}"))?
            .map_err(|error| anyhow!("SMTP delivery failed: {}", redact_addresses(&error.to_string())))?;
        Ok(())
    }
}

/// SMTP servers quote the recipient in a refusal.
fn redact_addresses(text: &str) -> String {
    let words: Vec<&str> = text.split(' ').map(|word| if word.contains('@') { "[address]" } else { word }).collect();
    words.join(" ")
}
