import type { Random } from "@/utils/random";
import type { RenderContext } from "./context";
import { addDampedSine } from "./modal";
import { sampleLogUniform } from "./modulation";
import { addSignal, type Curve, evaluateParameter, getFrameCount, renderSignal, type Signal, TWO_PI } from "./signal";

const PARTICLE_POOL_SIZE = 500;
const SCHEDULE_STEP_SEC = 0.002;
/** Distance of the farthest particle relative to the nearest, which bounds the loudest event. */
const DISTANCE_RATIO = 7;

function sampleExponential(random: Random): number {
    return -Math.log(1 - random.real(0, 1));
}

/** Scatters short sounds in time as a Poisson process, and evenly over a disc around the listener, so few are loud. */
export function scatterParticles(context: RenderContext, rateHz: number | Curve, renderParticle: () => Signal): Signal {
    const { random, durationSec } = context;
    const output = new Float32Array(getFrameCount(durationSec));
    const pool = Array.from({ length: PARTICLE_POOL_SIZE }, renderParticle);
    let countdown = sampleExponential(random);
    for (let timeSec = 0; timeSec < durationSec; timeSec += SCHEDULE_STEP_SEC) {
        countdown -= evaluateParameter(rateHz, timeSec) * SCHEDULE_STEP_SEC;
        for (; countdown < 0; countdown += sampleExponential(random)) {
            const distance = Math.sqrt(random.real(1, DISTANCE_RATIO ** 2));
            const startFrame = getFrameCount(timeSec + random.real(0, SCHEDULE_STEP_SEC));
            addSignal(output, random.pick(pool), startFrame, (random.bool() ? 1 : -1) / distance);
        }
    }
    return output;
}

/** Kees van den Doel's bubble model: a damped Minnaert resonance whose pitch rises as the bubble nears the surface. */
export function renderBubble(random: Random, lowHz: number, highHz: number): Signal {
    const frequencyHz = sampleLogUniform(random, lowHz, highHz);
    const dampingPerSec = 0.043 * frequencyHz + 0.0014 * frequencyHz ** 1.5;
    const risePerSec = random.real(0.03, 0.14) * dampingPerSec;
    return renderSignal(7 / dampingPerSec, (timeSec) => {
        const envelope = (1 - Math.exp(-timeSec * frequencyHz)) * Math.exp(-dampingPerSec * timeSec);
        return envelope * Math.sin(TWO_PI * frequencyHz * timeSec * (1 + 0.5 * risePerSec * timeSec));
    });
}

/** A tiny impact with three modes that ring for `cycleCount` cycles: about 3 for dust, 8 for a leaf, 25 for a pebble. */
export function renderTick(random: Random, lowHz: number, highHz: number, cycleCount: number): Signal {
    const frequencyHz = sampleLogUniform(random, lowHz, highHz);
    const decaySec = cycleCount / frequencyHz;
    const output = new Float32Array(getFrameCount(1.3 * decaySec));
    addDampedSine(output, frequencyHz, 1, decaySec);
    addDampedSine(output, frequencyHz * random.real(1.25, 1.7), -0.6, 0.8 * decaySec);
    addDampedSine(output, frequencyHz * random.real(1.9, 2.5), 0.2, 0.5 * decaySec);
    return output;
}
