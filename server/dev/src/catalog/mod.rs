//! Publishes the sample catalog in the repository's `dev/catalog/` through the functions that the back office calls.

mod documents;
mod files;

use std::collections::HashMap;

use chrono::{DateTime, DurationRound, TimeDelta, Utc};
use futures_util::future::try_join_all;
use serde::{Deserialize, de::DeserializeOwned};
use slowlight_server::{
    content::{
        Document, Item, save_item,
        settings::{load_app_settings, save_app_settings},
    },
    state::AppState,
};
use uuid::Uuid;

/// The time of day, in UTC, at which every sample item was published.
const PUBLISH_TIME: TimeDelta = TimeDelta::hours(8);

/// One element of a data file.
#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct Entry<Sample> {
    /// Names the entry's media files, and lets a message refer to it.
    #[serde(default)]
    slug: String,
    #[serde(default)]
    age_days: i64,
    #[serde(flatten)]
    sample: Sample,
}

/// Leaves a database that already has content as it is.
pub async fn seed_catalog(state: &AppState) -> anyhow::Result<()> {
    if sqlx::query_scalar("SELECT EXISTS (SELECT FROM content_items)").fetch_one(&state.pool).await? {
        return Ok(());
    }
    let (_, revision) = load_app_settings(&state.pool).await?;
    save_app_settings(&state.pool, &files::read_json("data/settings.json")?, revision).await?;

    let ids_by_kind: [_; 5] = tokio::try_join!(
        publish_entries(state, "data/releases.json", documents::create_release),
        publish_entries(state, "data/vault.json", documents::create_vault_item),
        publish_entries(state, "data/videos.json", documents::create_video),
        publish_entries(state, "data/products.json", documents::create_product),
        publish_entries(state, "data/story.json", documents::create_story_entry),
    )?
    .into();
    let ids_by_slug: HashMap<String, Uuid> = ids_by_kind.into_iter().flatten().collect();
    publish_entries(state, "data/messages.json", async |_, _, sample| documents::create_message(sample, &ids_by_slug))
        .await?;
    Ok(())
}

/// Returns the slug and the id of each item.
async fn publish_entries<Sample: DeserializeOwned, D: Document>(
    state: &AppState,
    data_path: &str,
    create_document: impl AsyncFn(&AppState, &str, Sample) -> anyhow::Result<D>,
) -> anyhow::Result<Vec<(String, Uuid)>> {
    let latest_publish_time = get_latest_publish_time(state.clock.now())?;
    let entries: Vec<Entry<Sample>> = files::read_json(data_path)?;
    try_join_all(entries.into_iter().map(async |entry| {
        let document = create_document(state, &entry.slug, entry.sample).await?;
        let published_at = latest_publish_time - TimeDelta::days(entry.age_days);
        Ok((entry.slug, save_item(state, Item::new(document, Some(published_at))).await?.id))
    }))
    .await
}

fn get_latest_publish_time(now: DateTime<Utc>) -> anyhow::Result<DateTime<Utc>> {
    Ok((now - PUBLISH_TIME).duration_trunc(TimeDelta::days(1))? + PUBLISH_TIME)
}
