//! The week view and the forms that open and remove slots. Dates and times are in the artist's time zone.

mod days_off;
mod new_slots;
mod slot_removal;
mod time_input;
mod week;

use axum::Router;
use jiff::civil::{Date, Time};

use crate::{
    error::{ApiResult, ErrorCode},
    input::{InvalidValue, TimeZone},
    slots::{CalendarSlot, list_calendar_slots},
    state::AppState,
};

pub fn create_router() -> Router<AppState> {
    Router::new()
        .merge(week::create_router())
        .merge(new_slots::create_router())
        .merge(slot_removal::create_router())
        .merge(days_off::create_router())
}

fn get_week_url(date: Date) -> String {
    format!("/admin/calendar?date={date}")
}

/// Parses the value of a date input. The range of years keeps date arithmetic from overflowing.
fn parse_date(text: &str) -> Result<Date, InvalidValue> {
    let date: Date = text.parse().map_err(|_| InvalidValue::new("Choose a date."))?;
    if !(2000..3000).contains(&date.year()) {
        return Err(InvalidValue::new("Check the year."));
    }
    Ok(date)
}

/// `last_date` is inclusive.
async fn list_slots_between(
    state: &AppState,
    time_zone: &TimeZone,
    first_date: Date,
    last_date: Date,
) -> ApiResult<Vec<CalendarSlot>> {
    let start = time_zone.to_utc(first_date.to_datetime(Time::MIN)).ok_or(ErrorCode::InvalidInput)?;
    let end = time_zone.to_utc(last_date.to_datetime(Time::MAX)).ok_or(ErrorCode::InvalidInput)?;
    Ok(list_calendar_slots(state, start..end).await?)
}
