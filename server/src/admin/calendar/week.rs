use std::ops::Range;

use askama::Template;
use axum::{Router, extract::State, response::Response, routing::get};
use jiff::{
    ToSpan,
    civil::{Date, DateTime},
};
use serde::Deserialize;

use super::{list_slots_between, parse_date};
use crate::{
    admin::page::{Shell, render_page},
    bookings::{Booking, BookingStatus, get_bookings},
    error::{ApiResult, ErrorCode},
    extract::ApiQuery,
    offers::{UnavailableReason, get_settings},
    slots::{CalendarSlot, LEAD_TIME, SlotKind, list_days_off},
    state::AppState,
};

const MIN_VISIBLE_HOUR_COUNT: i8 = 7;
const DEFAULT_FIRST_HOUR: i8 = 10;

#[derive(Template)]
#[template(path = "admin/calendar/week.html")]
struct WeekPage {
    shell: Shell,
    /// Monday to Sunday.
    dates: [Date; 7],
    previous_week_date: Date,
    next_week_date: Date,
    entries: Vec<CalendarEntry>,
    days_off: Vec<Date>,
    unavailable_offers: Vec<(SlotKind, UnavailableReason)>,
}

struct CalendarEntry {
    local_start: DateTime,
    kind: SlotKind,
    /// A class of `calendar.css`.
    style_class: &'static str,
    label: String,
    url: String,
}

#[derive(Deserialize)]
struct WeekQuery {
    /// Any day of the week to show.
    date: Option<String>,
}

impl WeekPage {
    fn list_entries(&self, date: &Date, hour: &i8) -> Vec<&CalendarEntry> {
        let is_in_cell = |start: DateTime| start.date() == *date && start.hour() == *hour;
        self.entries.iter().filter(|entry| is_in_cell(entry.local_start)).collect()
    }

    fn get_visible_hours(&self) -> Range<i8> {
        let hours = self.entries.iter().map(|entry| entry.local_start.hour());
        let first_hour = hours.clone().min().unwrap_or(DEFAULT_FIRST_HOUR).min(24 - MIN_VISIBLE_HOUR_COUNT);
        first_hour..hours.map(|hour| hour + 1).fold(first_hour + MIN_VISIBLE_HOUR_COUNT, i8::max)
    }
}

pub fn create_router() -> Router<AppState> {
    Router::new().route("/calendar", get(show_week))
}

async fn show_week(
    State(state): State<AppState>,
    ApiQuery(query): ApiQuery<WeekQuery>,
    shell: Shell,
) -> ApiResult<Response> {
    let date = query.date.as_deref().map_or(Ok(shell.get_today()), parse_date).map_err(|_| ErrorCode::NotFound)?;
    let monday = date - date.weekday().to_monday_zero_offset().days();
    let dates = [0, 1, 2, 3, 4, 5, 6].map(|offset: i8| monday + offset.days());

    let slots = list_slots_between(&state, &shell.time_zone, monday, dates[6]).await?;
    let booking_ids: Vec<_> = slots.iter().filter_map(|slot| slot.booking_id).collect();
    let bookings = get_bookings(&state, &booking_ids).await?;
    let settings = get_settings(&state.pool).await?;
    let unavailable_offers = [SlotKind::Consult, SlotKind::Session]
        .into_iter()
        .filter_map(|kind| Some((kind, settings.get_terms(kind, state.gateway.method()).err()?)))
        .collect();

    render_page(&WeekPage {
        dates,
        previous_week_date: monday - 1.week(),
        next_week_date: monday + 1.week(),
        days_off: list_days_off(&state.pool).await?,
        entries: slots.iter().map(|slot| create_entry(slot, &bookings, &shell)).collect(),
        unavailable_offers,
        shell,
    })
}

fn create_entry(slot: &CalendarSlot, bookings: &[Booking], shell: &Shell) -> CalendarEntry {
    let booking = bookings.iter().find(|booking| Some(booking.id) == slot.booking_id);
    let (style_class, label) = match booking {
        Some(booking) if booking.status == BookingStatus::PendingPayment => {
            ("unpaid", format!("Unpaid: {}", booking.get_student_name()))
        }
        Some(booking) => ("booked", booking.get_student_name().to_owned()),
        None if slot.is_held => ("held", "Being booked".to_owned()),
        None if slot.is_closed => ("closed", "Closed".to_owned()),
        None => ("open", "Open".to_owned()),
    };
    let url = match booking {
        Some(booking) => format!("/admin/bookings/{}", booking.id),
        None => format!("/admin/calendar/slots/{}/remove", slot.id),
    };
    let local_start = shell.time_zone.to_local(slot.starts_at).datetime();
    CalendarEntry { local_start, kind: slot.kind, style_class, label, url }
}
