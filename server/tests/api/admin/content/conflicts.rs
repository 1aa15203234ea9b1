use slowlight_server::content::{Item, delete_item, message::MessageDocument};

use super::support::ContentForm;
use crate::{
    content::fixtures::{create_message, list_titles, publish_item},
    support::TestApp,
};

async fn open_published_message(app: &TestApp) -> (Item<MessageDocument>, ContentForm) {
    let item = publish_item(app, create_message("Original")).await;
    let form = ContentForm::open(app, &format!("messages/{}", item.id)).await;
    (item, form)
}

#[tokio::test]
async fn second_editor_sees_both_versions_and_overwrites_nothing() {
    let app = TestApp::spawn_back_office().await;
    let (_, form) = open_published_message(&app).await;
    form.submit(&app, &[("title", "First edit")]).await;

    let page = form.submit(&app, &[("title", "Second edit")]).await;

    page.assert_contains("Their version: First edit");
    ContentForm::from_page(&page).assert_has_values(&[("title", "Second edit")]);
    assert_eq!(list_titles(&app, "/messages").await, ["First edit"]);
}

#[tokio::test]
async fn saving_again_after_a_conflict_replaces_the_other_version() {
    let app = TestApp::spawn_back_office().await;
    let (_, form) = open_published_message(&app).await;
    form.submit(&app, &[("title", "First edit")]).await;
    let conflict_page = form.submit(&app, &[("title", "Second edit")]).await;

    ContentForm::from_page(&conflict_page).submit(&app, &[]).await;

    assert_eq!(list_titles(&app, "/messages").await, ["Second edit"]);
}

#[tokio::test]
async fn edit_of_a_deleted_item_is_restored_only_by_a_second_save() {
    let app = TestApp::spawn_back_office().await;
    let (item, form) = open_published_message(&app).await;
    delete_item(&app.state, item.id, item.revision.unwrap()).await.unwrap();

    let page = form.submit(&app, &[("title", "Edited")]).await;
    page.assert_contains("Someone else deleted this");
    assert!(list_titles(&app, "/messages").await.is_empty());
    ContentForm::from_page(&page).submit(&app, &[]).await;

    assert_eq!(list_titles(&app, "/messages").await, ["Edited"]);
}

#[tokio::test]
async fn item_edited_since_the_confirmation_is_not_deleted() {
    let app = TestApp::spawn_back_office().await;
    let (item, form) = open_published_message(&app).await;
    form.submit(&app, &[("title", "Edited")]).await;

    let url = format!("/admin/content/messages/{}/delete?revision={}", item.id, item.revision.unwrap());
    app.submit_page(&url, &[]).await.assert_contains("Nothing was deleted");

    assert_eq!(list_titles(&app, "/messages").await, ["Edited"]);
}

#[tokio::test]
async fn new_form_submitted_twice_creates_one_item() {
    let app = TestApp::spawn_back_office().await;
    let form = ContentForm::open(&app, "messages/new").await;
    let values = [("title", "Half speed"), ("topic", "tips"), ("body", "An octave down."), ("status", "published")];

    tokio::join!(form.submit(&app, &values), form.submit(&app, &values));

    assert_eq!(list_titles(&app, "/messages").await, ["Half speed"]);
}
