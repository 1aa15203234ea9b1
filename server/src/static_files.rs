//! The stylesheet and fonts of the server's pages, embedded so that the binary needs no other file.

use axum::{Router, http::header, routing::get};

use crate::state::AppState;

/// Path, content type and content.
const FILES: [(&str, &str, &[u8]); 4] = [
    ("/static/page.css", "text/css; charset=utf-8", include_bytes!("../static/page.css")),
    ("/static/inter-400.woff2", "font/woff2", include_bytes!("../static/inter-400.woff2")),
    ("/static/inter-600.woff2", "font/woff2", include_bytes!("../static/inter-600.woff2")),
    ("/static/inter-700.woff2", "font/woff2", include_bytes!("../static/inter-700.woff2")),
];

pub fn create_router() -> Router<AppState> {
    FILES.into_iter().fold(Router::new(), |router, (path, content_type, content)| {
        let headers = [(header::CONTENT_TYPE, content_type), (header::CACHE_CONTROL, "public, max-age=3600")];
        router.route(path, get((headers, content)))
    })
}
