import type { AudioNode } from "react-native-audio-api";
import { type AudioEnvironment, LOOK_AHEAD_SEC, TICK_INTERVAL_SEC } from "@/audio/graph/audioEnvironment";
import type { DecodedBank } from "@/audio/graph/decodedBank";
import { MIN_RAMP_SEC, SCHEDULING_LEAD_SEC } from "@/audio/graph/paramRamp";
import { type Animator, createAnimator } from "@/audio/soundscape/animation";
import { type Composer, createComposer } from "@/audio/soundscape/composition/composer";
import { CROSSFADE_SEC, type NoteEvent } from "@/audio/soundscape/composition/line";
import { createMasterChain } from "@/audio/soundscape/masterChain";
import { CONTROL_IDS, type ControlValues, getSetValues, LAYER_IDS, type Mix } from "@/audio/soundscape/mix";
import { createMixer } from "@/audio/soundscape/mixer";
import { createSampler } from "@/audio/soundscape/sampler";
import { getTapeRate } from "@/audio/soundscape/tapeSpeed";
import type { ReferenceHz } from "@/music/pitch";
import { createSeededRandom } from "@/utils/random";

/** Leaves time to copy the buffers of a full chord before its first note starts. */
const NOTE_LEAD_SEC = 0.1;

const SLIDER_RAMP_SEC = 0.12;
const STOP_FADE_SEC = 0.6;
const FADE_CANCEL_SEC = 1;

export type SoundscapeNote = Pick<NoteEvent, "layer" | "startTime" | "strength" | "midiNote">;

export interface SoundscapeEngineOptions {
    audio: AudioEnvironment;
    bank: DecodedBank;
    output: AudioNode;
    /** Equal seeds and equal calls give the same music. */
    seed: number;
    mix: Mix;
    referenceHz: ReferenceHz;
    /** Called when a note is scheduled, up to a second before its startTime on the audio clock. */
    onNote?: (note: SoundscapeNote) => void;
}

export interface SoundscapeEngine {
    /** Begins a new piece. The context must be running. */
    start(): void;
    /** Fades out. Keep calling tick() until isActive() returns false. */
    stop(): void;
    /** False once the output is silent and every voice is freed, when the context can be suspended. */
    isActive(): boolean;
    /** A change of one control follows at once, and any other change crossfades. Safe on a suspended context. */
    setMix(mix: Mix): void;
    setReferenceHz(referenceHz: ReferenceHz): void;
    /** Call every TICK_INTERVAL_SEC. The engine has no timer of its own. */
    tick(): void;
    /** Returns the controls after animation, or their set values while stopped. */
    getLiveValues(): ControlValues;
    /** Fades the output to silence while the piece continues, until cancelFadeOut() or the next start(). */
    fadeOut(durationSec: number): void;
    cancelFadeOut(): void;
}

function countChangedValues(previous: Mix, next: Mix): number {
    return CONTROL_IDS.filter((id) => previous.controls[id].value !== next.controls[id].value).length;
}

/** Create one engine per context, while it is running. The native engine frees a delay only when its context closes. */
export function createSoundscapeEngine(options: SoundscapeEngineOptions): SoundscapeEngine {
    const { audio, bank, output, seed, onNote } = options;
    let { mix, referenceHz } = options;
    const { context } = audio;
    const master = createMasterChain(audio, output);
    const mixer = createMixer(audio, master.input);
    const sampler = createSampler({ audio, bank, referenceHz, getLayerOutput: mixer.getLayerInput });
    const seedSource = createSeededRandom(seed);

    let piece: { composer: Composer; animator: Animator } | null = null;
    let lastWriteTime = 0;
    let crossfadeEndTime = 0;
    let silenceTime = 0;

    function getLiveValues(): ControlValues {
        return piece ? piece.animator.getValues(context.currentTime) : getSetValues(mix);
    }

    function writeValues(values: ControlValues, minRampSec: number): void {
        lastWriteTime = context.currentTime;
        const rampSec = Math.max(minRampSec, crossfadeEndTime - lastWriteTime);
        mixer.setValues(values, mix.gainDb, rampSec);
        master.setValues(values, rampSec);
        sampler.setTapeRate(getTapeRate(values.tapeSpeed), rampSec);
        sampler.setReferenceHz(referenceHz);
    }

    function advancePiece(composer: Composer, rampSec: number): void {
        const values = getLiveValues();
        writeValues(values, rampSec);
        const startTime = context.currentTime + NOTE_LEAD_SEC;
        const endTime = context.currentTime + LOOK_AHEAD_SEC;
        const { endedLayers, notes } = composer.compose({ mix, values, startTime, endTime });
        sampler.releaseLayers(endedLayers, CROSSFADE_SEC);
        for (const note of notes) {
            sampler.playNote(note, mix.instrumentIds[note.layer]);
            onNote?.(note);
        }
    }

    return {
        getLiveValues,

        start() {
            if (piece) {
                return;
            }
            piece = {
                composer: createComposer(seedSource.int32(), context.currentTime + NOTE_LEAD_SEC),
                animator: createAnimator(seedSource.int32(), mix.controls, context.currentTime),
            };
            crossfadeEndTime = 0;
            master.fadeIn(NOTE_LEAD_SEC);
            mixer.unmuteReverb();
            advancePiece(piece.composer, MIN_RAMP_SEC);
        },

        stop() {
            if (!piece) {
                return;
            }
            piece = null;
            silenceTime = context.currentTime + SCHEDULING_LEAD_SEC + STOP_FADE_SEC;
            master.fadeOut(STOP_FADE_SEC);
            mixer.muteReverb(STOP_FADE_SEC);
            sampler.releaseLayers(LAYER_IDS, STOP_FADE_SEC);
        },

        isActive: () => piece !== null || context.currentTime < silenceTime || sampler.getVoiceCount() > 0,

        setMix(nextMix) {
            if (countChangedValues(mix, nextMix) > 1) {
                crossfadeEndTime = context.currentTime + CROSSFADE_SEC;
            }
            mix = nextMix;
            piece?.animator.setControls(mix.controls, context.currentTime);
            // A suspended context consumes no parameter events, so nothing is written until its clock advances.
            if (piece && context.currentTime > lastWriteTime) {
                writeValues(getLiveValues(), SLIDER_RAMP_SEC);
            }
        },

        setReferenceHz(nextReferenceHz) {
            referenceHz = nextReferenceHz;
        },

        tick() {
            sampler.freeEndedVoices();
            if (piece) {
                advancePiece(piece.composer, TICK_INTERVAL_SEC);
            }
        },

        fadeOut(durationSec) {
            if (piece) {
                master.fadeOut(Math.max(durationSec, MIN_RAMP_SEC));
            }
        },

        cancelFadeOut() {
            if (piece) {
                master.fadeIn(FADE_CANCEL_SEC);
            }
        },
    };
}
