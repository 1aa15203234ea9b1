//! The styles, scripts and fonts of the server's pages, embedded so that the binary needs no other file.

use axum::{Router, http::header, routing::get};

use crate::state::AppState;

const PAGE_STYLESHEET: &str = concat!(include_str!("../static/theme.css"), include_str!("../static/page.css"));
const ADMIN_STYLESHEET: &str = concat!(
    include_str!("../static/theme.css"),
    include_str!("../static/admin/base.css"),
    include_str!("../static/admin/layout.css"),
    include_str!("../static/admin/controls.css"),
    include_str!("../static/admin/navigation.css"),
    include_str!("../static/admin/forms.css"),
    include_str!("../static/admin/lists.css"),
    include_str!("../static/admin/dashboard.css"),
    include_str!("../static/admin/calendar.css"),
    include_str!("../static/admin/content/content.css"),
);

/// Path, content type and content.
const FILES: &[(&str, &str, &[u8])] = &[
    ("/static/page.css", "text/css; charset=utf-8", PAGE_STYLESHEET.as_bytes()),
    ("/static/inter-400.woff2", "font/woff2", include_bytes!("../static/inter-400.woff2")),
    ("/static/inter-600.woff2", "font/woff2", include_bytes!("../static/inter-600.woff2")),
    ("/static/inter-700.woff2", "font/woff2", include_bytes!("../static/inter-700.woff2")),
    ("/static/admin/admin.css", "text/css; charset=utf-8", ADMIN_STYLESHEET.as_bytes()),
    ("/static/admin/forms.js", "text/javascript; charset=utf-8", include_bytes!("../static/admin/forms.js")),
    (
        "/static/admin/content/uploads.js",
        "text/javascript; charset=utf-8",
        include_bytes!("../static/admin/content/uploads.js"),
    ),
    (
        "/static/admin/content/preview-player.js",
        "text/javascript; charset=utf-8",
        include_bytes!("../static/admin/content/preview-player.js"),
    ),
    ("/static/admin/icons.svg", "image/svg+xml", include_bytes!("../static/admin/icons.svg")),
    ("/static/admin/favicon.png", "image/png", include_bytes!("../static/admin/favicon.png")),
    ("/static/admin/ribbons.webp", "image/webp", include_bytes!("../static/admin/ribbons.webp")),
];

pub fn create_router() -> Router<AppState> {
    FILES.iter().fold(Router::new(), |router, &(path, content_type, content)| {
        let headers = [(header::CONTENT_TYPE, content_type), (header::CACHE_CONTROL, "public, max-age=3600")];
        router.route(path, get((headers, content)))
    })
}
