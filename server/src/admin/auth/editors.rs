use anyhow::Context;
use argon2::{
    Argon2,
    password_hash::{PasswordHasher, PasswordVerifier, phc::PasswordHash},
};
use chrono::TimeDelta;
use sqlx::PgPool;
use tokio::task::spawn_blocking;
use uuid::Uuid;

use crate::{
    error::ApiResult,
    extract::ClientIp,
    input::{EmailAddress, Line},
    rate_limit::{RateLimit, count_request, get_ip_subject},
    state::AppState,
};

const THROTTLE_WINDOW: TimeDelta = TimeDelta::minutes(15);
const MAX_FAILURES_PER_IP: i32 = 10;
/// More than one IP address can reach in a window, so that a single client cannot lock an editor out.
const MAX_FAILURES_PER_EMAIL: i32 = 30;

/// Trimmed, because a pasted password often has a trailing space.
pub type Password = Line<12, 200>;

#[derive(Clone)]
pub struct Editor {
    pub email: String,
    pub session_key: Uuid,
}

/// Returns `false`, and changes nothing, if an editor already has `email`.
pub async fn create_editor(pool: &PgPool, email: &EmailAddress, password: &Password) -> anyhow::Result<bool> {
    let password_hash = hash_password(password.to_string()).await?;
    let result = sqlx::query!(
        "INSERT INTO editors (email, password_hash) VALUES ($1, $2) ON CONFLICT DO NOTHING",
        email.to_normalized(),
        password_hash,
    )
    .execute(pool)
    .await?;
    Ok(result.rows_affected() > 0)
}

/// Ends all of the editor's sessions. Returns `None` if no editor has `email`.
pub async fn set_password(pool: &PgPool, email: &EmailAddress, password: &Password) -> anyhow::Result<Option<Editor>> {
    let password_hash = hash_password(password.to_string()).await?;
    let query = sqlx::query_as!(
        Editor,
        "UPDATE editors SET password_hash = $2, session_key = DEFAULT WHERE email = $1 RETURNING email, session_key",
        email.to_normalized(),
        password_hash,
    );
    Ok(query.fetch_optional(pool).await?)
}

/// Returns `false` if no editor has `email`.
pub(super) async fn delete_editor(pool: &PgPool, email: &EmailAddress) -> sqlx::Result<bool> {
    let result = sqlx::query!("DELETE FROM editors WHERE email = $1", email.to_normalized()).execute(pool).await?;
    Ok(result.rows_affected() > 0)
}

pub(super) async fn find_editor(pool: &PgPool, session_key: Uuid) -> sqlx::Result<Option<Editor>> {
    sqlx::query_as!(Editor, "SELECT email, session_key FROM editors WHERE session_key = $1", session_key)
        .fetch_optional(pool)
        .await
}

/// Returns `None` for an unknown `email` or a wrong `password`. Fails with `RateLimited` after repeated failures.
pub async fn authenticate_editor(
    state: &AppState,
    client_ip: ClientIp,
    email: &EmailAddress,
    password: &str,
) -> ApiResult<Option<Editor>> {
    // In a task of its own, an attempt is counted even if the client disconnects.
    let attempt = tokio::spawn(run_attempt(state.clone(), client_ip, email.to_normalized(), password.trim().into()));
    attempt.await.context("sign-in task panicked")?
}

async fn run_attempt(
    state: AppState,
    client_ip: ClientIp,
    email: String,
    password: String,
) -> ApiResult<Option<Editor>> {
    let mut transaction = state.pool.begin().await?;
    for (name, subject, max_request_count) in [
        ("sign-in failures per IP address", get_ip_subject(client_ip), MAX_FAILURES_PER_IP),
        ("sign-in failures per e-mail address", email.clone(), MAX_FAILURES_PER_EMAIL),
    ] {
        let limit = RateLimit { name, subject, max_request_count, window: THROTTLE_WINDOW };
        count_request(&state, &mut *transaction, limit).await?;
    }

    let account = sqlx::query!("SELECT password_hash, session_key FROM editors WHERE email = $1", email)
        .fetch_optional(&mut *transaction)
        .await?;
    if let Some(account) = account {
        if verify_password(password, account.password_hash).await? {
            // Only failures count toward the limits.
            transaction.rollback().await?;
            return Ok(Some(Editor { email, session_key: account.session_key }));
        }
    } else {
        // Hashing takes as long as verifying, so the response time does not reveal which addresses exist.
        hash_password(password).await?;
    }
    transaction.commit().await?;
    Ok(None)
}

async fn hash_password(password: String) -> anyhow::Result<String> {
    spawn_blocking(move || Ok(Argon2::default().hash_password(password.as_bytes())?.to_string())).await?
}

async fn verify_password(password: String, password_hash: String) -> anyhow::Result<bool> {
    let password_hash = PasswordHash::new(&password_hash)?;
    Ok(spawn_blocking(move || Argon2::default().verify_password(password.as_bytes(), &password_hash).is_ok()).await?)
}
