//! The private page that e-mail links to. It needs no device id, so it works after a reinstall.

use askama::Template;
use axum::{
    Router,
    extract::{Path, State, rejection::PathRejection},
    http::{HeaderName, header},
    middleware,
    response::{Html, IntoResponse, Redirect, Response},
    routing::{get, post},
};
use chrono::{DateTime, Utc};
use url::Url;
use uuid::Uuid;

use super::{Booking, BookingStatus, Student, queries::get_booking_by_token, student::cancel_as_student};
use crate::{
    config::Config,
    error::{ApiError, ErrorCode},
    mail::{InviteMethod, create_invite},
    offers::get_settings,
    payments::PaymentMethod,
    rate_limit,
    state::AppState,
};

/// The URL is a credential, so it must not reach the site of a followed link.
const PAGE_HEADERS: [(HeaderName, &str); 2] = [
    (header::REFERRER_POLICY, "no-referrer"),
    (header::CONTENT_SECURITY_POLICY, "default-src 'self'; script-src 'none'; frame-ancestors 'none'"),
];

/// A link that a mail client truncated is rejected by `Path`, and should look like any unknown link.
type TokenPath = Result<Path<Uuid>, PathRejection>;

#[derive(Template)]
#[template(path = "booking/page.html")]
struct BookingPage {
    booking: Booking,
    access_token: Uuid,
    payment_instructions: String,
    contact_email: String,
    now: DateTime<Utc>,
}

#[derive(Template)]
#[template(path = "booking/error.html")]
struct ErrorPage {
    error: ApiError,
}

impl<E: Into<ApiError>> From<E> for ErrorPage {
    fn from(error: E) -> Self {
        Self { error: error.into() }
    }
}

impl IntoResponse for ErrorPage {
    fn into_response(self) -> Response {
        self.error.log_cause();
        (self.error.status(), self.render().map(Html).map_err(ApiError::from)).into_response()
    }
}

pub fn create_page_router(state: &AppState) -> Router<AppState> {
    Router::new()
        .route("/booking/{token}", get(show_booking))
        .route("/booking/{token}/invite.ics", get(download_invite))
        // Mail scanners follow links, so only a POST cancels.
        .route("/booking/{token}/cancel", post(cancel_booking))
        .route_layer(middleware::from_fn_with_state(state.clone(), rate_limit::limit_writes::<ErrorPage>))
        .route_layer(middleware::map_response(async |response: Response| (PAGE_HEADERS, response)))
}

pub fn get_page_url(config: &Config, student: &Student) -> Url {
    config.get_public_url(&format!("/booking/{}", student.access_token))
}

async fn show_booking(State(state): State<AppState>, path: TokenPath) -> Result<Html<String>, ErrorPage> {
    let access_token = get_access_token(path)?;
    let page = BookingPage {
        booking: get_booking_by_token(&state, access_token).await?,
        access_token,
        payment_instructions: get_settings(&state.pool).await?.payment_instructions,
        contact_email: state.config.mail_from.email.to_string(),
        now: state.clock.now(),
    };
    Ok(Html(page.render()?))
}

async fn download_invite(State(state): State<AppState>, path: TokenPath) -> Result<impl IntoResponse, ErrorPage> {
    let booking = get_booking_by_token(&state, get_access_token(path)?).await?;
    if booking.status != BookingStatus::Confirmed {
        return Err(ErrorCode::BookingNotConfirmed.into());
    }
    let invite = create_invite(&state, &booking, InviteMethod::Publish, None);
    Ok(([(header::CONTENT_TYPE, invite.content_type)], invite.text))
}

async fn cancel_booking(State(state): State<AppState>, path: TokenPath) -> Result<Redirect, ErrorPage> {
    let access_token = get_access_token(path)?;
    let booking = get_booking_by_token(&state, access_token).await?;
    cancel_as_student(&state, booking.id).await?;
    Ok(Redirect::to(&format!("/booking/{access_token}")))
}

fn get_access_token(path: TokenPath) -> Result<Uuid, ErrorCode> {
    path.map(|Path(access_token)| access_token).map_err(|_| ErrorCode::NotFound)
}
