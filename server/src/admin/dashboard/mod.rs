//! The first page: the setup guide, the next sessions and everything that waits for the editor.

mod failed_emails;
mod setup;

use askama::Template;
use axum::{Router, extract::State, response::Response, routing::get};
use chrono::TimeDelta;
use setup::SetupGuide;

use super::page::{Shell, render_page};
use crate::{
    bookings::{Booking, BookingFilter, BookingSearch, search_bookings},
    error::ApiResult,
    mail::{FailedEmail, list_failed_emails},
    mentorship::{Application, ApplicationStatus, list_applications},
    slots::list_calendar_slots,
    state::AppState,
};

const MAX_SECTION_ROW_COUNT: i64 = 5;

#[derive(Template)]
#[template(path = "admin/dashboard/index.html")]
struct DashboardPage {
    shell: Shell,
    setup: SetupGuide,
    /// In the next seven days, as is `open_slot_count`.
    booked_slot_count: usize,
    open_slot_count: usize,
    upcoming_bookings: Vec<Booking>,
    unpaid_bookings: Vec<Booking>,
    refundable_bookings: Vec<Booking>,
    new_applications: Vec<Application>,
    failed_emails: Vec<FailedEmail>,
}

impl DashboardPage {
    fn get_payments_url(&self) -> &'static str {
        let has_only_refunds = self.unpaid_bookings.is_empty() && !self.refundable_bookings.is_empty();
        if has_only_refunds { "/admin/bookings?filter=refund-due" } else { "/admin/bookings?filter=unpaid" }
    }
}

pub fn create_router() -> Router<AppState> {
    Router::new().route("/", get(show_dashboard)).merge(failed_emails::create_router())
}

async fn show_dashboard(State(state): State<AppState>, shell: Shell) -> ApiResult<Response> {
    let limit = MAX_SECTION_ROW_COUNT;
    let list_bookings = |filter| search_bookings(&state, BookingSearch { filter, text: "", limit, offset: 0 });
    let slots = list_calendar_slots(&state, shell.now..shell.now + TimeDelta::weeks(1)).await?;
    let (booked_slots, unbooked_slots): (Vec<_>, Vec<_>) = slots.iter().partition(|slot| slot.booking_id.is_some());

    render_page(&DashboardPage {
        setup: setup::load_setup_guide(&state).await?,
        booked_slot_count: booked_slots.len(),
        open_slot_count: unbooked_slots.iter().filter(|slot| !slot.is_closed).count(),
        upcoming_bookings: list_bookings(BookingFilter::Upcoming).await?,
        unpaid_bookings: list_bookings(BookingFilter::AwaitingPayment).await?,
        refundable_bookings: list_bookings(BookingFilter::RefundDue).await?,
        new_applications: list_applications(&state, Some(ApplicationStatus::Submitted), limit, 0).await?,
        failed_emails: list_failed_emails(&state).await?,
        shell,
    })
}
