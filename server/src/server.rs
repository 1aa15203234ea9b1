use std::{net::SocketAddr, time::Duration};

use axum::{Router, serve::ListenerExt};
use tokio::{
    net::TcpListener,
    signal::unix::{SignalKind, signal},
};

use crate::{jobs, state::AppState};

const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(20);

/// Serves HTTP and runs jobs until SIGINT or SIGTERM, then lets the requests and jobs in progress finish.
pub async fn serve_until_shutdown(listener: TcpListener, router: Router, state: AppState) -> anyhow::Result<()> {
    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut terminate = signal(SignalKind::terminate())?;
    let shutdown_deadline = async {
        tokio::select! {
            _ = interrupt.recv() => {}
            _ = terminate.recv() => {}
        }
        tracing::info!("shutting down");
        state.shutdown.cancel();
        tokio::time::sleep(SHUTDOWN_TIMEOUT).await;
    };

    tracing::info!("listening on http://{}", listener.local_addr()?);
    let work = async { tokio::join!(serve_http(listener, router, state.clone()), jobs::run_worker(state.clone())) };
    tokio::select! {
        (result, ()) = work => result?,
        () = shutdown_deadline => tracing::warn!("aborting work still in progress after {SHUTDOWN_TIMEOUT:?}"),
    }
    Ok(())
}

/// Serves `router` until `state.shutdown` is cancelled.
pub async fn serve_http(listener: TcpListener, router: Router, state: AppState) -> std::io::Result<()> {
    // Nagle's algorithm would delay the small writes of an event stream.
    let listener = listener.tap_io(|stream| {
        if let Err(error) = stream.set_nodelay(true) {
            tracing::debug!(%error, "cannot set TCP_NODELAY");
        }
    });
    axum::serve(listener, router.into_make_service_with_connect_info::<SocketAddr>())
        .with_graceful_shutdown(state.shutdown.cancelled_owned())
        .await
}
