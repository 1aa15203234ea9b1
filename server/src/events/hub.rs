use std::time::Duration;

use futures_util::{Stream, StreamExt};
use sqlx::{PgPool, postgres::PgListener};
use tokio::sync::broadcast;
use tokio_stream::wrappers::BroadcastStream;
use tokio_util::sync::CancellationToken;

use super::{CHANNEL, Change};

const BUFFERED_CHANGE_COUNT: usize = 256;
const RECONNECT_DELAY: Duration = Duration::from_secs(1);

/// Broadcasts the notifications of this process's one PostgreSQL listener.
#[derive(Clone)]
pub struct EventHub {
    sender: broadcast::Sender<Change>,
}

impl EventHub {
    pub(crate) async fn start(pool: &PgPool, shutdown: &CancellationToken) -> sqlx::Result<Self> {
        let hub = Self { sender: broadcast::Sender::new(BUFFERED_CHANGE_COUNT) };
        let listener = connect_listener(pool).await?;
        tokio::spawn(shutdown.clone().run_until_cancelled_owned(hub.clone().forward_changes(pool.clone(), listener)));
        Ok(hub)
    }

    /// A subscriber that falls behind by more than the buffer receives [`Change::Unknown`].
    pub(super) fn subscribe(&self) -> impl Stream<Item = Change> + use<> {
        BroadcastStream::new(self.sender.subscribe()).map(|result| result.unwrap_or(Change::Unknown))
    }

    pub(super) fn subscriber_count(&self) -> usize {
        self.sender.receiver_count()
    }

    async fn forward_changes(self, pool: PgPool, mut listener: PgListener) {
        loop {
            while let Ok(Some(notification)) = listener.try_recv().await {
                self.broadcast_change(serde_json::from_str(notification.payload()).unwrap_or(Change::Unknown));
            }
            tracing::warn!("event listener lost its database connection");
            drop(listener);
            listener = reconnect_listener(&pool).await;
            self.broadcast_change(Change::Unknown);
        }
    }

    fn broadcast_change(&self, change: Change) {
        // `send` fails only when no stream is open.
        self.sender.send(change).ok();
    }
}

async fn connect_listener(pool: &PgPool) -> sqlx::Result<PgListener> {
    let mut listener = PgListener::connect_with(pool).await?;
    listener.eager_reconnect(false);
    listener.listen(CHANNEL).await?;
    Ok(listener)
}

async fn reconnect_listener(pool: &PgPool) -> PgListener {
    loop {
        tokio::time::sleep(RECONNECT_DELAY).await;
        match connect_listener(pool).await {
            Ok(listener) => return listener,
            Err(error) => tracing::warn!(%error, "event listener cannot reconnect"),
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[tokio::test]
    async fn lagging_subscriber_receives_an_unknown_change() {
        let hub = EventHub { sender: broadcast::Sender::new(1) };
        let mut changes = hub.subscribe();

        hub.broadcast_change(Change::Slots);
        hub.broadcast_change(Change::Content);

        assert!(matches!(changes.next().await, Some(Change::Unknown)));
    }
}
