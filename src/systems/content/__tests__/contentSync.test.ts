import AsyncStorage from "@react-native-async-storage/async-storage";
import { createMessage, createRelease, createVideo } from "@test/content/contentFixtures";
import { launchContentSystem, stopContentSystem, syncAllContent } from "@test/content/launchContentSystem";
import { serveContent } from "@test/content/serveContent";
import { dropConnection } from "@test/fakes/fakeHttpServer";
import { fakeServices } from "@test/fakes/fakeServices";
import { content$ } from "@/systems/content/content";
import { syncState$ } from "@/systems/content/contentSync";
import { getImageUri, syncImages } from "@/systems/content/imageCache";

const RELEASES_PATH = "collections/releases.json";
const release = createRelease();

function getReleases() {
    return content$.peek().releases?.items;
}

async function listRoutesOfNextSync() {
    const earlierRequestCount = fakeServices.server.getRequests().length;
    await syncAllContent();
    return fakeServices.server
        .getRequests()
        .slice(earlierRequestCount)
        .map(({ route }) => route);
}

async function relaunchOffline() {
    fakeServices.network.setOnline(false);
    await launchContentSystem();
}

beforeEach(async () => {
    serveContent({ releases: [release] });
    await launchContentSystem();
});

test("text that was never opened is available offline after a relaunch", async () => {
    await relaunchOffline();

    expect(getReleases()).toEqual([release]);
});

test("a cover that was never opened is a local file after a relaunch", async () => {
    await relaunchOffline();

    expect(getImageUri(release.cover)).toMatch(/^file:/);
});

test("an unchanged sync requests only the revisions", async () => {
    expect(await listRoutesOfNextSync()).toEqual(["GET /revisions"]);
});

test("a sync fetches only the collection that changed", async () => {
    serveContent({ releases: [release], videos: [createVideo()] });

    expect(await listRoutesOfNextSync()).toEqual(["GET /revisions", "GET /videos"]);
});

test("a cover is downloaded once across launches", async () => {
    await launchContentSystem();

    expect(fakeServices.contentFiles.downloadedUrls).toEqual([fakeServices.apiBaseUrl + release.cover.mediumUrl]);
});

test("a cover whose download failed is downloaded at the next sync", async () => {
    const newRelease = createRelease();
    serveContent({ releases: [newRelease] });
    fakeServices.contentFiles.setDownloadHandler(async () => dropConnection());
    await syncAllContent();
    fakeServices.contentFiles.setDownloadHandler(async (writeBytes) => writeBytes(10));

    await syncAllContent();

    expect(getImageUri(newRelease.cover)).toMatch(/^file:/);
});

test("a removed release leaves the cache", async () => {
    serveContent({ releases: [] });
    await syncAllContent();

    await relaunchOffline();

    expect(getReleases()).toEqual([]);
});

test("the cover of a removed release is deleted", async () => {
    serveContent({ releases: [] });

    await syncAllContent();

    expect(fakeServices.contentFiles.listPaths("images")).toEqual([]);
});

test("covers are kept while their collection is not in memory", async () => {
    stopContentSystem();

    await syncImages();

    expect(fakeServices.contentFiles.listPaths("images")).toHaveLength(1);
});

test("the cache holds the newest 500 messages", async () => {
    const messages = Array.from({ length: 501 }, () => createMessage()).reverse();
    serveContent({ messages });
    await syncAllContent();

    await relaunchOffline();

    expect(content$.peek().messages?.items).toEqual(messages.slice(0, 500));
});

test("a cache file carries a schema version", () => {
    expect(JSON.parse(fakeServices.contentFiles.textsByPath.get(RELEASES_PATH) ?? "")).toMatchObject({ version: 1 });
});

test("a damaged cache file is fetched again", async () => {
    fakeServices.contentFiles.textsByPath.set(RELEASES_PATH, '{"version":1,"val');

    await launchContentSystem();

    expect(getReleases()).toEqual([release]);
});

test("a damaged cache file leaves the other collections readable", async () => {
    fakeServices.contentFiles.textsByPath.set("collections/videos.json", "");

    await relaunchOffline();

    expect(getReleases()).toEqual([release]);
});

test("a write that fails halfway keeps the previous cache file", async () => {
    const { contentFiles } = fakeServices;
    contentFiles.writeText = async (path, text) => {
        contentFiles.textsByPath.set(path, text.slice(0, 20));
        throw new Error("ENOSPC");
    };
    serveContent({ releases: [createRelease({ title: "Corona" })] });
    await syncAllContent();

    await relaunchOffline();

    expect(getReleases()).toEqual([release]);
});

test("a collection whose request fails keeps its cached items", async () => {
    serveContent({ releases: [] });
    fakeServices.server.setHandler("GET /releases", dropConnection);

    await syncAllContent();

    expect(getReleases()).toEqual([release]);
    expect(syncState$.failure.peek()?.kind).toBe("unreachable");
});

test("a captive portal's page does not replace the cache", async () => {
    for (const route of ["GET /revisions", "GET /releases"]) {
        fakeServices.server.setHandler(route, () => "<html>Sign in to the hotel network</html>");
    }

    await syncAllContent();

    expect(getReleases()).toEqual([release]);
});

test("content requests carry no device id", () => {
    const headerNames = fakeServices.server.getRequests().flatMap(({ headers }) => Object.keys(headers));

    expect(headerNames.map((name) => name.toLowerCase())).not.toContain("x-device-id");
});

test("no catalog text is stored in AsyncStorage", async () => {
    const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

    expect(JSON.stringify(storedEntries)).not.toContain(release.story);
});
