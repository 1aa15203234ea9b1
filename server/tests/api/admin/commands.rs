use std::process::Output;

use tokio::process::Command;

use super::support::{EDITOR_EMAIL, EDITOR_PASSWORD};
use crate::support::TestApp;

async fn run_command(app: &TestApp, subcommand: &str) -> Output {
    let mut command = Command::new(env!("CARGO_BIN_EXE_slowlight-server"));
    command.args([subcommand, EDITOR_EMAIL]).env("DATABASE_URL", &app.database.config.database_url);
    command.output().await.unwrap()
}

fn get_printed_password(output: &Output) -> &str {
    str::from_utf8(&output.stdout).unwrap().lines().find_map(|line| line.strip_prefix("Password: ")).unwrap()
}

#[track_caller]
fn assert_failure(output: &Output, expected_message: &str) {
    let stderr = String::from_utf8_lossy(&output.stderr);
    assert!(!output.status.success() && stderr.contains(expected_message), "{stderr}");
}

#[tokio::test]
async fn created_editor_signs_in_with_the_printed_password() {
    let app = TestApp::spawn().await;

    let output = run_command(&app, "create-editor").await;

    assert_eq!(app.submit_sign_in(EDITOR_EMAIL, get_printed_password(&output)).await.url, "/admin");
}

#[tokio::test]
async fn creating_an_existing_editor_fails_and_keeps_the_password() {
    let app = TestApp::spawn().await;
    app.insert_editor().await;

    assert_failure(&run_command(&app, "create-editor").await, "editor editor@example.com already exists");

    assert_eq!(app.submit_sign_in(EDITOR_EMAIL, EDITOR_PASSWORD).await.url, "/admin");
}

#[tokio::test]
async fn reset_replaces_the_password() {
    let app = TestApp::spawn().await;
    app.insert_editor().await;

    let output = run_command(&app, "reset-password").await;

    assert_eq!(app.submit_sign_in(EDITOR_EMAIL, EDITOR_PASSWORD).await.url, "/admin/sign-in");
    assert_eq!(app.submit_sign_in(EDITOR_EMAIL, get_printed_password(&output)).await.url, "/admin");
}

#[tokio::test]
async fn reset_and_deletion_end_the_editors_sessions() {
    for subcommand in ["reset-password", "delete-editor"] {
        let app = TestApp::spawn_back_office().await;

        run_command(&app, subcommand).await;

        assert!(!app.is_signed_in().await, "{subcommand}");
    }
}

#[tokio::test]
async fn reset_and_deletion_fail_for_an_unknown_editor() {
    let app = TestApp::spawn().await;

    for subcommand in ["reset-password", "delete-editor"] {
        assert_failure(&run_command(&app, subcommand).await, "editor editor@example.com does not exist");
    }
}
