use chrono::TimeDelta;
use reqwest::{StatusCode, header};

use super::support::{EDITOR_EMAIL, EDITOR_PASSWORD, Page};
use crate::support::{RequestExt, TestApp};

const CREDENTIALS: [(&str, &str); 2] = [("email", EDITOR_EMAIL), ("password", EDITOR_PASSWORD)];
const NEW_PASSWORD: &str = "another test password";

async fn spawn_with_editor() -> TestApp {
    let app = TestApp::spawn_with(|config, _| config.trusted_proxy_count = 1).await;
    app.insert_editor().await;
    app
}

async fn sign_in_from(app: &TestApp, client_ip: &str, password: &str) -> StatusCode {
    let request = app.post("/admin/sign-in").header("x-forwarded-for", client_ip);
    request.form(&[("email", EDITOR_EMAIL), ("password", password)]).fetch().await.status
}

/// Returns the `Set-Cookie` header.
async fn sign_in_for_cookie(app: &TestApp) -> String {
    let response = app.post("/admin/sign-in").form(&CREDENTIALS).fetch().await;
    response.headers[header::SET_COOKIE].to_str().unwrap().to_owned()
}

async fn is_cookie_valid(app: &TestApp, cookie: &str) -> bool {
    app.get("/admin").header(header::COOKIE, cookie).fetch().await.status == StatusCode::OK
}

async fn change_password(app: &TestApp, current: &str, new: &str, repeated: &str) -> Page {
    let values = [("current_password", current), ("new_password", new), ("repeated_password", repeated)];
    app.submit_page("/admin/settings/password", &values).await
}

#[tokio::test]
async fn new_database_has_no_account() {
    let app = TestApp::spawn().await;

    let row_count: i64 = sqlx::query_scalar("SELECT count(*) FROM editors").fetch_one(&app.state.pool).await.unwrap();

    assert_eq!(row_count, 0);
}

#[tokio::test]
async fn sign_in_ignores_surrounding_spaces_and_the_case_of_the_address() {
    let app = spawn_with_editor().await;

    app.submit_sign_in(" Editor@Example.com ", &format!("{EDITOR_PASSWORD} ")).await;

    assert!(app.is_signed_in().await);
}

