use askama::Template;

use super::Shell;

/// Precedes an action that cannot be undone.
#[derive(Template)]
#[template(path = "admin/confirmation.html")]
pub struct ConfirmationPage {
    pub shell: Shell,
    pub question: String,
    pub consequence: String,
    /// Receives the POST.
    pub confirm_url: String,
    pub confirm_label: &'static str,
    pub back_url: String,
}
