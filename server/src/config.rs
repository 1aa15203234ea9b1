use std::str::FromStr;

use anyhow::ensure;
use clap::{Args, value_parser};
use hmac::{Hmac, KeyInit, Mac};
use lettre::message::Mailbox;
use sha2::Sha256;
use url::Url;

use crate::media::MediaConfig;

const MIN_SECRET_KEY_LENGTH: usize = 32;

/// Each field is read from the environment variable of the same name in upper case.
#[derive(Args, Clone)]
pub struct Config {
    /// Origin at which browsers reach this server, such as https://api.example.com
    #[arg(long, env, value_parser = parse_origin)]
    pub public_url: Url,
    /// Key of the hashes stored in place of e-mail and IP addresses; at least 32 characters
    #[arg(long, env, hide_env_values = true)]
    pub secret_key: SecretKey,
    /// Sender of all e-mail, such as "Slowlight <hello@example.com>"
    #[arg(long, env)]
    pub mail_from: Mailbox,
    /// Number of reverse proxies in front of the server that append to X-Forwarded-For
    #[arg(long, env, default_value_t = 0)]
    pub trusted_proxy_count: usize,
    #[command(flatten)]
    pub rate_limits: RateLimitConfig,
    #[command(flatten)]
    pub media: MediaConfig,
}

impl Config {
    pub fn get_public_url(&self, path: &str) -> Url {
        let mut url = self.public_url.clone();
        url.set_path(path);
        url
    }
}

#[derive(Args, Clone)]
pub struct RateLimitConfig {
    /// Writes of any kind outside the back office, per IP address in an hour
    #[arg(long, env, default_value_t = Self::DEFAULT.hourly_writes_per_ip)]
    #[arg(value_parser = value_parser!(i32).range(1..))]
    pub hourly_writes_per_ip: i32,
    /// Holds per IP address in an hour
    #[arg(long, env, default_value_t = Self::DEFAULT.hourly_holds_per_ip, value_parser = value_parser!(i32).range(1..))]
    pub hourly_holds_per_ip: i32,
    /// Bookings and applications per IP address in a day
    #[arg(long, env, default_value_t = Self::DEFAULT.daily_forms_per_ip, value_parser = value_parser!(i32).range(1..))]
    pub daily_forms_per_ip: i32,
    /// Bookings and applications per e-mail address in a day
    #[arg(long, env, default_value_t = Self::DEFAULT.daily_forms_per_email)]
    #[arg(value_parser = value_parser!(i32).range(1..))]
    pub daily_forms_per_email: i32,
}

impl RateLimitConfig {
    pub const DEFAULT: Self =
        Self { hourly_writes_per_ip: 600, hourly_holds_per_ip: 30, daily_forms_per_ip: 10, daily_forms_per_email: 5 };
}

#[derive(Clone)]
pub struct SecretKey(Hmac<Sha256>);

impl SecretKey {
    /// HMAC-SHA256 of `value`. `purpose` keeps hashes of one value in different tables unlinkable.
    pub fn compute_hash(&self, purpose: &str, value: &str) -> Vec<u8> {
        self.0.clone().chain_update(purpose).chain_update([0]).chain_update(value).finalize().into_bytes().to_vec()
    }
}

impl FromStr for SecretKey {
    type Err = anyhow::Error;

    fn from_str(value: &str) -> anyhow::Result<Self> {
        ensure!(value.len() >= MIN_SECRET_KEY_LENGTH, "must have at least {MIN_SECRET_KEY_LENGTH} characters");
        Ok(Self(Hmac::new_from_slice(value.as_bytes())?))
    }
}

fn parse_origin(value: &str) -> anyhow::Result<Url> {
    let url = Url::parse(value)?;
    ensure!(matches!(url.scheme(), "http" | "https"), "scheme must be http or https");
    ensure!(url.as_str() == format!("{}/", url.origin().ascii_serialization()), "must have no path, query or user");
    Ok(url)
}
