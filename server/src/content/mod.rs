use utoipa_axum::router::OpenApiRouter;

use crate::state::AppState;

pub(crate) fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
}
