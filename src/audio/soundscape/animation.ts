import {
    CONTROL_IDS,
    type ControlId,
    type ControlValues,
    LAYER_IDS,
    MAX_CONTROL_VALUE,
    type Mix,
} from "@/audio/soundscape/mix";
import { createRecord } from "@/utils/createRecord";
import { clamp } from "@/utils/math";
import { createSeededRandom, type Random } from "@/utils/random";

const MAX_OFFSET = 15;
const MIN_CYCLE_SEC = 20;
const MAX_CYCLE_SEC = 60;

/** A shorter move is neither seen nor heard. */
const MIN_MOVE_DISTANCE = 7;

type OffsetCurve = (time: number) => number;

export interface Animator {
    /** A control whose animation is turned on starts from its set value at time. */
    setControls(controls: Mix["controls"], time: number): void;
    /** time must not decrease between calls. */
    getValues(time: number): ControlValues;
}

function drawTargetOffset(random: Random, previousOffset: number): number {
    const offset = random.real(-MAX_OFFSET, MAX_OFFSET);
    return Math.abs(offset - previousOffset) >= MIN_MOVE_DISTANCE ? offset : drawTargetOffset(random, previousOffset);
}

function createRandomWalk(random: Random, startTime: number): OffsetCurve {
    let origin = { time: startTime, offset: 0 };
    let target = origin;
    return (time) => {
        while (time >= target.time) {
            origin = target;
            target = {
                time: origin.time + random.real(MIN_CYCLE_SEC, MAX_CYCLE_SEC),
                offset: drawTargetOffset(random, origin.offset),
            };
        }
        const progress = (time - origin.time) / (target.time - origin.time);
        return origin.offset + progress * (target.offset - origin.offset);
    };
}

/** Moves each animated control by a slow random walk around its set value. */
export function createAnimator(seed: number, initialControls: Mix["controls"], startTime: number): Animator {
    const randoms = createRecord(CONTROL_IDS, (controlId) => createSeededRandom(seed, CONTROL_IDS.indexOf(controlId)));
    const walks = new Map<ControlId, OffsetCurve>();
    let controls = initialControls;

    function setControls(nextControls: Mix["controls"], time: number): void {
        controls = nextControls;
        for (const controlId of CONTROL_IDS) {
            if (!controls[controlId].isAnimated) {
                walks.delete(controlId);
            } else if (!walks.has(controlId)) {
                walks.set(controlId, createRandomWalk(randoms[controlId], time));
            }
        }
    }

    function getValue(controlId: ControlId, time: number): number {
        const { value } = controls[controlId];
        const isSilentLayer = value === 0 && LAYER_IDS.some((layer) => layer === controlId);
        return isSilentLayer ? 0 : clamp(value + (walks.get(controlId)?.(time) ?? 0), 0, MAX_CONTROL_VALUE);
    }

    setControls(initialControls, startTime);
    return { setControls, getValues: (time) => createRecord(CONTROL_IDS, (controlId) => getValue(controlId, time)) };
}
