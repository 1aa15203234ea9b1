use std::sync::Arc;

use sqlx::PgPool;
use tokio_util::sync::CancellationToken;

use crate::{
    clock::Clock, config::Config, events::EventHub, mail::Mailer, media::MediaStore, payments::PaymentGateway,
};

/// The dependencies that tests and the development entry point replace.
pub struct Services {
    pub clock: Arc<dyn Clock>,
    pub mailer: Arc<dyn Mailer>,
    pub gateway: Arc<dyn PaymentGateway>,
}

#[derive(Clone)]
pub struct AppState {
    pub config: Arc<Config>,
    pub pool: PgPool,
    pub clock: Arc<dyn Clock>,
    pub mailer: Arc<dyn Mailer>,
    pub gateway: Arc<dyn PaymentGateway>,
    pub media: MediaStore,
    pub events: EventHub,
    /// Cancelled to stop the HTTP server, the event streams and the job worker.
    pub shutdown: CancellationToken,
}

impl AppState {
    pub async fn new(config: Config, pool: PgPool, services: Services) -> anyhow::Result<Self> {
        let shutdown = CancellationToken::new();
        Ok(Self {
            media: MediaStore::new(&config.media)?,
            events: EventHub::start(&pool, &shutdown).await?,
            config: Arc::new(config),
            pool,
            clock: services.clock,
            mailer: services.mailer,
            gateway: services.gateway,
            shutdown,
        })
    }
}
