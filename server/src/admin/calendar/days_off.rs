use askama::Template;
use axum::{
    Router,
    extract::State,
    response::Response,
    routing::{get, post},
};
use jiff::{ToSpan, civil::Date};

use super::{list_slots_between, parse_date};
use crate::{
    admin::page::{Flash, Form, Shell, format_count, render_page},
    error::ApiResult,
    extract::ApiPath,
    slots::{self, WithdrawnSlots},
    state::AppState,
};

const PAGE_URL: &str = "/admin/calendar/days-off";

#[derive(Template)]
#[template(path = "admin/calendar/days_off.html")]
struct DaysOffPage {
    shell: Shell,
    form: Form,
    /// The first and last date of each run of days off, from today on.
    date_ranges: Vec<(Date, Date)>,
    /// Set while the page asks whether to remove open slots.
    removal_warning: Option<String>,
}

enum Submission {
    Saved(WithdrawnSlots),
    NeedsConfirmation { open_slot_count: usize },
}

pub fn create_router() -> Router<AppState> {
    Router::new()
        .route("/calendar/days-off", get(show_days_off).post(submit_days_off))
        .route("/calendar/days-off/{first_date}/{last_date}/reopen", post(reopen_days))
}

async fn show_days_off(State(state): State<AppState>, shell: Shell) -> ApiResult<Response> {
    let date_ranges = list_date_ranges(&state, shell.get_today()).await?;
    render_page(&DaysOffPage { shell, form: Form::default(), date_ranges, removal_warning: None })
}

async fn submit_days_off(
    State(state): State<AppState>,
    shell: Shell,
    flash: Flash,
    mut form: Form,
) -> ApiResult<Response> {
    let date_ranges = list_date_ranges(&state, shell.get_today()).await?;
    match add_days_off(&state, &shell, &mut form).await {
        Ok(Submission::Saved(WithdrawnSlots { booked_count: 0, .. })) => {
            flash.redirect_with_success(PAGE_URL, "Days off added.").await
        }
        Ok(Submission::Saved(WithdrawnSlots { booked_count, .. })) => {
            let sessions = format_count(booked_count, "booked session");
            let message = format!("Days off added. You still have {sessions} then; cancel under Bookings if needed.");
            flash.redirect_with_warning(PAGE_URL, message).await
        }
        Ok(Submission::NeedsConfirmation { open_slot_count }) => {
            let warning = format!("This removes {} from the calendar.", format_count(open_slot_count, "open time"));
            render_page(&DaysOffPage { shell, form, date_ranges, removal_warning: Some(warning) })
        }
        Err(error) => form.render_error(error, |form| DaysOffPage { shell, form, date_ranges, removal_warning: None }),
    }
}

async fn add_days_off(state: &AppState, shell: &Shell, form: &mut Form) -> ApiResult<Submission> {
    let first_date = form.parse_with("first_date", parse_date)?;
    let last_date =
        form.parse_with("last_date", |text| if text.is_empty() { Ok(first_date) } else { parse_date(text) })?;
    let slots = list_slots_between(state, &shell.time_zone, first_date, last_date).await?;
    let open_slot_count = slots.iter().filter(|slot| slot.booking_id.is_none()).count();

    // A confirmation holds only for the dates that it was asked about.
    let dates = format!("{first_date}/{last_date}");
    if open_slot_count > 0 && !form.has_value("confirmed_dates", &dates) {
        form.set_value("confirmed_dates", dates);
        return Ok(Submission::NeedsConfirmation { open_slot_count });
    }
    Ok(Submission::Saved(slots::add_days_off(state, first_date, last_date).await?))
}

async fn reopen_days(
    State(state): State<AppState>,
    ApiPath((first_date, last_date)): ApiPath<(Date, Date)>,
    flash: Flash,
) -> ApiResult<Response> {
    for date in slots::list_days_off(&state.pool).await? {
        if (first_date..=last_date).contains(&date) {
            slots::remove_day_off(&state, date).await?;
        }
    }
    flash.redirect_with_success(PAGE_URL, "Reopened. Add your weekly times again to fill those days.").await
}

async fn list_date_ranges(state: &AppState, today: Date) -> sqlx::Result<Vec<(Date, Date)>> {
    let mut dates = slots::list_days_off(&state.pool).await?;
    dates.retain(|date| *date >= today);
    let runs = dates.chunk_by(|date, next_date| *date + 1.day() == *next_date);
    Ok(runs.map(|run| (run[0], run[run.len() - 1])).collect())
}