#[tokio::test]
async fn wrong_password_is_refused_and_only_the_address_is_kept() {
    let app = spawn_with_editor().await;

    let page = app.submit_sign_in(EDITOR_EMAIL, "wrong test password").await;

    page.assert_contains(&format!(r#"value="{EDITOR_EMAIL}""#));
    page.assert_lacks("wrong test password");
    assert!(!app.is_signed_in().await);
}

#[tokio::test]
async fn unknown_address_gets_the_same_page_as_a_wrong_password() {
    let app = spawn_with_editor().await;

    let known_page = app.submit_sign_in(EDITOR_EMAIL, "wrong").await;
    let unknown_page = app.submit_sign_in("unknown@example.com", EDITOR_PASSWORD).await;

    assert_eq!(unknown_page.html.replace("unknown@example.com", EDITOR_EMAIL), known_page.html);
}

#[tokio::test]
async fn sign_in_returns_to_the_requested_page() {
    let app = spawn_with_editor().await;
    let sign_in_page = app.open_page("/admin/bookings?filter=all&search=ada").await;

    let page = app.submit_page(&sign_in_page.url, &CREDENTIALS).await;

    assert_eq!(page.url, "/admin/bookings?filter=all&search=ada");
}

#[tokio::test]
async fn sign_in_never_redirects_out_of_the_back_office() {
    let app = spawn_with_editor().await;

    for next in ["https://other.example", "//other.example", "/%5Cother.example", "/admin/..//other.example"] {
        let response = app.post(&format!("/admin/sign-in?next={next}")).form(&CREDENTIALS).fetch().await;
        assert_eq!(response.headers[header::LOCATION], "/admin", "{next}");
    }
}

#[tokio::test]
async fn cookie_is_secure_and_hidden_from_scripts_behind_https() {
    let app = TestApp::spawn_with(|config, _| config.public_url = "https://api.example.com".parse().unwrap()).await;
    app.insert_editor().await;

    let cookie = sign_in_for_cookie(&app).await;

    assert!(cookie.contains("; HttpOnly; SameSite=Lax; Secure; Path=/admin"), "{cookie}");
}

#[tokio::test]
async fn sign_in_replaces_the_session_id() {
    let app = spawn_with_editor().await;
    let old_cookie = sign_in_for_cookie(&app).await;

    let new_cookie = sign_in_for_cookie(&app).await;

    assert!(is_cookie_valid(&app, &new_cookie).await);
    assert!(!is_cookie_valid(&app, &old_cookie).await);
}

#[tokio::test]
async fn sign_out_invalidates_the_cookie() {
    let app = spawn_with_editor().await;
    let cookie = sign_in_for_cookie(&app).await;

    app.submit_page("/admin/sign-out", &[]).await;

    assert!(!is_cookie_valid(&app, &cookie).await);
}

#[tokio::test]
async fn ten_failures_block_an_ip_address_for_15_minutes() {
    let app = spawn_with_editor().await;
    for _ in 0..10 {
        app.submit_sign_in(EDITOR_EMAIL, "wrong").await.assert_contains("don’t match");
    }

    app.submit_sign_in(EDITOR_EMAIL, EDITOR_PASSWORD).await.assert_contains("Try again in 15 minutes.");
    app.clock.advance(TimeDelta::minutes(15));

    assert_eq!(app.submit_sign_in(EDITOR_EMAIL, EDITOR_PASSWORD).await.url, "/admin");
}

#[tokio::test]
async fn one_ip_address_cannot_lock_an_editor_out() {
    let app = spawn_with_editor().await;
    for _ in 0..40 {
        sign_in_from(&app, "192.0.2.1", "wrong").await;
    }

    assert_eq!(sign_in_from(&app, "192.0.2.2", EDITOR_PASSWORD).await, StatusCode::SEE_OTHER);
}

#[tokio::test]
async fn thirty_failures_from_many_ip_addresses_block_the_account() {
    let app = spawn_with_editor().await;
    for index in 0..30 {
        sign_in_from(&app, &format!("192.0.2.{index}"), "wrong").await;
    }

    assert_eq!(sign_in_from(&app, "192.0.2.200", EDITOR_PASSWORD).await, StatusCode::TOO_MANY_REQUESTS);
}

#[tokio::test]
async fn successful_sign_ins_are_not_throttled() {
    let app = spawn_with_editor().await;

    for _ in 0..11 {
        assert_eq!(sign_in_from(&app, "192.0.2.1", EDITOR_PASSWORD).await, StatusCode::SEE_OTHER);
    }
}

#[tokio::test]
async fn changed_password_replaces_the_old_one() {
    let app = TestApp::spawn_back_office().await;

    change_password(&app, EDITOR_PASSWORD, NEW_PASSWORD, NEW_PASSWORD).await.assert_contains("Password changed.");

    assert_eq!(app.submit_sign_in(EDITOR_EMAIL, EDITOR_PASSWORD).await.url, "/admin/sign-in");
    assert_eq!(app.submit_sign_in(EDITOR_EMAIL, NEW_PASSWORD).await.url, "/admin");
}

#[tokio::test]
async fn invalid_password_change_names_the_cause() {
    let app = TestApp::spawn_back_office().await;

    for (current, new, repeated, expected_message) in [
        ("wrong", NEW_PASSWORD, NEW_PASSWORD, "This isn’t your current password."),
        (EDITOR_PASSWORD, "short", "short", "Use at least 12 characters."),
        (EDITOR_PASSWORD, NEW_PASSWORD, "mistyped", "The two new passwords differ."),
    ] {
        change_password(&app, current, new, repeated).await.assert_contains(expected_message);
    }
}
