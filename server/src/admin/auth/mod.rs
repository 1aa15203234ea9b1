//! Editors' accounts, their sessions and the sign-in page.

mod command;
mod editors;
mod session;
mod sign_in;

pub use command::{Command, run_command};
pub use editors::{Editor, Password, authenticate_editor, create_editor, set_password};
pub use session::{create_session_layer, require_editor, start_session};
pub use sign_in::create_router;
