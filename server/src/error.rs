use axum::{
    Json,
    http::{StatusCode, header},
    response::{IntoResponse, Response},
};
use serde::Serialize;
use utoipa::ToSchema;

pub type ApiResult<T> = Result<T, ApiError>;

/// A stable identifier that clients branch on.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema, thiserror::Error)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    #[error("Some of the input is not valid.")]
    InvalidInput,
    #[error("This request was already sent with different details.")]
    IdempotencyKeyReused,
    #[error("This doesn’t exist, or was removed.")]
    NotFound,
    #[error("This address doesn’t accept that method.")]
    MethodNotAllowed,
    #[error("The request is too large.")]
    PayloadTooLarge,
    #[error("Too many requests. Try again later.")]
    RateLimited,
    #[error("That time is no longer available.")]
    SlotUnavailable,
    #[error("That time is no longer held for you.")]
    HoldExpired,
    #[error("This kind of session can’t be booked right now.")]
    OfferUnavailable,
    #[error("The free consultation was already used with this e-mail address.")]
    ConsultationAlreadyUsed,
    #[error("Pay for or cancel your unpaid session before booking another.")]
    UnpaidBookingExists,
    #[error("A session can be changed or cancelled until 24 hours before it starts.")]
    CancellationWindowClosed,
    #[error("This session isn’t confirmed.")]
    BookingNotConfirmed,
    #[error("You have an upcoming session. Your data can be erased once it’s over or cancelled.")]
    SessionOpen,
    #[error("A refund is on its way to you. Your data can be erased once it’s made.")]
    RefundOpen,
    #[error("This slot is booked. Cancel the booking first.")]
    SlotBooked,
    #[error("This time overlaps another slot.")]
    SlotOverlaps,
    #[error("This payment has changed since the page was loaded.")]
    PaymentStatusChanged,
    #[error("Someone else saved changes while you were editing.")]
    EditConflict,
    #[error("Someone else deleted this while you were editing. Save again to bring it back.")]
    DeletedWhileEditing,
    #[error("The server is unavailable. Try again in a moment.")]
    ServiceUnavailable,
    #[error("Something went wrong on the server. Try again in a moment.")]
    Internal,
}

/// Every failure of a request or transaction. `Display` gives text that a student or editor can be shown.
#[derive(Debug, thiserror::Error)]
pub enum ApiError {
    #[error(transparent)]
    Refused(#[from] ErrorCode),
    #[error("{message}")]
    InvalidInput { field: String, message: String },
    #[error("{}", ErrorCode::RateLimited)]
    RateLimited { retry_after_seconds: i32 },
    #[error("{}", ErrorCode::ServiceUnavailable)]
    DatabaseUnavailable(#[source] sqlx::Error),
    #[error("{}", ErrorCode::Internal)]
    Internal(#[from] anyhow::Error),
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(crate) struct ErrorBody {
    code: ErrorCode,
    message: String,
    /// With `invalid_input`: the body field, parameter or header at fault.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    field: Option<String>,
    /// With `rate_limited`: the time until the limit resets.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    retry_after_seconds: Option<i32>,
}

impl ApiError {
    pub fn invalid_input(field: impl Into<String>, message: impl ToString) -> Self {
        Self::InvalidInput { field: field.into(), message: message.to_string() }
    }

    pub fn code(&self) -> ErrorCode {
        match self {
            Self::Refused(code) => *code,
            Self::InvalidInput { .. } => ErrorCode::InvalidInput,
            Self::RateLimited { .. } => ErrorCode::RateLimited,
            Self::DatabaseUnavailable(_) => ErrorCode::ServiceUnavailable,
            Self::Internal(_) => ErrorCode::Internal,
        }
    }

    pub fn status(&self) -> StatusCode {
        match self.code() {
            ErrorCode::InvalidInput | ErrorCode::IdempotencyKeyReused => StatusCode::UNPROCESSABLE_ENTITY,
            ErrorCode::NotFound => StatusCode::NOT_FOUND,
            ErrorCode::MethodNotAllowed => StatusCode::METHOD_NOT_ALLOWED,
            ErrorCode::PayloadTooLarge => StatusCode::PAYLOAD_TOO_LARGE,
            ErrorCode::RateLimited => StatusCode::TOO_MANY_REQUESTS,
            ErrorCode::ServiceUnavailable => StatusCode::SERVICE_UNAVAILABLE,
            ErrorCode::Internal => StatusCode::INTERNAL_SERVER_ERROR,
            _ => StatusCode::CONFLICT,
        }
    }

    /// Logs the cause of a 5xx, which the response does not reveal.
    pub fn log_cause(&self) {
        match self {
            Self::DatabaseUnavailable(error) => tracing::error!("database is unavailable: {error}"),
            Self::Internal(error) => tracing::error!("{error:#}"),
            _ => {}
        }
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        match error.as_database_error().and_then(|error| error.constraint()) {
            Some("bookings_one_active_per_slot") => ErrorCode::SlotUnavailable.into(),
            Some("bookings_one_consult_per_email") => ErrorCode::ConsultationAlreadyUsed.into(),
            Some("bookings_one_unpaid_per_device" | "bookings_one_unpaid_per_email") => {
                ErrorCode::UnpaidBookingExists.into()
            }
            _ if is_connection_error(&error) => Self::DatabaseUnavailable(error),
            _ => Self::Internal(error.into()),
        }
    }
}

impl From<askama::Error> for ApiError {
    fn from(error: askama::Error) -> Self {
        Self::Internal(error.into())
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        self.log_cause();
        let status = self.status();
        let mut body =
            ErrorBody { code: self.code(), message: self.to_string(), field: None, retry_after_seconds: None };
        match self {
            Self::InvalidInput { field, .. } => body.field = Some(field),
            Self::RateLimited { retry_after_seconds } => body.retry_after_seconds = Some(retry_after_seconds),
            _ => {}
        }
        let retry_after = body.retry_after_seconds.map(|seconds| [(header::RETRY_AFTER, seconds)]);
        (status, retry_after, Json(body)).into_response()
    }
}

fn is_connection_error(error: &sqlx::Error) -> bool {
    match error {
        sqlx::Error::Io(_) | sqlx::Error::PoolTimedOut => true,
        // SQLSTATE 57P01 to 57P05: PostgreSQL is stopping or starting, or has ended the session.
        sqlx::Error::Database(error) => error.code().is_some_and(|code| code.starts_with("57P")),
        _ => false,
    }
}
