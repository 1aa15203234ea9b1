use anyhow::Context;
use mp3lame_encoder::{Bitrate, Builder, FlushGap, InterleavedPcm, MonoPcm, Quality, max_required_buffer_size};

use super::audio::AudioClip;

const BITRATE: Bitrate = Bitrate::Kbps160;

/// LAME resamples a rate that MP3 lacks, such as 96 kHz.
pub(super) fn encode_mp3(clip: &AudioClip) -> anyhow::Result<Vec<u8>> {
    let mut encoder = Builder::new()
        .context("cannot allocate the LAME encoder")?
        .with_num_channels(clip.channel_count)?
        .with_sample_rate(clip.sample_rate)?
        .with_brate(BITRATE)?
        .with_quality(Quality::Good)?
        .with_to_write_vbr_tag(false)?
        .build()?;

    let samples = clip.interleaved_samples.as_slice();
    // `encode_to_vec` writes into spare capacity, and segfaults if there is none.
    let mut mp3 = Vec::with_capacity(max_required_buffer_size(samples.len()));
    match clip.channel_count {
        1 => encoder.encode_to_vec(MonoPcm(samples), &mut mp3)?,
        _ => encoder.encode_to_vec(InterleavedPcm(samples), &mut mp3)?,
    };
    encoder.flush_to_vec::<FlushGap>(&mut mp3)?;
    Ok(mp3)
}
