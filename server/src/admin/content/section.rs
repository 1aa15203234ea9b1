use jiff::civil::Date;

use super::uploads::Uploads;
use crate::{
    admin::page::Form,
    content::{Document, settings::AppSettingsDocument},
    error::ApiResult,
    media::StoredImage,
    state::AppState,
};

/// The names under which one kind of item appears in the back office.
pub struct Section {
    /// The path segment after `/admin/content/`.
    pub slug: &'static str,
    pub heading: &'static str,
    /// One item, in lower case.
    pub noun: &'static str,
    pub icon_name: &'static str,
    /// Where the app shows these items.
    pub description: &'static str,
}

impl Section {
    pub fn url(&self) -> String {
        format!("/admin/content/{}", self.slug)
    }
}

/// A document's list row and its conversion to and from a form.
pub trait EditableDocument: Document {
    const SECTION: Section;

    fn title(&self) -> &str;

    fn artwork(&self) -> Option<&StoredImage>;

    /// The line under the title in a list.
    fn format_caption(&self, settings: &AppSettingsDocument) -> String;

    /// The form of a new item.
    fn create_initial_form(_today: Date) -> Form {
        Form::default()
    }

    fn to_form(&self) -> Form;

    /// Records each invalid field in `form`.
    fn from_form(state: &AppState, form: &mut Form, uploads: &Uploads) -> impl Future<Output = ApiResult<Self>> + Send;
}
