//! Extractors whose rejection is an [`ApiError`] that names the field at fault.

use std::{
    error::Error,
    net::{IpAddr, SocketAddr},
};

use anyhow::Context;
use axum::{
    extract::{
        ConnectInfo, FromRequest, FromRequestParts,
        path::ErrorKind,
        rejection::{JsonRejection, PathRejection, QueryRejection},
    },
    http::{HeaderMap, StatusCode, request::Parts},
};

use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    state::AppState,
};

#[derive(FromRequest)]
#[from_request(via(axum::Json), rejection(ApiError))]
pub struct ApiJson<T>(pub T);

#[derive(FromRequestParts)]
#[from_request(via(axum::extract::Query), rejection(ApiError))]
pub struct ApiQuery<T>(pub T);

#[derive(FromRequestParts)]
#[from_request(via(axum::extract::Path), rejection(ApiError))]
pub struct ApiPath<T>(pub T);

impl From<JsonRejection> for ApiError {
    fn from(rejection: JsonRejection) -> Self {
        if rejection.status() == StatusCode::PAYLOAD_TOO_LARGE {
            return ErrorCode::PayloadTooLarge.into();
        }
        find_field_error::<serde_json::Error>(&rejection)
            .unwrap_or_else(|| Self::invalid_input("body", rejection.body_text()))
    }
}

impl From<QueryRejection> for ApiError {
    fn from(rejection: QueryRejection) -> Self {
        find_field_error::<serde::de::value::Error>(&rejection)
            .unwrap_or_else(|| Self::invalid_input("query", rejection.body_text()))
    }
}

impl From<PathRejection> for ApiError {
    fn from(rejection: PathRejection) -> Self {
        if let PathRejection::FailedToDeserializePathParams(error) = &rejection
            && let ErrorKind::DeserializeError { key, .. } | ErrorKind::ParseErrorAtKey { key, .. } = error.kind()
        {
            return Self::invalid_input(key, rejection.body_text());
        }
        Self::invalid_input("path", rejection.body_text())
    }
}

fn find_field_error<E: Error + 'static>(rejection: &(dyn Error + 'static)) -> Option<ApiError> {
    let error =
        anyhow::Chain::new(rejection).find_map(|cause| cause.downcast_ref::<serde_path_to_error::Error<E>>())?;
    let description = error.inner().to_string();
    // serde_json appends the position in the body, which means nothing to a user.
    let message = description.rsplit_once(" at line ").map_or(description.as_str(), |(message, _)| message);

    // serde reports a missing field at its parent's path and names it only in the message.
    if let Some(field) = message.strip_prefix("missing field ") {
        return Some(ApiError::invalid_input(field.trim_matches('`'), "This is required."));
    }
    let is_in_field = matches!(error.path().iter().next(), Some(serde_path_to_error::Segment::Map { .. }));
    is_in_field.then(|| ApiError::invalid_input(error.path().to_string(), message))
}

/// The peer's address or, behind `TRUSTED_PROXY_COUNT` proxies, the address that the outermost one saw.
#[derive(Clone, Copy)]
pub struct ClientIp(pub IpAddr);

impl FromRequestParts<AppState> for ClientIp {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let peer = parts.extensions.get::<ConnectInfo<SocketAddr>>().context("request has no ConnectInfo")?;
        let ip = find_forwarded_ip(&parts.headers, state.config.trusted_proxy_count).unwrap_or(peer.ip());
        Ok(Self(ip.to_canonical()))
    }
}

/// Counts from the right, because the client controls every entry before those that the proxies appended.
fn find_forwarded_ip(headers: &HeaderMap, trusted_proxy_count: usize) -> Option<IpAddr> {
    let values = headers.get_all("x-forwarded-for").iter();
    let mut entries = values.flat_map(|value| value.as_bytes().split(|byte| *byte == b','));
    let entry = entries.nth_back(trusted_proxy_count.checked_sub(1)?)?;
    str::from_utf8(entry).ok()?.trim().parse().ok()
}
