import type { AudioParam, BaseAudioContext, GainNode } from "react-native-audio-api";
import { type AudioEnvironment, createExplicitGain } from "@/audio/graph/audioEnvironment";

/** The audio thread renders ahead of currentTime, and a ramp that starts in its past begins with a step. */
export const SCHEDULING_LEAD_SEC = 0.03;

/** The shortest level change that does not click. */
export const MIN_RAMP_SEC = 0.03;

const EVENT_TIME_EPSILON_SEC = 1e-6;

export interface Breakpoint {
    time: number;
    value: number;
}

/** Piecewise-linear automation of one AudioParam that stays continuous when it is interrupted. */
interface ParamRamp {
    /** Ramps from the current value. Does nothing if value is already the target. */
    rampTo(value: number, durationSec?: number): void;
    /** Discards the automation after startTime and continues from the value at that time through breakpoints. */
    replaceFrom(startTime: number, breakpoints: readonly Breakpoint[]): void;
    getValueAt(time: number): number;
}

export interface RampedGain extends ParamRamp {
    node: GainNode;
}

/** The ramp must be the only writer of param. */
export function createParamRamp(context: BaseAudioContext, param: AudioParam, initialValue: number): ParamRamp {
    let timeline: Breakpoint[] = [{ time: 0, value: initialValue }];
    let previousStartTime: number | null = null;
    param.value = initialValue;

    function getValueAt(time: number): number {
        const nextIndex = timeline.findIndex((breakpoint) => breakpoint.time > time);
        if (nextIndex <= 0) {
            return timeline[nextIndex === 0 ? 0 : timeline.length - 1].value;
        }
        const previous = timeline[nextIndex - 1];
        const next = timeline[nextIndex];
        return previous.value + ((next.value - previous.value) * (time - previous.time)) / (next.time - previous.time);
    }

    function replaceFrom(startTime: number, breakpoints: readonly Breakpoint[]): void {
        const startValue = getValueAt(startTime);
        // The native AudioParam drops events beyond 64, so a write with the previous startTime replaces that write.
        const isRewrite = startTime === previousStartTime;
        if (!isRewrite) {
            param.cancelAndHoldAtTime(startTime);
        }
        // Implementations differ in what they keep of a truncated ramp, so it is removed and restated.
        param.cancelScheduledValues(startTime + EVENT_TIME_EPSILON_SEC);
        if (!isRewrite) {
            param.linearRampToValueAtTime(startValue, startTime);
        }
        for (const { time, value } of breakpoints) {
            param.linearRampToValueAtTime(value, time);
        }

        const pruneTime = Math.min(context.currentTime, startTime);
        timeline = [
            { time: pruneTime, value: getValueAt(pruneTime) },
            ...timeline.filter(({ time }) => time > pruneTime && time < startTime),
            { time: startTime, value: startValue },
            ...breakpoints,
        ];
        previousStartTime = startTime;
    }

    function rampTo(value: number, durationSec = MIN_RAMP_SEC): void {
        if (value !== timeline[timeline.length - 1].value) {
            const startTime = context.currentTime + SCHEDULING_LEAD_SEC;
            replaceFrom(startTime, [{ time: startTime + Math.max(durationSec, MIN_RAMP_SEC), value }]);
        }
    }

    return { rampTo, replaceFrom, getValueAt };
}

/** Creates an explicit gain together with the ramp that controls its level. */
export function createRampedGain(audio: AudioEnvironment, initialGain: number, channelCount: 1 | 2 = 2): RampedGain {
    const node = createExplicitGain(audio, initialGain, channelCount);
    return { node, ...createParamRamp(audio.context, node.gain, initialGain) };
}
