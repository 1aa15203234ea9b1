use std::collections::BTreeSet;

use reqwest::{Method, StatusCode, header};
use slowlight_server::router::create_router;
use uuid::Uuid;

use crate::support::{RequestExt, TestApp};

const PUBLIC_PATHS: [&str; 2] = ["/admin/sign-in", "/admin/sign-out"];

/// Every `/admin` route, with its parameters filled in. axum lists a router's paths only in its `Debug` output.
fn list_admin_paths(app: &TestApp) -> Vec<String> {
    let description = format!("{:?}", create_router(&app.state));
    let patterns: BTreeSet<_> = description.split('"').filter(|part| part.starts_with("/admin")).collect();
    assert!(patterns.contains("/admin/bookings/{id}/cancel"), "no routes found in {description}");

    let id = Uuid::new_v4().to_string();
    let fill_parameters = |pattern: &str| {
        let segments = pattern.split('/').map(|segment| if segment.starts_with('{') { &id } else { segment });
        segments.collect::<Vec<_>>().join("/")
    };
    // `/admin/` is only a redirect to `/admin`.
    patterns.into_iter().filter(|pattern| *pattern != "/admin/").map(fill_parameters).collect()
}

#[tokio::test]
async fn every_route_is_refused_without_a_login() {
    let app = TestApp::spawn().await;

    for path in list_admin_paths(&app).iter().filter(|path| !PUBLIC_PATHS.contains(&path.as_str())) {
        assert!(app.open_page(path).await.url.starts_with("/admin/sign-in?next="), "GET {path}");
        for method in [Method::HEAD, Method::POST, Method::PUT, Method::PATCH, Method::DELETE] {
            let response = app.request(method.clone(), path).fetch().await;
            assert_eq!(response.status, StatusCode::UNAUTHORIZED, "{method} {path}");
        }
    }
}

#[tokio::test]
async fn every_route_refuses_a_cross_site_post() {
    let app = TestApp::spawn_back_office().await;

    for path in list_admin_paths(&app) {
        for (name, value) in
            [("sec-fetch-site", "cross-site"), ("sec-fetch-site", "same-site"), ("origin", "https://other.example")]
        {
            let response = app.post(&path).header(name, value).fetch().await;
            assert_eq!(response.status, StatusCode::FORBIDDEN, "{path} with {name}: {value}");
        }
    }
}

#[tokio::test]
async fn content_security_policy_allows_only_the_servers_own_files() {
    let app = TestApp::spawn().await;

    let response = app.get("/admin/sign-in").fetch().await;

    assert_eq!(
        response.headers[header::CONTENT_SECURITY_POLICY],
        "default-src 'self'; base-uri 'none'; object-src 'none'; form-action 'self'; frame-ancestors 'none'"
    );
}

#[tokio::test]
async fn pages_are_not_cached() {
    let app = TestApp::spawn_back_office().await;

    assert_eq!(app.get("/admin/bookings").fetch().await.headers[header::CACHE_CONTROL], "no-store");
}

#[tokio::test]
async fn another_origin_cannot_read_a_page() {
    let app = TestApp::spawn_back_office().await;

    let response = app.get("/admin/bookings").header(header::ORIGIN, "https://other.example").fetch().await;

    assert!(!response.headers.contains_key(header::ACCESS_CONTROL_ALLOW_ORIGIN));
}

#[tokio::test]
async fn broken_link_shows_the_not_found_page() {
    let app = TestApp::spawn_back_office().await;

    for url in [
        "/admin/unknown",
        "/admin/bookings/1234",
        &format!("/admin/applications/{}", Uuid::new_v4()),
        "/admin/bookings?page=0",
        "/admin/bookings?search=%00",
        "/admin/content/messages?filter=%00",
        "/admin/calendar?date=9999-12-31",
    ] {
        app.open_page(url).await.assert_contains("Page not found");
    }
}
