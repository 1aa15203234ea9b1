use askama::Template;
use axum::{extract::State, response::Response};
use uuid::Uuid;

use super::{
    forms::{self, RelatedItem, list_related_items},
    publication::{Status, describe_publication, parse_publish_time, set_publication_fields},
    section::{EditableDocument, Section},
    uploads::Uploads,
};
use crate::{
    admin::{
        page::{Flash, Form, Shell, render_page},
        values,
    },
    content::{
        ContentKind, Item, find_item, save_item,
        settings::{AppSettingsDocument, load_app_settings},
    },
    error::{ApiResult, ErrorCode},
    extract::ApiPath,
    media::{FILE_SIZE_LIMIT, IMAGE_SIZE_LIMIT, Media},
    state::AppState,
};

#[derive(Template)]
#[template(path = "admin/content/edit.html")]
struct EditPage {
    shell: Shell,
    section: Section,
    kind: ContentKind,
    id: Uuid,
    /// `None` for an item that is not stored.
    stored_title: Option<String>,
    form: Form,
    uploads: Uploads,
    settings: AppSettingsDocument,
    related_items: Vec<RelatedItem>,
}

/// The id is chosen here, so that a form which is submitted twice creates one item.
pub async fn show_new_item<D: EditableDocument>(State(state): State<AppState>, shell: Shell) -> ApiResult<Response> {
    let mut form = D::create_initial_form(shell.get_today());
    form.set_value("status", values::format_choice(Status::Draft));
    let create_page = prepare_page::<D>(&state, shell, Uuid::new_v4(), None, &form).await?;
    render_page(&create_page(form))
}

pub async fn show_item<D: EditableDocument>(
    State(state): State<AppState>,
    ApiPath(id): ApiPath<Uuid>,
    shell: Shell,
) -> ApiResult<Response> {
    let item = find_item::<D>(&state.pool, id).await?.ok_or(ErrorCode::NotFound)?;
    let form = create_form(&item, &shell);
    let create_page = prepare_page(&state, shell, id, Some(&item), &form).await?;
    render_page(&create_page(form))
}

pub async fn submit_item<D: EditableDocument>(
    State(state): State<AppState>,
    ApiPath(id): ApiPath<Uuid>,
    shell: Shell,
    flash: Flash,
    mut form: Form,
) -> ApiResult<Response> {
    let error = match save_form::<D>(&state, &shell, id, &mut form).await {
        Ok(item) => {
            let message = format!("“{}” {}", item.document.title(), describe_publication(item.published_at, &shell));
            return flash.redirect_with_success(&D::SECTION.url(), message).await;
        }
        Err(error) => error,
    };

    let stored_item = find_item::<D>(&state.pool, id).await?;
    let error = match (&stored_item, error.code()) {
        (Some(item), ErrorCode::EditConflict) => {
            form.record_conflict(create_form(item, &shell));
            error
        }
        (None, ErrorCode::EditConflict) => {
            form.set_value("revision", "");
            ErrorCode::DeletedWhileEditing.into()
        }
        _ => error,
    };
    let create_page = prepare_page(&state, shell, id, stored_item.as_ref(), &form).await?;
    form.render_error(error, create_page)
}

async fn save_form<D: EditableDocument>(
    state: &AppState,
    shell: &Shell,
    id: Uuid,
    form: &mut Form,
) -> ApiResult<Item<D>> {
    let stored_item = find_item::<D>(&state.pool, id).await?;
    let revision = form.parse_revision().ok();
    // `save_item` repeats this check atomically. Here it precedes errors about media that the other editor deleted.
    if revision != stored_item.as_ref().and_then(|item| item.revision) {
        return Err(ErrorCode::EditConflict.into());
    }
    let published_at = parse_publish_time(form, shell, stored_item.and_then(|item| item.published_at));
    let uploads = Uploads::load(&state.pool, form).await?;
    let document = D::from_form(state, form, &uploads).await?;
    save_item(state, Item { id, revision, published_at: published_at?, document }).await
}

fn create_form<D: EditableDocument>(item: &Item<D>, shell: &Shell) -> Form {
    let mut form = item.document.to_form();
    form.set_value("revision", values::format_optional(&item.revision));
    set_publication_fields(&mut form, shell, item.published_at);
    form
}

/// Loads what the page shows besides `form`, and returns a function that completes the page.
async fn prepare_page<D: EditableDocument>(
    state: &AppState,
    shell: Shell,
    id: Uuid,
    stored_item: Option<&Item<D>>,
    form: &Form,
) -> ApiResult<impl FnOnce(Form) -> EditPage + use<D>> {
    let (section, kind) = (D::SECTION, D::KIND);
    let stored_title = stored_item.map(|item| item.document.title().to_owned());
    let uploads = Uploads::load(&state.pool, form).await?;
    let (settings, _) = load_app_settings(&state.pool).await?;
    let related_items = if kind == ContentKind::Message { list_related_items(&state.pool).await? } else { Vec::new() };
    Ok(move |form| EditPage { shell, section, kind, id, stored_title, form, uploads, settings, related_items })
}
