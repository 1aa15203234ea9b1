import { observable } from "@legendapp/state";
import { appendTap, getTappedBpm } from "@/music/tapTempo";
import { type Meter, normalizeBpm } from "@/music/tempo";
import { copyText } from "@/systems/clipboard/copyText";
import { presentToast } from "@/systems/overlays/toast";
import { setHeardPulseBpm } from "@/systems/soundscape/pulseTempo";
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
    if (await copyText(text, `Copied · ${text} ${unit}`)) {
        copiedValueId$.set(id);
    }
}

export function matchPulseToBpm(): void {
    const bpm = toolSettings$.bpm.peek();
    setHeardPulseBpm(bpm);
    if (soundscape$.mix.controls.pulse.value.peek() === 0) {
        presentToast({ tone: "info", message: `Pulse set to ${bpm} BPM. Raise the Pulse layer to hear it.` });
    } else {
        presentToast({ message: `Pulse set to ${bpm} BPM` });
    }
}
