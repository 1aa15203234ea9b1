import type { RenderContext } from "../dsp/context";
import { applyFilter } from "../dsp/filters";
import { renderImpact } from "../dsp/modal";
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
} from "../dsp/signal";
import { defineVariations, type InstrumentDesign } from "./design";

/** A low sine that falls in pitch throughout its decay, so that it suggests no note. */
function renderThump(durationSec: number, startHz: number, decaySec: number): Signal {
    const sweep = renderSine(durationSec, (timeSec) => startHz * (0.4 + 0.6 * Math.exp(-timeSec / 0.045)));
    return applyGain(sweep, (timeSec) => 10 ** ((-3 * timeSec) / decaySec));
}

/** The two heart sounds, the second higher and softer. The mid-range impact is the part that a phone reproduces. */
function renderHeartbeat(context: RenderContext): Signal {
    const { random, durationSec } = context;
    const renderHeartSound = (startHz: number, decaySec: number): Signal => {
        const sound = mixStems(
            [renderThump(durationSec, startHz * random.real(0.94, 1.06), decaySec), 0],
            [renderImpact(context, 130, 300, 0.6 * decaySec), -7],
            [renderImpact(context, 320, 620, 0.45 * decaySec), -5],
        );
        return applyFades(sound, 0.01, 0.25);
    };
    const beat = renderHeartSound(115, 0.45);
    addSignal(beat, renderHeartSound(140, 0.32), getFrameCount(random.real(0.22, 0.235)), 0.4);
    return beat;
}

/** A wool mallet on a damped log drum. */
function renderMallet(context: RenderContext): Signal {
    const dry = mixStems(
        [renderImpact(context, 280, 760, 0.32), 0],
        [renderThump(context.durationSec, context.random.real(190, 220), 0.3), -3],
        [renderImpact(context, 800, 2000, 0.08), -17],
    );
    return applyReverb(dry, 0.5, -15);
}

/** A wire brush on a drum head: hundreds of bristle contacts that thin out as the stroke lifts. */
function renderBrush(context: RenderContext): Signal {
    const { random, durationSec } = context;
    const strokeSec = random.real(0.05, 0.085);
    const getPressure: Curve = (timeSec) => (1 - 0.7 * Math.exp(-timeSec / 0.012)) * Math.exp(-timeSec / strokeSec);
    const bristles = scatterParticles(context, 5000, () => renderTick(random, 1400, 5000, 6));
    const friction = renderNoise(random, durationSec, 600, (timeSec) => 1800 + 3500 * getPressure(timeSec));
    const dry = mixStems(
        [applyGain(bristles, getPressure), -3],
        [applyGain(friction, getPressure), 0],
        [renderImpact(context, 170, 600, 0.16), -5],
    );
    return applyReverb(applyFilter(dry, "lowpass", 6000), 0.5, -15);
}

export const PULSE_DESIGNS: InstrumentDesign[] = [
    { id: "heartbeat", label: "Heartbeat", recordings: defineVariations(3, 0.7, renderHeartbeat) },
    { id: "mallet", label: "Mallet", recordings: defineVariations(4, 0.5, renderMallet) },
    { id: "brush", label: "Brush", recordings: defineVariations(4, 0.55, renderBrush) },
];
