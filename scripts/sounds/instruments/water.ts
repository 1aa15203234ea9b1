import type { RenderContext } from "../dsp/context";
import { applyFilter } from "../dsp/filters";
import { createDrift } from "../dsp/modulation";
import { renderNoise } from "../dsp/noise";
import { renderBubble, renderTick, scatterParticles } from "../dsp/particles";
import { applyReverb } from "../dsp/reverb";
import { addSignal, applyGain, type Curve, getFrameCount, mixStems, type Signal, softClip } from "../dsp/signal";

/** Water that collects on an edge and falls into a puddle about every `intervalSec`. */
function renderDrips({ random, durationSec }: RenderContext, intervalSec: number, centerHz: number): Signal {
    const output = new Float32Array(getFrameCount(durationSec));
    for (let timeSec = random.real(0, 1); timeSec < durationSec; timeSec += intervalSec * random.real(0.6, 1.5)) {
        const bubble = renderBubble(random, 0.75 * centerHz, 1.3 * centerHz);
        addSignal(output, bubble, getFrameCount(timeSec), random.real(0.3, 1));
    }
    return output;
}

/** Steady rain on a garden, heard from under a wooden porch roof. */
export function renderRain(context: RenderContext): Signal {
    const { random, durationSec } = context;
    const getDrift = createDrift(random, durationSec, 0.35);
    const getIntensity: Curve = (timeSec) => 1 + 0.3 * getDrift(timeSec);
    const renderDrops = (rateHz: number, renderDrop: () => Signal): Signal =>
        scatterParticles(context, (timeSec) => rateHz * getIntensity(timeSec), renderDrop);

    const distantWash = renderNoise(random, durationSec, 200, (timeSec) => 1700 * getIntensity(timeSec));
    const distantFoliage = renderDrops(2200, () => renderTick(random, 900, 8000, 5));
    const nearLeaves = renderDrops(85, () => renderTick(random, 1100, 5200, 7));
    const roof = renderDrops(55, () => renderTick(random, 240, 900, 8));
    const puddles = renderDrops(20, () => renderBubble(random, 1300, 5000));
    const far = applyReverb(mixStems([distantWash, 0], [distantFoliage, 0]), 0.9, -2);
    const near = mixStems(
        [nearLeaves, 0],
        [roof, -1],
        [puddles, -7],
        [renderDrips(context, 0.9, 1150), -12],
        [renderDrips(context, 1.7, 720), -13],
    );
    return applyFilter(
        softClip(
            mixStems(
                [applyGain(far, (timeSec) => Math.sqrt(getIntensity(timeSec))), 0],
                [applyReverb(near, 0.5, -11), 0],
            ),
            20,
        ),
        "lowpass",
        8500,
    );
}

/** One place where the current folds air under: bubbles of similar size, released in bursts. */
function renderEddy(context: RenderContext, centerHz: number, rateHz: number): Signal {
    const getSurge = createDrift(context.random, context.durationSec, context.random.real(5, 10));
    return scatterParticles(
        context,
        (timeSec) => rateHz * Math.exp(2.2 * getSurge(timeSec)),
        () => renderBubble(context.random, centerHz / 1.5, centerHz * 1.5),
    );
}

/** A shallow brook: deep gurgles between stones, small bubbles over them and the rush of a weir downstream. */
export function renderStream(context: RenderContext): Signal {
    const dry = mixStems(
        [renderEddy(context, 330, 9), -8],
        [renderEddy(context, 560, 28), -2],
        [renderEddy(context, 900, 55), 0],
        [renderEddy(context, 1500, 100), -2],
        [renderEddy(context, 2600, 190), -6],
        [renderEddy(context, 4800, 420), -12],
        [renderNoise(context.random, context.durationSec, 160, 2600), -5],
    );
    return softClip(applyReverb(dry, 0.6, -10), 17);
}
