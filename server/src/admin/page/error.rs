use askama::Template;
use axum::{
    body::to_bytes,
    extract::Request,
    http::{Method, StatusCode, header},
    middleware::Next,
    response::{IntoResponse, Response},
};
use serde::Deserialize;

use super::render_page;
use crate::error::ErrorCode;

const MAX_ERROR_BODY_BYTES: usize = 4096;

#[derive(Template)]
#[template(path = "admin/error.html")]
struct ErrorPage {
    status: StatusCode,
    heading: &'static str,
    message: String,
}

#[derive(Deserialize)]
struct ErrorBody {
    message: String,
}

/// Turns the error of a handler, extractor or layer into a page when a browser navigates. Scripts get it unchanged.
pub async fn render_error_page(request: Request, next: Next) -> Response {
    let is_html = |value: &header::HeaderValue| value.as_bytes().starts_with(b"text/html");
    let is_navigation = request.headers().get(header::ACCEPT).is_some_and(is_html);
    let is_get = request.method() == Method::GET;

    let response = next.run(request).await;
    let status = response.status();
    let is_error = status.is_client_error() || status.is_server_error();
    if !is_navigation || !is_error || response.headers().get(header::CONTENT_TYPE).is_some_and(is_html) {
        return response;
    }

    let (heading, message) = match status {
        StatusCode::UNAUTHORIZED => ("You’re signed out", "Nothing was changed. Sign in, then try again.".into()),
        StatusCode::FORBIDDEN => ("That was blocked", "It came from another website, so nothing was changed.".into()),
        _ if is_get && status.is_client_error() => {
            ("Page not found", "The link may be incomplete, or what it showed was deleted.".into())
        }
        _ => ("That didn’t work", read_message(response).await.unwrap_or_else(|| ErrorCode::Internal.to_string())),
    };
    (status, render_page(&ErrorPage { status, heading, message })).into_response()
}

async fn read_message(response: Response) -> Option<String> {
    let body = to_bytes(response.into_body(), MAX_ERROR_BODY_BYTES).await.ok()?;
    Some(serde_json::from_slice::<ErrorBody>(&body).ok()?.message)
}
