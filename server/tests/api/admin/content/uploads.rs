use std::io;

use bytes::Bytes;
use chrono::TimeDelta;
use futures_util::stream;
use reqwest::Body;
use slowlight_server::media::delete_expired_media;

use super::support::{ContentForm, upload_media};
use crate::support::{RequestExt, TestApp};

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
