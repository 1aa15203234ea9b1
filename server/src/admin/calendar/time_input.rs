//! Times of day as people type them: `18:30`, `18.30`, `18h30`, `1830`, `18` or `6:30 pm`.

use jiff::{ToSpan, civil::Time};

use crate::input::InvalidValue;

const NOON_MINUTES: u16 = 12 * 60;
const DAY_MINUTES: u16 = 24 * 60;

/// Applied in order to lower-case text. Afterwards a space occurs only between the items of a list.
const REPLACEMENTS: [(&str, &str); 10] = [
    ("a.m.", "am"),
    ("p.m.", "pm"),
    (" and ", " "),
    (" am", "am"),
    (" pm", "pm"),
    (" to ", "-"),
    ("–", "-"),
    ("—", "-"),
    (" -", "-"),
    ("- ", "-"),
];

pub fn parse_time(text: &str) -> Result<Time, InvalidValue> {
    parse_start_minutes(&normalize_text(text)).map(convert_to_time)
}

/// Parses a list of times and ranges. A range such as `10-13` is filled with slots of `slot_minutes`.
pub fn parse_start_times(text: &str, slot_minutes: u16) -> Result<Vec<Time>, InvalidValue> {
    let mut starts = Vec::new();
    for item in normalize_text(text).split([',', ';', ' ']).filter(|item| !item.is_empty()) {
        match item.split_once('-') {
            Some((start, end)) => starts.extend(fill_range(start, end, slot_minutes)?),
            None => starts.push(parse_start_minutes(item)?),
        }
    }
    if starts.is_empty() {
        return Err(create_format_error(""));
    }
    starts.sort_unstable();
    starts.dedup();
    Ok(starts.into_iter().map(convert_to_time).collect())
}

fn normalize_text(text: &str) -> String {
    let text = text.split_whitespace().collect::<Vec<_>>().join(" ").to_lowercase();
    REPLACEMENTS.iter().fold(text, |text, (pattern, replacement)| text.replace(pattern, replacement))
}

fn fill_range(start_text: &str, end_text: &str, slot_minutes: u16) -> Result<Vec<u16>, InvalidValue> {
    let mut start = parse_start_minutes(start_text)?;
    let end = match parse_minutes(end_text).ok_or_else(|| create_format_error(end_text))? {
        0 => DAY_MINUTES,
        minutes => minutes,
    };
    // In `2-5pm` the suffix also applies to the start; in `9-5pm` it cannot.
    if end_text.ends_with("pm") && !start_text.ends_with("am") && start + NOON_MINUTES < end {
        start += NOON_MINUTES;
    }
    if start + slot_minutes > end {
        return Err(InvalidValue::new(format!(
            "{start_text}–{end_text} has no room for {slot_minutes} minutes. Write a range like 9–17 or 9am–5pm."
        )));
    }
    Ok((start..=end - slot_minutes).step_by(slot_minutes.into()).collect())
}

fn parse_start_minutes(text: &str) -> Result<u16, InvalidValue> {
    parse_minutes(text).filter(|minutes| *minutes < DAY_MINUTES).ok_or_else(|| create_format_error(text))
}

/// Minutes since midnight, up to and including 24:00.
fn parse_minutes(text: &str) -> Option<u16> {
    let digits_before_suffix = text.strip_suffix("am").or(text.strip_suffix("pm"));
    let digits = digits_before_suffix.unwrap_or(text).trim_end_matches('h');
    let (hour_text, minute_text) = match digits.split_once([':', '.', 'h']) {
        Some(parts) => parts,
        None if digits.len() > 2 => digits.split_at_checked(digits.len() - 2)?,
        None => (digits, "00"),
    };
    let minute = minute_text.parse::<u16>().ok().filter(|minute| *minute < 60 && minute_text.len() == 2)?;
    let hour = match u16::from(hour_text.parse::<u8>().ok()?) {
        hour if digits_before_suffix.is_none() => hour,
        hour @ 1..=12 => hour % 12 + if text.ends_with("pm") { 12 } else { 0 },
        _ => return None,
    };
    Some(hour * 60 + minute).filter(|minutes| *minutes <= DAY_MINUTES)
}

fn convert_to_time(minutes: u16) -> Time {
    Time::midnight() + i32::from(minutes).minutes()
}

fn create_format_error(text: &str) -> InvalidValue {
    let cause = if text.is_empty() { String::new() } else { format!("“{text}” isn’t a time. ") };
    InvalidValue::new(format!("{cause}Enter a time like 18:30 or 6:30pm."))
}

#[cfg(test)]
mod tests {
    use super::*;

    fn format_start_times(text: &str, slot_minutes: u16) -> String {
        let times = parse_start_times(text, slot_minutes).unwrap();
        times.iter().map(|time| time.strftime("%H:%M").to_string()).collect::<Vec<_>>().join(" ")
    }

    #[test]
    fn common_spellings_give_the_same_time() {
        for text in ["18:30", " 18.30 ", "18h30", "1830", "6:30pm", "6.30 PM", "630 p.m.", "6:30\u{202f}PM"] {
            assert_eq!(parse_time(text), Ok(Time::constant(18, 30, 0, 0)), "{text}");
        }
    }

    #[test]
    fn twelve_am_is_midnight_and_twelve_pm_is_noon() {
        assert_eq!(format_start_times("12am 12pm", 60), "00:00 12:00");
    }

    #[test]
    fn impossible_times_are_refused() {
        for text in ["", "24:00", "25", "18:60", "18:5", "13pm", "0am", "99999", "evening", "午後六時"] {
            assert!(parse_time(text).is_err(), "{text}");
        }
    }

    #[test]
    fn list_takes_any_separator_and_drops_duplicates() {
        assert_eq!(format_start_times("6 pm, 9;10:15\n11h and 18:00,", 15), "09:00 10:15 11:00 18:00");
    }

    #[test]
    fn range_is_filled_with_the_slots_that_fit() {
        assert_eq!(format_start_times("10:00 – 12:30", 60), "10:00 11:00");
        assert_eq!(format_start_times("17 to 17:45", 15), "17:00 17:15 17:30");
    }

    #[test]
    fn range_can_end_at_midnight() {
        for text in ["23-24", "23:00-0:00", "11pm-12am"] {
            assert_eq!(format_start_times(text, 60), "23:00", "{text}");
        }
    }

    #[test]
    fn pm_applies_to_the_start_of_a_range_where_it_can() {
        assert_eq!(format_start_times("2-4pm", 60), "14:00 15:00");
        assert_eq!(format_start_times("11-1pm", 60), "11:00 12:00");
    }

    #[test]
    fn backward_range_is_refused() {
        assert!(parse_start_times("9-5", 60).is_err());
    }

    #[test]
    fn error_names_the_item_at_fault() {
        let error = parse_start_times("18:00, 19:75", 60).unwrap_err();
        assert_eq!(error.to_string(), "“19:75” isn’t a time. Enter a time like 18:30 or 6:30pm.");
    }
}
