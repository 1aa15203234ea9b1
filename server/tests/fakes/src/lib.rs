//! The fakes and the configuration that the API tests and the development entry point share.

mod config;
mod gateway;
mod mailer;

pub use config::{MAIL_FROM, RAISED_RATE_LIMIT, SECRET_KEY, create_config};
pub use gateway::{FakeCheckout, FakeGateway, GatewayFault};
pub use mailer::{FakeMailer, SentEmail};
