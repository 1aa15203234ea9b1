import { observe } from "@legendapp/state";
import type { Href } from "expo-router";
import { formatKeyName } from "@/music/spelling";
import { voiceDrone, voiceProgression } from "@/music/voicing";
import { type NowPlaying, registerToolkitSound } from "@/systems/playback/nowPlaying";
import { referenceHz$ } from "@/systems/settings/tuning";
import { getCoverAsset } from "@/systems/soundscape/covers";
import { getProgressionChords } from "@/systems/toolkit/scalesTool";
import { getMeter } from "@/systems/toolkit/tempoTool";
import {
    CONTINUOUS_SOUND_IDS,
    type ContinuousSoundId,
    fadeOutSound,
    isSoundOn$,
    progressionPosition$,
    runSoundCommand,
    stopContinuousSounds,
} from "@/systems/toolkit/toolkitAudio";
import { toolSettings$ } from "@/systems/toolkit/toolSettings";
import { combineDisposers, type Disposer } from "@/utils/disposers";

interface SoundDefinition {
    title: string;
    href: Href;
    getSubtitle(): string;
    /** Runs again whenever a setting that it reads changes. */
    play(): void;
}

const getKeyName = (): string => formatKeyName(toolSettings$.key.get());

const SOUND_DEFINITIONS: Record<ContinuousSoundId, SoundDefinition> = {
    metronome: {
        title: "Metronome",
        href: "/tempo",
        getSubtitle: () => `${toolSettings$.bpm.get()} BPM`,
        play() {
            const meter = getMeter();
            runSoundCommand(({ metronome }) => metronome.play(meter));
        },
    },
    progression: {
        title: "Chords",
        href: "/scales",
        getSubtitle: getKeyName,
        play() {
            const settings = { voicings: voiceProgression(getProgressionChords()), referenceHz: referenceHz$.get() };
            runSoundCommand(({ progression }) => progression.play(settings));
            progressionPosition$.set(0);
        },
    },
    drone: {
        title: "Drone",
        href: "/scales",
        getSubtitle: getKeyName,
        play() {
            const settings = { voicing: voiceDrone(toolSettings$.key.get()), referenceHz: referenceHz$.get() };
            runSoundCommand(({ drone }) => drone.play(settings));
        },
    },
    tone: {
        title: "Tone",
        href: "/notes",
        getSubtitle: () => `${toolSettings$.frequencyHz.get()} Hz`,
        play() {
            const settings = { frequencyHz: toolSettings$.frequencyHz.get() };
            runSoundCommand(({ tone }) => tone.play(settings));
        },
    },
};

function getNowPlaying(): NowPlaying | null {
    const definitions = CONTINUOUS_SOUND_IDS.filter((id) => isSoundOn$[id].get()).map((id) => SOUND_DEFINITIONS[id]);
    if (definitions.length === 0) {
        return null;
    }
    return {
        title: definitions.map(({ title }) => title).join(" + "),
        subtitle: [...new Set(definitions.map((definition) => definition.getSubtitle()))].join(" · "),
        artwork: getCoverAsset(null),
        href: definitions[0].href,
        stop: stopContinuousSounds,
    };
}

/** Makes the engine and the now-playing strip follow isSoundOn$ and the settings. */
export function observeContinuousSounds(): Disposer {
    const soundDisposers = CONTINUOUS_SOUND_IDS.map((soundId) =>
        observe(() => (isSoundOn$[soundId].get() ? SOUND_DEFINITIONS[soundId].play() : fadeOutSound(soundId))),
    );
    return combineDisposers([...soundDisposers, observe(() => registerToolkitSound(getNowPlaying()))]);
}
