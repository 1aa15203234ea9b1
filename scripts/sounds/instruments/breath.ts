import type { NoteContext } from "../dsp/context";
import { applyFilter, limitBand } from "../dsp/filters";
import { processLoop } from "../dsp/loop";
import { renderSignal, type Signal } from "../dsp/signal";
import { exciteString } from "../dsp/waveguide";

/** A loop of bow or breath noise, colored by the harmonics of the note that it excites. */
export function renderBreath({ random, durationSec, frequencyHz }: NoteContext, lowHz: number, highHz: number): Signal {
    const whiteNoise = renderSignal(durationSec, () => random.real(-1, 1));
    return processLoop(whiteNoise, (signal) => {
        const resonance = exciteString(signal, { frequencyHz, decaySec: 30 / frequencyHz, trebleDecaySec: 0.3 });
        return applyFilter(limitBand(resonance, lowHz, highHz), "lowpass", highHz);
    });
}
