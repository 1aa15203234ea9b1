import type { GainNode, StereoPannerNode } from "react-native-audio-api";
import type { AudioEnvironment } from "@/audio/graph/audioEnvironment";
import { createRampedGain, type RampedGain } from "@/audio/graph/paramRamp";
import { type ManagedVoice, startVoice, type Voice, type VoiceOptions } from "@/audio/graph/voice";

const STEAL_RELEASE_SEC = 0.15;

export interface PannedVoiceOptions extends VoiceOptions {
    /** From -1 (left) to 1 (right). */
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

/** The nodes after a source. They stay connected and are reused, because the native engine frees nodes only at GC. */
interface Channel {
    envelope: RampedGain;
    panner: StereoPannerNode;
}

/** output must be an explicit stereo gain. */
export function createVoicePool(audio: AudioEnvironment, output: GainNode, maxVoiceCount: number): VoicePool {
    const idleChannels: Channel[] = [];
    const channelsByVoice = new Map<ManagedVoice, Channel>();

    function createChannel(): Channel {
        const envelope = createRampedGain(audio, 0, 1);
        const panner = audio.context.createStereoPanner();
        envelope.node.connect(panner).connect(output);
        return { envelope, panner };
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
            const channel = idleChannels.pop() ?? createChannel();
            channel.panner.pan.value = options.pan ?? 0;
            const voice = startVoice(audio.context, channel.envelope, options);
            channelsByVoice.set(voice, channel);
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
            for (const [voice, channel] of channelsByVoice) {
                if (voice.tryFree()) {
                    channelsByVoice.delete(voice);
                    idleChannels.push(channel);
                }
            }
        },

        getVoiceCount: () => channelsByVoice.size,
    };
}
