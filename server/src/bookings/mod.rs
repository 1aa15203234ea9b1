//! Bookings, from the form to their cancellation.
//!
//! Transactions run at READ COMMITTED and take locks in one order, so they cannot deadlock: the device, slots by
//! id, the booking, its payment. Slots are locked `FOR NO KEY UPDATE`, because a transaction's second update of a
//! booking rechecks the foreign key, which would wait for a slot that is locked `FOR UPDATE`.

mod body;
mod create;
mod editor;
mod model;
mod page;
mod queries;
mod routes;
mod student;
mod transitions;
mod wording;

pub use editor::{BookingFilter, BookingSearch, cancel_as_editor, search_bookings, set_meeting_url};
pub(crate) use model::CHANGE_WINDOW;
pub use model::{Booking, BookingEvent, BookingStatus, CancellationReason, ChecklistItem, Student};
pub(crate) use page::{create_page_router, get_page_url};
pub use queries::{get_booking, get_bookings};
pub(crate) use queries::{lock_booking, lock_device_bookings};
pub(crate) use routes::create_router;
pub(crate) use transitions::{cancel_booking, confirm_booking, notify_student};
