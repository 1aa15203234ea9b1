import { renderSource } from "@test/audio/renderSource";
import { measureCorrelation, measureRmsDb, sliceSeconds } from "@test/audio/signalAnalysis";
import { startKeepAlive } from "@/audio/graph/keepAlive";
import { createReverb } from "@/audio/graph/reverb";
import { synthesizeBuffer } from "@/audio/synthesizeBuffer";

function renderImpulseResponse(decaySec) {
    function createSource(audio, output) {
        const reverb = createReverb(audio, output, 1);
        reverb.setDecay(decaySec, 0);
        startKeepAlive(audio.context, [reverb.input]);
        const impulse = audio.context.createBufferSource();
        impulse.buffer = synthesizeBuffer(audio.context, 0.01, (time) => (time === 0 ? 1 : 0));
        impulse.connect(reverb.input);
        impulse.start(0.08);
        return { tick() {} };
    }
    return renderSource({ durationSec: decaySec / 2 + 1, createSource });
}

describe.each([3, 12])("with a decay of %d s", (decaySec) => {
    let response: Awaited<ReturnType<typeof renderSource>>;
    beforeAll(async () => {
        response = await renderImpulseResponse(decaySec);
    });

    test("the tail falls by 15 to 21 dB in a third of the decay time", () => {
        const getLevelDb = (time) => measureRmsDb(sliceSeconds(response.left, time, time + 0.5));
        const dropDb = getLevelDb(decaySec / 6) - getLevelDb(decaySec / 2);

        expect(dropDb).toBeGreaterThan(15);
        expect(dropDb).toBeLessThan(21);
    });

    test("the response has the energy of the input", () => {
        expect(response.left.reduce((energy, sample) => energy + sample * sample, 0)).toBeCloseTo(1, 1);
    });

    test("the channels are decorrelated", () => {
        expect(Math.abs(measureCorrelation(response.left, response.right))).toBeLessThan(0.2);
    });
});
