//! Types that can hold only valid input. Each is made with `str::parse` or deserialized from a string.

mod email_address;
mod headers;
mod http_url;
mod text;
mod time_zone;

pub use email_address::EmailAddress;
pub use headers::{DEVICE_ID_HEADER, DeviceId, IdempotencyKey};
pub use http_url::{HttpUrl, MAX_URL_LENGTH};
pub use text::{Line, Text};
pub use time_zone::TimeZone;

/// Why a value was refused, in words for the person who typed it.
#[derive(Debug, PartialEq, Eq, thiserror::Error)]
#[error("{0}")]
pub struct InvalidValue(String);

impl InvalidValue {
    pub fn new(message: impl Into<String>) -> Self {
        Self(message.into())
    }
}
