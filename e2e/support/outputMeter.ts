import type { Page } from "@playwright/test";

declare global {
    var outputAnalyser: AnalyserNode | undefined;
}

/** Copies whatever the page connects to its speakers into an analyser. Call it before the page loads. */
export async function tapAudioOutput(page: Page): Promise<void> {
    await page.addInitScript(() => {
        AudioNode.prototype.connect = new Proxy(AudioNode.prototype.connect, {
            apply(connectNode, source: AudioNode, connectArguments) {
                if (connectArguments[0] instanceof AudioDestinationNode) {
                    globalThis.outputAnalyser ??= source.context.createAnalyser();
                    Reflect.apply(connectNode, source, [globalThis.outputAnalyser]);
                }
                return Reflect.apply(connectNode, source, connectArguments);
            },
        });
    });
}

export function measureOutputDb(page: Page): Promise<number> {
    return page.evaluate(() => {
        const samples = new Float32Array(2048);
        globalThis.outputAnalyser?.getFloatTimeDomainData(samples);
        return 10 * Math.log10(samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length);
    });
}
