import type { GainNode } from "react-native-audio-api";
import { type AudioEnvironment, createExplicitGain } from "@/audio/graph/audioEnvironment";
import type { StereoBlock } from "@/audio/wav/wavFormat";
import { renderWebAudio } from "../../scripts/render/renderWebAudio";

interface RenderSourceOptions<Source> {
    durationSec: number;
    /** output is an explicit stereo gain in front of the destination. */
    createSource: (audio: AudioEnvironment, output: GainNode) => Source;
    /** Keyed by time in seconds. An action runs just before the first tick at or after its time. */
    actions?: Record<number, (source: Source) => void>;
}

/** Renders a tick-driven sound source offline. The first tick is at 0.25 s. */
export function renderSource<Source extends { tick(): void }>({
    durationSec,
    createSource,
    actions = {},
}: RenderSourceOptions<Source>): Promise<StereoBlock> {
    return renderWebAudio(durationSec, (audio) => {
        const output = createExplicitGain(audio);
        output.connect(audio.context.destination);
        const source = createSource(audio, output);
        const pendingTimes = Object.keys(actions)
            .map(Number)
            .sort((first, second) => first - second);

        function runDueActions(): void {
            const dueCount = pendingTimes.filter((time) => time <= audio.context.currentTime).length;
            for (const time of pendingTimes.splice(0, dueCount)) {
                actions[time](source);
            }
        }

        runDueActions();
        return () => {
            runDueActions();
            source.tick();
        };
    });
}
