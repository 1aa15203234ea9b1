use std::{env, thread};

use slowlight_server::database::DatabaseConfig;
use sqlx::{AssertSqlSafe, Connection, PgConnection};
use tokio::sync::{Semaphore, SemaphorePermit};
use url::Url;
use uuid::Uuid;

const POOL_SIZE: u32 = 5;

/// Keeps the suite within PostgreSQL's default of 100 connections on any number of cores.
static DATABASE_PERMITS: Semaphore = Semaphore::const_new(8);

/// An empty database on the server of `DATABASE_URL`, by default the local one. It is dropped with this value.
pub struct TestDatabase {
    pub config: DatabaseConfig,
    name: String,
    _permit: SemaphorePermit<'static>,
}

impl TestDatabase {
    pub async fn create() -> Self {
        let permit = DATABASE_PERMITS.acquire().await.unwrap();
        let name = format!("slowlight_test_{}", Uuid::new_v4().simple());
        execute_statements(&[
            format!("CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8'"),
            format!("ALTER DATABASE {name} SET synchronous_commit = off"),
        ])
        .await;
        let config = DatabaseConfig { database_url: get_database_url(&name), database_pool_size: POOL_SIZE };
        Self { config, name, _permit: permit }
    }

    /// Ends every session on this database, as a restart of PostgreSQL does.
    pub async fn terminate_connections(&self) {
        execute_statements(&[self.format_terminate_statement()]).await;
    }

    fn format_terminate_statement(&self) -> String {
        format!(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = '{}' AND usename = current_user",
            self.name
        )
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        // WITH (FORCE) would need the right to signal an autovacuum worker, which a CREATEDB role lacks.
        let statements = [
            format!("ALTER DATABASE {} ALLOW_CONNECTIONS false", self.name),
            self.format_terminate_statement(),
            format!("DROP DATABASE {}", self.name),
        ];
        // `drop` cannot await, and a runtime cannot be started on the thread of the test's runtime.
        let cleanup = thread::spawn(move || {
            let runtime = tokio::runtime::Builder::new_current_thread().enable_all().build().unwrap();
            runtime.block_on(execute_statements(&statements));
        });
        if cleanup.join().is_err() {
            eprintln!("cannot drop database {}", self.name);
        }
    }
}

fn get_database_url(name: &str) -> String {
    let server_url = env::var("DATABASE_URL").unwrap_or_else(|_| "postgres:///".to_owned());
    let mut url = Url::parse(&server_url).expect("DATABASE_URL must be a URL");
    url.set_path(name);
    url.into()
}

async fn execute_statements(statements: &[String]) {
    let mut connection = PgConnection::connect(&get_database_url("postgres"))
        .await
        .expect("cannot connect to PostgreSQL: start the local server or set DATABASE_URL");
    for statement in statements {
        sqlx::raw_sql(AssertSqlSafe(statement.as_str())).execute(&mut connection).await.expect(statement);
    }
    connection.close().await.unwrap();
}
