use std::{
    future, io,
    sync::{Arc, Mutex},
};

use slowlight_fakes::SentEmail;
use tokio::{
    io::{AsyncBufReadExt, AsyncWriteExt, BufReader},
    net::{TcpListener, TcpStream},
};

use super::wait_until;

#[derive(Clone, Copy)]
pub enum SmtpBehavior {
    Accept,
    RejectRecipient,
    /// Never answers the RCPT command.
    Hang,
}

#[derive(Default)]
struct Received {
    recipient_count: usize,
    emails: Vec<SentEmail>,
}

/// An SMTP server on a loopback port, with only the commands that one delivery needs.
pub struct SmtpServer {
    pub url: String,
    received: Arc<Mutex<Received>>,
}

impl SmtpServer {
    pub async fn start(behavior: SmtpBehavior) -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let server = Self { url: format!("smtp://{}", listener.local_addr().unwrap()), received: Arc::default() };
        let received = server.received.clone();
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                tokio::spawn(handle_connection(stream, behavior, received.clone()));
            }
        });
        server
    }

    pub async fn wait_for_recipients(&self, expected_count: usize) {
        wait_until(async || self.received.lock().unwrap().recipient_count >= expected_count).await;
    }

    pub async fn wait_for_email(&self, recipient: &str) -> SentEmail {
        wait_until(async || self.find_email(recipient).is_some()).await;
        self.find_email(recipient).unwrap()
    }

    fn find_email(&self, recipient: &str) -> Option<SentEmail> {
        self.received.lock().unwrap().emails.iter().find(|email| email.recipient == recipient).cloned()
    }
}

async fn handle_connection(
    stream: TcpStream,
    behavior: SmtpBehavior,
    received: Arc<Mutex<Received>>,
) -> io::Result<()> {
    let (reader, mut writer) = stream.into_split();
    let mut lines = BufReader::new(reader).lines();
    writer.write_all(b"220 localhost\r\n").await?;

    while let Some(command) = lines.next_line().await? {
        let mut reply = "250 OK".to_owned();
        if let Some(recipient) = command.strip_prefix("RCPT TO:") {
            received.lock().unwrap().recipient_count += 1;
            match behavior {
                SmtpBehavior::Accept => {}
                SmtpBehavior::RejectRecipient => reply = format!("550 {recipient}: user unknown"),
                SmtpBehavior::Hang => future::pending().await,
            }
        } else if command == "DATA" {
            writer.write_all(b"354 Continue\r\n").await?;
            let mut message = String::new();
            while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                message.extend([line.strip_prefix('.').unwrap_or(&line), "\r\n"]);
            }
            received.lock().unwrap().emails.extend(SentEmail::parse(message.as_bytes()));
        }
        writer.write_all(format!("{reply}\r\n").as_bytes()).await?;
    }
    Ok(())
}
