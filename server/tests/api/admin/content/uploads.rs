use std::{fs, io};

use bytes::Bytes;
use chrono::TimeDelta;
use futures_util::{future::try_join_all, stream};
use reqwest::Body;
use slowlight_server::media::delete_expired_media;
use tokio::sync::oneshot;

use super::support::{ContentForm, upload_media};
use crate::{
    content::fixtures::count_stored_objects,
    support::{RequestExt, TestApp, wait_until},
};

fn has_complete_object(app: &TestApp) -> bool {
    let mut media_directories = fs::read_dir(&app.state.config.media.media_directory).unwrap();
    media_directories.any(|directory| directory.unwrap().path().join("original").exists())
}

#[tokio::test]
async fn file_over_two_gigabytes_is_refused_before_it_is_sent() {
    let app = TestApp::spawn_back_office().await;
    let request = app.post("/admin/uploads/file?file_name=stems.zip").header("content-length", (2_u64 << 30) + 1);

    let response = request.body(Body::wrap_stream(stream::pending::<io::Result<Bytes>>())).fetch().await;

    assert_eq!(response.json()["message"], "This file is over 2 GB.");
}

#[tokio::test]
async fn path_separators_are_removed_from_a_file_name() {
    let app = TestApp::spawn_back_office().await;

    let response = app.post("/admin/uploads/file?file_name=6/8%5Cloops.zip").body("loops").fetch().await;

    assert!(response.text().contains(">6-8-loops.zip<"));
}

#[tokio::test]
async fn expired_upload_is_reported_at_its_field() {
    let app = TestApp::spawn_back_office().await;
    let form = ContentForm::open(&app, "vault/new").await;
    let file_id = upload_media(&app, "file", "loops.zip", "loops").await;
    app.clock.advance(TimeDelta::days(8));
    delete_expired_media(&app.state).await.unwrap();

    let page = form.submit(&app, &[("title", "Loops"), ("type", "samples"), ("file", &file_id)]).await;

    page.assert_contains("A file is no longer on the server. Add it again.");
}

#[tokio::test]
async fn upload_cancelled_after_its_last_byte_expires_like_an_unsaved_one() {
    let app = TestApp::spawn_back_office().await;
    let pool = &app.state.pool;
    let (body_sender, body_receiver) = oneshot::channel::<&str>();
    let request = app.post("/admin/uploads/file?file_name=loops.zip");
    let request_task = tokio::spawn(request.body(Body::wrap_stream(stream::once(body_receiver))).send());
    wait_until(async || count_stored_objects(&app) == 1).await;
    // Exhausting the pool suspends the upload before it inserts its row. The event listener has the other connection.
    let connections = try_join_all((1..pool.options().get_max_connections()).map(|_| pool.acquire())).await.unwrap();
    body_sender.send("loops").unwrap();
    wait_until(async || has_complete_object(&app)).await;

    request_task.abort();
    // A round trip that needs no database connection lets the server observe the disconnect.
    app.get("/static/page.css").fetch().await;
    drop(connections);
    wait_until(async || app.dump_database().await.contains("loops.zip")).await;
    app.clock.advance(TimeDelta::days(8));
    delete_expired_media(&app.state).await.unwrap();

    assert_eq!(count_stored_objects(&app), 0);
}
