use anyhow::Context;
use axum::{RequestPartsExt, extract::FromRequestParts, http::request::Parts};
use chrono::TimeDelta;
use serde::Serialize;
use sha2::{Digest, Sha256};
use sqlx::PgConnection;

use crate::{
    error::{ApiError, ApiResult},
    extract::ClientIp,
    input::{DeviceId, EmailAddress, IdempotencyKey},
    rate_limit::{self, RateLimit},
    state::AppState,
};

/// The sender and idempotency key of a booking or an application. The two forms share their rate limits.
#[derive(Clone, Copy)]
pub struct Submission {
    pub device_id: DeviceId,
    pub idempotency_key: IdempotencyKey,
    pub client_ip: ClientIp,
}

impl FromRequestParts<AppState> for Submission {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        Ok(Self {
            device_id: parts.extract().await?,
            idempotency_key: parts.extract().await?,
            client_ip: parts.extract_with_state(state).await?,
        })
    }
}

/// Distinguishes a retry from another request with the same idempotency key.
pub fn compute_request_hash(request: &impl Serialize) -> ApiResult<Vec<u8>> {
    Ok(Sha256::digest(serde_json::to_vec(request).context("cannot serialize request")?).to_vec())
}

pub async fn count_form_from_ip(state: &AppState, connection: &mut PgConnection, client_ip: ClientIp) -> ApiResult<()> {
    let limit = RateLimit {
        name: "forms per IP address",
        subject: rate_limit::get_ip_subject(client_ip),
        max_request_count: state.config.rate_limits.daily_forms_per_ip,
        window: TimeDelta::days(1),
    };
    rate_limit::count_request(state, connection, limit).await
}

pub async fn count_form_for_email(
    state: &AppState,
    connection: &mut PgConnection,
    email: &EmailAddress,
) -> ApiResult<()> {
    let limit = RateLimit {
        name: "forms per e-mail address",
        subject: email.to_normalized(),
        max_request_count: state.config.rate_limits.daily_forms_per_email,
        window: TimeDelta::days(1),
    };
    rate_limit::count_request(state, connection, limit).await
}
