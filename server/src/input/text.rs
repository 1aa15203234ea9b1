use std::{fmt, ops::Deref, str::FromStr};

use serde::Serialize;
use serde_with::DeserializeFromStr;

use super::InvalidValue;

/// Trimmed text of `MIN` to `MAX` Unicode code points, the unit of SQL's `char_length`. Line breaks are `\n`.
#[derive(Debug, Clone, PartialEq, Eq, Serialize, DeserializeFromStr)]
pub struct Text<const MIN: usize, const MAX: usize, const IS_MULTILINE: bool = true>(String);

/// [`Text`] in which line breaks and tabs become spaces.
pub type Line<const MIN: usize, const MAX: usize> = Text<MIN, MAX, false>;

impl<const MIN: usize, const MAX: usize, const IS_MULTILINE: bool> Text<MIN, MAX, IS_MULTILINE> {
    pub fn as_str(&self) -> &str {
        &self.0
    }
}

impl<const MIN: usize, const MAX: usize, const IS_MULTILINE: bool> FromStr for Text<MIN, MAX, IS_MULTILINE> {
    type Err = InvalidValue;

    fn from_str(value: &str) -> Result<Self, InvalidValue> {
        // PostgreSQL cannot store NUL in text.
        if value.contains('\0') {
            return Err(InvalidValue::new("Remove the invisible null character from this text."));
        }
        // A browser submits each line break as CRLF, which would count twice.
        let mut text = value.trim().replace("\r\n", "\n");
        if !IS_MULTILINE {
            text = text.replace(['\r', '\n', '\t'], " ");
        }
        match text.chars().count() {
            0 if MIN > 0 => Err(InvalidValue::new("This is required.")),
            length if length < MIN => Err(InvalidValue::new(format!("Use at least {MIN} characters."))),
            length if length > MAX => Err(InvalidValue::new(format!("Use at most {MAX} characters, not {length}."))),
            _ => Ok(Self(text)),
        }
    }
}

impl<const MAX: usize, const IS_MULTILINE: bool> Default for Text<0, MAX, IS_MULTILINE> {
    fn default() -> Self {
        Self(String::new())
    }
}

impl<const MIN: usize, const MAX: usize, const IS_MULTILINE: bool> Deref for Text<MIN, MAX, IS_MULTILINE> {
    type Target = str;

    fn deref(&self) -> &str {
        &self.0
    }
}

impl<const MIN: usize, const MAX: usize, const IS_MULTILINE: bool> fmt::Display for Text<MIN, MAX, IS_MULTILINE> {
    fn fmt(&self, formatter: &mut fmt::Formatter) -> fmt::Result {
        self.0.fmt(formatter)
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn length_counts_code_points() {
        assert!("🎹🎹🎹".parse::<Text<1, 3>>().is_ok());
        assert!("e\u{301}e\u{301}".parse::<Text<1, 3>>().is_err());
    }

    #[test]
    fn whitespace_alone_is_empty() {
        assert_eq!(" \n ".parse::<Text<1, 3>>(), Err(InvalidValue::new("This is required.")));
    }

    #[test]
    fn crlf_counts_as_one_character() {
        assert_eq!("a\r\nb".parse::<Text<1, 3>>().unwrap().as_str(), "a\nb");
    }

    #[test]
    fn line_replaces_line_breaks_with_spaces() {
        assert_eq!("a\r\nb\rc".parse::<Line<1, 9>>().unwrap().as_str(), "a b c");
    }

    #[test]
    fn nul_is_refused() {
        assert!("a\0".parse::<Text<1, 3>>().is_err());
    }
}
