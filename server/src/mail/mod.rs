//! E-mail to students and to the artist. A job composes each message from the state at the time of sending.

mod artist;
mod failed;
mod invite;
mod message;
mod student;
mod transport;

use anyhow::Context;
pub use failed::{FailedEmail, discard_failed_email, list_failed_emails, retry_failed_email};
pub(crate) use invite::{InviteMethod, create_invite};
use message::Draft;
use serde::{Deserialize, Serialize};
pub use transport::{Mailer, SmtpMailer};
use uuid::Uuid;

use crate::{
    bookings::{self, BookingEvent, BookingStatus},
    error::ApiResult,
    mentorship::find_application,
    offers::get_settings,
    state::AppState,
};

#[derive(Debug, Clone, Copy, Serialize, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum Email {
    BookingToStudent(BookingNotice),
    BookingToArtist(BookingNotice),
    ApplicationToStudent { application_id: Uuid },
    ApplicationToArtist { application_id: Uuid },
}

#[derive(Debug, Clone, Copy, Serialize, Deserialize)]
pub struct BookingNotice {
    pub booking_id: Uuid,
    /// The booking's revision at the time of `event`.
    pub revision: i32,
    pub event: BookingEvent,
}

pub(crate) async fn send_email(state: &AppState, email: Email) -> ApiResult<()> {
    let Some(draft) = compose_draft(state, email).await? else {
        return Ok(());
    };
    // Every attempt has the same Message-ID, so that a mailbox can drop a duplicate.
    let message_id = Uuid::new_v5(&Uuid::NAMESPACE_OID, &serde_json::to_vec(&email).context("cannot serialize email")?);
    let message = draft.into_message(&state.config.mail_from, message_id)?;
    Ok(state.mailer.send_message(message).await?)
}

/// `None` if the student's data was erased, the session is over, or a later e-mail supersedes this one.
async fn compose_draft(state: &AppState, email: Email) -> ApiResult<Option<Draft>> {
    let settings = get_settings(&state.pool).await?;
    Ok(match email {
        Email::BookingToStudent(notice) | Email::BookingToArtist(notice) => {
            let booking = bookings::get_booking(state, notice.booking_id).await?;
            let compose = match email {
                Email::BookingToArtist(_) => artist::compose_booking_notice,
                _ => student::compose_booking_notice,
            };
            let is_current = booking.revision == notice.revision && booking.status != BookingStatus::Completed;
            let student = booking.student.as_ref().filter(|_| is_current);
            student.map(|student| compose(state, &settings, &booking, student, notice.event))
        }
        Email::ApplicationToStudent { application_id } => {
            find_application(state, application_id).await?.map(student::compose_application_receipt)
        }
        Email::ApplicationToArtist { application_id } => find_application(state, application_id)
            .await?
            .map(|application| artist::compose_application_notice(state, &settings, application)),
    })
}
