use chrono::{DateTime, TimeDelta, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    CheckoutRequest, CheckoutStatus, PaymentMethod, PaymentStatus, Price, gateway::call_with_timeout,
    settlement::apply_status,
};
use crate::{
    bookings::{self, Booking, BookingStatus},
    error::ApiResult,
    jobs::{Job, enqueue_job},
    state::AppState,
};

const MIN_POLL_INTERVAL: TimeDelta = TimeDelta::seconds(2);
const MAX_POLL_INTERVAL: TimeDelta = TimeDelta::hours(1);
/// How long after its deadline a checkout that stays pending is polled for an approval to refund.
const LATE_APPROVAL_PERIOD: TimeDelta = TimeDelta::days(30);

pub async fn insert_payment(
    state: &AppState,
    connection: &mut PgConnection,
    booking: &Booking,
    price: Price,
) -> ApiResult<()> {
    let now = state.clock.now();
    sqlx::query!(
        "INSERT INTO payments (booking_id, method, amount_minor_units, currency, deadline_at)
        VALUES ($1, $2, $3, $4, $5)",
        booking.id,
        state.gateway.method() as PaymentMethod,
        price.amount_minor_units,
        price.currency.code(),
        state.gateway.get_deadline(now, booking.starts_at),
    )
    .execute(&mut *connection)
    .await?;
    enqueue_job(connection, Job::PollPayment { booking_id: booking.id }, now + MIN_POLL_INTERVAL).await
}

/// Does nothing unless the booking awaits payment and has no checkout yet.
pub async fn create_checkout(state: &AppState, booking_id: Uuid) -> ApiResult<()> {
    let booking = bookings::get_booking(state, booking_id).await?;
    let (Some(payment), Some(student)) = (&booking.payment, &booking.student) else {
        return Ok(());
    };
    if booking.status != BookingStatus::PendingPayment || payment.checkout_url.is_some() {
        return Ok(());
    }
    let request = CheckoutRequest {
        payment_id: payment.id,
        booking_id,
        price: payment.price(),
        deadline_at: payment.deadline_at,
        booking_page_url: bookings::get_page_url(&state.config, student),
    };
    let checkout_url = call_with_timeout(state.gateway.create_checkout(request)).await?;

    let mut transaction = state.pool.begin().await?;
    sqlx::query!("UPDATE payments SET checkout_url = $2 WHERE id = $1", payment.id, checkout_url.as_str())
        .execute(&mut *transaction)
        .await?;
    bookings::notify_student(&mut transaction, &booking).await?;
    Ok(transaction.commit().await?)
}

/// Applies the gateway's status to a pending payment. A gateway's webhook can call this instead of awaiting a poll.
pub async fn reconcile_payment(state: &AppState, booking_id: Uuid) -> ApiResult<()> {
    let booking = bookings::get_booking(state, booking_id).await?;
    let Some(payment) = booking.payment.filter(|payment| payment.status == PaymentStatus::Pending) else {
        return Ok(());
    };
    let status = match payment.checkout_url {
        Some(_) => call_with_timeout(state.gateway.get_status(payment.id)).await?,
        None if state.clock.now() < payment.deadline_at => return create_checkout(state, booking_id).await,
        // The student never had a page to pay on.
        None => CheckoutStatus::Pending,
    };
    apply_status(state, booking_id, status).await
}

/// The job that reconciles a payment and schedules itself again until the payment is final.
pub async fn poll_payment(state: &AppState, booking_id: Uuid) -> ApiResult<()> {
    reconcile_payment(state, booking_id).await?;
    let booking = bookings::get_booking(state, booking_id).await?;
    match get_next_poll_time(&booking, state.clock.now()) {
        Some(run_at) => enqueue_job(&mut *state.pool.acquire().await?, Job::PollPayment { booking_id }, run_at).await,
        None => Ok(()),
    }
}

fn get_next_poll_time(booking: &Booking, now: DateTime<Utc>) -> Option<DateTime<Utc>> {
    let payment = booking.payment.as_ref().filter(|payment| payment.status == PaymentStatus::Pending)?;
    match (payment.method, booking.status) {
        (PaymentMethod::Manual, BookingStatus::PendingPayment) => Some(payment.deadline_at),
        (PaymentMethod::Manual, _) => None,
        (PaymentMethod::Checkout, BookingStatus::PendingPayment) => Some(now + MIN_POLL_INTERVAL),
        // A cancelled booking needs no prompt result, so polling backs off exponentially.
        (PaymentMethod::Checkout, _) => {
            let interval = (now - booking.created_at).clamp(MIN_POLL_INTERVAL, MAX_POLL_INTERVAL);
            let can_be_approved = payment.checkout_url.is_some() && now < payment.deadline_at + LATE_APPROVAL_PERIOD;
            can_be_approved.then_some(now + interval)
        }
    }
}
