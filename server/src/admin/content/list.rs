use askama::Template;
use axum::{extract::State, response::Response};
use chrono::{DateTime, Utc};
use uuid::Uuid;

use super::{
    publication::Status,
    section::{EditableDocument, Section},
};
use crate::{
    admin::page::{ListQuery, Listing, Shell, render_page},
    content::settings::load_app_settings,
    error::ApiResult,
    media::Image,
    state::AppState,
};

#[derive(Template)]
#[template(path = "admin/content/list.html")]
struct ListPage {
    shell: Shell,
    section: Section,
    listing: Listing<ItemRow>,
}

struct ItemRow {
    id: Uuid,
    title: String,
    caption: String,
    artwork: Option<Image>,
    published_at: Option<DateTime<Utc>>,
}

pub async fn list_items<D: EditableDocument>(
    State(state): State<AppState>,
    query: ListQuery,
    shell: Shell,
) -> ApiResult<Response> {
    let (settings, _) = load_app_settings(&state.pool).await?;
    let rows = sqlx::query!(
        "SELECT id, published_at, document FROM content_items
        WHERE kind = $1
            AND strpos(lower(concat_ws(' ', title, document ->> 'body', document ->> 'description')), lower($2)) > 0
            AND CASE $3
                WHEN 'draft' THEN published_at IS NULL
                WHEN 'scheduled' THEN published_at > $4
                WHEN 'published' THEN published_at <= $4
                ELSE true
            END
        ORDER BY published_at DESC, id DESC LIMIT $5 OFFSET $6",
        D::KIND as _,
        query.search.as_str(),
        query.filter.as_str(),
        shell.now,
        query.get_limit(),
        query.get_offset(),
    )
    .try_map(|row| {
        let document: D = serde_json::from_value(row.document).map_err(sqlx::Error::decode)?;
        Ok(ItemRow {
            id: row.id,
            title: document.title().to_owned(),
            caption: document.format_caption(&settings),
            artwork: document.artwork().cloned().map(Image::from),
            published_at: row.published_at,
        })
    })
    .fetch_all(&state.pool)
    .await?;
    render_page(&ListPage { shell, section: D::SECTION, listing: query.into_listing(rows) })
}
