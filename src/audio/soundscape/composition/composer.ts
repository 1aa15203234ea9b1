import { createActivityCurve } from "@/audio/soundscape/composition/activity";
import { createBeatClock } from "@/audio/soundscape/composition/beatClock";
import { createGlowLines, createPadLines } from "@/audio/soundscape/composition/chordLines";
import { createHeldNotes } from "@/audio/soundscape/composition/heldNotes";
import type { Ensemble, Line, LineContext, NoteEvent } from "@/audio/soundscape/composition/line";
import { createBellsLines, createPluckLines } from "@/audio/soundscape/composition/melodyLines";
import { createPhraseSource } from "@/audio/soundscape/composition/motifs";
import { createDroneLines, createSubLines } from "@/audio/soundscape/composition/pedalLines";
import { createProgression } from "@/audio/soundscape/composition/progression";
import { createPulseLines } from "@/audio/soundscape/composition/pulseLines";
import { createAmbienceLines, createTechLines } from "@/audio/soundscape/composition/textureLines";
import { type ControlValues, isPitchedLayer, LAYER_IDS, type LayerId, type Mix } from "@/audio/soundscape/mix";
import { getTapeRate } from "@/audio/soundscape/tapeSpeed";
import { createRecord } from "@/utils/createRecord";
import { createSeededRandom, type Random } from "@/utils/random";

/** Sustained pitches are replaced when the tape speed slider enters another band of this width. */
const TAPE_SPEED_BAND_WIDTH = 20;

const SUSTAINED_PITCHED_LAYERS: readonly LayerId[] = ["sub", "drone", "pad", "glow"];

const LINE_FACTORIES: Record<LayerId, (context: LineContext) => Line[]> = {
    sub: createSubLines,
    drone: createDroneLines,
    pad: createPadLines,
    glow: createGlowLines,
    pluck: createPluckLines,
    bells: createBellsLines,
    pulse: createPulseLines,
    tech: createTechLines,
    field: createAmbienceLines,
    dust: createAmbienceLines,
};

interface CompositionWindow {
    mix: Mix;
    /** The controls after animation. */
    values: ControlValues;
    /** A line that was due earlier resumes at this time; it does not make up for the notes that it missed. */
    startTime: number;
    endTime: number;
}

export interface Composer {
    /**
     * Returns the notes up to endTime that no earlier call has returned. The earlier notes of endedLayers no longer fit
     * the mix and must fade out over CROSSFADE_SEC.
     */
    compose(window: CompositionWindow): { endedLayers: LayerId[]; notes: NoteEvent[] };
}

/** Identifies the settings that a layer's sounding notes cannot follow. Null for a layer that is off. */
function getVoicingId(mix: Mix, layer: LayerId): string | null {
    if (mix.controls[layer].value === 0) {
        return null;
    }
    const key = isPitchedLayer(layer) ? [mix.root, mix.scale] : [];
    const tapeSpeedBand = Math.round(mix.controls.tapeSpeed.value / TAPE_SPEED_BAND_WIDTH);
    return [mix.instrumentIds[layer], ...key, SUSTAINED_PITCHED_LAYERS.includes(layer) ? tapeSpeedBand : ""].join();
}

/** Composes an endless piece as note events. It touches no audio node and reads no clock. */
export function createComposer(seed: number, pieceStartTime: number): Composer {
    let streamCount = 0;
    const createStream = (): Random => createSeededRandom(seed, streamCount++);
    const layerRandoms = createRecord(LAYER_IDS, createStream);
    const getActivity = createActivityCurve(createStream());
    const ensemble: Ensemble = {
        activity: 0,
        tapeRate: 1,
        progression: createProgression(createStream()),
        heldNotes: createHeldNotes(),
        beatClock: createBeatClock(pieceStartTime),
        composePhrase: createPhraseSource(createStream()),
        unansweredPhrase: null,
        phraseEndTime: 0,
    };
    const voicingIds = createRecord(LAYER_IDS, (): string | null => null);
    let schedule: { layer: LayerId; line: Line; nextTime: number }[] = [];

    function updateEnsemble({ mix, values, startTime }: CompositionWindow): void {
        ensemble.activity = getActivity(values.density, startTime - pieceStartTime);
        ensemble.tapeRate = getTapeRate(values.tapeSpeed);
        ensemble.progression.advance(mix, ensemble.tapeRate, startTime);
        ensemble.heldNotes.removeEnded(startTime);
        ensemble.beatClock.setTempo(mix.pulseBpm, ensemble.tapeRate, startTime);
    }

    function replaceLines(layer: LayerId, { mix, startTime }: CompositionWindow): void {
        const isCrossfade = voicingIds[layer] !== null;
        voicingIds[layer] = getVoicingId(mix, layer);
        ensemble.heldNotes.removeLayer(layer);
        schedule = schedule.filter((entry) => entry.layer !== layer);
        if (voicingIds[layer] !== null) {
            const instrumentId = mix.instrumentIds[layer];
            const random = layerRandoms[layer];
            const lines = LINE_FACTORIES[layer]({ layer, instrumentId, ensemble, random, isCrossfade });
            schedule.push(...lines.map((line) => ({ layer, line, nextTime: startTime })));
        }
    }

    /** Runs the lines in time order, so that each note is chosen against everything that starts before it. */
    function runLines({ startTime, endTime }: CompositionWindow): NoteEvent[] {
        const notes: NoteEvent[] = [];
        while (schedule.some(({ nextTime }) => nextTime < endTime)) {
            const entry = schedule.reduce((first, other) => (other.nextTime < first.nextTime ? other : first));
            const { note, nextTime } = entry.line(Math.max(entry.nextTime, startTime));
            entry.nextTime = nextTime;
            if (note) {
                notes.push(note);
            }
        }
        return notes;
    }

    return {
        compose(window) {
            updateEnsemble(window);
            const changedLayers = LAYER_IDS.filter((layer) => voicingIds[layer] !== getVoicingId(window.mix, layer));
            const endedLayers = changedLayers.filter((layer) => voicingIds[layer] !== null);
            for (const layer of changedLayers) {
                replaceLines(layer, window);
            }
            return { endedLayers, notes: runLines(window) };
        },
    };
}
