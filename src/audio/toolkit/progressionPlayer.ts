import { LOOK_AHEAD_SEC } from "@/audio/graph/audioEnvironment";
import { SCHEDULING_LEAD_SEC } from "@/audio/graph/paramRamp";
import { createChordSampler, type InstrumentChoice } from "@/audio/toolkit/chordSampler";
import type { ContinuousSound, ToolkitSoundOptions } from "@/audio/toolkit/toolkitSound";
import type { ReferenceHz } from "@/music/pitch";
import type { Voicing } from "@/music/voicing";

const INSTRUMENT: InstrumentChoice = { layer: "pad", id: "strings" };
const LOUDNESS_LUFS = -21;
const CHORD_DURATION_SEC = 8;
const CROSSFADE_SEC = 1.5;
const START_STOP_FADE_SEC = 0.5;

/** Three chords of five voices overlap when the key changes during a crossfade. */
const MAX_VOICE_COUNT = 15;

interface ProgressionSettings {
    voicings: readonly Voicing[];
    referenceHz: ReferenceHz;
}

interface Loop extends ProgressionSettings {
    startTime: number;
}

/** play() starts from the first chord. */
export interface ProgressionPlayer extends ContinuousSound<ProgressionSettings> {
    /** Returns the fractional index of the sounding chord, or 0 while stopped. */
    getPosition(): number;
}

export function createProgressionPlayer(options: ToolkitSoundOptions): ProgressionPlayer {
    const { context } = options.audio;
    const sampler = createChordSampler(options, MAX_VOICE_COUNT);
    let loop: Loop | null = null;
    let scheduledStepIndex = 0;

    function scheduleStep({ voicings, referenceHz, startTime }: Loop, stepIndex: number): void {
        scheduledStepIndex = stepIndex;
        sampler.play({
            voicing: voicings[stepIndex % voicings.length],
            instrument: INSTRUMENT,
            referenceHz,
            loudnessLufs: LOUDNESS_LUFS,
            isLooping: true,
            startTime: startTime + stepIndex * CHORD_DURATION_SEC,
            attackSec: stepIndex === 0 ? START_STOP_FADE_SEC : CROSSFADE_SEC,
            releaseSec: CROSSFADE_SEC,
            durationSec: CHORD_DURATION_SEC + CROSSFADE_SEC,
        });
    }

    function getElapsedSteps({ startTime }: Loop, time: number): number {
        return Math.max(0, time - startTime) / CHORD_DURATION_SEC;
    }

    return {
        play(settings) {
            sampler.releaseAll(START_STOP_FADE_SEC);
            loop = { ...settings, startTime: context.currentTime + SCHEDULING_LEAD_SEC };
            scheduleStep(loop, 0);
        },

        stop(fadeSec = START_STOP_FADE_SEC) {
            sampler.releaseAll(fadeSec);
            loop = null;
        },

        tick() {
            sampler.freeEndedVoices();
            if (loop) {
                const dueStepIndex = Math.floor(getElapsedSteps(loop, context.currentTime + LOOK_AHEAD_SEC));
                if (dueStepIndex > scheduledStepIndex) {
                    scheduleStep(loop, dueStepIndex);
                }
            }
        },

        isActive: () => loop !== null || sampler.getVoiceCount() > 0,
        getPosition: () => (loop ? getElapsedSteps(loop, context.currentTime) % loop.voicings.length : 0),
    };
}
