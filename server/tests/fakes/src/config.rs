use std::path::PathBuf;

use slowlight_server::{
    config::{Config, RateLimitConfig},
    media::MediaConfig,
};
use url::Url;

pub const SECRET_KEY: &str = "a key for development and tests only";
pub const MAIL_FROM: &str = "Slowlight <hello@slowlight.example>";
/// Every local request has the same IP address, so the default limits would soon be reached.
pub const RAISED_RATE_LIMIT: i32 = 100_000;

pub fn create_config(public_url: Url, media_directory: PathBuf) -> Config {
    Config {
        public_url,
        secret_key: SECRET_KEY.parse().expect("SECRET_KEY is long enough"),
        mail_from: MAIL_FROM.parse().expect("MAIL_FROM is a mailbox"),
        trusted_proxy_count: 0,
        rate_limits: RateLimitConfig {
            hourly_writes_per_ip: RAISED_RATE_LIMIT,
            hourly_holds_per_ip: RAISED_RATE_LIMIT,
            daily_forms_per_ip: RAISED_RATE_LIMIT,
            daily_forms_per_email: RAISED_RATE_LIMIT,
        },
        media: MediaConfig::from_directory(media_directory),
    }
}
