import { type Observable, observable } from "@legendapp/state";
import { getPulseBpmForHeardBpm, getTapeRate } from "@/audio/soundscape/tapeSpeed";
import { normalizeBpm } from "@/music/tempo";
import { soundscape$ } from "@/systems/soundscape/soundscape";

const tapeSpeed$ = soundscape$.mix.controls.tapeSpeed.value;

/** The pulse layer's tempo after tape speed. */
export const heardPulseBpm$: Observable<number> = observable(
    () => soundscape$.mix.pulseBpm.get() * getTapeRate(tapeSpeed$.get()),
);

export function setHeardPulseBpm(bpm: number): void {
    soundscape$.mix.pulseBpm.set(getPulseBpmForHeardBpm(normalizeBpm(bpm), tapeSpeed$.peek()));
}
