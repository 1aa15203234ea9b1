use sqlx::{PgPool, types::Json};
use uuid::Uuid;

use super::{Document, Item};
use crate::{
    error::{ApiResult, ErrorCode},
    events::{Change, notify_change},
    jobs::{Job, enqueue_job},
    media::delete_unreferenced_media,
    state::AppState,
};

/// Finds an item in any state of publication.
pub async fn find_item<D: Document>(pool: &PgPool, id: Uuid) -> sqlx::Result<Option<Item<D>>> {
    sqlx::query!(
        "SELECT revision, published_at, document FROM content_items WHERE id = $1 AND kind = $2",
        id,
        D::KIND as _,
    )
    .try_map(|row| {
        let document = serde_json::from_value(row.document).map_err(sqlx::Error::decode)?;
        Ok(Item { id, revision: Some(row.revision), published_at: row.published_at, document })
    })
    .fetch_optional(pool)
    .await
}

/// Creates, edits, schedules, publishes or unpublishes `item`, and returns it with its new revision.
///
/// Fails with `EditConflict` unless `item.revision` is the stored revision.
pub async fn save_item<D: Document>(state: &AppState, item: Item<D>) -> ApiResult<Item<D>> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let write_query = match item.revision {
        None => {
            sqlx::query_scalar!(
                "INSERT INTO content_items (id, kind, document, published_at, first_published_at)
                VALUES ($1, $2, $3, $4, $4) ON CONFLICT DO NOTHING RETURNING revision",
                item.id,
                D::KIND as _,
                Json(&item.document) as _,
                item.published_at,
            )
        }
        Some(expected_revision) => {
            sqlx::query_scalar!(
                "UPDATE content_items
                SET document = $3, published_at = $4, revision = DEFAULT,
                    first_published_at = CASE WHEN first_published_at <= $5 THEN first_published_at ELSE $4 END
                WHERE id = $1 AND revision = $2 RETURNING revision",
                item.id,
                expected_revision,
                Json(&item.document) as _,
                item.published_at,
                now,
            )
        }
    };
    let revision = write_query.fetch_optional(&mut *transaction).await?.ok_or(ErrorCode::EditConflict)?;

    sqlx::query!("DELETE FROM content_media WHERE content_id = $1", item.id).execute(&mut *transaction).await?;
    sqlx::query!(
        "INSERT INTO content_media (content_id, media_id) SELECT DISTINCT $1::uuid, unnest($2::uuid[])",
        item.id,
        &item.document.list_media_ids(),
    )
    .execute(&mut *transaction)
    .await?;

    if let Some(published_at) = item.published_at.filter(|published_at| *published_at > now) {
        enqueue_job(&mut transaction, Job::Notify(Change::Content), published_at).await?;
    }
    notify_change(&mut *transaction, Change::Content).await?;
    transaction.commit().await?;
    Ok(Item { revision: Some(revision), ..item })
}

/// Deletes an item and the media that only it used. Fails with `EditConflict` unless `expected_revision` is stored.
pub async fn delete_item(state: &AppState, id: Uuid, expected_revision: i64) -> ApiResult<()> {
    let mut transaction = state.pool.begin().await?;
    // RETURNING reads the references as they were before the delete cascaded to them.
    let media_ids = sqlx::query_scalar!(
        r#"DELETE FROM content_items WHERE id = $1 AND revision = $2
        RETURNING ARRAY(SELECT media_id FROM content_media WHERE content_id = $1) AS "media_ids!""#,
        id,
        expected_revision,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(ErrorCode::EditConflict)?;
    notify_change(&mut *transaction, Change::Content).await?;
    transaction.commit().await?;

    delete_unreferenced_media(state, &media_ids).await;
    Ok(())
}
