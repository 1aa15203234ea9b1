use askama::Template;
use axum::{
    Router,
    extract::State,
    response::Response,
    routing::{get, post},
};
use uuid::Uuid;

use super::page::{ConfirmationPage, Flash, Form, ListQuery, Listing, Shell, render_page};
use crate::{
    bookings::{self, Booking, BookingFilter, BookingSearch, BookingStatus, get_booking},
    error::{ApiResult, ErrorCode},
    extract::ApiPath,
    payments::{self, PaymentStatus},
    state::AppState,
};

#[derive(Template)]
#[template(path = "admin/bookings/list.html")]
struct BookingListPage {
    shell: Shell,
    listing: Listing<Booking>,
}

#[derive(Template)]
#[template(path = "admin/bookings/detail.html")]
struct BookingPage {
    shell: Shell,
    booking: Booking,
    form: Form,
}

impl Booking {
    pub(super) fn get_student_name(&self) -> &str {
        self.student.as_ref().map_or("Former student", |student| &student.name)
    }
}

pub fn create_router() -> Router<AppState> {
    Router::new()
        .route("/bookings", get(list_bookings))
        .route("/bookings/{id}", get(show_booking).post(submit_meeting_url))
        .route("/bookings/{id}/mark-paid", post(mark_paid))
        .route("/bookings/{id}/mark-declined", get(confirm_decline).post(mark_declined))
        .route("/bookings/{id}/mark-refunded", post(mark_refunded))
        .route("/bookings/{id}/cancel", get(confirm_cancellation).post(cancel_booking))
}

async fn list_bookings(State(state): State<AppState>, query: ListQuery, shell: Shell) -> ApiResult<Response> {
    let filter = match query.filter.as_str() {
        "unpaid" => BookingFilter::AwaitingPayment,
        "refund-due" => BookingFilter::RefundDue,
        "all" => BookingFilter::All,
        _ => BookingFilter::Upcoming,
    };
    let search = BookingSearch { filter, text: &query.search, limit: query.get_limit(), offset: query.get_offset() };
    let bookings = bookings::search_bookings(&state, search).await?;
    render_page(&BookingListPage { shell, listing: query.into_listing(bookings) })
}

async fn show_booking(State(state): State<AppState>, ApiPath(id): ApiPath<Uuid>, shell: Shell) -> ApiResult<Response> {
    let booking = get_booking(&state, id).await?;
    render_page(&BookingPage { shell, form: create_meeting_url_form(&booking), booking })
}

async fn submit_meeting_url(
    State(state): State<AppState>,
    ApiPath(id): ApiPath<Uuid>,
    shell: Shell,
    flash: Flash,
    mut form: Form,
) -> ApiResult<Response> {
    let Err(error) = save_meeting_url(&state, id, &mut form).await else {
        return flash.redirect_with_success(&get_booking_url(id), "Meeting link saved.").await;
    };
    let booking = get_booking(&state, id).await?;
    if error.code() == ErrorCode::EditConflict {
        form.record_conflict(create_meeting_url_form(&booking));
    }
    form.render_error(error, |form| BookingPage { shell, booking, form })
}

async fn save_meeting_url(state: &AppState, id: Uuid, form: &mut Form) -> ApiResult<()> {
    bookings::set_meeting_url(state, id, &form.parse_revision::<String>()?, &form.parse("meeting_url")?).await
}

async fn mark_paid(State(state): State<AppState>, ApiPath(id): ApiPath<Uuid>, flash: Flash) -> ApiResult<Response> {
    payments::mark_paid(&state, id).await?;
    let url = get_booking_url(id);
    if get_booking(&state, id).await?.status == BookingStatus::Cancelled {
        let message = "Marked as paid, but this booking was already cancelled or overdue. Refund the money.";
        return flash.redirect_with_warning(&url, message).await;
    }
    flash.redirect_with_success(&url, "Marked as paid. The student now gets the meeting link.").await
}

async fn confirm_decline(
    State(state): State<AppState>,
    ApiPath(id): ApiPath<Uuid>,
    shell: Shell,
) -> ApiResult<Response> {
    let booking = get_booking(&state, id).await?;
    render_page(&ConfirmationPage {
        shell,
        question: format!("Decline the payment from {}?", booking.get_student_name()),
        consequence: "The booking is cancelled, the student gets an e-mail, and the time opens again.".to_owned(),
        confirm_url: format!("{}/mark-declined", get_booking_url(id)),
        confirm_label: "Mark declined",
        back_url: get_booking_url(id),
    })
}

async fn mark_declined(State(state): State<AppState>, ApiPath(id): ApiPath<Uuid>, flash: Flash) -> ApiResult<Response> {
    payments::mark_declined(&state, id).await?;
    flash.redirect_with_success(&get_booking_url(id), "Marked as declined. The time is open again.").await
}

async fn mark_refunded(State(state): State<AppState>, ApiPath(id): ApiPath<Uuid>, flash: Flash) -> ApiResult<Response> {
    payments::mark_refunded(&state, id).await?;
    flash.redirect_with_success(&get_booking_url(id), "Marked as refunded. The student gets an e-mail.").await
}

async fn confirm_cancellation(
    State(state): State<AppState>,
    ApiPath(id): ApiPath<Uuid>,
    shell: Shell,
) -> ApiResult<Response> {
    let booking = get_booking(&state, id).await?;
    let start = shell.time_zone.format_date_time(booking.starts_at);
    let mut consequence = format!("The student gets an e-mail that {start} is off.");
    if let Some(payment) = booking.payment.as_ref().filter(|payment| payment.status == PaymentStatus::Succeeded) {
        consequence += &format!(" A refund of {} becomes due.", payment.price());
    }
    render_page(&ConfirmationPage {
        shell,
        question: format!("Cancel the session with {}?", booking.get_student_name()),
        consequence,
        confirm_url: format!("{}/cancel", get_booking_url(id)),
        confirm_label: "Cancel session",
        back_url: get_booking_url(id),
    })
}

async fn cancel_booking(
    State(state): State<AppState>,
    ApiPath(id): ApiPath<Uuid>,
    flash: Flash,
) -> ApiResult<Response> {
    bookings::cancel_as_editor(&state, id).await?;
    let message = "Session cancelled. If you can’t make that time, remove it from the calendar too.";
    flash.redirect_with_success(&get_booking_url(id), message).await
}

/// The link itself is the revision, so a payment or a checklist tick is not a conflict.
fn create_meeting_url_form(booking: &Booking) -> Form {
    Form::from_values(["revision", "meeting_url"].map(|name| (name, booking.meeting_url.as_str())))
}

fn get_booking_url(id: Uuid) -> String {
    format!("/admin/bookings/{id}")
}
