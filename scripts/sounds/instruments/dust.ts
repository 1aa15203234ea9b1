import { TEXTURE_CROSSFADE_SEC } from "../bank/mastering";
import type { RenderContext } from "../dsp/context";
import { applyFilter, applyFlanger } from "../dsp/filters";
import { createDrift, createSwell } from "../dsp/modulation";
import { renderNoise } from "../dsp/noise";
import { renderTick, scatterParticles } from "../dsp/particles";
import { addSignal, applyGain, type Curve, getFrameCount, mixStems, type Signal, softClip } from "../dsp/signal";
import { defineVariations, type InstrumentDesign } from "./design";

/** One turn of a record at 33⅓ rpm. */
const REVOLUTION_SEC = 1.8;

/** Shallow scratches, each of which passes under the stylus once a revolution for a few revolutions. */
function renderScratches({ random, durationSec }: RenderContext): Signal {
    const output = new Float32Array(getFrameCount(durationSec));
    for (let startSec = random.real(0, 1); startSec < durationSec; startSec += random.real(2, 4)) {
        const pop = renderTick(random, 220, 650, 3);
        for (const [revolution, gain] of [0.5, 1, 0.8, 0.4].entries()) {
            addSignal(output, pop, getFrameCount(startSec + revolution * REVOLUTION_SEC), gain);
        }
    }
    return output;
}

/** The silent groove of a worn record: surface noise that turns with the disc, patches of crackle and bearing rumble. */
function renderVinyl(context: RenderContext): Signal {
    const { random, durationSec } = context;
    const getWear = createDrift(random, REVOLUTION_SEC, 3);
    const getDust = createDrift(random, durationSec, 1.5);
    const getDensity: Curve = (timeSec) => Math.exp(0.7 * getWear(timeSec) + getDust(timeSec));
    const renderCrackle = (rateHz: number, lowHz: number, highHz: number): Signal =>
        scatterParticles(
            context,
            (timeSec) => rateHz * getDensity(timeSec),
            () => renderTick(random, lowHz, highHz, 3),
        );
    const surface = renderNoise(random, durationSec, 220, (timeSec) => 2600 + 900 * getWear(timeSec));
    const groove = mixStems(
        [applyGain(surface, (timeSec) => 1 + 0.2 * getWear(timeSec)), -4],
        [renderNoise(random, durationSec, 40, 110), -10],
        [renderCrackle(240, 1800, 7000), -4],
        [renderCrackle(30, 700, 3000), -4],
        [renderScratches(context), -14],
    );
    return applyFilter(softClip(groove, 20), "lowpass", 6500);
}

/** Brief level dips where worn oxide lifts the tape from the head. Returns the head contact, 0..1. */
function createHeadContact({ random, durationSec }: RenderContext): Curve {
    const getWear = createDrift(random, durationSec, 5);
    return (timeSec) => 1 - 1.6 * Math.max(0, getWear(timeSec) - 0.45) ** 2;
}

/** A blank reel: hiss with azimuth drift, flutter and dropouts, oxide grain, and the reel brushing its flange. */
function renderTape(context: RenderContext): Signal {
    const { random, durationSec } = context;
    const getContact = createHeadContact(context);
    const getAzimuth = createDrift(random, durationSec, 0.7);
    const getFlutter = createDrift(random, durationSec, 17);
    const reelSec = random.real(2.1, 2.6);
    const getReelContact = createSwell(0, 0.35, 1.1);

    const noise = renderNoise(random, durationSec, 450, (timeSec) => 6500 * getContact(timeSec));
    const hiss = applyFlanger(noise, (timeSec) => 0.00008 * 1.4 ** getAzimuth(timeSec), 0.5);
    const flange = applyFilter(renderNoise(random, durationSec, 200, 1500), "bandpass", 520, 2.5);
    const playback = mixStems(
        [applyGain(hiss, (timeSec) => getContact(timeSec) * (1 + 0.1 * getFlutter(timeSec))), 0],
        [renderNoise(random, durationSec, 55, 160), -9],
        [applyGain(flange, (timeSec) => getReelContact(timeSec % reelSec)), -9],
        [scatterParticles(context, 70, () => renderTick(random, 150, 700, 3)), -9],
        [
            scatterParticles(
                context,
                (timeSec) => 15 + 1500 * (1 - getContact(timeSec)),
                () => renderTick(random, 900, 3200, 4),
            ),
            -13,
        ],
    );
    return applyFilter(softClip(playback, 18), "lowpass", 9000);
}

export const DUST_DESIGNS: InstrumentDesign[] = [
    {
        id: "vinyl",
        label: "Vinyl",
        recordings: defineVariations(2, 8 * REVOLUTION_SEC + TEXTURE_CROSSFADE_SEC, renderVinyl),
    },
    { id: "tape", label: "Tape", recordings: defineVariations(2, 13.5, renderTape) },
];
