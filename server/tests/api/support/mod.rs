mod app;
mod clock;
mod database;
mod event_stream;
mod response;

use std::time::Duration;

pub use app::TestApp;
pub use clock::FakeClock;
pub use database::TestDatabase;
pub use event_stream::EventStream;
pub use response::RequestExt;

/// Bounds every wait, so that a failing test ends. No test measures time with it.
const WAIT_TIMEOUT: Duration = Duration::from_secs(60);
