use axum::{
    extract::FromRequestParts,
    response::{IntoResponse, Redirect, Response},
};
use serde::{Deserialize, Serialize};
use tower_sessions::Session;

use crate::error::ApiResult;

const FLASH_ENTRY: &str = "flash";

/// Redirects with a message that the next page shows once.
#[derive(FromRequestParts)]
pub struct Flash(Session);

#[derive(Serialize, Deserialize)]
pub struct FlashMessage {
    pub text: String,
    pub is_warning: bool,
}

impl Flash {
    pub async fn redirect_with_success(self, url: &str, text: impl Into<String>) -> ApiResult<Response> {
        self.redirect_with_message(url, FlashMessage { text: text.into(), is_warning: false }).await
    }

    pub async fn redirect_with_warning(self, url: &str, text: impl Into<String>) -> ApiResult<Response> {
        self.redirect_with_message(url, FlashMessage { text: text.into(), is_warning: true }).await
    }

    async fn redirect_with_message(self, url: &str, message: FlashMessage) -> ApiResult<Response> {
        self.0.insert(FLASH_ENTRY, message).await?;
        Ok(Redirect::to(url).into_response())
    }
}

pub(super) async fn take_message(session: &Session) -> ApiResult<Option<FlashMessage>> {
    let message = session.get(FLASH_ENTRY).await?;
    // Removing even an absent entry would write the session to the database.
    if message.is_some() {
        session.remove_value(FLASH_ENTRY).await?;
    }
    Ok(message)
}
