use std::{fmt, str::FromStr};

use lettre::Address;
use serde_with::{DeserializeFromStr, SerializeDisplay};
use url::Host;

use super::InvalidValue;

/// The limit of RFC 5321.
const MAX_LENGTH_BYTES: usize = 254;

/// A trimmed address whose domain has a dot and is in lower-case ASCII form.
#[derive(Debug, Clone, PartialEq, Eq, SerializeDisplay, DeserializeFromStr)]
pub struct EmailAddress(Address);

impl EmailAddress {
    pub fn as_str(&self) -> &str {
        self.0.as_ref()
    }

    /// The form in which two addresses are compared.
    pub fn to_normalized(&self) -> String {
        self.as_str().to_lowercase()
    }
}

impl FromStr for EmailAddress {
    type Err = InvalidValue;

    fn from_str(value: &str) -> Result<Self, InvalidValue> {
        parse_address(value.trim())
            .map(Self)
            .ok_or_else(|| InvalidValue::new("Enter an e-mail address like name@example.com."))
    }
}

impl fmt::Display for EmailAddress {
    fn fmt(&self, formatter: &mut fmt::Formatter) -> fmt::Result {
        self.0.fmt(formatter)
    }
}

fn parse_address(value: &str) -> Option<Address> {
    let (user, domain) = value.split_once('@')?;
    let Ok(Host::Domain(domain)) = Host::parse(domain) else {
        return None;
    };
    // Quotes and a trailing dot are other spellings of one mailbox, which would evade the per-address rules.
    if value.len() > MAX_LENGTH_BYTES || user.contains('"') || !domain.contains('.') || domain.ends_with('.') {
        return None;
    }
    Address::new(user, domain).ok()
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn normalized_form_is_trimmed_and_lower_case() {
        assert_eq!(" Student@Example.COM\n".parse::<EmailAddress>().unwrap().to_normalized(), "student@example.com");
    }

    #[test]
    fn uncommon_valid_addresses_are_accepted() {
        for value in ["first.o'last+tag@mail.example.com", "student@bücher.example"] {
            assert!(value.parse::<EmailAddress>().is_ok(), "{value}");
        }
    }

    #[test]
    fn malformed_addresses_are_refused() {
        for value in [
            "",
            "student",
            "@example.com",
            "student@example",
            "student@example..com",
            "student@example,com.org",
            "student@[127.0.0.1]",
            "two words@example.com",
            "\"student\"@example.com",
            "a@example.com, b@example.com",
            "a@example.com\r\nBcc: b@example.com",
        ] {
            assert!(value.parse::<EmailAddress>().is_err(), "{value}");
        }
    }
}
