import { crossfadeEnds } from "../dsp/loop";
import { getDurationSec, getFrameCount, measureEnvelope, type Signal } from "../dsp/signal";

const ENVELOPE_BLOCK_SEC = 0.1;
/** The sustain is the span within about 9 dB of the loudest block. */
const SUSTAIN_RATIO = 0.35;
/** About -30 dB. Mastering would amplify the noise in such a pause to the level of the note. */
const PAUSE_RATIO = 0.03;
/** Dropped from each end of that span, where the attack and the release still sound. */
const MARGIN_SEC = 0.2;
const MIN_SUSTAIN_SEC = 2.5;
const MAX_LOOP_SEC = 10;
const MAX_CROSSFADE_SEC = 1;
/** One period of 20 Hz. */
const MAX_ALIGNMENT_SEC = 0.05;

function extractSustain(signal: Signal): Signal {
    const envelope = measureEnvelope(signal, ENVELOPE_BLOCK_SEC);
    const maxLevel = Math.max(...envelope);
    const startIndex = envelope.findIndex((level) => level >= SUSTAIN_RATIO * maxLevel);
    const endIndex = envelope.findLastIndex((level) => level >= SUSTAIN_RATIO * maxLevel) + 1;
    const sustainLevels = envelope.slice(startIndex, endIndex);
    if (sustainLevels.some((level) => level < PAUSE_RATIO * maxLevel)) {
        throw new Error("a sustained file must hold one note without a pause");
    }
    const sustainSec = sustainLevels.length * ENVELOPE_BLOCK_SEC;
    if (sustainSec < MIN_SUSTAIN_SEC) {
        throw new Error(
            `a sustained note must hold its level for ${MIN_SUSTAIN_SEC} s, measured ${sustainSec.toFixed(1)} s`,
        );
    }
    const excerptSec = Math.min(sustainSec - 2 * MARGIN_SEC, MAX_LOOP_SEC + MAX_CROSSFADE_SEC);
    const startFrame = getFrameCount(startIndex * ENVELOPE_BLOCK_SEC + (sustainSec - excerptSec) / 2);
    return signal.subarray(startFrame, startFrame + getFrameCount(excerptSec));
}

/** Normalized correlation of `first` with the start of `second`. */
function measureCorrelation(first: Signal, second: Signal): number {
    let product = 0;
    let firstEnergy = 0;
    let secondEnergy = 0;
    for (let frame = 0; frame < first.length; frame++) {
        product += first[frame] * second[frame];
        firstEnergy += first[frame] * first[frame];
        secondEnergy += second[frame] * second[frame];
    }
    return product === 0 ? 0 : product / Math.sqrt(firstEnergy * secondEnergy);
}

/** Cuts the attack and release from a held note, and crossfades its end into its start where they are in phase. */
export function createLoop(signal: Signal): Signal {
    const sustain = extractSustain(signal);
    const head = sustain.subarray(0, getFrameCount(Math.min(MAX_CROSSFADE_SEC, getDurationSec(sustain) / 5)));
    const correlations = Array.from({ length: getFrameCount(MAX_ALIGNMENT_SEC) }, (_, offset) =>
        measureCorrelation(head, sustain.subarray(-head.length - offset)),
    );
    const correlation = Math.max(...correlations);
    const endFrame = sustain.length - correlations.indexOf(correlation);
    return crossfadeEnds(sustain.subarray(0, endFrame), head.length, correlation);
}
