use image::{
    DynamicImage, GenericImageView, ImageEncoder, ImageFormat, Rgb, RgbImage, RgbaImage, codecs::jpeg::JpegEncoder,
};
use serde_json::Value;
use slowlight_server::media::store_image;

use super::fixtures::{create_png, create_release, encode_image, list_items, publish_item};
use crate::support::{RequestExt, TestApp};

/// Returns the cover as the API describes it.
async fn publish_cover(app: &TestApp, bytes: Vec<u8>) -> Value {
    let cover = store_image(&app.state, bytes.into()).await.unwrap();
    publish_item(app, create_release("Low Sun", &cover)).await;
    list_items(app, "/releases").await[0]["cover"].clone()
}

async fn fetch_jpeg(app: &TestApp, url: &Value) -> DynamicImage {
    let response = app.get(url.as_str().unwrap()).fetch().await;
    image::load_from_memory_with_format(&response.body, ImageFormat::Jpeg).unwrap()
}

async fn get_error_message(bytes: Vec<u8>) -> String {
    store_image(&TestApp::spawn().await.state, bytes.into()).await.unwrap_err().to_string()
}

#[tokio::test]
async fn image_is_served_in_three_sizes_with_its_aspect_ratio() {
    let app = TestApp::spawn().await;

    let cover = publish_cover(&app, create_png(1600, 400)).await;

    assert_eq!(fetch_jpeg(&app, &cover["largeUrl"]).await.dimensions(), (1280, 320));
    assert_eq!(fetch_jpeg(&app, &cover["mediumUrl"]).await.dimensions(), (640, 160));
    assert_eq!(fetch_jpeg(&app, &cover["smallUrl"]).await.dimensions(), (240, 60));
}

#[tokio::test]
async fn small_image_is_not_enlarged() {
    let app = TestApp::spawn().await;

    let cover = publish_cover(&app, encode_image(RgbImage::new(100, 50), ImageFormat::WebP)).await;

    assert_eq!(fetch_jpeg(&app, &cover["largeUrl"]).await.dimensions(), (100, 50));
}

#[tokio::test]
async fn photo_is_rotated_by_its_exif_orientation() {
    const ROTATE_90_EXIF: &[u8] = b"II*\0\x08\0\0\0\x01\0\x12\x01\x03\0\x01\0\0\0\x06\0\0\0\0\0\0\0";
    let app = TestApp::spawn().await;
    let mut jpeg = Vec::new();
    let mut encoder = JpegEncoder::new(&mut jpeg);
    encoder.set_exif_metadata(ROTATE_90_EXIF.to_vec()).unwrap();
    encoder.encode_image(&RgbImage::new(40, 20)).unwrap();

    let cover = publish_cover(&app, jpeg).await;

    assert_eq!(fetch_jpeg(&app, &cover["largeUrl"]).await.dimensions(), (20, 40));
}

#[tokio::test]
async fn transparent_pixels_take_the_background_color_of_the_app() {
    let app = TestApp::spawn().await;
    let transparent_white = RgbaImage::from_pixel(8, 8, [255, 255, 255, 0].into());

    let cover = publish_cover(&app, encode_image(transparent_white, ImageFormat::Png)).await;

    assert_eq!(fetch_jpeg(&app, &cover["smallUrl"]).await.get_pixel(4, 4).0, [0x11, 0x11, 0x11, 0xff]);
}

#[tokio::test]
async fn accent_color_is_the_colored_subject_and_not_the_black_background() {
    let app = TestApp::spawn().await;
    let image = RgbImage::from_fn(32, 32, |x, _| if x < 4 { Rgb([0xf0, 0x60, 0x20]) } else { Rgb([4, 4, 8]) });

    let cover = publish_cover(&app, encode_image(image, ImageFormat::Png)).await;

    assert_eq!(cover["accentColor"], "#f06020");
}

#[tokio::test]
async fn file_that_is_not_an_image_is_refused() {
    assert_eq!(get_error_message(b"%PDF-1.7".to_vec()).await, "This isn’t a JPEG, PNG or WebP picture.");
}

#[tokio::test]
async fn truncated_png_is_refused() {
    assert!(get_error_message(create_png(64, 64)[..60].to_vec()).await.contains("damaged or incomplete"));
}

#[tokio::test]
async fn truncated_jpeg_is_refused() {
    let jpeg = encode_image(RgbImage::new(256, 256), ImageFormat::Jpeg);

    assert!(get_error_message(jpeg[..jpeg.len() - 200].to_vec()).await.contains("damaged or incomplete"));
}

#[tokio::test]
async fn image_over_the_pixel_limit_is_refused() {
    assert!(get_error_message(create_png(10_001, 1)).await.contains("at most 10000 pixels"));
}

#[tokio::test]
async fn image_over_the_size_limit_is_refused() {
    assert_eq!(get_error_message(vec![0; (40 << 20) + 1]).await, "This picture is over 40 MB.");
}
