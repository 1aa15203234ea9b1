use anyhow::{Context, anyhow};
use slowlight_server::database::{self, DatabaseConfig};
use sqlx::{PgPool, Postgres, migrate::MigrateDatabase, postgres::PgConnectOptions};

const POOL_SIZE: u32 = 10;

/// Creates the database if it is missing, or afresh with `should_reset`, and migrates it.
pub async fn prepare_database(url: &str, should_reset: bool) -> anyhow::Result<PgPool> {
    let options: PgConnectOptions = url.parse().context("DATABASE_URL is invalid")?;
    create_database(url, should_reset).await.map_err(|error| describe_error(&options, &error))?;
    database::connect_and_migrate(&DatabaseConfig { database_url: url.to_owned(), database_pool_size: POOL_SIZE }).await
}

async fn create_database(url: &str, should_reset: bool) -> sqlx::Result<()> {
    if should_reset {
        Postgres::drop_database(url).await?;
    }
    if !Postgres::database_exists(url).await? {
        Postgres::create_database(url).await?;
    }
    Ok(())
}

fn describe_error(options: &PgConnectOptions, error: &sqlx::Error) -> anyhow::Error {
    let server = format!("PostgreSQL at {}:{}", options.get_host(), options.get_port());
    let role = options.get_username();
    let Some(refusal) = error.as_database_error() else {
        return anyhow!("{server} is unreachable: start it, or set DATABASE_URL to another server ({error})");
    };
    let advice = match refusal.code().as_deref() {
        // invalid_authorization_specification
        Some("28000") => format!("run `sudo -u postgres createuser --createdb {role}`, or set DATABASE_URL"),
        // insufficient_privilege
        Some("42501") => format!("run `ALTER ROLE \"{role}\" CREATEDB` as a superuser, or set DATABASE_URL"),
        _ => "check DATABASE_URL".to_owned(),
    };
    anyhow!("{server} refused ({}): {advice}", refusal.message())
}
