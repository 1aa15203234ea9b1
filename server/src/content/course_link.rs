use std::str::FromStr;

use serde::Serialize;
use serde_with::DeserializeFromStr;
use url::Url;

use crate::input::{HttpUrl, InvalidValue, Line, MAX_URL_LENGTH};

/// Schemes that run code or read local data. `Url::is_special` covers `file`, `ftp` and the web's own.
const RESERVED_SCHEMES: [&str; 6] = ["javascript", "vbscript", "data", "blob", "content", "intent"];

/// A web link, or a link with the course app's own scheme, such as `slowlight-course://start`.
#[derive(Debug, Clone, PartialEq, Eq, Serialize, DeserializeFromStr)]
pub struct CourseLink(String);

impl CourseLink {
    pub fn as_str(&self) -> &str {
        &self.0
    }
}

impl FromStr for CourseLink {
    type Err = InvalidValue;

    fn from_str(value: &str) -> Result<Self, InvalidValue> {
        let value: Line<1, MAX_URL_LENGTH> = value.parse()?;
        if let Ok(url) = value.parse::<HttpUrl>() {
            return Ok(Self(url.to_string()));
        }
        Url::parse(&value)
            .ok()
            .filter(|url| url.has_authority() && !url.is_special() && !RESERVED_SCHEMES.contains(&url.scheme()))
            .filter(|url| url.as_str().len() <= MAX_URL_LENGTH)
            .map(|url| Self(url.into()))
            .ok_or_else(|| InvalidValue::new("Enter a link like https://example.com/course or course-app://start."))
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn web_link_and_app_scheme_are_accepted() {
        for value in ["https://example.com/course", "slowlight-course://start", "course://"] {
            assert_eq!(value.parse::<CourseLink>().unwrap().as_str(), value);
        }
    }

    #[test]
    fn link_that_is_too_long_once_percent_encoded_is_refused() {
        for prefix in ["https://example.com/", "course://start/"] {
            assert!(format!("{prefix}{}", "音".repeat(250)).parse::<CourseLink>().is_err(), "{prefix}");
        }
    }

    #[test]
    fn scheme_that_opens_no_app_is_refused() {
        for value in ["javascript://%0Aalert(1)", "data:text/html,x", "file:///course", "tel:123", "the course"] {
            assert!(value.parse::<CourseLink>().is_err(), "{value}");
        }
    }
}
