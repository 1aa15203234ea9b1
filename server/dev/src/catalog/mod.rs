use slowlight_server::state::AppState;

pub async fn seed_catalog(_state: &AppState) -> anyhow::Result<()> {
    Ok(())
}
