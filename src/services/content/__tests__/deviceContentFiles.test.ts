import { type DownloadTask, File } from "expo-file-system";
import { deviceContentFiles } from "@/services/content/deviceContentFiles";

const { writeText, readText, moveFile, listFiles, deletePath, downloadFile } = deviceContentFiles;

afterEach(() => deletePath("test"));

test("a move creates the directory and replaces the destination", async () => {
    await writeText("test/first", "old");
    await moveFile("test/first", "test/nested/file.json");
    await writeText("test/second", "new");

    await moveFile("test/second", "test/nested/file.json");

    expect(await readText("test/nested/file.json")).toBe("new");
});

test("a listing includes subdirectories, with paths relative to the root", async () => {
    await writeText("test/id/pack.zip", "12345");

    expect(await listFiles("test")).toMatchObject([{ path: "test/id/pack.zip", byteCount: 5 }]);
});

test("a directory that does not exist lists no files", async () => {
    expect(await listFiles("test")).toEqual([]);
});

test("an aborted download rejects even if the native task never settles", async () => {
    const pendingTask = { downloadAsync: () => new Promise(() => {}) } as DownloadTask;
    jest.spyOn(File, "createDownloadTask").mockReturnValue(pendingTask);
    const controller = new AbortController();
    const download = downloadFile("https://api.slowlight.test/file", "test/file", { signal: controller.signal });

    controller.abort();

    await expect(download).rejects.toThrow("aborted");
});
