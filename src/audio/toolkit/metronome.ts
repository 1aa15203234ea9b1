import type { AudioBuffer, BaseAudioContext } from "react-native-audio-api";
import { LOOK_AHEAD_SEC } from "@/audio/graph/audioEnvironment";
import { MIN_RAMP_SEC, SCHEDULING_LEAD_SEC } from "@/audio/graph/paramRamp";
import type { Voice } from "@/audio/graph/voice";
import { createVoicePool } from "@/audio/graph/voicePool";
import { synthesizeBuffer } from "@/audio/synthesizeBuffer";
import type { ContinuousSound, ToolkitSoundOptions } from "@/audio/toolkit/toolkitSound";
import type { Meter } from "@/music/tempo";

const CLICK_DURATION_SEC = 0.08;
const CLICK_DECAY_SEC = 0.014;
const ACCENT_CLICK = { frequencyHz: 1600, gain: 0.7 };
const REGULAR_CLICK = { frequencyHz: 1100, gain: 0.42 };

/** The second mode of a wood block, which keeps the click audible over sustained sound. */
const OVERTONE_RATIO = 2.76;
const OVERTONE_GAIN = 0.25;

/** A click that starts sooner than this can no longer be cancelled. */
const COMMIT_LEAD_SEC = SCHEDULING_LEAD_SEC + 0.02;

/** More than the look-ahead holds at 300 BPM. */
const MAX_VOICE_COUNT = 8;

/** A meter anchored on the audio clock: beat originIndex sounds at originTime. */
interface BeatGrid extends Meter {
    originIndex: number;
    originTime: number;
}

interface Click {
    time: number;
    indexInBar: number;
    voice: Voice;
}

export interface Metronome extends ContinuousSound<Meter> {
    /** Returns the index in its bar of the beat that sounded last, or null before the first. */
    getBeatIndex(): number | null;
}

/** Computed from the index, because a running sum of intervals accumulates rounding error. */
export function getBeatTime({ bpm, originIndex, originTime }: BeatGrid, beatIndex: number): number {
    return originTime + ((beatIndex - originIndex) * 60) / bpm;
}

function createClickBuffer(context: BaseAudioContext, frequencyHz: number): AudioBuffer {
    return synthesizeBuffer(context, CLICK_DURATION_SEC, (time) => {
        const phase = 2 * Math.PI * frequencyHz * time;
        return (Math.sin(phase) + OVERTONE_GAIN * Math.sin(OVERTONE_RATIO * phase)) * Math.exp(-time / CLICK_DECAY_SEC);
    });
}

/** Continues the bar one new interval after previousClick, or at earliestTime if that has passed. */
function createBeatGrid(meter: Meter, earliestTime: number, previousClick?: Click): BeatGrid {
    if (!previousClick) {
        return { ...meter, originIndex: 0, originTime: earliestTime };
    }
    return {
        ...meter,
        originIndex: Math.min(previousClick.indexInBar + 1, meter.beatsPerBar),
        originTime: Math.max(previousClick.time + 60 / meter.bpm, earliestTime),
    };
}

export function createMetronome({ audio, output }: Omit<ToolkitSoundOptions, "bank">): Metronome {
    const { context } = audio;
    const pool = createVoicePool(audio, output, MAX_VOICE_COUNT);
    const [accentSound, regularSound] = [ACCENT_CLICK, REGULAR_CLICK].map(({ frequencyHz, gain }) => ({
        buffer: createClickBuffer(context, frequencyHz),
        gain,
    }));
    let grid: BeatGrid | null = null;
    let nextBeatIndex = 0;
    /** The click that sounded last, then those that are scheduled. */
    let clicks: Click[] = [];

    function scheduleClicks(beatGrid: BeatGrid): void {
        const now = context.currentTime;
        for (; getBeatTime(beatGrid, nextBeatIndex) < now + LOOK_AHEAD_SEC; nextBeatIndex++) {
            const time = getBeatTime(beatGrid, nextBeatIndex);
            const indexInBar = nextBeatIndex % beatGrid.beatsPerBar;
            // Beats that a late tick missed are skipped, or they would sound all at once.
            if (time > now) {
                const voice = pool.play({ ...(indexInBar === 0 ? accentSound : regularSound), startTime: time });
                clicks.push({ time, indexInBar, voice });
            }
        }
        const soundedCount = clicks.filter(({ time }) => time <= now).length;
        clicks = clicks.slice(Math.max(0, soundedCount - 1));
    }

    function cancelClicksAfter(cutoffTime: number): void {
        for (const { voice } of clicks.filter(({ time }) => time > cutoffTime)) {
            voice.release(MIN_RAMP_SEC);
        }
        clicks = clicks.filter(({ time }) => time <= cutoffTime);
    }

    return {
        play(meter) {
            const earliestTime = context.currentTime + COMMIT_LEAD_SEC;
            cancelClicksAfter(earliestTime);
            grid = createBeatGrid(meter, earliestTime, clicks.at(-1));
            nextBeatIndex = grid.originIndex;
            scheduleClicks(grid);
        },

        stop() {
            cancelClicksAfter(context.currentTime + COMMIT_LEAD_SEC);
            clicks = [];
            grid = null;
        },

        tick() {
            pool.freeEndedVoices();
            if (grid) {
                scheduleClicks(grid);
            }
        },

        isActive: () => grid !== null || pool.getVoiceCount() > 0,
        getBeatIndex: () => clicks.findLast(({ time }) => time <= context.currentTime)?.indexInBar ?? null,
    };
}
