use sqlx::PgExecutor;

use super::MeetingUrlTemplate;
use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    events::{self, Change},
    input::{EmailAddress, Line, Text, TimeZone},
    payments::Currency,
    state::AppState,
};

const MAX_CHECKLIST_LENGTH: usize = 20;

pub struct CoachingSettings {
    /// 0 until the first save.
    pub version: i32,
    /// The artist's zone, in which slots are created and the artist's e-mail is written.
    pub time_zone: TimeZone,
    /// Receives the artist's notices. Without it they go to `MAIL_FROM`.
    pub notification_email: Option<String>,
    pub price_minor_units: Option<i32>,
    pub currency: Currency,
    pub payment_instructions: String,
    pub consult_meeting_url_template: Option<MeetingUrlTemplate>,
    pub session_meeting_url_template: Option<MeetingUrlTemplate>,
    pub consult_checklist: Vec<String>,
    pub session_checklist: Vec<String>,
}

pub struct CoachingSettingsInput {
    pub time_zone: TimeZone,
    pub notification_email: Option<EmailAddress>,
    /// From [`Currency::parse_amount`].
    pub price_minor_units: Option<i32>,
    pub currency: Currency,
    pub payment_instructions: Text<0, 2000>,
    pub consult_meeting_url_template: Option<MeetingUrlTemplate>,
    pub session_meeting_url_template: Option<MeetingUrlTemplate>,
    pub consult_checklist: Vec<Line<1, 120>>,
    pub session_checklist: Vec<Line<1, 120>>,
}

pub async fn get_settings(executor: impl PgExecutor<'_>) -> sqlx::Result<CoachingSettings> {
    sqlx::query_as!(
        CoachingSettings,
        r#"SELECT version, time_zone AS "time_zone: _", notification_email, price_minor_units,
            currency AS "currency: _", payment_instructions, consult_checklist, session_checklist,
            consult_meeting_url_template AS "consult_meeting_url_template: _",
            session_meeting_url_template AS "session_meeting_url_template: _"
        FROM coaching_settings"#
    )
    .fetch_one(executor)
    .await
}

/// Fails with `EditConflict` if the settings were saved since `expected_version` was read.
pub async fn update_settings(state: &AppState, expected_version: i32, input: CoachingSettingsInput) -> ApiResult<()> {
    let mut transaction = state.pool.begin().await?;
    let result = sqlx::query!(
        "UPDATE coaching_settings SET version = version + 1, time_zone = $2, notification_email = $3,
            price_minor_units = $4, currency = $5, payment_instructions = $6, consult_meeting_url_template = $7,
            session_meeting_url_template = $8, consult_checklist = $9, session_checklist = $10
        WHERE version = $1",
        expected_version,
        input.time_zone.name(),
        input.notification_email.as_ref().map(EmailAddress::as_str),
        input.price_minor_units,
        input.currency.code(),
        input.payment_instructions.as_str(),
        input.consult_meeting_url_template.as_ref().map(MeetingUrlTemplate::as_str),
        input.session_meeting_url_template.as_ref().map(MeetingUrlTemplate::as_str),
        &validate_checklist("consult_checklist", &input.consult_checklist)?,
        &validate_checklist("session_checklist", &input.session_checklist)?,
    )
    .execute(&mut *transaction)
    .await?;
    if result.rows_affected() == 0 {
        return Err(ErrorCode::EditConflict.into());
    }
    events::notify_change(&mut *transaction, Change::Slots).await?;
    Ok(transaction.commit().await?)
}

fn validate_checklist(field: &str, labels: &[Line<1, 120>]) -> ApiResult<Vec<String>> {
    if labels.len() > MAX_CHECKLIST_LENGTH {
        return Err(ApiError::invalid_input(field, format!("Use at most {MAX_CHECKLIST_LENGTH} items.")));
    }
    Ok(labels.iter().map(ToString::to_string).collect())
}
