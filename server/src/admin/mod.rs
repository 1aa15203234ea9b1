use axum::Router;
use clap::Subcommand;

use crate::state::AppState;

#[derive(Subcommand)]
pub enum Command {}

pub async fn run_command(command: Command) -> anyhow::Result<()> {
    match command {}
}

pub(crate) fn create_router(_state: &AppState) -> Router<AppState> {
    Router::new()
}
