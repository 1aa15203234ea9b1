const SECONDS_PER_MINUTE = 60;

/** Melodies move in the power-of-two fraction or multiple of a beat that is nearest to this, before tape speed. */
const PREFERRED_MELODY_STEP_SEC = 0.6;

/** The grid that keeps pulse, pluck and bells in time with each other. */
export interface BeatClock {
    /** Changes the tempo from time on, without a jump in the beat position. */
    setTempo(pulseBpm: number, tapeRate: number, time: number): void;
    /** Returns the index of the nearest point on a grid of stepBeats. */
    getStepIndex(time: number, stepBeats: number): number;
    getStepTime(stepIndex: number, stepBeats: number): number;
    getMelodyStepBeats(): number;
}

/** Beat 0 is at startTime. */
export function createBeatClock(startTime: number): BeatClock {
    let anchor = { time: startTime, beat: 0 };
    let beatSec = 1;
    let melodyStepBeats = 1;

    const getBeat = (time: number): number => anchor.beat + (time - anchor.time) / beatSec;

    return {
        setTempo(pulseBpm, tapeRate, time) {
            const fullSpeedBeatSec = SECONDS_PER_MINUTE / pulseBpm;
            anchor = { time, beat: getBeat(time) };
            beatSec = fullSpeedBeatSec / tapeRate;
            melodyStepBeats = 2 ** Math.round(Math.log2(PREFERRED_MELODY_STEP_SEC / fullSpeedBeatSec));
        },
        getStepIndex: (time, stepBeats) => Math.round(getBeat(time) / stepBeats),
        getStepTime: (stepIndex, stepBeats) => anchor.time + (stepIndex * stepBeats - anchor.beat) * beatSec,
        getMelodyStepBeats: () => melodyStepBeats,
    };
}
