import AsyncStorage from "@react-native-async-storage/async-storage";
import { fakeServices } from "@test/fakes/fakeServices";
import { recordTake, runPlaybackSystem } from "@test/playbackSystem";
import { createWavHeader, encodePcm24 } from "@/audio/wav/wavFormat";
import { toast$ } from "@/systems/overlays/toast";
import { loadPersistedState } from "@/systems/storage/persistedState";
import { recoverTakes } from "@/systems/takes/recovery";
import { takes$ } from "@/systems/takes/takes";

const PATH = "takes/cut-off/Corona in D Dorian.wav";
const FRAME_COUNT = 96_000;

runPlaybackSystem();

/** A file whose second half is loud, with a stale header and an incomplete last frame. */
function writeCutOffFile(path) {
    const samples = new Float32Array(FRAME_COUNT).fill(0.5, FRAME_COUNT / 2);
    const file = fakeServices.takeFiles.openFile(path);
    file.writeBytes(0, createWavHeader(8192));
    file.writeBytes(44, encodePcm24({ left: samples, right: samples }));
    file.writeBytes(44 + 6 * FRAME_COUNT, new Uint8Array(4));
}

async function relaunchApp() {
    await loadPersistedState();
    await recoverTakes();
}

describe("a take that a crash cut off", () => {
    beforeEach(async () => {
        writeCutOffFile(PATH);
        await relaunchApp();
    });

    test("is listed under its name with every complete frame", () => {
        expect(takes$.peek()).toMatchObject([{ name: "Corona in D Dorian", path: PATH, frameCount: FRAME_COUNT }]);
    });

    test("gets a header with its real length", () => {
        expect(fakeServices.takeFiles.readFile(PATH).subarray(0, 44)).toEqual(createWavHeader(FRAME_COUNT));
    });

    test("gets a waveform", () => {
        const [{ peaks }] = takes$.peek();

        expect([peaks[48], peaks[144]]).toEqual([0, 100]);
    });

    test("is announced", () => {
        expect(toast$.peek().message).toBe("Recovered “Corona in D Dorian”");
    });
});

test("a saved take is unchanged after a relaunch", async () => {
    const take = await recordTake(1);

    await relaunchApp();

    expect(takes$.peek()).toEqual([take]);
});

test("a damaged index is rebuilt from the files", async () => {
    const { id, name, frameCount } = await recordTake(1);
    await AsyncStorage.setItem("takes", "{");

    await relaunchApp();

    expect(takes$.peek()).toMatchObject([{ id, name, frameCount }]);
});

test("a take whose file is gone leaves the list", async () => {
    fakeServices.takeFiles.deleteFile((await recordTake(1)).path);

    await relaunchApp();

    expect(takes$.peek()).toEqual([]);
});

test("a file without audio is removed", async () => {
    fakeServices.takeFiles.openFile(PATH);

    await relaunchApp();

    expect(fakeServices.takeFiles.getPaths()).toEqual([]);
});

test("a file that cannot be repaired is recovered at a later launch", async () => {
    jest.spyOn(console, "warn").mockImplementation();
    writeCutOffFile(PATH);
    fakeServices.takeFiles.isReadOnly = true;
    await relaunchApp();

    fakeServices.takeFiles.isReadOnly = false;
    await relaunchApp();

    expect(takes$.peek()).toHaveLength(1);
});
