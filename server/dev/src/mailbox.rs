//! Shows the e-mail that the fake mailer has received since the server started.

use std::sync::Arc;

use askama::Template;
use axum::{
    Router,
    extract::{Path, State},
    response::Html,
    routing::get,
};
use slowlight_fakes::{FakeMailer, SentEmail};
use slowlight_server::error::{ApiResult, ErrorCode};

#[derive(Template)]
#[template(path = "mailbox.html")]
struct MailboxPage {
    emails: Vec<SentEmail>,
}

pub fn create_router(mailer: Arc<FakeMailer>) -> Router {
    Router::new()
        .route("/dev/mailbox", get(list_emails))
        .route("/dev/mailbox/{index}", get(show_html))
        .route("/dev/mailbox/{index}/text", get(show_text))
        .with_state(mailer)
}

async fn list_emails(State(mailer): State<Arc<FakeMailer>>) -> ApiResult<Html<String>> {
    Ok(Html(MailboxPage { emails: mailer.list_emails() }.render()?))
}

async fn show_html(State(mailer): State<Arc<FakeMailer>>, Path(index): Path<usize>) -> ApiResult<Html<String>> {
    Ok(Html(get_email(&mailer, index)?.html))
}

async fn show_text(State(mailer): State<Arc<FakeMailer>>, Path(index): Path<usize>) -> ApiResult<String> {
    let email = get_email(&mailer, index)?;
    Ok(format!("{}\n\n{}", email.text, email.invite.unwrap_or_default()))
}

fn get_email(mailer: &FakeMailer, index: usize) -> Result<SentEmail, ErrorCode> {
    mailer.list_emails().into_iter().nth(index).ok_or(ErrorCode::NotFound)
}
