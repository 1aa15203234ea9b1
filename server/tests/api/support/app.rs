use std::sync::Arc;

use reqwest::{Client, Method, RequestBuilder, redirect};
use slowlight_fakes::{FakeGateway, FakeMailer, create_config};
use slowlight_server::{
    config::Config,
    database, jobs, router, server,
    state::{AppState, Services},
};
use tempfile::TempDir;
use tokio::net::TcpListener;
use url::Url;

use super::{FakeClock, TestDatabase};

/// A Monday, before the clocks change in New York (14 March) and Berlin (28 March).
const START_TIME: &str = "2027-03-01T12:00:00Z";

/// The server on a loopback port, with its own database and media directory. Jobs run only on request.
pub struct TestApp {
    pub state: AppState,
    pub url: Url,
    pub clock: Arc<FakeClock>,
    pub mailer: Arc<FakeMailer>,
    pub gateway: Arc<FakeGateway>,
    pub database: TestDatabase,
    /// Keeps cookies and follows no redirect.
    pub(super) client: Client,
    _media_directory: TempDir,
}

impl TestApp {
    pub async fn spawn() -> Self {
        Self::spawn_with(|_, _| {}).await
    }

    pub async fn spawn_with(customize: impl FnOnce(&mut Config, &mut Services)) -> Self {
        let database = TestDatabase::create().await;
        let media_directory = TempDir::new().unwrap();
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let url: Url = format!("http://{}", listener.local_addr().unwrap()).parse().unwrap();
        let clock = Arc::new(FakeClock::new(START_TIME.parse().unwrap()));
        let mailer = Arc::new(FakeMailer::default());
        let gateway = Arc::new(FakeGateway::new(url.clone()));

        let mut config = create_config(url.clone(), media_directory.path().to_owned());
        let mut services = Services { clock: clock.clone(), mailer: mailer.clone(), gateway: gateway.clone() };
        customize(&mut config, &mut services);
        let pool = database::connect_and_migrate(&database.config).await.unwrap();
        let state = AppState::new(config, pool, services).await.unwrap();
        tokio::spawn(server::serve_http(listener, router::create_router(&state), state.clone()));

        // Loading the system's root certificates is slow, and no test uses TLS.
        let client = Client::builder().tls_certs_only([]).no_proxy().cookie_store(true);
        let client = client.redirect(redirect::Policy::none()).build().unwrap();
        Self { state, url, clock, mailer, gateway, database, client, _media_directory: media_directory }
    }

    /// `path` may also be an absolute URL.
    pub fn request(&self, method: Method, path: &str) -> RequestBuilder {
        self.client.request(method, self.url.join(path).unwrap())
    }

    pub fn get(&self, path: &str) -> RequestBuilder {
        self.request(Method::GET, path)
    }

    pub fn post(&self, path: &str) -> RequestBuilder {
        self.request(Method::POST, path)
    }

    /// Every row of every table, as text.
    pub async fn dump_database(&self) -> String {
        let query = sqlx::query_scalar("SELECT database_to_xml(false, false, '')::text");
        query.fetch_one(&self.state.pool).await.unwrap()
    }

    /// Runs the jobs that are due on the fake clock. The apalis worker cannot: it reads the database's clock.
    pub async fn run_due_jobs(&self) {
        while let Some((id, payload, attempt_number)) = self.find_due_job().await {
            let job = serde_json::from_slice(&payload).unwrap();
            let result = jobs::run_attempt(&self.state, &id, job, attempt_number.try_into().unwrap()).await;
            sqlx::query("UPDATE apalis.jobs SET attempts = $2, status = $3, last_result = $4 WHERE id = $1")
                .bind(id)
                .bind(attempt_number)
                .bind(if result.is_ok() { "Done" } else { "Failed" })
                .bind(sqlx::types::Json(result.map_err(|error| error.to_string())))
                .execute(&self.state.pool)
                .await
                .unwrap();
        }
    }

    async fn find_due_job(&self) -> Option<(String, Vec<u8>, i32)> {
        sqlx::query_as(
            "SELECT id, job, attempts + 1 FROM apalis.jobs
            WHERE run_at <= $1 AND (status = 'Pending' OR (status = 'Failed' AND attempts < max_attempts))
            ORDER BY priority DESC, run_at, id LIMIT 1",
        )
        .bind(self.state.clock.now())
        .fetch_optional(&self.state.pool)
        .await
        .unwrap()
    }
}
