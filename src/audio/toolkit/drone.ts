import { SCHEDULING_LEAD_SEC } from "@/audio/graph/paramRamp";
import { createChordSampler, type InstrumentChoice } from "@/audio/toolkit/chordSampler";
import type { ContinuousSound, ToolkitSoundOptions } from "@/audio/toolkit/toolkitSound";
import type { ReferenceHz } from "@/music/pitch";
import type { Voicing } from "@/music/voicing";

const INSTRUMENT: InstrumentChoice = { layer: "drone", id: "reed" };
const LOUDNESS_LUFS = -23;
const FADE_SEC = 0.8;
const MAX_VOICE_COUNT = 9;

export type Drone = ContinuousSound<{ voicing: Voicing; referenceHz: ReferenceHz }>;

export function createDrone(options: ToolkitSoundOptions): Drone {
    const sampler = createChordSampler(options, MAX_VOICE_COUNT);

    return {
        play(settings) {
            sampler.releaseAll(FADE_SEC);
            sampler.play({
                ...settings,
                instrument: INSTRUMENT,
                loudnessLufs: LOUDNESS_LUFS,
                isLooping: true,
                startTime: options.audio.context.currentTime + SCHEDULING_LEAD_SEC,
                attackSec: FADE_SEC,
            });
        },
        stop: (fadeSec = FADE_SEC) => sampler.releaseAll(fadeSec),
        tick: sampler.freeEndedVoices,
        isActive: () => sampler.getVoiceCount() > 0,
    };
}
