use askama::Template;
use axum::{extract::State, response::Response};
use jiff::tz::TimeZoneDatabase;

use super::price_input::parse_price;
use crate::{
    admin::{
        page::{Flash, Form, Shell, render_page},
        values::parse_lines,
    },
    error::{ApiResult, ErrorCode},
    input::{InvalidValue, Line, TimeZone},
    offers::{CoachingSettingsInput, MeetingUrlTemplate, get_settings, update_settings},
    state::AppState,
};

/// The other areas of the time zone database hold aliases such as `US/Eastern`.
const TIME_ZONE_AREAS: [&str; 8] =
    ["Africa/", "America/", "Asia/", "Atlantic/", "Australia/", "Europe/", "Indian/", "Pacific/"];

#[derive(Template)]
#[template(path = "admin/settings/coaching.html")]
struct CoachingSettingsPage {
    shell: Shell,
    form: Form,
}

impl CoachingSettingsPage {
    /// Sorted by city, so that typing a city's name selects it.
    fn list_time_zone_options(&self) -> Vec<(String, String)> {
        let database = TimeZoneDatabase::bundled();
        let city_zones = database
            .available()
            .filter(|name| TIME_ZONE_AREAS.iter().any(|area| name.as_str().starts_with(area)))
            .filter_map(|name| name.as_str().parse::<TimeZone>().ok());
        // The selected zone comes first, so it is the one kept of two that have the same label.
        let zones = self.form.get_value("time_zone").parse::<TimeZone>().into_iter().chain(city_zones);
        let mut options: Vec<_> = zones.map(|zone| (zone.to_string(), zone.format_label(self.shell.now))).collect();
        options.sort_by(|(_, left), (_, right)| left.cmp(right));
        options.dedup_by(|(_, left), (_, right)| left == right);
        options.insert(0, (String::new(), "Choose your city".to_owned()));
        options
    }
}

pub async fn show_settings(State(state): State<AppState>, shell: Shell) -> ApiResult<Response> {
    render_page(&CoachingSettingsPage { shell, form: load_form(&state).await? })
}

pub async fn submit_settings(
    State(state): State<AppState>,
    shell: Shell,
    flash: Flash,
    mut form: Form,
) -> ApiResult<Response> {
    let Err(error) = save_form(&state, &mut form).await else {
        return flash.redirect_with_success("/admin/settings", "Saved. New bookings use these settings.").await;
    };
    if error.code() == ErrorCode::EditConflict {
        form.record_conflict(load_form(&state).await?);
    }
    form.render_error(error, |form| CoachingSettingsPage { shell, form })
}

async fn load_form(state: &AppState) -> ApiResult<Form> {
    let settings = get_settings(&state.pool).await?;
    let price = settings.price_minor_units.map(|amount| settings.currency.format_amount(amount));
    Ok(Form::from_values([
        // Blank until the first save, so that the default of UTC is not kept by oversight.
        ("time_zone", if settings.version == 0 { "" } else { settings.time_zone.name() }),
        ("notification_email", &settings.notification_email.unwrap_or_default()),
        ("price", &price.unwrap_or_default()),
        ("currency", settings.currency.code()),
        ("payment_instructions", &settings.payment_instructions),
        ("consult_meeting_url", settings.consult_meeting_url_template.as_ref().map_or("", MeetingUrlTemplate::as_str)),
        ("session_meeting_url", settings.session_meeting_url_template.as_ref().map_or("", MeetingUrlTemplate::as_str)),
        ("consult_checklist", &settings.consult_checklist.join("\n")),
        ("session_checklist", &settings.session_checklist.join("\n")),
        ("revision", &settings.version.to_string()),
    ]))
}

async fn save_form(state: &AppState, form: &mut Form) -> ApiResult<()> {
    let time_zone = form.parse("time_zone");
    let notification_email = form.parse_optional("notification_email");
    let payment_instructions = form.parse("payment_instructions");
    let consult_meeting_url_template = form.parse_optional("consult_meeting_url");
    let session_meeting_url_template = form.parse_optional("session_meeting_url");
    let consult_checklist = form.parse_with("consult_checklist", parse_checklist);
    let session_checklist = form.parse_with("session_checklist", parse_checklist);
    let currency = form.parse("currency")?;
    let input = CoachingSettingsInput {
        price_minor_units: form.parse_with("price", |text| parse_price(text, currency))?,
        currency,
        time_zone: time_zone?,
        notification_email: notification_email?,
        payment_instructions: payment_instructions?,
        consult_meeting_url_template: consult_meeting_url_template?,
        session_meeting_url_template: session_meeting_url_template?,
        consult_checklist: consult_checklist?,
        session_checklist: session_checklist?,
    };
    update_settings(state, form.parse_revision()?, input).await
}

/// One item a line. Blank lines and the bullets of a pasted list are dropped.
fn parse_checklist(text: &str) -> Result<Vec<Line<1, 120>>, InvalidValue> {
    parse_lines(text.lines().map(|line| line.trim().trim_start_matches(['-', '*', '•'])), str::parse)
}
