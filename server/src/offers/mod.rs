//! What can be booked and at which price, derived from the editor's coaching settings.

mod meeting_url_template;
mod routes;
mod settings;

pub use meeting_url_template::MeetingUrlTemplate;
pub(crate) use routes::create_router;
use serde::Serialize;
pub use settings::{CoachingSettings, CoachingSettingsInput, get_settings, update_settings};
use utoipa::ToSchema;

use crate::{
    payments::{PaymentMethod, Price},
    slots::SlotKind,
};

/// The setting that the editor must fill in before a kind of session can be booked.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum UnavailableReason {
    MeetingLinkMissing,
    PriceMissing,
    PaymentInstructionsMissing,
}

/// What a new booking copies from the settings.
pub struct BookingTerms<'a> {
    pub meeting_url_template: &'a MeetingUrlTemplate,
    pub checklist: &'a [String],
    pub price: Option<Price>,
}

impl CoachingSettings {
    pub fn get_terms(&self, kind: SlotKind, method: PaymentMethod) -> Result<BookingTerms<'_>, UnavailableReason> {
        let (meeting_url_template, checklist) = match kind {
            SlotKind::Consult => (&self.consult_meeting_url_template, &self.consult_checklist),
            SlotKind::Session => (&self.session_meeting_url_template, &self.session_checklist),
        };
        let meeting_url_template = meeting_url_template.as_ref().ok_or(UnavailableReason::MeetingLinkMissing)?;
        let price = self.get_price(kind);
        if kind == SlotKind::Session && price.is_none() {
            return Err(UnavailableReason::PriceMissing);
        }
        if kind == SlotKind::Session && method == PaymentMethod::Manual && self.payment_instructions.is_empty() {
            return Err(UnavailableReason::PaymentInstructionsMissing);
        }
        Ok(BookingTerms { meeting_url_template, checklist, price })
    }

    pub fn get_price(&self, kind: SlotKind) -> Option<Price> {
        match kind {
            SlotKind::Consult => None,
            SlotKind::Session => Some(Price::new(self.price_minor_units?, self.currency)),
        }
    }
}
