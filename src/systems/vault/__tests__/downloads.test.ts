import { createRelease, createVaultFile, createVaultItem } from "@test/content/contentFixtures";
import { launchContentSystem, syncAllContent } from "@test/content/launchContentSystem";
import { serveContent } from "@test/content/serveContent";
import { stallDownload } from "@test/fakes/fakeContentFiles";
import { dropConnection } from "@test/fakes/fakeHttpServer";
import { fakeServices } from "@test/fakes/fakeServices";
import { toast$ } from "@/systems/overlays/toast";
import {
    cancelDownload,
    clearDownloads,
    getDownloadedFile,
    getWrittenByteCount,
    startDownload,
} from "@/systems/vault/downloads";

const file = createVaultFile();

beforeEach(async () => {
    serveContent({ vaultItems: [createVaultItem({ file })], releases: [createRelease()] });
    await launchContentSystem();
});

test("a download is available offline after a relaunch, under its own name", async () => {
    await startDownload(file);
    fakeServices.network.setOnline(false);

    await launchContentSystem();

    expect(getDownloadedFile(file)?.uri).toMatch(/\/Tape Textures\.zip$/);
});

test("a download in progress reports its bytes and is not marked downloaded", () => {
    fakeServices.contentFiles.setDownloadHandler(stallDownload);

    void startDownload(file);

    expect(getWrittenByteCount(file)).toBe(400);
    expect(getDownloadedFile(file)).toBeUndefined();
});

test("a cancelled download leaves no file and shows no error", async () => {
    fakeServices.contentFiles.setDownloadHandler(stallDownload);
    const download = startDownload(file);

    cancelDownload(file);
    await download;

    expect(["partial", "downloads"].flatMap(fakeServices.contentFiles.listPaths)).toEqual([]);
    expect(toast$.peek()).toBeNull();
});

test("a download restarted right after a cancel keeps its progress", async () => {
    fakeServices.contentFiles.setDownloadHandler(stallDownload);
    const firstDownload = startDownload(file);
    cancelDownload(file);

    void startDownload(file);
    await firstDownload;

    expect(getWrittenByteCount(file)).toBe(400);
});

test("a dropped connection offers a retry and marks nothing downloaded", async () => {
    fakeServices.contentFiles.setDownloadHandler(async (writeBytes) => {
        writeBytes(400);
        dropConnection();
    });

    await startDownload(file);

    expect(getDownloadedFile(file)).toBeUndefined();
    expect(toast$.peek()).toMatchObject({
        message: "Couldn’t download Tape Textures.zip.",
        action: { label: "Retry" },
    });
});

test("a response shorter than the file is not marked downloaded", async () => {
    fakeServices.contentFiles.setDownloadHandler(async (writeBytes) => writeBytes(file.sizeBytes - 1));

    await startDownload(file);

    expect(getDownloadedFile(file)).toBeUndefined();
});

test("a launch deletes the partial file of a process that was killed", async () => {
    fakeServices.contentFiles.textsByPath.set("partial/interrupted", "xxx");

    await launchContentSystem();

    expect(fakeServices.contentFiles.listPaths("partial")).toEqual([]);
});

test("a file larger than the free storage is refused with its size", async () => {
    fakeServices.contentFiles.getAvailableByteCount = () => 999;

    await startDownload(file);

    expect(toast$.peek()?.message).toBe("Not enough storage. Tape Textures.zip needs 1 KB.");
});

test("a file name cannot leave its download directory", async () => {
    const traversingFile = createVaultFile("../../takes/take.wav");

    await startDownload(traversingFile);

    expect(getDownloadedFile(traversingFile)?.path).toMatch(/^downloads\/[^/]+\/[^/]+$/);
});

test("the download of a replaced file is deleted", async () => {
    await startDownload(file);
    serveContent({ vaultItems: [createVaultItem()] });

    await syncAllContent();

    expect(fakeServices.contentFiles.listPaths("downloads")).toEqual([]);
});

test("clearing downloads deletes the downloads and no other content file", async () => {
    const expectedPaths = [...fakeServices.contentFiles.textsByPath.keys()];
    await startDownload(file);

    await clearDownloads();

    expect([...fakeServices.contentFiles.textsByPath.keys()]).toEqual(expectedPaths);
});
