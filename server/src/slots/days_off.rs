use jiff::civil::{Date, Time};
use sqlx::{PgExecutor, types::Json};

use super::availability::{begin_calendar_transaction, withdraw_unbooked_slots};
use crate::{
    error::{ApiError, ApiResult},
    offers::get_settings,
    state::AppState,
};

const MAX_YEARS_AHEAD: i16 = 2;

#[derive(Debug, PartialEq, Eq)]
pub struct WithdrawnSlots {
    pub withdrawn_count: usize,
    /// Slots that were kept because they are booked.
    pub booked_count: usize,
}

/// Withdraws the unbooked slots from `first_date` to `last_date` inclusive, and keeps weekly slots off those dates.
///
/// A booked slot is kept, and stays closed if its booking is later cancelled or moved.
pub async fn add_days_off(state: &AppState, first_date: Date, last_date: Date) -> ApiResult<WithdrawnSlots> {
    let now = state.clock.now();
    let mut transaction = begin_calendar_transaction(state).await?;
    let time_zone = get_settings(&mut *transaction).await?.time_zone;
    validate_dates(first_date, last_date, time_zone.to_local(now).date())?;

    sqlx::query!(
        "INSERT INTO days_off SELECT generate_series($1::text::timestamp, $2::text::timestamp, '1 day')
        ON CONFLICT DO NOTHING",
        first_date.to_string(),
        last_date.to_string(),
    )
    .execute(&mut *transaction)
    .await?;
    let slots = sqlx::query!(
        "SELECT id, starts_at FROM slots WHERE withdrawn_at IS NULL AND starts_at BETWEEN $1 AND $2
        ORDER BY id FOR NO KEY UPDATE",
        time_zone.to_utc(first_date.to_datetime(Time::MIN)),
        time_zone.to_utc(last_date.to_datetime(Time::MAX)),
    )
    .fetch_all(&mut *transaction)
    .await?;
    let (slot_ids, local_dates): (Vec<_>, Vec<_>) =
        slots.iter().map(|slot| (slot.id, time_zone.to_local(slot.starts_at).date().to_string())).unzip();

    let withdrawn_count = withdraw_unbooked_slots(&mut transaction, &slot_ids, now).await?;
    sqlx::query!(
        "UPDATE slots SET day_off = local_date::date
        FROM unnest($1::uuid[], $2::text[]) AS slot_dates (slot_id, local_date)
        WHERE id = slot_id AND withdrawn_at IS NULL",
        &slot_ids,
        &local_dates,
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;
    Ok(WithdrawnSlots { withdrawn_count, booked_count: slot_ids.len() - withdrawn_count })
}

/// Allows weekly slots on `date` again. The slots that were withdrawn stay withdrawn.
pub async fn remove_day_off(state: &AppState, date: Date) -> ApiResult<()> {
    let mut transaction = begin_calendar_transaction(state).await?;
    sqlx::query!("DELETE FROM days_off WHERE to_jsonb(date) = $1", Json(date) as _).execute(&mut *transaction).await?;
    Ok(transaction.commit().await?)
}

/// In ascending order.
pub async fn list_days_off(executor: impl PgExecutor<'_>) -> sqlx::Result<Vec<Date>> {
    // SQLx cannot decode jiff's types directly.
    let dates = sqlx::query_scalar!(r#"SELECT to_jsonb(date) AS "date!: Json<Date>" FROM days_off ORDER BY date"#)
        .fetch_all(executor)
        .await?;
    Ok(dates.into_iter().map(|Json(date)| date).collect())
}

fn validate_dates(first_date: Date, last_date: Date, today: Date) -> ApiResult<()> {
    let last_year = today.year() + MAX_YEARS_AHEAD;
    if first_date < today {
        return Err(ApiError::invalid_input("first_date", "Choose today or a later day."));
    }
    if last_date < first_date {
        return Err(ApiError::invalid_input("last_date", "The last day can’t be before the first."));
    }
    if last_date.year() > last_year {
        return Err(ApiError::invalid_input("last_date", format!("Choose a day in {last_year} or earlier.")));
    }
    Ok(())
}
