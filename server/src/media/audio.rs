use std::{fs::File, io::ErrorKind, ops::Range};

use symphonia::core::{
    codecs::audio::{AudioDecoder, AudioDecoderOptions, well_known::CODEC_ID_MP3},
    errors::Error,
    formats::{FormatOptions, FormatReader, TrackType, probe::Hint},
    io::{MediaSourceStream, MediaSourceStreamOptions},
    meta::MetadataOptions,
    packet::Packet,
};

use crate::input::InvalidValue;

pub(super) const PREVIEW_DURATION_SEC: u32 = 30;
const DAMAGED_FILE_MESSAGE: &str = "This audio file is damaged or incomplete. Export it again.";
/// The lowest rate of MP3. Below it, the upsampled output exceeds the buffer that `encode_mp3` reserves.
const MIN_SAMPLE_RATE_HZ: u32 = 8000;
const FADE_IN_SEC: f32 = 1.0;
const FADE_OUT_SEC: f32 = 3.0;

pub(super) struct AudioClip {
    pub sample_rate: u32,
    pub channel_count: u8,
    pub interleaved_samples: Vec<f32>,
}

struct AudioReader {
    format: Box<dyn FormatReader>,
    decoder: Box<dyn AudioDecoder>,
    sample_rate: u32,
    channel_count: u8,
    /// `None` if the file's header does not state its length.
    declared_frame_count: Option<u64>,
}

/// Counts the packets, because a header's length is missing in some files and wrong in a truncated one.
pub(super) fn measure_duration_sec(file: File) -> Result<u32, InvalidValue> {
    let mut reader = AudioReader::open(file)?;
    let mut frame_count = 0;
    while let Some(packet) = reader.read_packet().map_err(describe_read_error)? {
        frame_count += packet.dur.get();
    }
    let missing_frame_count = reader.declared_frame_count.unwrap_or(0).saturating_sub(frame_count);
    if missing_frame_count > reader.sample_rate.into() {
        return Err(InvalidValue::new(DAMAGED_FILE_MESSAGE));
    }
    match (frame_count as f64 / f64::from(reader.sample_rate)).round() as u32 {
        0 => Err(InvalidValue::new("This track is shorter than a second.")),
        duration_sec => Ok(duration_sec),
    }
}

/// Decodes `PREVIEW_DURATION_SEC` from `start_sec`, or up to the end of a shorter track, and fades both ends.
pub(super) fn decode_preview(file: File, start_sec: u32) -> Result<AudioClip, InvalidValue> {
    let mut reader = AudioReader::open(file)?;
    let AudioReader { sample_rate, channel_count, .. } = reader;
    let [start_frame, end_frame] =
        [start_sec, start_sec + PREVIEW_DURATION_SEC].map(|seconds| u64::from(seconds) * u64::from(sample_rate));
    let interleaved_samples = reader.decode_frames(start_frame..end_frame).map_err(describe_read_error)?;
    let mut clip = AudioClip { sample_rate, channel_count, interleaved_samples };
    apply_fades(&mut clip);
    Ok(clip)
}

impl AudioReader {
    fn open(file: File) -> Result<Self, InvalidValue> {
        let reader = Self::probe_format(file).ok_or_else(|| {
            InvalidValue::new("This can’t be read as audio. Export it as standard WAV (not RF64), AIFF, FLAC or MP3.")
        })?;
        if reader.sample_rate < MIN_SAMPLE_RATE_HZ {
            let message = format!("This track is at {} Hz. Export it at 44.1 kHz or higher.", reader.sample_rate);
            return Err(InvalidValue::new(message));
        }
        match reader.channel_count {
            1 | 2 => Ok(reader),
            count => Err(InvalidValue::new(format!("This track has {count} channels. Export it in mono or stereo."))),
        }
    }

    fn probe_format(file: File) -> Option<Self> {
        let source = MediaSourceStream::new(Box::new(file), MediaSourceStreamOptions::default());
        let format = symphonia::default::get_probe()
            .probe(&Hint::new(), source, FormatOptions::default(), MetadataOptions::default())
            .ok()?;
        let track = format.default_track(TrackType::Audio)?;
        let parameters = track.codec_params.as_ref()?.audio()?;
        // Symphonia estimates the length of an MP3 file without a LAME header, which is also what sets `delay`.
        let declared_frame_count =
            track.num_frames.filter(|_| parameters.codec != CODEC_ID_MP3 || track.delay.is_some());
        let decoder =
            symphonia::default::get_codecs().make_audio_decoder(parameters, &AudioDecoderOptions::default()).ok()?;
        let sample_rate = parameters.sample_rate?;
        let channel_count = parameters.channels.as_ref()?.count().try_into().ok()?;
        Some(Self { format, decoder, sample_rate, channel_count, declared_frame_count })
    }

    /// Returns `None` at the end of the file, which Symphonia reports as an error in a WAV file of undeclared length.
    fn read_packet(&mut self) -> Result<Option<Packet>, Error> {
        match self.format.next_packet() {
            Err(Error::IoError(error)) if error.kind() == ErrorKind::UnexpectedEof => Ok(None),
            result => result,
        }
    }

    fn decode_frames(&mut self, frames: Range<u64>) -> Result<Vec<f32>, Error> {
        // An MP3 frame depends on earlier frames, so decoding starts one second ahead of the range.
        let preroll_frame_index = frames.start.saturating_sub(self.sample_rate.into());
        let mut samples = Vec::new();
        let mut packet_samples: Vec<f32> = Vec::new();
        let mut frame_index = 0;
        while frame_index < frames.end
            && let Some(packet) = self.read_packet()?
        {
            if frame_index + packet.dur.get() >= preroll_frame_index {
                self.decoder.decode(&packet)?.copy_to_vec_interleaved(&mut packet_samples);
                let [start_index, end_index] = [frames.start, frames.end].map(|bound| {
                    let frame_offset = bound.saturating_sub(frame_index) as usize;
                    (frame_offset * usize::from(self.channel_count)).min(packet_samples.len())
                });
                samples.extend_from_slice(&packet_samples[start_index..end_index]);
            }
            frame_index += packet.dur.get();
        }
        Ok(samples)
    }
}

fn apply_fades(clip: &mut AudioClip) {
    let frames = clip.interleaved_samples.chunks_exact_mut(clip.channel_count.into());
    let frame_count = frames.len();
    let sample_rate = clip.sample_rate as f32;
    for (frame_index, frame) in frames.enumerate() {
        let fade_in_gain = frame_index as f32 / (FADE_IN_SEC * sample_rate);
        let fade_out_gain = (frame_count - 1 - frame_index) as f32 / (FADE_OUT_SEC * sample_rate);
        let gain = fade_in_gain.min(fade_out_gain).min(1.0);
        for sample in frame {
            // A floating-point WAV file can hold any value, and LAME aborts the process on one that is not finite.
            *sample = if sample.is_finite() { sample.clamp(-1.0, 1.0) * gain } else { 0.0 };
        }
    }
}

fn describe_read_error(error: Error) -> InvalidValue {
    tracing::info!(%error, "cannot decode uploaded audio");
    InvalidValue::new(DAMAGED_FILE_MESSAGE)
}
