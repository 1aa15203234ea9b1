use std::{fmt, str::FromStr};

use chrono::{DateTime, Utc};
use jiff::{Timestamp, ZonedDateTime, civil, tz};
use serde_with::{DeserializeFromStr, SerializeDisplay};
use sqlx::{
    Decode, Postgres, Type,
    error::BoxDynError,
    postgres::{PgTypeInfo, PgValueRef},
};

use super::InvalidValue;

/// An IANA time zone. It converts between chrono, which SQLx stores, and jiff, which has current zone rules.
#[derive(Debug, Clone, PartialEq, Eq, SerializeDisplay, DeserializeFromStr)]
pub struct TimeZone(tz::TimeZone);

impl TimeZone {
    pub fn name(&self) -> &str {
        self.0.iana_name().expect("a zone that was looked up by name has a name")
    }

    pub fn to_local(&self, instant: DateTime<Utc>) -> ZonedDateTime {
        let timestamp = Timestamp::from_second(instant.timestamp()).expect("instant must be before the year 10000");
        timestamp.to_zoned_datetime(self.0.clone())
    }

    /// A time that a clock change skips moves forward, and a repeated one is the first. `None` if out of range.
    pub fn to_utc(&self, local: civil::DateTime) -> Option<DateTime<Utc>> {
        DateTime::from_timestamp_secs(self.0.to_timestamp(local).ok()?.as_second())
    }

    /// Such as "Tuesday 16 March 2027".
    pub fn format_date(&self, instant: DateTime<Utc>) -> String {
        self.to_local(instant).strftime("%A %-d %B %Y").to_string()
    }

    /// Such as "13:00".
    pub fn format_time(&self, instant: DateTime<Utc>) -> String {
        self.to_local(instant).strftime("%H:%M").to_string()
    }

    /// Such as "Tue 16 March, 13:00".
    pub fn format_date_time(&self, instant: DateTime<Utc>) -> String {
        self.to_local(instant).strftime("%a %-d %B, %H:%M").to_string()
    }

    /// The zone's city and its offset at `instant`, such as "New York (GMT-4)".
    pub fn format_label(&self, instant: DateTime<Utc>) -> String {
        let offset_minutes = self.to_local(instant).offset().seconds() / 60;
        let offset = match (offset_minutes / 60, offset_minutes.abs() % 60) {
            (0, 0) => "GMT".to_owned(),
            (hours, 0) => format!("GMT{hours:+}"),
            (hours, minutes) => format!("GMT{hours:+}:{minutes:02}"),
        };
        match self.name().rsplit_once('/') {
            Some(("Etc", _)) | None => offset,
            Some((_, city)) => format!("{} ({offset})", city.replace('_', " ")),
        }
    }
}

impl FromStr for TimeZone {
    type Err = InvalidValue;

    fn from_str(value: &str) -> Result<Self, InvalidValue> {
        // Phones still report old names such as Asia/Calcutta, which some systems' zone files omit.
        let zone = tz::TimeZoneDatabase::bundled().get(value.trim()).ok().filter(|zone| zone.iana_name().is_some());
        zone.map(Self).ok_or_else(|| InvalidValue::new("Choose a time zone like Europe/Berlin."))
    }
}

impl fmt::Display for TimeZone {
    fn fmt(&self, formatter: &mut fmt::Formatter) -> fmt::Result {
        self.name().fmt(formatter)
    }
}

impl Type<Postgres> for TimeZone {
    fn type_info() -> PgTypeInfo {
        <str as Type<Postgres>>::type_info()
    }
}

impl Decode<'_, Postgres> for TimeZone {
    fn decode(value: PgValueRef<'_>) -> Result<Self, BoxDynError> {
        Ok(value.as_str()?.parse()?)
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn label_names_the_city_and_its_offset() {
        let instant = "2027-03-16T17:00:00Z".parse().unwrap();
        for (name, expected) in [
            ("America/New_York", "New York (GMT-4)"),
            ("America/St_Johns", "St Johns (GMT-2:30)"),
            ("Asia/Calcutta", "Calcutta (GMT+5:30)"),
            ("Etc/GMT+5", "GMT-5"),
            ("UTC", "GMT"),
        ] {
            assert_eq!(name.parse::<TimeZone>().unwrap().format_label(instant), expected);
        }
    }
}
