import type { AudioNode, GainNode } from "react-native-audio-api";
import type { AudioEnvironment } from "@/audio/graph/audioEnvironment";
import { createRampedGain, type RampedGain } from "@/audio/graph/paramRamp";
import { type ManagedVoice, startVoice, type Voice, type VoiceOptions } from "@/audio/graph/voice";

const STEAL_RELEASE_SEC = 0.15;

/** A panner costs as much as the rest of a voice, so voices at one position share it and centered voices have none. */
const PAN_STEP = 0.25;
const CENTER_PAN_GAIN = Math.SQRT1_2;

interface PannedVoiceOptions extends VoiceOptions {
    /** From -1 (left) to 1 (right), rounded to a quarter. */
    pan?: number;
}

export interface VoicePool {
    /** At maxVoiceCount, the voice that would end first fades out when the new one starts. */
    play(options: PannedVoiceOptions): Voice;
    /** Fades out every voice and cancels those that have not started. */
    releaseAll(releaseSec: number): void;
    scalePlaybackRates(ratio: number, rampSec: number): void;
    /** Call on every tick. An onEnded handler would leak its source on the native engine. */
    freeEndedVoices(): void;
    /** Counts voices until they are freed, two ticks after their end. */
    getVoiceCount(): number;
}

/** One pan position. Its nodes stay connected and are reused, because the native engine frees nodes only at GC. */
interface PanPosition {
    input: AudioNode;
    idleEnvelopes: RampedGain[];
}

/** output must be an explicit stereo gain. */
export function createVoicePool(audio: AudioEnvironment, output: GainNode, maxVoiceCount: number): VoicePool {
    const positionsByPan = new Map<number, PanPosition>([[0, { input: output, idleEnvelopes: [] }]]);
    const channelsByVoice = new Map<ManagedVoice, { envelope: RampedGain; position: PanPosition }>();

    function createPosition(pan: number): PanPosition {
        const panner = audio.context.createStereoPanner();
        panner.pan.value = pan;
        panner.connect(output);
        const position = { input: panner, idleEnvelopes: [] };
        positionsByPan.set(pan, position);
        return position;
    }

    function createEnvelope(position: PanPosition): RampedGain {
        const envelope = createRampedGain(audio, 0, 1);
        envelope.node.connect(position.input);
        return envelope;
    }

    function stealVoiceIfFull(time: number): void {
        const competingVoices = [...channelsByVoice.keys()]
            .filter((voice) => voice.getEndTime() > time + 2 * STEAL_RELEASE_SEC)
            .sort((first, second) => first.getEndTime() - second.getEndTime());
        if (competingVoices.length >= maxVoiceCount) {
            competingVoices[0].release(STEAL_RELEASE_SEC, time);
        }
    }

    return {
        play(options) {
            stealVoiceIfFull(Math.max(options.startTime, audio.context.currentTime));
            const pan = Math.round((options.pan ?? 0) / PAN_STEP) * PAN_STEP;
            const position = positionsByPan.get(pan) ?? createPosition(pan);
            const envelope = position.idleEnvelopes.pop() ?? createEnvelope(position);
            const panGain = pan === 0 ? CENTER_PAN_GAIN : 1;
            const gain = options.gain * panGain;
            const finalGain = (options.finalGain ?? options.gain) * panGain;
            const voice = startVoice(audio.context, envelope, { ...options, gain, finalGain });
            channelsByVoice.set(voice, { envelope, position });
            return voice;
        },

        releaseAll(releaseSec) {
            for (const voice of channelsByVoice.keys()) {
                voice.release(releaseSec);
            }
        },

        scalePlaybackRates(ratio, rampSec) {
            for (const voice of channelsByVoice.keys()) {
                voice.scalePlaybackRate(ratio, rampSec);
            }
        },

        freeEndedVoices() {
            for (const [voice, { envelope, position }] of channelsByVoice) {
                if (voice.tryFree()) {
                    channelsByVoice.delete(voice);
                    position.idleEnvelopes.push(envelope);
                }
            }
        },

        getVoiceCount: () => channelsByVoice.size,
    };
}
