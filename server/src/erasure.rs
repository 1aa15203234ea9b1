use axum::{extract::State, http::StatusCode};
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{
    bookings::{self, BookingStatus},
    database::begin_device_transaction,
    error::{ApiResult, ErrorCode},
    events::{self, Change},
    input::DeviceId,
    payments::PaymentStatus,
    slots,
    state::AppState,
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(erase_personal_data))
}

/// Deletes the device's applications and removes the student from its bookings.
///
/// Refusals: `session_open`, `refund_open`.
#[utoipa::path(
    delete,
    path = "/personal-data",
    operation_id = "erasePersonalData",
    security(("deviceId" = [])),
    responses((status = NO_CONTENT, description = "The server stores nothing about the device")),
)]
async fn erase_personal_data(State(state): State<AppState>, device_id: DeviceId) -> ApiResult<StatusCode> {
    erase_device(&state, device_id).await?;
    Ok(StatusCode::NO_CONTENT)
}

async fn erase_device(state: &AppState, device_id: DeviceId) -> ApiResult<()> {
    let mut transaction = begin_device_transaction(&state.pool, device_id).await?;
    slots::clear_hold(&mut transaction, device_id, None).await?;

    let bookings = bookings::lock_device_bookings(&mut transaction, device_id, state.clock.now()).await?;
    if bookings.iter().any(|booking| matches!(booking.status, BookingStatus::PendingPayment | BookingStatus::Confirmed))
    {
        return Err(ErrorCode::SessionOpen.into());
    }
    if bookings.iter().any(|booking| booking.payment_status() == Some(PaymentStatus::RefundPending)) {
        return Err(ErrorCode::RefundOpen.into());
    }

    // The rows stay for the artist's accounts, and `email_hash` keeps a free consultation used.
    sqlx::query!(
        "UPDATE bookings SET device_id = NULL, request_hash = NULL, access_token = NULL, name = NULL, email = NULL,
            goals = NULL, time_zone = 'UTC'
        WHERE device_id = $1",
        device_id.0,
    )
    .execute(&mut *transaction)
    .await?;
    sqlx::query!("DELETE FROM applications WHERE device_id = $1", device_id.0).execute(&mut *transaction).await?;
    events::notify_change(&mut *transaction, Change::Bookings(device_id)).await?;
    Ok(transaction.commit().await?)
}
