use chrono::TimeDelta;
use uuid::Uuid;

use crate::state::AppState;

/// An upload belongs to no item until its form is saved, and a form can stay open over a weekend.
const UNSAVED_UPLOAD_RETENTION: TimeDelta = TimeDelta::days(7);

/// Deletes uploads that were never saved and files that an edit replaced, once they pass the retention.
pub async fn delete_expired_media(state: &AppState) -> sqlx::Result<()> {
    let ids = sqlx::query_scalar!(
        "SELECT id FROM media WHERE created_at < $1 AND NOT EXISTS (SELECT FROM content_media WHERE media_id = id)",
        state.clock.now() - UNSAVED_UPLOAD_RETENTION,
    )
    .fetch_all(&state.pool)
    .await?;
    delete_unreferenced_media(state, &ids).await;
    Ok(())
}

/// Deletes those of `ids` that no item refers to. After a failure the row remains, for `delete_expired_media` to retry.
pub(crate) async fn delete_unreferenced_media(state: &AppState, ids: &[Uuid]) {
    for &media_id in ids {
        if let Err(error) = delete_if_unreferenced(state, media_id).await {
            tracing::warn!(%media_id, "cannot delete media: {error:#}");
        }
    }
}

async fn delete_if_unreferenced(state: &AppState, id: Uuid) -> anyhow::Result<()> {
    let mut transaction = state.pool.begin().await?;
    let result = sqlx::query!(
        "DELETE FROM media WHERE id = $1 AND NOT EXISTS (SELECT FROM content_media WHERE media_id = $1)",
        id
    )
    .execute(&mut *transaction)
    .await?;
    if result.rows_affected() > 0 {
        state.media.delete_objects(id).await?;
    }
    Ok(transaction.commit().await?)
}
