use std::io;

use axum::body::Body;
use bytes::Bytes;
use futures_util::stream;
use slowlight_server::media::{store_file, store_image, store_video};

use super::fixtures::{count_stored_objects, create_vault_item, publish_item};
use crate::support::{RequestExt, TestApp};

#[tokio::test]
async fn file_of_several_parts_is_served_byte_for_byte() {
    let app = TestApp::spawn().await;
    let chunks: Vec<Vec<u8>> = (0..12).map(|index| vec![index; 1_000_003]).collect();
    let body = Body::from_stream(stream::iter(chunks.clone().into_iter().map(io::Result::Ok)));

    let file = store_file(&app.state, "loops.zip", body).await.unwrap();
    publish_item(&app, create_vault_item(&file)).await;

    assert_eq!(file.size_bytes, 12_000_036);
    assert!(app.get(&file.url()).fetch().await.body == chunks.concat());
}

#[tokio::test]
async fn interrupted_upload_leaves_no_file() {
    let app = TestApp::spawn().await;
    let chunks = [Ok(vec![0; 6 << 20]), Err(io::Error::from(io::ErrorKind::ConnectionReset))];

    let error = store_file(&app.state, "loops.zip", Body::from_stream(stream::iter(chunks))).await.unwrap_err();

    assert_eq!(error.to_string(), "The upload was interrupted. Try again.");
    assert_eq!(count_stored_objects(&app), 0);
}

#[tokio::test]
async fn upload_without_a_declared_length_stops_at_the_limit() {
    let app = TestApp::spawn().await;
    let endless_chunks = stream::repeat_with(|| io::Result::Ok(Bytes::from_static(&[0; 65_536])));

    let error = store_image(&app.state, Body::from_stream(endless_chunks)).await.unwrap_err();

    assert_eq!(error.to_string(), "This picture is over 40 MB.");
}

#[tokio::test]
async fn empty_file_is_refused() {
    let app = TestApp::spawn().await;

    let error = store_file(&app.state, "loops.zip", Body::empty()).await.unwrap_err();

    assert_eq!(error.to_string(), "This file is empty.");
}

#[tokio::test]
async fn video_that_is_not_mp4_is_refused() {
    let app = TestApp::spawn().await;

    let error = store_video(&app.state, "set.mp4", "RIFF....AVI LIST".into()).await.unwrap_err();

    assert!(error.to_string().contains("isn’t an MP4 video"));
    assert_eq!(count_stored_objects(&app), 0);
}
