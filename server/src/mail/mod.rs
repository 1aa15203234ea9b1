mod transport;

pub use transport::{Mailer, SmtpMailer};
