use slowlight_server::state::AppState;

pub async fn seed_editor(_state: &AppState) -> anyhow::Result<()> {
    Ok(())
}
