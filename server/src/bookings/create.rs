use serde::{Deserialize, Serialize};
use sqlx::{Connection, PgConnection, types::Json};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    Booking, BookingEvent, BookingStatus, ChecklistItem, get_booking, lock_booking, notify_student,
    transitions::announce_event,
};
use crate::{
    database::begin_device_transaction,
    error::{ApiResult, ErrorCode},
    input::{EmailAddress, Line, Text, TimeZone},
    offers::{BookingTerms, get_settings},
    payments::{self, PaymentMethod},
    slots::{self, Slot, SlotKind},
    state::AppState,
    submission::{Submission, compute_request_hash, count_form_for_email, count_form_from_ip},
};

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct NewBooking {
    /// A slot that the device holds.
    slot_id: Uuid,
    #[schema(value_type = String, min_length = 1, max_length = 80)]
    name: Line<1, 80>,
    #[schema(value_type = String, format = Email)]
    email: EmailAddress,
    #[serde(default)]
    #[schema(value_type = String, max_length = 1000)]
    goals: Text<0, 1000>,
    /// The IANA name of the zone in which e-mail states times.
    #[schema(value_type = String, example = "Europe/Berlin")]
    time_zone: TimeZone,
}

/// Commits the booking before calling the gateway, so that no charge can exist without a booking.
pub(super) async fn create_booking(state: &AppState, submission: Submission, form: &NewBooking) -> ApiResult<Booking> {
    let booking_id = find_or_book_slot(state, submission, form).await?;
    // If this fails, the reconciliation job creates the checkout and a `bookings` event announces it.
    if let Err(error) = payments::create_checkout(state, booking_id).await {
        error.log_cause();
    }
    get_booking(state, booking_id).await
}

async fn find_or_book_slot(state: &AppState, submission: Submission, form: &NewBooking) -> ApiResult<Uuid> {
    // The device lock makes a concurrent retry wait until it can see the first request's booking.
    let mut transaction = begin_device_transaction(&state.pool, submission.device_id).await?;
    let existing = sqlx::query!(
        "SELECT id, request_hash FROM bookings WHERE device_id = $1 AND idempotency_key = $2",
        submission.device_id.0,
        submission.idempotency_key.0,
    )
    .fetch_optional(&mut *transaction)
    .await?;
    if let Some(existing) = existing {
        let is_retry = existing.request_hash == Some(compute_request_hash(form)?);
        return if is_retry { Ok(existing.id) } else { Err(ErrorCode::IdempotencyKeyReused.into()) };
    }

    count_form_from_ip(state, &mut transaction, submission.client_ip).await?;
    let result = book_slot(state, &mut transaction, submission, form).await;
    // A refusal is counted too. Otherwise "Already used" could test any number of e-mail addresses.
    transaction.commit().await?;
    result
}

/// Changes nothing if it fails.
async fn book_slot(
    state: &AppState,
    connection: &mut PgConnection,
    submission: Submission,
    form: &NewBooking,
) -> ApiResult<Uuid> {
    let now = state.clock.now();
    let method = state.gateway.method();
    let mut savepoint = connection.begin().await?;

    let slot = slots::consume_hold(&mut savepoint, submission.device_id, form.slot_id, now).await?;
    let settings = get_settings(&mut *savepoint).await?;
    let terms = settings.get_terms(slot.kind, method).map_err(|_| ErrorCode::OfferUnavailable)?;
    count_form_for_email(state, &mut savepoint, &form.email).await?;
    let booking = insert_booking(state, &mut savepoint, submission, form, &slot, &terms).await?;

    if let Some(price) = terms.price {
        payments::insert_payment(state, &mut savepoint, &booking, price).await?;
        match method {
            PaymentMethod::Manual => {
                announce_event(&mut savepoint, &booking, BookingEvent::PaymentRequested, now).await?;
            }
            PaymentMethod::Checkout => notify_student(&mut savepoint, &booking).await?,
        }
    } else {
        announce_event(&mut savepoint, &booking, BookingEvent::Confirmed, now).await?;
    }
    savepoint.commit().await?;
    Ok(booking.id)
}

async fn insert_booking(
    state: &AppState,
    connection: &mut PgConnection,
    submission: Submission,
    form: &NewBooking,
    slot: &Slot,
    terms: &BookingTerms<'_>,
) -> ApiResult<Booking> {
    let now = state.clock.now();
    let (status, confirmed_at) = match terms.price {
        Some(_) => (BookingStatus::PendingPayment, None),
        None => (BookingStatus::Confirmed, Some(now)),
    };
    let checklist: Vec<ChecklistItem> =
        terms.checklist.iter().map(|label| ChecklistItem { label: label.clone(), done: false }).collect();

    let booking_id = sqlx::query_scalar!(
        "INSERT INTO bookings (slot_id, kind, starts_at, status, created_at, confirmed_at, device_id, idempotency_key,
            request_hash, name, email, email_hash, goals, time_zone, meeting_url, checklist)
        VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16)
        RETURNING id",
        slot.id,
        slot.kind as SlotKind,
        slot.starts_at,
        status as BookingStatus,
        now,
        confirmed_at,
        submission.device_id.0,
        submission.idempotency_key.0,
        compute_request_hash(form)?,
        form.name.as_str(),
        form.email.as_str(),
        state.config.secret_key.compute_hash("booking e-mail address", &form.email.to_normalized()),
        form.goals.as_str(),
        form.time_zone.name(),
        terms.meeting_url_template.create_url(),
        Json(checklist) as _,
    )
    .fetch_one(&mut *connection)
    .await?;
    lock_booking(connection, booking_id, now).await
}
