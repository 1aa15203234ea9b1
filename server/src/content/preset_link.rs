use std::{fmt, str::FromStr};

use base64::{Engine, engine::general_purpose::URL_SAFE_NO_PAD};
use serde_json::Value;
use serde_with::{DeserializeFromStr, SerializeDisplay};

use crate::input::InvalidValue;

const PREFIX: &str = "slowlight://preset/";
const MAX_PAYLOAD_LENGTH: usize = 8000;

/// A soundscape preset as the app shares it: `PREFIX`, then a JSON object in base64url.
///
/// Only the app interprets the mix, so a new preset version needs no change on the server.
#[derive(Debug, Clone, PartialEq, Eq, SerializeDisplay, DeserializeFromStr)]
pub struct PresetLink {
    payload: String,
}

impl FromStr for PresetLink {
    type Err = InvalidValue;

    /// Ignores text around the link, which a share sheet or a messenger adds.
    fn from_str(text: &str) -> Result<Self, InvalidValue> {
        let (_, remainder) = text.split_once(PREFIX).ok_or_else(|| {
            InvalidValue::new(format!("Share a preset from the app and paste its link, which starts with {PREFIX}"))
        })?;
        let is_base64url = |character: &char| character.is_ascii_alphanumeric() || matches!(character, '-' | '_');
        let payload: String = remainder.chars().take_while(is_base64url).take(MAX_PAYLOAD_LENGTH).collect();

        let json = URL_SAFE_NO_PAD.decode(&payload).unwrap_or_default();
        let preset: Value = serde_json::from_slice(&json).unwrap_or_default();
        if preset["version"].is_u64() && preset["name"].is_string() {
            Ok(Self { payload })
        } else {
            Err(InvalidValue::new("This preset link is damaged or cut short. Share it from the app again."))
        }
    }
}

impl fmt::Display for PresetLink {
    fn fmt(&self, formatter: &mut fmt::Formatter) -> fmt::Result {
        write!(formatter, "{PREFIX}{}", self.payload)
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    const PRESET_JSON: &str = r#"{"version":1,"name":"Höhe ☾","mix":{"root":2}}"#;

    fn create_link(json: &str) -> String {
        format!("{PREFIX}{}", URL_SAFE_NO_PAD.encode(json))
    }

    #[test]
    fn link_is_extracted_from_the_text_around_it() {
        let link = create_link(PRESET_JSON);
        for text in [format!(" {link}\r\n"), format!("Try “Höhe”: {link}. Enjoy"), format!("<{link}==>")] {
            assert_eq!(text.parse::<PresetLink>().unwrap().to_string(), link);
        }
    }

    #[test]
    fn truncated_link_is_refused() {
        let link = create_link(PRESET_JSON);
        assert!(link[..link.len() - 4].parse::<PresetLink>().unwrap_err().to_string().contains("cut short"));
    }

    #[test]
    fn payload_needs_an_integer_version_and_a_name() {
        for json in [r#"{"version":"1","name":"A"}"#, r#"{"version":1.5,"name":"A"}"#, r#"{"version":1}"#, "[]"] {
            assert!(create_link(json).parse::<PresetLink>().is_err(), "{json}");
        }
    }

    #[test]
    fn other_link_is_refused_with_the_expected_prefix() {
        assert!("https://example.com/preset".parse::<PresetLink>().unwrap_err().to_string().contains(PREFIX));
    }
}
