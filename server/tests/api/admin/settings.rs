use reqwest::StatusCode;
use slowlight_server::{
    content::settings::load_app_settings,
    offers::{CoachingSettings, get_settings},
};

use super::support::Page;
use crate::support::{RequestExt, TestApp};

/// Submits the coaching form as it was loaded at revision 1, with `changes` in place of its values.
async fn submit_coaching_form(app: &TestApp, changes: &[(&str, &str)]) -> Page {
    let mut values = vec![("revision", "1"), ("time_zone", "Europe/Berlin"), ("currency", "USD")];
    values.retain(|(name, _)| changes.iter().all(|(changed_name, _)| changed_name != name));
    values.extend(changes);
    app.submit_page("/admin/settings", &values).await
}

async fn submit_app_form(app: &TestApp, revision: i64, first_project: &str) -> Page {
    let values = [
        ("revision", &*revision.to_string()),
        ("first_project", first_project),
        ("second_project", "Outer Signal"),
        ("third_project", "Fieldwork"),
        ("course_link", "course.example.com"),
    ];
    app.submit_page("/admin/settings/app", &values).await
}

async fn load_settings(app: &TestApp) -> CoachingSettings {
    get_settings(&app.state.pool).await.unwrap()
}

#[tokio::test]
async fn saved_coaching_settings_fill_the_form() {
    let app = TestApp::spawn_back_office().await;
    let changes = [
        ("notification_email", "studio@example.com"),
        ("consult_meeting_url", "https://call.example.com/intro-{code}"),
        ("session_meeting_url", "https://call.example.com/studio"),
        ("payment_instructions", "Bank: Example\nAccount: 42"),
        ("consult_checklist", "Pick a track\nFind headphones"),
        ("session_checklist", "Export stems"),
    ];

    submit_coaching_form(&app, &changes).await;

    let page = app.open_page("/admin/settings").await;
    for (_, value) in changes {
        page.assert_contains(value);
    }
}

#[tokio::test]
async fn saved_time_zone_is_selected_even_if_it_is_an_alias() {
    let app = TestApp::spawn_back_office().await;

    let page = submit_coaching_form(&app, &[("time_zone", "Europe/Istanbul")]).await;

    page.assert_contains(r#"<option value="Europe/Istanbul" selected>Istanbul (GMT+3)"#);
}

#[tokio::test]
async fn time_zone_is_not_preselected_before_the_first_save() {
    let app = TestApp::spawn().await;
    app.sign_in().await;

    app.open_page("/admin/settings").await.assert_contains(r#"<option value="" selected>"#);
}

#[tokio::test]
async fn refused_form_keeps_a_time_zone_that_is_not_a_city() {
    let app = TestApp::spawn_back_office().await;

    let page = submit_coaching_form(&app, &[("time_zone", "UTC"), ("price", "ninety")]).await;

    page.assert_contains(r#"<option value="UTC" selected>"#);
}

#[tokio::test]
async fn price_is_read_with_its_sign_and_a_decimal_comma() {
    let app = TestApp::spawn_back_office().await;

    submit_coaching_form(&app, &[("price", "89,50 €"), ("currency", "eur")]).await;

    let settings = load_settings(&app).await;
    assert_eq!((settings.price_minor_units, settings.currency.code()), (Some(8950), "EUR"));
}

#[tokio::test]
async fn pasted_checklist_loses_its_bullets_and_blank_lines() {
    let app = TestApp::spawn_back_office().await;

    submit_coaching_form(&app, &[("session_checklist", "- Export stems\r\n\r\n • Pick a reference\r\n")]).await;

    assert_eq!(load_settings(&app).await.session_checklist, ["Export stems", "Pick a reference"]);
}

#[tokio::test]
async fn form_with_errors_saves_nothing_and_keeps_everything_typed() {
    let app = TestApp::spawn_back_office().await;
    let changes = [("price", "ninety"), ("session_meeting_url", "my room"), ("payment_instructions", "Cash only")];

    let page = submit_coaching_form(&app, &changes).await;

    for expected in ["2 marked fields", r#"value="ninety""#, r#"value="my room""#, ">Cash only</textarea>"] {
        page.assert_contains(expected);
    }
    assert_eq!(load_settings(&app).await.version, 1);
}

#[tokio::test]
async fn stale_coaching_form_saves_nothing_and_shows_both_versions() {
    let app = TestApp::spawn_back_office().await;
    submit_coaching_form(&app, &[("price", "100")]).await;

    let page = submit_coaching_form(&app, &[("price", "120")]).await;

    page.assert_contains(r#"value="120""#);
    page.assert_contains("Their version: 100.00");
    assert_eq!(load_settings(&app).await.price_minor_units, Some(10_000));
}

#[tokio::test]
async fn conflict_page_carries_the_current_revision() {
    let app = TestApp::spawn_back_office().await;
    submit_coaching_form(&app, &[]).await;

    submit_coaching_form(&app, &[]).await.assert_contains(r#"name="revision" value="2""#);
}

#[tokio::test]
async fn success_message_shows_once() {
    let app = TestApp::spawn_back_office().await;

    submit_coaching_form(&app, &[]).await.assert_contains("Saved.");

    app.open_page("/admin/settings").await.assert_lacks("Saved.");
}

#[tokio::test]
async fn project_names_and_course_link_reach_the_app() {
    let app = TestApp::spawn_back_office().await;
    let (_, revision) = load_app_settings(&app.state.pool).await.unwrap();

    submit_app_form(&app, revision, "Slowlight").await;

    let settings = app.get("/app-settings").fetch().await.json();
    assert_eq!(settings["projects"][0]["name"], "Slowlight");
    assert_eq!(settings["courseUrl"], "https://course.example.com/");
}

#[tokio::test]
async fn stale_app_form_is_a_conflict() {
    let app = TestApp::spawn_back_office().await;
    let (_, revision) = load_app_settings(&app.state.pool).await.unwrap();
    submit_app_form(&app, revision, "Slowlight").await;

    let page = submit_app_form(&app, revision, "Slow Light").await;

    assert_eq!(page.status, StatusCode::CONFLICT);
    page.assert_contains("Their version: Slowlight");
}
