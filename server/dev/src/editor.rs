use slowlight_server::{admin, state::AppState};

pub const EDITOR_EMAIL: &str = "editor@slowlight.example";
const EDITOR_PASSWORD: &str = "slowlight-dev";

pub async fn seed_editor(state: &AppState) -> anyhow::Result<()> {
    admin::create_editor(&state.pool, &EDITOR_EMAIL.parse()?, &EDITOR_PASSWORD.parse()?).await?;
    let url = state.config.get_public_url("/admin");
    tracing::info!("the back office is at {url}; sign in as {EDITOR_EMAIL} with the password {EDITOR_PASSWORD}");
    Ok(())
}
