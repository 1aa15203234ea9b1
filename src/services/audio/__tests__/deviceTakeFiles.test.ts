import { Directory, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { deviceTakeFiles } from "@/services/audio/deviceTakeFiles";

// jest-expo supplies expo-file-system's own in-memory native module.
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const PATH = "takes/1/Corona #2 in F♯ Dorian.wav";

function writeFile(offset, bytes) {
    const file = deviceTakeFiles.openFile(PATH);
    file.writeBytes(offset, Uint8Array.from(bytes));
    file.close();
}

beforeEach(() => writeFile(0, [1, 2, 3, 4]));
afterEach(() => deviceTakeFiles.deleteFile(PATH));

test("a file is listed under the path that created it", async () => {
    expect(await deviceTakeFiles.listFiles("takes")).toMatchObject([{ path: PATH, byteCount: 4 }]);
});

test("a missing directory lists no file", async () => {
    expect(await deviceTakeFiles.listFiles("missing")).toEqual([]);
});

test("reopening a file keeps the bytes around a write", async () => {
    writeFile(1, [9]);

    expect([...(await deviceTakeFiles.readBytes(PATH, 0, 4))]).toEqual([1, 9, 3, 4]);
});

test("a renamed file stays in its directory", async () => {
    deviceTakeFiles.renameFile(PATH, "takes/1/Intro.wav");

    expect(await deviceTakeFiles.listFiles("takes")).toMatchObject([{ path: "takes/1/Intro.wav" }]);
});

test("deleting a file also deletes its directory", () => {
    deviceTakeFiles.deleteFile(PATH);

    expect(new Directory(Paths.document, "takes").list()).toEqual([]);
});

test("the share sheet gets the file itself, as WAV audio", async () => {
    await deviceTakeFiles.shareFile(PATH);

    const [uri, { mimeType }] = shareAsync.mock.lastCall;
    expect([decodeURIComponent(uri), mimeType]).toEqual([Paths.document.uri + PATH, "audio/wav"]);
});
