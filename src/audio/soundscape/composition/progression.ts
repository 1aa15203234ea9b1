import { CHORD_PALETTES, type Chord } from "@/audio/soundscape/composition/chordPalettes";
import { getPitchClass, type MusicalKey } from "@/music/scales";
import type { Random } from "@/utils/random";

const TONIC_DURATION_SEC = [24, 44] as const;
const DEPARTURE_DURATION_SEC = [18, 32] as const;
const MAX_DEPARTURE_COUNT = 3;

/** Longer than any note that follows the chords, at half tape speed. */
const PLANNING_HORIZON_SEC = 150;

/** An endless timeline of chords that leaves the tonic for one to three chords and returns. */
export interface Progression {
    /** Forgets the chords before time and plans ahead. A new key starts on its tonic at time. */
    advance(key: MusicalKey, tapeRate: number, time: number): void;
    getKey(): MusicalKey;
    isChordTone(midiNote: number, time: number): boolean;
    /** Returns the first time from time on at which midiNote is not a chord tone. */
    getChordToneEndTime(midiNote: number, time: number): number;
}

export function createProgression(random: Random): Progression {
    let key: MusicalKey = { root: 0, scale: "major" };
    let timeline: { chord: Chord; startTime: number; endTime: number }[] = [];

    const getPlannedEndTime = (time: number): number => timeline.at(-1)?.endTime ?? time;

    function planCycle(tapeRate: number, time: number): void {
        const { tonic, departures } = CHORD_PALETTES[key.scale];
        const departureChords = random
            .shuffle(Object.values(departures))
            .slice(0, random.integer(1, MAX_DEPARTURE_COUNT));
        for (const chord of [tonic, ...departureChords]) {
            const [minSec, maxSec] = chord === tonic ? TONIC_DURATION_SEC : DEPARTURE_DURATION_SEC;
            const startTime = getPlannedEndTime(time);
            timeline.push({ chord, startTime, endTime: startTime + random.real(minSec, maxSec) / tapeRate });
        }
    }

    function getChordToneEndTime(midiNote: number, time: number): number {
        const semitones = getPitchClass(midiNote - key.root);
        const firstWithout = timeline.find(({ chord, endTime }) => endTime > time && !chord.includes(semitones));
        return Math.max(time, firstWithout?.startTime ?? getPlannedEndTime(time));
    }

    return {
        advance({ root, scale }, tapeRate, time) {
            const isSameKey = root === key.root && scale === key.scale;
            timeline = isSameKey ? timeline.filter(({ endTime }) => endTime > time) : [];
            key = { root, scale };
            while (getPlannedEndTime(time) < time + PLANNING_HORIZON_SEC) {
                planCycle(tapeRate, time);
            }
        },
        getKey: () => key,
        isChordTone: (midiNote, time) => getChordToneEndTime(midiNote, time) > time,
        getChordToneEndTime,
    };
}
