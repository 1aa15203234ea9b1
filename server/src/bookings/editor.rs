//! The editor's queries and changes to bookings.

use uuid::Uuid;

use super::{
    Booking, BookingEvent, BookingStatus, CancellationReason, cancel_booking, get_bookings, lock_booking,
    transitions::announce_event,
};
use crate::{
    error::{ApiResult, ErrorCode},
    input::HttpUrl,
    state::AppState,
};

#[derive(Debug, Clone, Copy, PartialEq, Eq, sqlx::Type)]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum BookingFilter {
    /// Confirmed and not yet over.
    Upcoming,
    AwaitingPayment,
    RefundDue,
    /// The only filter that lists the latest start first.
    All,
}

pub struct BookingSearch<'a> {
    pub filter: BookingFilter,
    /// Part of a name, e-mail address or payment reference. Empty text matches every booking.
    pub text: &'a str,
    pub limit: i64,
    pub offset: i64,
}

pub async fn search_bookings(state: &AppState, search: BookingSearch<'_>) -> sqlx::Result<Vec<Booking>> {
    let booking_ids = sqlx::query_scalar!(
        r#"SELECT bookings.id AS "id!" FROM bookings LEFT JOIN payments ON payments.booking_id = bookings.id
        WHERE strpos(lower(concat_ws(' ', name, email, reference)), lower($2)) > 0
            AND CASE $1::text
                WHEN 'upcoming' THEN
                    bookings.status = 'confirmed' AND slot_id IN (SELECT id FROM slots WHERE ends_at > $3)
                WHEN 'awaiting_payment' THEN bookings.status = 'pending_payment'
                WHEN 'refund_due' THEN payments.status = 'refund_pending'
                WHEN 'all' THEN true
            END
        ORDER BY CASE WHEN $1 = 'all' THEN starts_at END DESC, starts_at, bookings.id
        LIMIT $4 OFFSET $5"#,
        search.filter as BookingFilter,
        search.text,
        state.clock.now(),
        search.limit,
        search.offset,
    )
    .fetch_all(&state.pool)
    .await?;
    get_bookings(state, &booking_ids).await
}

/// Cancels at any time, also after the session, and refunds a paid booking once.
pub async fn cancel_as_editor(state: &AppState, booking_id: Uuid) -> ApiResult<()> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let booking = lock_booking(&mut transaction, booking_id, now).await?;
    cancel_booking(&mut transaction, &booking, CancellationReason::Editor, now).await?;
    Ok(transaction.commit().await?)
}

/// Replaces one booking's meeting link. Fails with `EditConflict` if the link is no longer `expected_url`.
pub async fn set_meeting_url(state: &AppState, booking_id: Uuid, expected_url: &str, url: &HttpUrl) -> ApiResult<()> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let booking = lock_booking(&mut transaction, booking_id, now).await?;
    if booking.meeting_url == url.as_str() {
        return Ok(());
    }
    if booking.meeting_url != expected_url {
        return Err(ErrorCode::EditConflict.into());
    }
    sqlx::query!("UPDATE bookings SET meeting_url = $2 WHERE id = $1", booking_id, url.as_str())
        .execute(&mut *transaction)
        .await?;
    if booking.status == BookingStatus::Confirmed {
        announce_event(&mut transaction, &booking, BookingEvent::MeetingUrlChanged, now).await?;
    }
    Ok(transaction.commit().await?)
}
