use axum::{
    extract::{OriginalUri, Request, State},
    http::{Method, StatusCode},
    middleware::Next,
    response::{IntoResponse, Redirect, Response},
};
use tower_sessions::{
    ExpiredDeletion, Expiry, Session, SessionManagerLayer,
    cookie::{SameSite, time::Duration},
    session,
};
use tower_sessions_sqlx_store::PostgresStore;
use url::form_urlencoded::byte_serialize;

use super::editors::{Editor, find_editor};
use crate::{
    error::{ApiError, ApiResult},
    state::AppState,
};

/// Counted from sign-in or the editor's last saved change.
const SESSION_LIFETIME: Duration = Duration::days(14);
const EDITOR_ENTRY: &str = "editor_session_key";

impl From<session::Error> for ApiError {
    fn from(error: session::Error) -> Self {
        Self::Internal(error.into())
    }
}

pub fn create_session_layer(state: &AppState) -> SessionManagerLayer<PostgresStore> {
    SessionManagerLayer::new(PostgresStore::new(state.pool.clone()))
        .with_name("slowlight_editor")
        .with_path("/admin")
        .with_secure(state.config.public_url.scheme() == "https")
        // With `Strict`, a link in the artist's e-mail would open the sign-in page.
        .with_same_site(SameSite::Lax)
        .with_expiry(Expiry::OnInactivity(SESSION_LIFETIME))
}

pub async fn start_session(state: &AppState, session: &Session, editor: &Editor) -> ApiResult<()> {
    // Sessions are created only here, so deleting the expired ones here bounds the table.
    PostgresStore::new(state.pool.clone()).delete_expired().await.map_err(session::Error::Store)?;
    session.cycle_id().await?;
    Ok(session.insert(EDITOR_ENTRY, editor.session_key).await?)
}

/// Adds the signed-in [`Editor`] to the request. Without one, a GET goes to the sign-in page and the rest get 401.
pub async fn require_editor(
    State(state): State<AppState>,
    OriginalUri(uri): OriginalUri,
    session: Session,
    mut request: Request,
    next: Next,
) -> ApiResult<Response> {
    if let Some(session_key) = session.get(EDITOR_ENTRY).await?
        && let Some(editor) = find_editor(&state.pool, session_key).await?
    {
        request.extensions_mut().insert(editor);
        return Ok(next.run(request).await);
    }
    if request.method() != Method::GET {
        return Ok(StatusCode::UNAUTHORIZED.into_response());
    }
    let next_url: String = byte_serialize(uri.to_string().as_bytes()).collect();
    Ok(Redirect::to(&format!("/admin/sign-in?next={next_url}")).into_response())
}
