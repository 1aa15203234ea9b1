use anyhow::Context;
use axum::{extract::FromRequestParts, http::request::Parts};
use chrono::{DateTime, Utc};
use jiff::civil::Date;
use tower_sessions::Session;

use super::flash::{FlashMessage, take_message};
use crate::{
    admin::auth::Editor,
    error::{ApiError, ApiResult},
    input::TimeZone,
    state::AppState,
};

/// What `admin/base.html` shows around a page. A template that extends it has a field named `shell`.
pub struct Shell {
    pub editor_email: String,
    pub flash: Option<FlashMessage>,
    /// The artist's zone, in which the back office shows and reads every time.
    pub time_zone: TimeZone,
    pub now: DateTime<Utc>,
    /// Payments to confirm and refunds to make.
    pub open_payment_count: i64,
    pub new_application_count: i64,
    /// Without the `/admin` prefix.
    path: String,
}

impl Shell {
    pub fn has_path(&self, path: &str) -> bool {
        self.path == path
    }

    /// Whether the page is `section_path` or lies under it. The empty path is the dashboard alone.
    pub fn is_in_section(&self, section_path: &str) -> bool {
        if section_path.is_empty() { self.has_path("/") } else { self.path.starts_with(section_path) }
    }

    pub fn get_today(&self) -> Date {
        self.time_zone.to_local(self.now).date()
    }

    pub fn describe_time_zone(&self) -> String {
        format!("Time zone: {}", self.time_zone.format_label(self.now))
    }
}

impl FromRequestParts<AppState> for Shell {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let editor = parts.extensions.get::<Editor>().context("route is outside require_editor")?;
        let session = parts.extensions.get::<Session>().context("route is outside the session layer")?;
        let row = sqlx::query!(
            r#"SELECT time_zone AS "time_zone: TimeZone",
                (SELECT count(*) FROM bookings WHERE status = 'pending_payment')
                    + (SELECT count(*) FROM payments WHERE status = 'refund_pending') AS "open_payment_count!",
                (SELECT count(*) FROM applications WHERE status = 'submitted') AS "new_application_count!"
            FROM coaching_settings"#
        )
        .fetch_one(&state.pool)
        .await?;
        Ok(Self {
            editor_email: editor.email.clone(),
            flash: take_message(session).await?,
            time_zone: row.time_zone,
            now: state.clock.now(),
            open_payment_count: row.open_payment_count,
            new_application_count: row.new_application_count,
            path: parts.uri.path().to_owned(),
        })
    }
}
