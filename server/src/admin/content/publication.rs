//! The Publishing fields of every form: a status, and a time in the artist's zone.

use chrono::{DateTime, Utc};
use jiff::civil;
use serde::{Deserialize, Serialize};

use crate::{
    admin::{
        page::{Form, Shell},
        values::{YEARS, format_choice, parse_choice},
    },
    error::ApiResult,
    input::InvalidValue,
};

#[derive(Clone, Copy, PartialEq, Serialize, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum Status {
    Draft,
    Scheduled,
    Published,
}

impl Status {
    pub fn from_publish_time(published_at: &Option<DateTime<Utc>>, shell: &Shell) -> Self {
        match published_at {
            None => Self::Draft,
            Some(time) if *time > shell.now => Self::Scheduled,
            Some(_) => Self::Published,
        }
    }
}

pub fn set_publication_fields(form: &mut Form, shell: &Shell, published_at: Option<DateTime<Utc>>) {
    let status = Status::from_publish_time(&published_at, shell);
    form.set_value("status", format_choice(status));
    if let Some(time) = published_at {
        let field = if status == Status::Scheduled { "scheduled_at" } else { "published_at" };
        form.set_value(field, format_local_time(time, shell));
    }
}

pub fn parse_publish_time(
    form: &mut Form,
    shell: &Shell,
    stored_time: Option<DateTime<Utc>>,
) -> ApiResult<Option<DateTime<Utc>>> {
    // The fields show whole minutes, so an unchanged one stands for the exact stored time.
    let find_unchanged_time = |text: &str| stored_time.filter(|time| format_local_time(*time, shell) == text);

    match form.parse_with("status", parse_choice)? {
        Status::Draft => Ok(None),
        Status::Scheduled => form.parse_with("scheduled_at", |text| {
            let future_time = Some(parse_local_time(text, shell)?).filter(|time| *time > shell.now);
            let time = find_unchanged_time(text).or(future_time);
            time.map(Some).ok_or_else(|| InvalidValue::new("That time has passed. Choose a later one, or Published."))
        }),
        Status::Published => form.parse_with("published_at", |text| {
            let typed_time = if text.is_empty() { shell.now } else { parse_local_time(text, shell)? };
            if typed_time > shell.now {
                return Err(InvalidValue::new("That time is still to come. Clear it, or choose Scheduled."));
            }
            Ok(find_unchanged_time(text).or(Some(typed_time)))
        }),
    }
}

/// Completes a sentence that starts with the item's title.
pub fn describe_publication(published_at: Option<DateTime<Utc>>, shell: &Shell) -> String {
    match published_at {
        None => "is saved as a draft. It isn’t in the app.".to_owned(),
        Some(time) if time > shell.now => {
            format!("is scheduled for {}.", shell.time_zone.to_local(time).strftime("%A %-d %B %Y at %H:%M"))
        }
        Some(_) => "is published. Open apps show it at once.".to_owned(),
    }
}

/// In the format of `<input type="datetime-local">`.
fn format_local_time(time: DateTime<Utc>, shell: &Shell) -> String {
    shell.time_zone.to_local(time).strftime("%Y-%m-%dT%H:%M").to_string()
}

fn parse_local_time(text: &str, shell: &Shell) -> Result<DateTime<Utc>, InvalidValue> {
    let local_time = text.parse::<civil::DateTime>().ok().filter(|time| YEARS.contains(&time.year().into()));
    let time = local_time.and_then(|time| shell.time_zone.to_utc(time));
    time.ok_or_else(|| InvalidValue::new("Choose a date, with a four-digit year, and a time."))
}
