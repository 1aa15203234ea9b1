//! The parts that every page of the back office is built from.

mod confirmation;
mod error;
mod flash;
mod form;
mod listing;
mod shell;

use askama::Template;
use axum::response::{Html, IntoResponse, Response};
pub use confirmation::ConfirmationPage;
pub use error::render_error_page;
pub use flash::Flash;
pub use form::Form;
pub use listing::{ListQuery, Listing};
pub use shell::Shell;

use crate::error::ApiResult;

pub fn render_page(page: &impl Template) -> ApiResult<Response> {
    Ok(Html(page.render()?).into_response())
}

/// Such as "1 slot" or "3 slots".
pub fn format_count(count: usize, noun: &str) -> String {
    format!("{count} {noun}{}", if count == 1 { "" } else { "s" })
}
