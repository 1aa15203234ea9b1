use chrono::TimeDelta;
use slowlight_server::{
    content::{Item, delete_item, save_item},
    jobs::delete_expired_rows,
};

use super::fixtures::{
    count_stored_objects, create_release, create_vault_item, publish_item, upload_cover, upload_file,
};
use crate::support::{RequestExt, TestApp};

#[tokio::test]
async fn deleting_an_item_deletes_its_media() {
    let app = TestApp::spawn().await;
    let release = publish_item(&app, create_release("Low Sun", &upload_cover(&app).await)).await;
    assert_eq!(count_stored_objects(&app), 3);

    delete_item(&app.state, release.id, release.revision.unwrap()).await.unwrap();

    assert_eq!(count_stored_objects(&app), 0);
}

#[tokio::test]
async fn deleting_an_item_keeps_media_that_another_item_uses() {
    let app = TestApp::spawn().await;
    let file = upload_file(&app, "loops.zip", "loops").await;
    let item = publish_item(&app, create_vault_item(&file)).await;
    publish_item(&app, create_vault_item(&file)).await;

    delete_item(&app.state, item.id, item.revision.unwrap()).await.unwrap();

    assert_eq!(app.get(&file.url()).fetch().await.text(), "loops");
}

#[tokio::test]
async fn unsaved_upload_is_kept_for_seven_days() {
    let app = TestApp::spawn().await;
    upload_file(&app, "loops.zip", "loops").await;

    for (elapsed, expected_count) in [(TimeDelta::days(7), 1), (TimeDelta::seconds(1), 0)] {
        app.clock.advance(elapsed);
        delete_expired_rows(&app.state).await.unwrap();
        assert_eq!(count_stored_objects(&app), expected_count);
    }
}

#[tokio::test]
async fn cleanup_deletes_a_replaced_file_and_keeps_its_replacement() {
    let app = TestApp::spawn().await;
    let item = publish_item(&app, create_vault_item(&upload_file(&app, "loops.zip", "old").await)).await;
    let replacement = upload_file(&app, "loops.zip", "new").await;
    save_item(&app.state, Item { document: create_vault_item(&replacement), ..item }).await.unwrap();

    app.clock.advance(TimeDelta::days(8));
    delete_expired_rows(&app.state).await.unwrap();

    assert_eq!(count_stored_objects(&app), 1);
    assert_eq!(app.get(&replacement.url()).fetch().await.text(), "new");
}
