//! A marker track is 40 seconds of silence with a short tone at 0:15, which shows where a preview was cut.

use std::{f32::consts::TAU, io::Cursor};

use mp3lame_encoder::{Builder, FlushGap, MonoPcm, VbrMode, max_required_buffer_size};
use symphonia::core::{
    formats::{TrackType, probe::Hint},
    io::MediaSourceStream,
};

/// The marker track in 24-bit stereo at 88.2 kHz.
pub const MARKER_FLAC: &[u8] = include_bytes!("data/marker.flac");

pub fn create_marker_samples(sample_rate: u32, channel_count: u16) -> Vec<i16> {
    let (sample_rate, channel_count) = (sample_rate as usize, usize::from(channel_count));
    let mut samples = vec![0; 40 * sample_rate * channel_count];
    let tone_frames = samples[15 * sample_rate * channel_count..].chunks_mut(channel_count).take(sample_rate / 4);
    for (index, frame) in tone_frames.enumerate() {
        frame.fill(((TAU * 440.0 * index as f32 / sample_rate as f32).sin() * 16_000.0) as i16);
    }
    samples
}

pub fn create_wav(samples: &[i16], sample_rate: u32, channel_count: u16) -> Vec<u8> {
    let data = samples.iter().map(|sample| sample.to_le_bytes()).collect::<Vec<_>>().into_flattened();
    [
        b"RIFF".as_slice(),
        &(data.len() as u32 + 36).to_le_bytes(),
        b"WAVEfmt \x10\0\0\0\x01\0",
        &channel_count.to_le_bytes(),
        &sample_rate.to_le_bytes(),
        &(sample_rate * u32::from(channel_count) * 2).to_le_bytes(),
        &(channel_count * 2).to_le_bytes(),
        b"\x10\0data",
        &(data.len() as u32).to_le_bytes(),
        &data,
    ]
    .concat()
}

/// `samples` are mono at 44.1 kHz.
pub fn create_aiff(samples: &[i16]) -> Vec<u8> {
    const SAMPLE_RATE_AS_80_BIT_FLOAT: &[u8] = b"\x40\x0e\xac\x44\0\0\0\0\0\0";
    let data = samples.iter().map(|sample| sample.to_be_bytes()).collect::<Vec<_>>().into_flattened();
    [
        b"FORM".as_slice(),
        &(data.len() as u32 + 46).to_be_bytes(),
        b"AIFFCOMM\0\0\0\x12\0\x01",
        &(samples.len() as u32).to_be_bytes(),
        &16_u16.to_be_bytes(),
        SAMPLE_RATE_AS_80_BIT_FLOAT,
        b"SSND",
        &(data.len() as u32 + 8).to_be_bytes(),
        &[0; 8],
        &data,
    ]
    .concat()
}

/// `samples` are mono at 44.1 kHz. The bit rate varies and no header states the length, so it cannot be estimated.
pub fn create_mp3(samples: &[i16]) -> Vec<u8> {
    let builder = Builder::new().unwrap().with_num_channels(1).unwrap().with_vbr_mode(VbrMode::Mtrh).unwrap();
    let mut encoder = builder.with_to_write_vbr_tag(false).unwrap().build().unwrap();
    let mut mp3 = Vec::with_capacity(max_required_buffer_size(samples.len()));
    encoder.encode_to_vec(MonoPcm(samples), &mut mp3).unwrap();
    encoder.flush_to_vec::<FlushGap>(&mut mp3).unwrap();
    mp3
}

/// Decodes an MP3 file and returns the peak amplitude of each tenth of a second.
pub fn measure_peaks(mp3: Vec<u8>) -> Vec<f32> {
    let source = MediaSourceStream::new(Box::new(Cursor::new(mp3)), Default::default());
    let mut format =
        symphonia::default::get_probe().probe(&Hint::new(), source, Default::default(), Default::default()).unwrap();
    let parameters = format.default_track(TrackType::Audio).unwrap().codec_params.as_ref().unwrap().audio().unwrap();
    let window_length = parameters.sample_rate.unwrap() as usize * parameters.channels.as_ref().unwrap().count() / 10;
    let mut decoder = symphonia::default::get_codecs().make_audio_decoder(parameters, &Default::default()).unwrap();

    let (mut samples, mut packet_samples) = (Vec::<f32>::new(), Vec::new());
    while let Some(packet) = format.next_packet().unwrap() {
        decoder.decode(&packet).unwrap().copy_to_vec_interleaved(&mut packet_samples);
        samples.append(&mut packet_samples);
    }
    samples.chunks_exact(window_length).map(|window| window.iter().copied().fold(0.0, f32::max)).collect()
}
