use std::{fmt, str::FromStr};

use chrono::{DateTime, Utc};
use jiff::{Timestamp, ZonedDateTime, civil, tz};
use serde_with::{DeserializeFromStr, SerializeDisplay};
use sqlx::{Decode, Postgres, error::BoxDynError, postgres::PgValueRef};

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

impl Decode<'_, Postgres> for TimeZone {
    fn decode(value: PgValueRef<'_>) -> Result<Self, BoxDynError> {
        Ok(value.as_str()?.parse()?)
    }
}
