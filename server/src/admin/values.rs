//! Conversions between the text of a form field and a value.

use std::{fmt::Display, ops::RangeInclusive, str::FromStr};

use chrono::{Datelike, NaiveDate};
use serde::{Serialize, de::DeserializeOwned};
use serde_json::json;

use crate::input::InvalidValue;

pub const YEARS: RangeInclusive<i32> = 1900..=2100;

/// (value, label) pairs, in which a value is the serialized name of an enum variant.
pub type Choices = &'static [(&'static str, &'static str)];

pub fn parse_choice<T: DeserializeOwned>(text: &str) -> Result<T, InvalidValue> {
    serde_json::from_value(json!(text)).map_err(|_| InvalidValue::new("Choose one."))
}

pub fn format_choice(variant: impl Serialize) -> String {
    json!(variant).as_str().unwrap_or_default().to_owned()
}

pub fn find_label(choices: Choices, variant: impl Serialize) -> &'static str {
    let value = format_choice(variant);
    choices.iter().find(|(choice, _)| *choice == value).map_or("", |(_, label)| label)
}

pub fn format_optional(value: &Option<impl Display>) -> String {
    value.as_ref().map(ToString::to_string).unwrap_or_default()
}

pub fn parse_list<T: FromStr<Err = InvalidValue>>(text: &str) -> Result<Vec<T>, InvalidValue> {
    text.split([',', ';']).filter(|element| !element.trim().is_empty()).map(str::parse).collect()
}

/// Skips blank lines. An error starts with the number of its line.
pub fn parse_lines<'a, T>(
    lines: impl Iterator<Item = &'a str>,
    parse_line: impl Fn(&str) -> Result<T, InvalidValue>,
) -> Result<Vec<T>, InvalidValue> {
    let numbered_lines = lines.map(str::trim).zip(1..).filter(|(line, _)| !line.is_empty());
    numbered_lines
        .map(|(line, number)| parse_line(line).map_err(|error| InvalidValue::new(format!("Line {number}: {error}"))))
        .collect()
}

pub fn format_list(elements: &[impl Display]) -> String {
    elements.iter().map(ToString::to_string).collect::<Vec<_>>().join(", ")
}

pub fn parse_year(text: &str) -> Result<u16, InvalidValue> {
    let year = text.parse().ok().filter(|year: &u16| YEARS.contains(&(*year).into()));
    year.ok_or_else(|| InvalidValue::new("Enter a year with four digits, like 2024."))
}

pub fn parse_date(text: &str) -> Result<NaiveDate, InvalidValue> {
    let date = text.parse().ok().filter(|date: &NaiveDate| YEARS.contains(&date.year()));
    date.ok_or_else(|| InvalidValue::new("Choose a date, with a four-digit year."))
}

/// Reads `1:30`, `1.30` or `1:02:03`. A bare number other than 0 is refused: it could be minutes or seconds.
pub fn parse_duration_sec(text: &str) -> Result<u32, InvalidValue> {
    let parts: Vec<&str> = text.split([':', '.']).collect();
    let is_padded = parts.iter().skip(1).all(|part| part.len() == 2);
    let numbers: Option<Vec<u32>> = parts.iter().map(|part| part.parse::<u16>().ok().map(u32::from)).collect();
    match numbers.filter(|_| is_padded).as_deref() {
        Some([0]) => Ok(0),
        Some([minutes, seconds @ ..60]) => Ok(minutes * 60 + seconds),
        Some([hours, minutes @ ..60, seconds @ ..60]) => Ok(hours * 3600 + minutes * 60 + seconds),
        _ => Err(InvalidValue::new("Write minutes and seconds, like 1:30.")),
    }
}

pub fn format_duration(duration_sec: u32) -> String {
    match (duration_sec / 3600, duration_sec / 60 % 60, duration_sec % 60) {
        (0, minutes, seconds) => format!("{minutes}:{seconds:02}"),
        (hours, minutes, seconds) => format!("{hours}:{minutes:02}:{seconds:02}"),
    }
}

pub fn format_size(size_bytes: u64) -> String {
    match size_bytes as f64 {
        size @ 1e9.. => format!("{:.2} GB", size / 1e9),
        size @ 1e6.. => format!("{:.1} MB", size / 1e6),
        size => format!("{} KB", (size / 1e3).ceil()),
    }
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::input::Line;

    #[test]
    fn duration_is_read_as_people_write_it() {
        let durations =
            ["0", "0:05", "1.30", "01:30", "75:00", "1:02:03"].map(|text| parse_duration_sec(text).unwrap());
        assert_eq!(durations, [0, 5, 90, 90, 4500, 3723]);
    }

    #[test]
    fn ambiguous_or_impossible_duration_is_refused() {
        for text in ["18", "1.5", "1:60", "-1:00", "1:00:00:00", "99999999:00", "one"] {
            assert!(parse_duration_sec(text).is_err(), "{text}");
        }
    }

    #[test]
    fn formatted_duration_parses_to_the_same_value() {
        for duration_sec in [0, 59, 60, 3599, 3600, 36_005] {
            assert_eq!(parse_duration_sec(&format_duration(duration_sec)), Ok(duration_sec));
        }
    }

    #[test]
    fn list_ignores_spacing_and_empty_elements() {
        let platforms: Vec<Line<1, 40>> = parse_list("macOS ,Windows;  iPad, ").unwrap();
        assert_eq!(format_list(&platforms), "macOS, Windows, iPad");
    }
}
