import { clamp } from "@/utils/math";
import type { Random } from "@/utils/random";
import type { RenderContext } from "../dsp/context";
import { applyFilter, applyFlanger, limitBand } from "../dsp/filters";
import { createDrift, sampleLogUniform } from "../dsp/modulation";
import { renderNoise } from "../dsp/noise";
import { renderTick, scatterParticles } from "../dsp/particles";
import { applyReverb } from "../dsp/reverb";
import {
    addSignal,
    applyFades,
    applyGain,
    type Curve,
    getDurationSec,
    getFrameCount,
    mixStems,
    renderSine,
    type Signal,
    softClip,
    TWO_PI,
} from "../dsp/signal";
import { defineVariations, type InstrumentDesign } from "./design";

/** Heterodyne whistles of stations passing on the dial. Each glides through an octave or more and holds no pitch. */
function renderWhistles({ random, durationSec }: RenderContext): Signal {
    const output = new Float32Array(getFrameCount(durationSec));
    for (let startSec = random.real(0, 1); startSec < durationSec; startSec += random.real(2.5, 4.5)) {
        const glideSec = random.real(1.8, 3.2);
        const centerHz = sampleLogUniform(random, 550, 1200);
        const octaveCount = random.real(1, 1.8) * random.pick([-1, 1]);
        const glide = renderSine(glideSec, (timeSec) => centerHz * 2 ** (octaveCount * (timeSec / glideSec - 0.5)));
        addSignal(output, applyFades(glide, glideSec / 2, glideSec / 2), getFrameCount(startSec), random.real(0.6, 1));
    }
    return output;
}

/** Random dots and dashes on a moving band of noise, as Morse code sounds after auroral scatter. */
function renderMorse({ random, durationSec }: RenderContext): Signal {
    const dotSec = 0.075;
    const startPhase = random.real(0, TWO_PI);
    const getCarrierHz: Curve = (timeSec) => 850 * 2 ** (0.4 * Math.sin(0.7 * timeSec + startPhase));
    const carrier = applyFilter(renderNoise(random, durationSec, 400, 1800), "bandpass", getCarrierHz, 16);
    const output = new Float32Array(carrier.length);
    for (let startSec = random.real(0, 1); startSec < durationSec - 3 * dotSec;) {
        const symbolSec = dotSec * random.pick([1, 1, 3]);
        const symbol = carrier.subarray(getFrameCount(startSec), getFrameCount(startSec + symbolSec));
        addSignal(output, applyFades(symbol, 0.01, 0.015), getFrameCount(startSec), 1);
        startSec += symbolSec + (random.bool(0.07) ? random.real(1, 2.5) : dotSec * random.pick([1, 1, 3]));
    }
    return output;
}

/** A distant broadcast: noise through two formants that move at the rate of syllables. */
function renderBroadcast({ random, durationSec }: RenderContext): Signal {
    const source = renderNoise(random, durationSec, 250, 2400);
    const renderFormant = (centerHz: number): Signal => {
        const getOffset = createDrift(random, durationSec, 6);
        return applyFilter(source, "bandpass", (timeSec) => centerHz * 2 ** (0.6 * getOffset(timeSec)), 11);
    };
    const getSyllable = createDrift(random, durationSec, 8);
    const getPhrase = createDrift(random, durationSec, 0.7);
    return applyGain(
        mixStems([renderFormant(480), 0], [renderFormant(1400), -5]),
        (timeSec) => clamp(0.6 + getSyllable(timeSec), 0, 1) * clamp(0.5 + getPhrase(timeSec), 0, 1),
    );
}

/** A shortwave receiver at night. Two propagation paths interfere, which sweeps notches through everything. */
function renderRadio(context: RenderContext): Signal {
    const { random, durationSec } = context;
    const getFlutter = createDrift(random, durationSec, 9);
    const getPathDifference = createDrift(random, durationSec, 0.5);
    const antenna = mixStems(
        [renderNoise(random, durationSec, 300, 3000), -2],
        [scatterParticles(context, 45, () => renderTick(random, 600, 2200, 4)), -14],
        [renderBroadcast(context), -2],
        [renderMorse(context), -4],
        [renderWhistles(context), -10],
    );
    const faded = applyFlanger(antenna, (timeSec) => 0.0011 * 2 ** (1.3 * getPathDifference(timeSec)), 0.7);
    const received = applyGain(faded, (timeSec) => 1 + 0.2 * getFlutter(timeSec));
    return limitBand(softClip(received, 12), 260, 2800);
}

/** One packet: evenly clocked chirps at random frequencies, each too short to be heard as a note. */
function renderPacket(random: Random, lowHz: number, highHz: number, symbolSec: number): Signal {
    const symbolCount = random.integer(5, 18);
    const packetSec = symbolCount * symbolSec;
    const packet = new Float32Array(getFrameCount(packetSec));
    const chirpSec = Math.min(0.028, 0.7 * symbolSec);
    for (let index = 0; index < symbolCount; index++) {
        const startHz = sampleLogUniform(random, lowHz, highHz);
        const octaveCount = random.real(0.15, 0.4) * random.pick([-1, 1]);
        const chirp = renderSine(chirpSec, (timeSec) => startHz * 2 ** ((octaveCount * timeSec) / chirpSec));
        const symbol = applyFades(chirp, 0.15 * chirpSec, 0.85 * chirpSec);
        addSignal(packet, symbol, getFrameCount(index * symbolSec), random.pick([0.2, 0.6, 1]));
    }
    return applyFades(packet, 0.25 * packetSec, 0.4 * packetSec);
}

function renderPacketStream(context: RenderContext, lowHz: number, highHz: number, symbolSec: number): Signal {
    const { random, durationSec } = context;
    const output = new Float32Array(getFrameCount(durationSec));
    for (let startSec = random.real(0, 0.5); startSec < durationSec;) {
        const packet = renderPacket(random, lowHz, highHz, symbolSec);
        addSignal(output, packet, getFrameCount(startSec), random.real(0.6, 1));
        startSec += getDurationSec(packet) + random.real(0.05, 0.9);
    }
    return output;
}

/** Telemetry at three clock rates, with the seek noise of a disk and the fans of a machine room. */
function renderData(context: RenderContext): Signal {
    const { random, durationSec } = context;
    const getActivity = createDrift(random, durationSec, 2.5);
    const getSeekRateHz: Curve = (timeSec) => 260 * Math.max(0, getActivity(timeSec));
    const getFanDelay = createDrift(random, durationSec, 0.4);
    const fanNoise = renderNoise(random, durationSec, 180, 900);
    const dry = mixStems(
        [renderPacketStream(context, 380, 900, 0.11), -1],
        [renderPacketStream(context, 800, 1900, 0.055), -2],
        [renderPacketStream(context, 1800, 3800, 0.022), -11],
        [scatterParticles(context, getSeekRateHz, () => renderTick(random, 1200, 3600, 5)), -14],
        [applyFlanger(fanNoise, (timeSec) => 0.003 * 2 ** getFanDelay(timeSec), 0.8), -7],
    );
    return applyFilter(softClip(applyReverb(dry, 1.8, -3), 16), "lowpass", 4500);
}

export const TECH_DESIGNS: InstrumentDesign[] = [
    { id: "radio", label: "Shortwave", recordings: defineVariations(2, 16.5, renderRadio) },
    { id: "data", label: "Data", recordings: defineVariations(2, 14.5, renderData) },
];
