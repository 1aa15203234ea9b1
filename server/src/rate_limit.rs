//! Fixed-window rate limits. The counters are in PostgreSQL, so they hold across processes and restarts.

use std::net::{IpAddr, Ipv6Addr};

use axum::{
    extract::{Request, State},
    middleware::Next,
    response::Response,
};
use chrono::TimeDelta;
use sqlx::PgExecutor;

use crate::{
    error::{ApiError, ApiResult},
    extract::ClientIp,
    state::AppState,
};

/// One IPv6 subscriber controls a whole /64 network.
const IPV6_NETWORK_MASK: u128 = u128::MAX << 64;

pub struct RateLimit {
    pub name: &'static str,
    /// Whose requests are counted, such as an e-mail address.
    pub subject: String,
    pub max_request_count: i32,
    pub window: TimeDelta,
}

/// The subject under which a client's requests are counted.
pub fn get_ip_subject(ClientIp(ip): ClientIp) -> String {
    match ip {
        IpAddr::V4(ip) => ip.to_string(),
        IpAddr::V6(ip) => Ipv6Addr::from_bits(ip.to_bits() & IPV6_NETWORK_MASK).to_string(),
    }
}

/// Counts one request, and fails if it exceeds `limit`. In a transaction that rolls back, it does not count.
pub async fn count_request(state: &AppState, executor: impl PgExecutor<'_>, limit: RateLimit) -> ApiResult<()> {
    let now = state.clock.now();
    let counter = sqlx::query!(
        r#"INSERT INTO rate_limit_counters AS counter (key, request_count, window_ends_at) VALUES ($1, 1, $3)
        ON CONFLICT (key) DO UPDATE SET
            request_count = CASE WHEN counter.window_ends_at > $2 THEN counter.request_count + 1 ELSE 1 END,
            window_ends_at = CASE WHEN counter.window_ends_at > $2 THEN counter.window_ends_at ELSE $3 END
        RETURNING request_count, ceil(extract(epoch FROM window_ends_at - $2))::integer AS "remaining_seconds!""#,
        state.config.secret_key.compute_hash(limit.name, &limit.subject),
        now,
        now + limit.window,
    )
    .fetch_one(executor)
    .await?;

    if counter.request_count > limit.max_request_count {
        return Err(ApiError::RateLimited { retry_after_seconds: counter.remaining_seconds });
    }
    Ok(())
}

/// Middleware that counts every write against `hourly_writes_per_ip`. `E` renders the refusal, as JSON or as a page.
pub(crate) async fn limit_writes<E: From<ApiError>>(
    State(state): State<AppState>,
    client_ip: ClientIp,
    request: Request,
    next: Next,
) -> Result<Response, E> {
    if !request.method().is_safe() {
        let limit = RateLimit {
            name: "writes per IP address",
            subject: get_ip_subject(client_ip),
            max_request_count: state.config.rate_limits.hourly_writes_per_ip,
            window: TimeDelta::hours(1),
        };
        count_request(&state, &state.pool, limit).await?;
    }
    Ok(next.run(request).await)
}

pub(crate) async fn delete_expired_counters(state: &AppState) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM rate_limit_counters WHERE window_ends_at <= $1", state.clock.now())
        .execute(&state.pool)
        .await?;
    Ok(())
}
