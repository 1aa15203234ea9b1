import { TEXTURE_CROSSFADE_SEC } from "../bank/mastering";
import type { RenderContext } from "../dsp/context";
import { applyFilter } from "../dsp/filters";
import { createDrift, createSwell } from "../dsp/modulation";
import { renderNoise } from "../dsp/noise";
import { renderBubble, renderTick, scatterParticles } from "../dsp/particles";
import { applyReverb } from "../dsp/reverb";
import { applyGain, type Curve, mixStems, type Signal, softClip } from "../dsp/signal";

interface Wave {
    breakSec: number;
    height: number;
}

/** Times relative to the moment at which a wave breaks. */
type WavePhase = [startSec: number, peakSec: number, endSec: number];

const SWELL: WavePhase = [-3.2, 0.2, 3];
const BREAK: WavePhase = [-0.9, 0.6, 4.2];
const FOAM: WavePhase = [0, 2, 6];
const BACKWASH: WavePhase = [2.2, 4.6, 7.6];

/** Two waves, repeated one loop earlier and later so that their rhythm continues across the loop point. */
function scheduleWaves({ random, durationSec }: RenderContext): Wave[] {
    const loopSec = durationSec - TEXTURE_CROSSFADE_SEC;
    const waves = [0.2, 0.7].flatMap((loopFraction) => {
        const breakSec = loopFraction * loopSec + random.real(-0.8, 0.8);
        return [
            { breakSec, height: random.real(0.8, 1) },
            // The same crest breaks a moment later farther along the beach.
            { breakSec: breakSec + random.real(0.9, 1.8), height: random.real(0.15, 0.35) },
        ];
    });
    return [-loopSec, 0, loopSec].flatMap((offsetSec) =>
        waves.map((wave) => ({ ...wave, breakSec: wave.breakSec + offsetSec })),
    );
}

function createPhaseCurve(waves: Wave[], [startSec, peakSec, endSec]: WavePhase): Curve {
    const getEnvelope = createSwell(startSec, peakSec, endSec);
    return (timeSec) => waves.reduce((sum, wave) => sum + wave.height * getEnvelope(timeSec - wave.breakSec), 0);
}

/** Small waves on a pebble beach. Each swells, breaks, spreads as foam and drags stones back, over distant surf. */
export function renderShore(context: RenderContext): Signal {
    const { random, durationSec } = context;
    const waves = scheduleWaves(context);
    const [getSwell, getBreak, getFoam, getBackwash] = [SWELL, BREAK, FOAM, BACKWASH].map((phase) =>
        createPhaseCurve(waves, phase),
    );
    const getTurbulence = createDrift(random, durationSec, 11);
    const renderParticles = (getLevel: Curve, rateHz: number, renderParticle: () => Signal): Signal =>
        applyGain(
            scatterParticles(context, (timeSec) => rateHz * getLevel(timeSec), renderParticle),
            (timeSec) => Math.sqrt(getLevel(timeSec)),
        );

    const distantSurf = renderNoise(random, durationSec, 90, 800);
    const swell = renderNoise(random, durationSec, 55, (timeSec) => 170 + 380 * getSwell(timeSec));
    const breaker = renderNoise(random, durationSec, 240, (timeSec) => 600 + 2600 * getBreak(timeSec));
    const dry = mixStems(
        [distantSurf, -6],
        [applyGain(swell, getSwell), -3],
        [applyGain(breaker, (timeSec) => getBreak(timeSec) * (1 + 0.22 * getTurbulence(timeSec))), -1],
        [renderParticles(getBreak, 900, () => renderBubble(random, 280, 1700)), -7],
        [renderParticles(getFoam, 3500, () => renderBubble(random, 1600, 8000)), -8],
        [renderParticles(getBackwash, 260, () => renderTick(random, 900, 3600, 22)), -9],
        [renderParticles(getBackwash, 130, () => renderBubble(random, 500, 2200)), -14],
    );
    return applyFilter(softClip(applyReverb(dry, 1, -9), 18), "lowpass", 8000);
}
