import { clamp } from "@/utils/math";
import type { RenderContext } from "../dsp/context";
import { applyFilter } from "../dsp/filters";
import { createDrift } from "../dsp/modulation";
import { renderNoise } from "../dsp/noise";
import { renderTick, scatterParticles } from "../dsp/particles";
import { applyReverb } from "../dsp/reverb";
import {
    addSignal,
    applyFades,
    applyGain,
    type Curve,
    getFrameCount,
    mixStems,
    renderSine,
    type Signal,
    type Stem,
} from "../dsp/signal";

/** Wind speed relative to its mean: slow gusts with faster turbulence on top. */
function createWindSpeed({ random, durationSec }: RenderContext): Curve {
    const getGust = createDrift(random, durationSec, 0.42);
    const getEddy = createDrift(random, durationSec, 1.3);
    const getTurbulence = createDrift(random, durationSec, 6);
    return (timeSec) => 1 + 0.3 * getGust(timeSec) + 0.08 * getEddy(timeSec) + 0.02 * getTurbulence(timeSec);
}

/** Leaves collide in bursts, and far more often as `getSpeed` rises. */
function renderLeaves(context: RenderContext, getSpeed: Curve): Signal {
    const getFlutter = createDrift(context.random, context.durationSec, 7);
    const contacts = scatterParticles(
        context,
        (timeSec) => 2200 * getSpeed(timeSec) ** 4 * Math.exp(getFlutter(timeSec)),
        () => renderTick(context.random, 1500, 6500, 5),
    );
    return applyFilter(applyGain(contacts, getSpeed), "lowpass", 6500);
}

/** Wind at the edge of a forest. Branches shed vortices at frequencies proportional to the wind speed. */
export function renderWind(context: RenderContext): Signal {
    const { random, durationSec } = context;
    const getSpeed = createWindSpeed(context);
    const renderAeolianTone = (centerHz: number, q: number): Signal => {
        // A gust reaches each tree at a different time.
        const leadSec = random.real(0, 1.6);
        const getLocalSpeed: Curve = (timeSec) => getSpeed(timeSec + leadSec);
        const noise = renderNoise(random, durationSec, centerHz / 2, centerHz * 2);
        const tone = applyFilter(noise, "bandpass", (timeSec) => centerHz * getLocalSpeed(timeSec), q);
        return applyGain(tone, (timeSec) => getLocalSpeed(timeSec) ** 2);
    };
    const buffeting = renderNoise(random, durationSec, 45, 170);
    const canopy = renderNoise(random, durationSec, 200, (timeSec) => 850 * getSpeed(timeSec) ** 2);
    const dry = mixStems(
        [applyGain(buffeting, getSpeed), -9],
        [applyGain(canopy, getSpeed), -1],
        [renderAeolianTone(290, 6), -4],
        [renderAeolianTone(500, 13), -5],
        [renderAeolianTone(830, 20), -11],
        [renderLeaves(context, getSpeed), -8],
    );
    return applyReverb(dry, 1.4, -8);
}

interface Call {
    carrierHz: number;
    pulseSec: number;
    pulseCount: number;
    intervalSec: number;
}

const FIELD_CRICKET: Call = { carrierHz: 4100, pulseSec: 0.032, pulseCount: 4, intervalSec: 0.62 };
const TREE_CRICKET: Call = { carrierHz: 2500, pulseSec: 0.021, pulseCount: 8, intervalSec: 0.55 };
const FROG: Call = { carrierHz: 780, pulseSec: 0.016, pulseCount: 14, intervalSec: 2.9 };

/** One animal that repeats a train of falling pulses, at its own pitch and pace, and pauses at times. */
function renderCaller({ random, durationSec }: RenderContext, call: Call): Signal {
    const carrierHz = call.carrierHz * random.real(0.86, 1.14);
    const pulseSec = call.pulseSec * random.real(0.9, 1.1);
    const callSec = pulseSec * call.pulseCount;
    const carrier = renderSine(callSec, (timeSec) => carrierHz * (1.04 - 0.08 * ((timeSec / pulseSec) % 1)));
    const pulses = applyGain(carrier, (timeSec) => Math.sin((Math.PI * timeSec) / pulseSec) ** 4);
    const chirp = applyFades(pulses, 0.3 * callSec, 0.3 * callSec);

    const output = new Float32Array(getFrameCount(durationSec));
    const getEffort = createDrift(random, durationSec, 0.4);
    const intervalSec = call.intervalSec * random.real(0.8, 1.3);
    for (let timeSec = random.real(0, intervalSec); timeSec < durationSec;) {
        addSignal(output, chirp, getFrameCount(timeSec), clamp(0.6 + getEffort(timeSec), 0, 1));
        timeSec += intervalSec * random.real(0.92, 1.08);
    }
    return output;
}

function renderChorus(context: RenderContext, call: Call, callerCount: number): Signal {
    return mixStems(
        ...Array.from(
            { length: callerCount },
            (_, index): Stem => [renderCaller(context, call), (-10 * index) / callerCount],
        ),
    );
}

/** A meadow on a summer night: a few near crickets, many far ones, frogs at a pond and a light breeze. */
export function renderNight(context: RenderContext): Signal {
    const getSpeed = createWindSpeed(context);
    const breeze = renderNoise(context.random, context.durationSec, 130, (timeSec) => 600 * getSpeed(timeSec));
    return mixStems(
        [applyGain(breeze, getSpeed), -2],
        [renderLeaves(context, getSpeed), -20],
        [applyReverb(renderChorus(context, TREE_CRICKET, 14), 1.6, 5), -9],
        [applyReverb(renderChorus(context, TREE_CRICKET, 2), 1, -7), -11],
        [applyReverb(renderChorus(context, FIELD_CRICKET, 3), 1, -5), -16],
        [applyReverb(renderChorus(context, FROG, 4), 1.6, 0), -14],
    );
}
