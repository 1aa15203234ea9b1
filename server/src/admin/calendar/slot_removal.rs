use askama::Template;
use axum::{Router, extract::State, response::Response, routing::get};
use jiff::civil::DateTime;
use uuid::Uuid;

use super::get_week_url;
use crate::{
    admin::page::{Flash, Form, Shell, format_count, render_page},
    error::{ApiResult, ErrorCode},
    extract::ApiPath,
    input::TimeZone,
    slots::{SlotKind, withdraw_slot},
    state::AppState,
};

#[derive(Template)]
#[template(path = "admin/calendar/slot_removal.html")]
struct SlotRemovalPage {
    shell: Shell,
    series: SlotSeries,
}

/// A slot and the later slots of its kind on the same weekday at the same local time.
struct SlotSeries {
    kind: SlotKind,
    first_local_start: DateTime,
    slot_ids: Vec<Uuid>,
}

pub fn create_router() -> Router<AppState> {
    Router::new().route("/calendar/slots/{id}/remove", get(confirm_removal).post(remove_slots))
}

async fn confirm_removal(
    State(state): State<AppState>,
    ApiPath(id): ApiPath<Uuid>,
    shell: Shell,
) -> ApiResult<Response> {
    render_page(&SlotRemovalPage { series: load_series(&state, &shell.time_zone, id).await?, shell })
}

async fn remove_slots(
    State(state): State<AppState>,
    ApiPath(id): ApiPath<Uuid>,
    shell: Shell,
    flash: Flash,
    form: Form,
) -> ApiResult<Response> {
    let series = load_series(&state, &shell.time_zone, id).await?;
    let slot_ids = if form.has_value("scope", "series") { series.slot_ids } else { vec![id] };
    let mut booked_count = 0;
    for slot_id in &slot_ids {
        match withdraw_slot(&state, *slot_id).await {
            Err(error) if error.code() == ErrorCode::SlotBooked => booked_count += 1,
            result => result?,
        }
    }

    let url = get_week_url(series.first_local_start.date());
    let removed_count = slot_ids.len() - booked_count;
    let message = format!("Removed {}.", format_count(removed_count, "time"));
    match (removed_count, booked_count) {
        (_, 0) => flash.redirect_with_success(&url, message).await,
        (0, _) => flash.redirect_with_warning(&url, ErrorCode::SlotBooked.to_string()).await,
        _ => {
            let kept_count = format_count(booked_count, "booked session");
            flash.redirect_with_warning(&url, format!("{message} Kept {kept_count}.")).await
        }
    }
}

async fn load_series(state: &AppState, time_zone: &TimeZone, first_slot_id: Uuid) -> ApiResult<SlotSeries> {
    let slots = sqlx::query!(
        r#"SELECT later.id, later.kind AS "kind: SlotKind", later.starts_at
        FROM slots AS first JOIN slots AS later ON later.kind = first.kind AND later.starts_at >= first.starts_at
        WHERE first.id = $1 AND first.withdrawn_at IS NULL AND later.withdrawn_at IS NULL
        ORDER BY later.starts_at"#,
        first_slot_id,
    )
    .fetch_all(&state.pool)
    .await?;

    let first_slot = slots.first().ok_or(ErrorCode::NotFound)?;
    let first_local_start = time_zone.to_local(first_slot.starts_at).datetime();
    let repeats = slots.iter().filter(|slot| {
        let local_start = time_zone.to_local(slot.starts_at);
        local_start.weekday() == first_local_start.weekday() && local_start.time() == first_local_start.time()
    });
    Ok(SlotSeries { kind: first_slot.kind, first_local_start, slot_ids: repeats.map(|slot| slot.id).collect() })
}
