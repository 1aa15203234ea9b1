import { isPitchedLayer, type LayerId } from "@/audio/soundscape/mix";
import { convertDecibelsToGain } from "@/utils/math";
import { limitBand } from "../dsp/filters";
import { crossfadeEnds, levelLoop, processLoop } from "../dsp/loop";
import { applyFades, applyGain, getDurationSec, getFrameCount, measurePeak, type Signal } from "../dsp/signal";
import { RECORDING_KINDS } from "./layers";

const PEAK_DBFS = -3;
const DC_CUTOFF_HZ = 18;
/** The phone transposes by linear interpolation, whose error is already -36 dB at 5 kHz. */
const PITCHED_CUTOFF_HZ = 7000;
const UNPITCHED_CUTOFF_HZ = 16_000;
export const ATTACK_SEC = 0.002;
/** Share of a one-shot's duration over which it fades to exact silence. */
const RELEASE_RATIO = 0.35;
/** A mastered texture is shorter than its source by this overlap. */
export const TEXTURE_CROSSFADE_SEC = 1.5;

function shapeRecording(signal: Signal, layer: LayerId): Signal {
    const cutoffHz = isPitchedLayer(layer) ? PITCHED_CUTOFF_HZ : UNPITCHED_CUTOFF_HZ;
    const filterSignal = (input: Signal): Signal => limitBand(input, DC_CUTOFF_HZ, cutoffHz);
    switch (RECORDING_KINDS[layer]) {
        case "sustained":
            return levelLoop(processLoop(signal, filterSignal));
        case "oneShot":
            return applyFades(filterSignal(signal), ATTACK_SEC, RELEASE_RATIO * getDurationSec(signal));
        case "texture":
            return crossfadeEnds(filterSignal(signal), getFrameCount(TEXTURE_CROSSFADE_SEC), 0);
    }
}

/** Gives a designed or imported recording the bandwidth, envelope and peak level that the engine expects. */
export function masterRecording(signal: Signal, layer: LayerId): Signal {
    const shaped = shapeRecording(signal, layer);
    return applyGain(shaped, convertDecibelsToGain(PEAK_DBFS) / measurePeak(shaped));
}
