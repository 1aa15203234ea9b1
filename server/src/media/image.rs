use std::{collections::BTreeMap, io::Cursor};

use image::{
    DynamicImage, ImageDecoder, ImageEncoder, ImageError, ImageReader, ImageResult, Limits, Pixel, Rgb, RgbImage, Rgba,
    codecs::jpeg::JpegEncoder, imageops::FilterType,
};

use crate::input::InvalidValue;

const MAX_SIDE_PIXELS: u32 = 10_000;
const DAMAGED_IMAGE_MESSAGE: &str = "This picture is damaged or incomplete. Export it again.";
const JPEG_QUALITY: u8 = 86;
/// The app's background, which shows through transparent pixels. JPEG has no alpha channel.
const BACKGROUND_COLOR: Rgba<u8> = Rgba([0x11, 0x11, 0x11, 0xff]);
const ACCENT_SAMPLE_SIDE_PIXELS: u32 = 32;

#[derive(Clone, Copy)]
pub(super) struct ImageSize {
    pub object_name: &'static str,
    max_side_pixels: u32,
}

impl ImageSize {
    pub const DESCENDING: [Self; 3] = [
        Self { object_name: "large.jpg", max_side_pixels: 1280 },
        Self { object_name: "medium.jpg", max_side_pixels: 640 },
        Self { object_name: "small.jpg", max_side_pixels: 240 },
    ];
}

pub(super) struct ResizedImage {
    pub width: u32,
    pub height: u32,
    pub accent_color: String,
    pub renditions: Vec<(ImageSize, Vec<u8>)>,
}

pub(super) fn resize_image(bytes: &[u8]) -> Result<ResizedImage, InvalidValue> {
    if is_truncated_jpeg(bytes) {
        return Err(InvalidValue::new(DAMAGED_IMAGE_MESSAGE));
    }
    create_renditions(bytes).map_err(|error| match error {
        ImageError::Unsupported(_) => InvalidValue::new("This isn’t a JPEG, PNG or WebP picture."),
        ImageError::Limits(_) => {
            InvalidValue::new(format!("This picture is too large. Use at most {MAX_SIDE_PIXELS} pixels a side."))
        }
        _ => InvalidValue::new(DAMAGED_IMAGE_MESSAGE),
    })
}

/// The JPEG decoder fills missing rows with gray and reports no error.
fn is_truncated_jpeg(bytes: &[u8]) -> bool {
    const START_OF_IMAGE: [u8; 2] = [0xff, 0xd8];
    const END_OF_IMAGE: [u8; 2] = [0xff, 0xd9];

    let Some(mut remainder) = bytes.strip_prefix(&START_OF_IMAGE) else { return false };
    // Skips the header segments, because an EXIF thumbnail has an end marker of its own.
    while let [0xff, 0xc0..=0xfe, length_high, length_low, ..] = *remainder {
        let segment_length = usize::from(u16::from_be_bytes([length_high, length_low]));
        remainder = remainder.get(2 + segment_length..).unwrap_or_default();
    }
    !remainder.windows(2).rev().any(|marker| marker == END_OF_IMAGE)
}

fn create_renditions(bytes: &[u8]) -> ImageResult<ResizedImage> {
    let (original, icc_profile) = decode_image(bytes)?;
    let mut image = DynamicImage::from(remove_alpha(shrink_to_fit(original, ImageSize::DESCENDING[0])));
    let (width, height) = (image.width(), image.height());

    let mut renditions = Vec::new();
    for size in ImageSize::DESCENDING {
        image = shrink_to_fit(image, size);
        renditions.push((size, encode_jpeg(&image, icc_profile.clone())?));
    }
    Ok(ResizedImage { width, height, accent_color: find_accent_color(&image), renditions })
}

/// Returns the upright image and its ICC profile.
fn decode_image(bytes: &[u8]) -> ImageResult<(DynamicImage, Option<Vec<u8>>)> {
    let mut limits = Limits::default();
    limits.max_image_width = Some(MAX_SIDE_PIXELS);
    limits.max_image_height = Some(MAX_SIDE_PIXELS);
    let mut reader = ImageReader::new(Cursor::new(bytes)).with_guessed_format()?;
    reader.limits(limits);

    let mut decoder = reader.into_decoder()?;
    let orientation = decoder.orientation()?;
    // Bytes 16 to 20 name the profile's color space. A CMYK or gray profile does not describe the RGB output.
    let icc_profile = decoder.icc_profile()?.filter(|profile| profile.get(16..20) == Some(b"RGB "));
    let mut image = DynamicImage::from_decoder(decoder)?;
    image.apply_orientation(orientation);
    Ok((image, icc_profile))
}

fn shrink_to_fit(image: DynamicImage, ImageSize { max_side_pixels, .. }: ImageSize) -> DynamicImage {
    if image.width().max(image.height()) <= max_side_pixels {
        return image;
    }
    image.resize(max_side_pixels, max_side_pixels, FilterType::CatmullRom)
}

fn remove_alpha(image: DynamicImage) -> RgbImage {
    if !image.has_alpha() {
        return image.into_rgb8();
    }
    let foreground = image.into_rgba8();
    RgbImage::from_fn(foreground.width(), foreground.height(), |x, y| {
        let mut pixel = BACKGROUND_COLOR;
        pixel.blend(foreground.get_pixel(x, y));
        pixel.to_rgb()
    })
}

fn encode_jpeg(image: &DynamicImage, icc_profile: Option<Vec<u8>>) -> ImageResult<Vec<u8>> {
    let mut jpeg = Vec::new();
    let mut encoder = JpegEncoder::new_with_quality(&mut jpeg, JPEG_QUALITY);
    if let Some(profile) = icc_profile {
        encoder.set_icc_profile(profile).map_err(ImageError::Unsupported)?;
    }
    image.write_with_encoder(encoder)?;
    Ok(jpeg)
}

/// The mean of the largest of 64 color buckets. Pixels are weighted by chroma, to ignore a neutral background.
fn find_accent_color(image: &DynamicImage) -> String {
    let sample = image.thumbnail(ACCENT_SAMPLE_SIDE_PIXELS, ACCENT_SAMPLE_SIDE_PIXELS).into_rgb8();
    let mut buckets: BTreeMap<[u8; 3], (u64, [u64; 3])> = BTreeMap::new();
    for &Rgb(channels @ [red, green, blue]) in sample.pixels() {
        let chroma = u64::from(red.max(green).max(blue) - red.min(green).min(blue));
        let weight = chroma * chroma + 1;
        let (total_weight, channel_sums) = buckets.entry(channels.map(|channel| channel / 64)).or_default();
        *total_weight += weight;
        for (sum, channel) in channel_sums.iter_mut().zip(channels) {
            *sum += weight * u64::from(channel);
        }
    }
    let (total_weight, channel_sums) = buckets.into_values().max().unwrap_or((1, [0; 3]));
    let [red, green, blue] = channel_sums.map(|sum| sum / total_weight);
    format!("#{red:02x}{green:02x}{blue:02x}")
}
