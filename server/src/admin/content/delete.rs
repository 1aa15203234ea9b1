use axum::{extract::State, response::Response};
use serde::Deserialize;
use uuid::Uuid;

use super::section::EditableDocument;
use crate::{
    admin::{
        page::{ConfirmationPage, Flash, Shell, render_page},
        values::format_optional,
    },
    content::{delete_item, find_item},
    error::{ApiError, ApiResult, ErrorCode},
    extract::{ApiPath, ApiQuery},
    state::AppState,
};

#[derive(Deserialize)]
pub struct DeletionQuery {
    revision: i64,
}

pub async fn show_confirmation<D: EditableDocument>(
    State(state): State<AppState>,
    ApiPath(id): ApiPath<Uuid>,
    shell: Shell,
) -> ApiResult<Response> {
    let item = find_item::<D>(&state.pool, id).await?.ok_or(ErrorCode::NotFound)?;
    let item_url = format!("{}/{id}", D::SECTION.url());
    let subject = if item.document.list_media_ids().is_empty() { "It is" } else { "It and its files are" };
    render_page(&ConfirmationPage {
        shell,
        question: format!("Delete “{}”?", item.document.title()),
        consequence: format!("{subject} deleted for good. To take it out of the app and keep it, save it as a draft."),
        confirm_url: format!("{item_url}/delete?revision={}", format_optional(&item.revision)),
        confirm_label: "Delete",
        back_url: item_url,
    })
}

pub async fn submit_deletion<D: EditableDocument>(
    State(state): State<AppState>,
    ApiPath(id): ApiPath<Uuid>,
    ApiQuery(query): ApiQuery<DeletionQuery>,
    flash: Flash,
) -> ApiResult<Response> {
    let list_url = D::SECTION.url();
    let Some(item) = find_item::<D>(&state.pool, id).await? else {
        return flash.redirect_with_warning(&list_url, format!("That {} was already deleted.", D::SECTION.noun)).await;
    };
    match delete_item(&state, id, query.revision).await {
        Ok(()) => flash.redirect_with_success(&list_url, format!("“{}” is deleted.", item.document.title())).await,
        Err(ApiError::Refused(ErrorCode::EditConflict)) => {
            let message = "Nothing was deleted, because someone else has just saved changes. Check them first.";
            flash.redirect_with_warning(&format!("{list_url}/{id}"), message).await
        }
        Err(error) => Err(error),
    }
}
