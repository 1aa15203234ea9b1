use std::time::Duration;

use anyhow::Context;
use apalis_postgres::PostgresStorage;
use clap::{Args, value_parser};
use sqlx::{Connection, PgConnection, PgPool, PgTransaction, postgres::PgPoolOptions};

use crate::input::DeviceId;

/// Shorter than the request timeout, so that a database outage is reported as such.
const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(10);
/// SQLx pings a connection on release, so one that is reused within this time needs no second ping.
const MAX_IDLE_TIME_WITHOUT_PING: Duration = Duration::from_millis(1);

#[derive(Args, Clone)]
pub struct DatabaseConfig {
    /// PostgreSQL database, as postgres://USER:PASSWORD@HOST/DATABASE
    #[arg(long, env, hide_env_values = true)]
    pub database_url: String,
    /// Maximum number of connections of this process; one of them listens for events
    #[arg(long, env, default_value_t = 10, value_parser = value_parser!(u32).range(3..))]
    pub database_pool_size: u32,
}

pub async fn connect_and_migrate(config: &DatabaseConfig) -> anyhow::Result<PgPool> {
    // A pool retries until its timeout and then hides the cause; a single connection reports it at once.
    let connection = PgConnection::connect(&config.database_url).await.context("cannot connect to DATABASE_URL")?;
    connection.close().await?;

    let pool = PgPoolOptions::new()
        .max_connections(config.database_pool_size)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .test_before_acquire(false)
        .before_acquire(|connection, metadata| Box::pin(check_connection(connection, metadata.idle_for)))
        .connect_lazy(&config.database_url)?;
    PostgresStorage::setup(&pool).await.context("cannot migrate the job queue")?;
    sqlx::migrate!().run(&pool).await.context("cannot migrate the database")?;
    Ok(pool)
}

/// An error makes the pool replace `connection`.
async fn check_connection(connection: &mut PgConnection, idle_time: Duration) -> sqlx::Result<bool> {
    if idle_time > MAX_IDLE_TIME_WITHOUT_PING {
        connection.ping().await?;
    }
    Ok(true)
}

/// Begins a transaction that runs after the device's other transactions, in any process.
pub(crate) async fn begin_device_transaction(
    pool: &PgPool,
    device_id: DeviceId,
) -> sqlx::Result<PgTransaction<'static>> {
    let mut transaction = pool.begin().await?;
    sqlx::query!("SELECT FROM pg_advisory_xact_lock(uuid_hash_extended($1, 0))", device_id.0)
        .execute(&mut *transaction)
        .await?;
    Ok(transaction)
}
