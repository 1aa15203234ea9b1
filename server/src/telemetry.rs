use std::{io::IsTerminal, time::Instant};

use axum::{
    extract::{MatchedPath, Request},
    middleware::Next,
    response::Response,
};
use tracing_subscriber::EnvFilter;

const DEFAULT_LOG_FILTER: &str = "info,sqlx::postgres::notice=warn";

pub fn init_logging() {
    let filter = EnvFilter::try_from_default_env().unwrap_or_else(|_| EnvFilter::new(DEFAULT_LOG_FILTER));
    tracing_subscriber::fmt().with_env_filter(filter).with_ansi(std::io::stdout().is_terminal()).init();
}

/// Middleware that logs each response with its route's pattern, because the URI can hold a booking's private token.
///
/// It opens no span: SQLx would enter and exit that span several times for every row that it fetches.
pub(crate) async fn log_request(request: Request, next: Next) -> Response {
    let started_at = Instant::now();
    let method = request.method().clone();
    let matched_path = request.extensions().get::<MatchedPath>().cloned();
    let response = next.run(request).await;
    let route = matched_path.as_ref().map(MatchedPath::as_str);
    tracing::info!(%method, route, status = response.status().as_u16(), latency = ?started_at.elapsed(), "request");
    response
}
