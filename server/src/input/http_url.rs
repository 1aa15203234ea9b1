use std::{fmt, str::FromStr};

use serde::Serialize;
use serde_with::DeserializeFromStr;
use url::{ParseError, Url};

use super::{InvalidValue, Line};

pub const MAX_URL_LENGTH: usize = 2000;

/// An http or https URL without credentials. A link typed without a scheme gets https.
#[derive(Debug, Clone, PartialEq, Eq, Serialize, DeserializeFromStr)]
pub struct HttpUrl(Url);

impl HttpUrl {
    pub fn as_str(&self) -> &str {
        self.0.as_str()
    }
}

impl FromStr for HttpUrl {
    type Err = InvalidValue;

    fn from_str(value: &str) -> Result<Self, InvalidValue> {
        let value: Line<1, MAX_URL_LENGTH> = value.parse()?;
        let url = match Url::parse(&value) {
            Err(ParseError::RelativeUrlWithoutBase) => Url::parse(&format!("https://{value}"))
                .ok()
                .filter(|url| url.domain().is_some_and(|domain| domain.trim_matches('.').contains('.'))),
            result => result.ok(),
        };
        let url = url
            .filter(|url| matches!(url.scheme(), "http" | "https") && !url.authority().contains('@'))
            .ok_or_else(|| InvalidValue::new("Enter a web link like https://example.com/page."))?;
        // A stored URL is parsed again when it is read, so its percent-encoded form must be within the limit too.
        if url.as_str().len() > MAX_URL_LENGTH {
            return Err(InvalidValue::new("This link is too long. Use a shorter one."));
        }
        Ok(Self(url))
    }
}

impl fmt::Display for HttpUrl {
    fn fmt(&self, formatter: &mut fmt::Formatter) -> fmt::Result {
        self.0.fmt(formatter)
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn link_without_scheme_gets_https() {
        assert_eq!(" example.com/track ".parse::<HttpUrl>().unwrap().as_str(), "https://example.com/track");
    }

    #[test]
    fn anything_but_a_web_link_is_refused() {
        for value in ["javascript:alert(1)", "file:///track.wav", "my track", "none", "student@example.com"] {
            assert!(value.parse::<HttpUrl>().is_err(), "{value}");
        }
    }
}
