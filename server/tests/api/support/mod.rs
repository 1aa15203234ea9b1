mod app;
mod clock;
pub mod coaching;
mod database;
mod device;
mod event_stream;
mod response;
mod server_process;
mod smtp_server;

use std::time::Duration;

pub use app::TestApp;
pub use clock::FakeClock;
pub use database::TestDatabase;
pub use device::{Device, get_id};
pub use event_stream::EventStream;
pub use response::RequestExt;
pub use server_process::{ServerProcess, create_serve_command};
pub use smtp_server::{SmtpBehavior, SmtpServer};

/// Bounds every wait, so that a failing test ends. No test measures time with it.
pub const WAIT_TIMEOUT: Duration = Duration::from_secs(60);
const POLL_INTERVAL: Duration = Duration::from_millis(50);

pub async fn wait_until(mut condition: impl AsyncFnMut() -> bool) {
    let polling = async {
        while !condition().await {
            tokio::time::sleep(POLL_INTERVAL).await;
        }
    };
    tokio::time::timeout(WAIT_TIMEOUT, polling).await.expect("condition did not become true");
}
