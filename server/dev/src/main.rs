//! The development entry point: the server with fake payment and e-mail, sample data and a test login.

mod catalog;
mod database;
mod editor;

use std::{net::IpAddr, path::PathBuf, process::ExitCode, sync::Arc};

use anyhow::Context;
use clap::Parser;
use slowlight_fakes::{FakeMailer, create_config};
use slowlight_server::{
    clock::SystemClock,
    router, server,
    state::{AppState, Services},
    telemetry,
};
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
    /// Directory of uploaded files
    #[arg(long, env, default_value = concat!(env!("CARGO_MANIFEST_DIR"), "/../data/media"))]
    media_directory: PathBuf,
    /// Drop and recreate the database first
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
    let services = Services { clock: Arc::new(SystemClock), mailer: mailer.clone() };
    let pool = database::prepare_database(&options.database_url, options.reset).await?;
    let state = AppState::new(create_config(public_url, options.media_directory), pool, services).await?;

    editor::seed_editor(&state).await.context("cannot seed the test login")?;
    catalog::seed_catalog(&state).await.context("cannot seed the sample catalog")?;

    let listener = TcpListener::bind((options.host, options.port))
        .await
        .with_context(|| format!("cannot listen on {}:{}", options.host, options.port))?;
    server::run(listener, router::create_router(&state), state).await
}
