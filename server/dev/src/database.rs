use anyhow::{Context, anyhow, ensure};
use slowlight_server::database::{self, DatabaseConfig};
use sqlx::{Connection, PgConnection, PgPool, Postgres, migrate::MigrateDatabase, postgres::PgConnectOptions};

use crate::editor::EDITOR_EMAIL;

const POOL_SIZE: u32 = 10;

/// Creates the database if it is missing, or recreates it with `should_reset`, and migrates it.
pub async fn prepare_database(url: &str, should_reset: bool) -> anyhow::Result<PgPool> {
    let options: PgConnectOptions = url.parse().context("DATABASE_URL is invalid")?;
    if Postgres::database_exists(url).await.map_err(|error| describe_error(&options, &error))? {
        let mut connection = PgConnection::connect(url).await.map_err(|error| describe_error(&options, &error))?;
        ensure!(
            !is_production_database(&mut connection).await?,
            "DATABASE_URL names a production database: it has editors and no {EDITOR_EMAIL}; unset or change it"
        );
        connection.close().await?;
    }
    create_database(url, should_reset).await.map_err(|error| describe_error(&options, &error))?;
    database::connect_and_migrate(&DatabaseConfig { database_url: url.to_owned(), database_pool_size: POOL_SIZE }).await
}

/// Both entry points read `DATABASE_URL`, and this one would add a public password and discard queued e-mail.
async fn is_production_database(connection: &mut PgConnection) -> sqlx::Result<bool> {
    if sqlx::query_scalar("SELECT to_regclass('editors') IS NULL").fetch_one(&mut *connection).await? {
        return Ok(false);
    }
    let emails: Vec<String> = sqlx::query_scalar("SELECT email FROM editors").fetch_all(connection).await?;
    Ok(!emails.is_empty() && emails.iter().all(|email| email != EDITOR_EMAIL))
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
    let Some(database_error) = error.as_database_error() else {
        return anyhow!("{server} is unreachable: start it, or set DATABASE_URL to another server ({error})");
    };
    let hint = match database_error.code().as_deref() {
        // invalid_authorization_specification
        Some("28000") => format!("run `sudo -u postgres createuser --createdb {role}`, or set DATABASE_URL"),
        // insufficient_privilege
        Some("42501") => format!("run `ALTER ROLE \"{role}\" CREATEDB` as a superuser, or set DATABASE_URL"),
        _ => "check DATABASE_URL".to_owned(),
    };
    anyhow!("{server} refused ({}): {hint}", database_error.message())
}

#[cfg(test)]
mod tests {
    use super::*;

    #[tokio::test]
    async fn database_with_editors_but_no_test_login_is_a_production_database() {
        let server_url = std::env::var("DATABASE_URL").unwrap_or_else(|_| "postgres:///".to_owned());
        let options = server_url.parse::<PgConnectOptions>().unwrap().database("postgres");

        for (emails, expected) in
            [(vec![], false), (vec![EDITOR_EMAIL, "artist@example.com"], false), (vec!["artist@example.com"], true)]
        {
            let mut connection = PgConnection::connect_with(&options).await.unwrap();
            let statement = sqlx::query("CREATE TEMPORARY TABLE editors AS SELECT unnest($1::text[]) AS email");
            statement.bind(&emails).execute(&mut connection).await.unwrap();

            assert_eq!(is_production_database(&mut connection).await.unwrap(), expected, "{emails:?}");
        }
    }
}
