use std::fmt;

use axum::{
    extract::{FromRequestParts, OptionalFromRequestParts},
    http::request::Parts,
};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};

pub const DEVICE_ID_HEADER: &str = "X-Device-Id";
const IDEMPOTENCY_KEY_HEADER: &str = "Idempotency-Key";

/// The random id of one installation of the app. It is a credential, so `Debug` hides it.
#[derive(Clone, Copy, PartialEq, Eq, Serialize, Deserialize)]
pub struct DeviceId(pub Uuid);

/// Identifies one submission of a form across retries.
#[derive(Clone, Copy)]
pub struct IdempotencyKey(pub Uuid);

impl fmt::Debug for DeviceId {
    fn fmt(&self, formatter: &mut fmt::Formatter) -> fmt::Result {
        formatter.debug_tuple("DeviceId").finish_non_exhaustive()
    }
}

impl<S: Sync> FromRequestParts<S> for DeviceId {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, _: &S) -> ApiResult<Self> {
        parse_uuid_header(parts, DEVICE_ID_HEADER).map(Self)
    }
}

impl<S: Sync> OptionalFromRequestParts<S> for DeviceId {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, _: &S) -> ApiResult<Option<Self>> {
        let is_present = parts.headers.contains_key(DEVICE_ID_HEADER);
        is_present.then(|| parse_uuid_header(parts, DEVICE_ID_HEADER).map(Self)).transpose()
    }
}

impl<S: Sync> FromRequestParts<S> for IdempotencyKey {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, _: &S) -> ApiResult<Self> {
        parse_uuid_header(parts, IDEMPOTENCY_KEY_HEADER).map(Self)
    }
}

fn parse_uuid_header(parts: &Parts, name: &str) -> ApiResult<Uuid> {
    let uuid = parts.headers.get(name).and_then(|value| Uuid::try_parse_ascii(value.as_bytes()).ok());
    uuid.filter(|uuid| !uuid.is_nil())
        .ok_or_else(|| ApiError::invalid_input(name, format!("The {name} header must be a random UUID.")))
}
