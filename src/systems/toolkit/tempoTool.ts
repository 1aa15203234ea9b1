import { observable } from "@legendapp/state";
import * as Clipboard from "expo-clipboard";
import { getPulseBpmForHeardBpm, getTapeRate } from "@/audio/soundscape/tapeSpeed";
import { roundToDecimals } from "@/music/quantity";
import { appendTap, getTappedBpm } from "@/music/tapTempo";
import { type Meter, normalizeBpm, TEMPO } from "@/music/tempo";
import { presentToast } from "@/systems/overlays/toast";
import { soundscape$ } from "@/systems/soundscape/soundscape";
import { type ToolSettings, toolSettings$ } from "@/systems/toolkit/toolSettings";

interface CopyableValue {
    /** Identifies the cell and its current value. */
    id: string;
    text: string;
    unit: ToolSettings["copyUnit"];
}

export const copiedValueId$ = observable<string | null>(null);

let tapTimestampsMs: number[] = [];

export function getMeter(): Meter {
    return { bpm: toolSettings$.bpm.get(), beatsPerBar: toolSettings$.beatsPerBar.get() };
}

export function registerTap(timestampMs: number): void {
    tapTimestampsMs = appendTap(tapTimestampsMs, timestampMs);
    toolSettings$.bpm.set((bpm) => getTappedBpm(tapTimestampsMs) ?? bpm);
}

/** Moves to the next whole BPM, so one step tidies a tapped 92.3. */
export function stepBpm(direction: 1 | -1): void {
    toolSettings$.bpm.set((bpm) => normalizeBpm(direction === 1 ? Math.floor(bpm) + 1 : Math.ceil(bpm) - 1));
}

export async function copyValue({ id, text, unit }: CopyableValue): Promise<void> {
    const isCopied = await Clipboard.setStringAsync(text).catch(() => false);
    if (isCopied) {
        copiedValueId$.set(id);
        presentToast({ message: `Copied · ${text} ${unit}` });
    } else {
        presentToast({ tone: "error", message: "Couldn't reach the clipboard. Try again." });
    }
}

/** Returns the tempo of the soundscape's pulse as it is heard after tape speed. */
export function getHeardPulseBpm(): number {
    const { pulseBpm, controls } = soundscape$.mix;
    return roundToDecimals(pulseBpm.get() * getTapeRate(controls.tapeSpeed.value.get()), TEMPO.decimalCount);
}

export function matchPulseToBpm(): void {
    const bpm = toolSettings$.bpm.peek();
    const { tapeSpeed, pulse } = soundscape$.mix.controls.peek();
    soundscape$.mix.pulseBpm.set(getPulseBpmForHeardBpm(bpm, tapeSpeed.value));
    if (pulse.value === 0) {
        presentToast({ tone: "info", message: `Pulse set to ${bpm} BPM. Raise the Pulse layer to hear it.` });
    } else {
        presentToast({ message: `Pulse set to ${bpm} BPM` });
    }
}
