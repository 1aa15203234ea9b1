use reqwest::{Method, StatusCode};

use crate::support::{RequestExt, TestApp, WAIT_TIMEOUT};

#[tokio::test]
async fn health_check_succeeds() {
    let app = TestApp::spawn().await;

    assert_eq!(app.get("/health").fetch().await.status, StatusCode::OK);
}

#[tokio::test]
async fn unknown_path_gets_an_error_code() {
    let app = TestApp::spawn().await;

    app.get("/unknown").fetch().await.assert_error(StatusCode::NOT_FOUND, "not_found");
}

#[tokio::test]
async fn wrong_method_gets_an_error_code() {
    let app = TestApp::spawn().await;

    app.post("/health").fetch().await.assert_error(StatusCode::METHOD_NOT_ALLOWED, "method_not_allowed");
}

#[tokio::test]
async fn preflight_allows_any_origin_without_credentials() {
    let app = TestApp::spawn().await;

    let response = app
        .request(Method::OPTIONS, "/events")
        .header("Origin", "http://localhost:8081")
        .header("Access-Control-Request-Method", "GET")
        .header("Access-Control-Request-Headers", "x-device-id")
        .fetch()
        .await;

    assert_eq!(response.headers["access-control-allow-origin"], "*");
    assert_eq!(response.headers["access-control-allow-headers"], "*");
    assert!(!response.headers.contains_key("access-control-allow-credentials"));
}

#[tokio::test]
async fn request_that_exceeds_the_timeout_gets_503() {
    let app = TestApp::spawn().await;
    let mut table_lock = app.state.pool.begin().await.unwrap();
    sqlx::query("LOCK TABLE slots").execute(&mut *table_lock).await.unwrap();

    let response = app.get("/slots").timeout(WAIT_TIMEOUT).fetch().await;

    response.assert_error(StatusCode::SERVICE_UNAVAILABLE, "service_unavailable");
}
