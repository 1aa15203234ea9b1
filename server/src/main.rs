use std::{net::IpAddr, sync::Arc};

use anyhow::Context;
use clap::{Args, Parser};
use slowlight_server::{
    admin,
    clock::SystemClock,
    config::Config,
    database::{self, DatabaseConfig},
    mail::SmtpMailer,
    payments::ManualGateway,
    router, server,
    state::{AppState, Services},
    telemetry,
};
use tokio::net::TcpListener;

#[derive(Parser)]
#[command(version, about)]
enum Command {
    /// Migrate the database, then serve HTTP and run background jobs
    Serve(Box<ServeOptions>),
    #[command(flatten)]
    Admin(admin::Command),
}

#[derive(Args)]
struct ServeOptions {
    /// Address to listen on
    #[arg(long, env, default_value = "127.0.0.1")]
    host: IpAddr,
    /// Port to listen on
    #[arg(long, env, default_value_t = 8080)]
    port: u16,
    /// Mail server, as smtps://USER:PASSWORD@HOST or smtp://USER:PASSWORD@HOST:587?tls=required
    #[arg(long, env, hide_env_values = true)]
    smtp_url: String,
    #[command(flatten)]
    database: DatabaseConfig,
    #[command(flatten)]
    config: Config,
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    telemetry::init_logging();
    match Command::parse() {
        Command::Serve(options) => run_server(*options).await,
        Command::Admin(command) => admin::run_command(command).await,
    }
}

async fn run_server(options: ServeOptions) -> anyhow::Result<()> {
    let services = Services {
        clock: Arc::new(SystemClock),
        mailer: Arc::new(SmtpMailer::from_url(&options.smtp_url).context("SMTP_URL is invalid")?),
        gateway: Arc::new(ManualGateway),
    };
    let pool = database::connect_and_migrate(&options.database).await?;
    let state = AppState::new(options.config, pool, services).await?;
    let listener = TcpListener::bind((options.host, options.port))
        .await
        .with_context(|| format!("cannot listen on {}:{}", options.host, options.port))?;
    server::serve_until_shutdown(listener, router::create_router(&state), state).await
}
