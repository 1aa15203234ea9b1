use askama::Template;
use axum::{Router, extract::State, response::Response, routing::get};
use jiff::{
    ToSpan,
    civil::{Date, DateTime, Weekday},
};
use serde::Deserialize;

use super::{
    get_week_url, parse_date,
    time_input::{parse_start_times, parse_time},
};
use crate::{
    admin::{
        page::{Flash, Form, Shell, format_count, render_page},
        values::parse_choice,
    },
    error::{ApiError, ApiResult},
    extract::ApiQuery,
    input::InvalidValue,
    slots::{self, CreatedSlots, LEAD_TIME, SlotKind, WeeklySlots},
    state::AppState,
};

const KIND_OPTIONS: [(&str, &str); 2] = [("session", "Session · 60 min"), ("consult", "Consultation · 15 min")];
const WEEKDAY_OPTIONS: [(&str, &str); 7] =
    [("1", "Mon"), ("2", "Tue"), ("3", "Wed"), ("4", "Thu"), ("5", "Fri"), ("6", "Sat"), ("7", "Sun")];
const SKIP_REASONS: &str = "in the past, on a day off, over two years away or overlapping another time";

#[derive(Template)]
#[template(path = "admin/calendar/weekly_slots.html")]
struct WeeklySlotsPage {
    shell: Shell,
    form: Form,
}

#[derive(Template)]
#[template(path = "admin/calendar/single_slot.html")]
struct SingleSlotPage {
    shell: Shell,
    form: Form,
}

#[derive(Deserialize)]
struct SingleSlotQuery {
    #[serde(default)]
    date: String,
}

pub fn create_router() -> Router<AppState> {
    Router::new()
        .route("/calendar/weekly", get(show_weekly_form).post(submit_weekly_form))
        .route("/calendar/slots/new", get(show_single_form).post(submit_single_form))
}

async fn show_weekly_form(shell: Shell) -> ApiResult<Response> {
    let tomorrow = (shell.get_today() + 1.day()).to_string();
    let form = Form::from_values([("kind", "session"), ("first_date", &tomorrow), ("week_count", "8")]);
    render_page(&WeeklySlotsPage { shell, form })
}

async fn submit_weekly_form(
    State(state): State<AppState>,
    shell: Shell,
    flash: Flash,
    mut form: Form,
) -> ApiResult<Response> {
    let (slots, first_slot_date) = match create_weekly_slots(&state, &mut form, shell.get_today()).await {
        Ok(result) => result,
        Err(error) => return form.render_error(error, |form| WeeklySlotsPage { shell, form }),
    };
    let mut message = format!("Opened {}.", format_count(slots.created_count, "time"));
    if slots.skipped_count > 0 {
        message += &format!(" Left out {}: {SKIP_REASONS}.", slots.skipped_count);
    }
    flash.redirect_with_success(&get_week_url(first_slot_date), message).await
}

/// Also returns the first of the chosen weekdays that is not in the past.
async fn create_weekly_slots(state: &AppState, form: &mut Form, today: Date) -> ApiResult<(CreatedSlots, Date)> {
    let schedule = parse_schedule(form)?;
    let mut first_week = schedule.first_date.max(today).series(1.day()).take(7);
    let first_slot_date = first_week.find(|date| schedule.weekdays.contains(&date.weekday())).unwrap_or(today);
    let slots = slots::create_weekly_slots(state, schedule).await?;
    if slots.created_count == 0 {
        return Err(ApiError::invalid_input("start_times", format!("Each of these times is {SKIP_REASONS}.")));
    }
    Ok((slots, first_slot_date))
}

fn parse_schedule(form: &mut Form) -> ApiResult<WeeklySlots> {
    let kind: SlotKind = form.parse_with("kind", parse_choice)?;
    let start_times =
        form.parse_with("start_times", |text| parse_start_times(text, kind.duration().num_minutes() as u16));
    let first_date = form.parse_with("first_date", parse_date);
    let week_count =
        form.parse_with("week_count", |text| text.parse().map_err(|_| InvalidValue::new("Enter a number like 8.")));
    let weekdays = parse_weekdays(&form.get_values("weekdays"));
    Ok(WeeklySlots {
        kind,
        weekdays: form.parse_with("weekdays", |_| weekdays)?,
        start_times: start_times?,
        first_date: first_date?,
        week_count: week_count?,
    })
}

async fn show_single_form(ApiQuery(query): ApiQuery<SingleSlotQuery>, shell: Shell) -> ApiResult<Response> {
    render_page(&SingleSlotPage { shell, form: Form::from_values([("kind", "session"), ("date", &query.date)]) })
}

async fn submit_single_form(
    State(state): State<AppState>,
    shell: Shell,
    flash: Flash,
    mut form: Form,
) -> ApiResult<Response> {
    let local_start = match create_single_slot(&state, &mut form).await {
        Ok(local_start) => local_start,
        Err(error) => return form.render_error(error, |form| SingleSlotPage { shell, form }),
    };
    let url = get_week_url(local_start.date());
    if shell.time_zone.to_utc(local_start) < Some(shell.now + LEAD_TIME) {
        let message = format!("Added, but nobody can book a time that is under {} hours away.", LEAD_TIME.num_hours());
        return flash.redirect_with_warning(&url, message).await;
    }
    let message = format!("Opened {}.", local_start.strftime("%A %-d %B at %H:%M"));
    flash.redirect_with_success(&url, message).await
}

async fn create_single_slot(state: &AppState, form: &mut Form) -> ApiResult<DateTime> {
    let kind = form.parse_with("kind", parse_choice);
    let date = form.parse_with("date", parse_date);
    let time = form.parse_with("time", parse_time);
    let local_start = date?.to_datetime(time?);
    slots::create_slot(state, kind?, local_start).await?;
    Ok(local_start)
}

/// `numbers` count from Monday as 1.
fn parse_weekdays(numbers: &[&str]) -> Result<Vec<Weekday>, InvalidValue> {
    let weekdays: Option<Vec<_>> =
        numbers.iter().map(|number| Weekday::from_monday_one_offset(number.parse().ok()?).ok()).collect();
    weekdays.filter(|weekdays| !weekdays.is_empty()).ok_or_else(|| InvalidValue::new("Choose at least one day."))
}
