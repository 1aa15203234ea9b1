use std::str::FromStr;

use uuid::Uuid;

use crate::input::{HttpUrl, InvalidValue};

const CODE_PLACEHOLDER: &str = "{code}";

/// An http or https link in which `{code}` stands for a random room name.
#[derive(Debug, Clone, sqlx::Type)]
#[sqlx(transparent)]
pub struct MeetingUrlTemplate(String);

impl MeetingUrlTemplate {
    pub fn as_str(&self) -> &str {
        &self.0
    }

    pub(crate) fn create_url(&self) -> String {
        self.0.replace(CODE_PLACEHOLDER, &create_room_code())
    }
}

impl FromStr for MeetingUrlTemplate {
    type Err = InvalidValue;

    fn from_str(value: &str) -> Result<Self, InvalidValue> {
        // URL parsing would percent-encode the placeholder's braces, so it sees a room code instead.
        let room_code = create_room_code();
        let url: HttpUrl = value.replace(CODE_PLACEHOLDER, &room_code).parse()?;
        Ok(Self(url.as_str().replace(&room_code, CODE_PLACEHOLDER)))
    }
}

fn create_room_code() -> String {
    let (_, low_bits) = Uuid::new_v4().as_u64_pair();
    format!("{low_bits:016x}")
}
