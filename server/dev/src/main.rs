//! The development entry point: the server with fake payment and e-mail, sample data and a test login.

mod catalog;
mod checkout;
mod coaching;
mod database;
mod editor;
mod mailbox;

use std::{
    fs,
    net::IpAddr,
    path::{Path, PathBuf},
    process::ExitCode,
    sync::Arc,
};

use anyhow::Context;
use clap::Parser;
use slowlight_fakes::{FakeGateway, FakeMailer, create_config};
use slowlight_server::{
    clock::SystemClock,
    router, server,
    state::{AppState, Services},
    telemetry,
};
use sqlx::PgPool;
use tokio::net::TcpListener;
use url::Url;

#[derive(Parser)]
#[command(about)]
struct Options {
    /// Database to create and use; a URL without a host means the local server's socket and the current user
    #[arg(long, env, default_value = "postgres:///slowlight_development", hide_env_values = true)]
    database_url: String,
    /// Address to listen on; the default lets a phone on the same network connect
    #[arg(long, env, default_value = "0.0.0.0")]
    host: IpAddr,
    /// Port to listen on
    #[arg(long, env, default_value_t = 8080)]
    port: u16,
    /// Origin of the links to the checkout and booking pages [default: http://localhost:PORT]
    #[arg(long, env)]
    public_url: Option<Url>,
    /// Directory of uploaded files, with a subdirectory for each database
    #[arg(long, env, default_value = concat!(env!("CARGO_MANIFEST_DIR"), "/../data/media"))]
    media_directory: PathBuf,
    /// Drop and recreate the database first, and delete its uploaded files
    #[arg(long)]
    reset: bool,
}

#[tokio::main]
async fn main() -> ExitCode {
    telemetry::init_logging();
    match run_server(Options::parse()).await {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("{error:#}");
            ExitCode::FAILURE
        }
    }
}

async fn run_server(options: Options) -> anyhow::Result<()> {
    let public_url = options.public_url.unwrap_or(format!("http://localhost:{}", options.port).parse()?);
    let mailer = Arc::new(FakeMailer::default());
    let gateway = Arc::new(FakeGateway::new(public_url.clone()));
    let services = Services { clock: Arc::new(SystemClock), mailer: mailer.clone(), gateway: gateway.clone() };
    let pool = database::prepare_database(&options.database_url, options.reset).await?;
    let media_directory = prepare_media_directory(&options.media_directory, &pool, options.reset)?;
    let state = AppState::new(create_config(public_url, media_directory), pool, services).await?;

    editor::seed_editor(&state).await.context("cannot seed the test login")?;
    coaching::seed_coaching(&state).await.context("cannot seed the coaching calendar")?;
    catalog::seed_catalog(&state).await.context("cannot seed the sample catalog")?;

    let listener = TcpListener::bind((options.host, options.port))
        .await
        .with_context(|| format!("cannot listen on {}:{}", options.host, options.port))?;
    let router = router::create_router(&state)
        .merge(checkout::create_router(state.clone(), gateway))
        .merge(mailbox::create_router(mailer));
    tracing::info!("sent e-mail is at {}", state.config.get_public_url("/dev/mailbox"));
    server::serve_until_shutdown(listener, router, state).await
}

fn prepare_media_directory(parent_directory: &Path, pool: &PgPool, should_reset: bool) -> anyhow::Result<PathBuf> {
    let options = pool.connect_options();
    let directory = parent_directory.join(options.get_database().context("DATABASE_URL must name a database")?);
    if should_reset && directory.exists() {
        fs::remove_dir_all(&directory)?;
    }
    Ok(directory)
}
