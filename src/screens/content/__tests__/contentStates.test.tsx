import { createRelease } from "@test/content/contentFixtures";
import { flushUpdates, pressControl, publishContent, renderContent, setOnline } from "@test/content/renderContent";
import { serveContent } from "@test/content/serveContent";
import { dropConnection, withholdResponse } from "@test/fakes/fakeHttpServer";
import { fakeServices } from "@test/fakes/fakeServices";
import { renderApp } from "@test/renderApp";
import { act, screen } from "@testing-library/react-native";
import { REQUEST_TIMEOUT_MS } from "@/api/client";

const release = createRelease();
const catalog = { releases: [release] };

async function renderWithoutCatalog(initialUrl: string) {
    await renderApp(initialUrl);
    await flushUpdates();
}

describe("while the server does not answer", () => {
    // A pending request would hold up the next test's sync.
    afterEach(async () => {
        serveContent();
        await act(() => jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS));
    });

    test("a first launch shows a skeleton", async () => {
        fakeServices.server.setHandler("GET /revisions", withholdResponse);

        await renderWithoutCatalog("/music");

        expect(screen.getByLabelText("Loading releases")).toBeOnTheScreen();
    });

    test("a later launch draws from the cache", async () => {
        (await renderContent("/music", catalog)).unmount();
        fakeServices.server.setHandler("GET /revisions", withholdResponse);

        await renderWithoutCatalog("/music");

        expect(screen.getByText("Low Sun")).toBeOnTheScreen();
    });
});

test.each([
    ["/", "No releases yet"],
    ["/music", "No releases yet"],
    ["/learn", "No lessons yet"],
    ["/videos", "No videos yet"],
    ["/vault", "The vault is empty"],
    ["/inbox", "No messages yet"],
    ["/shop", "Nothing in the shop yet"],
    ["/story", "No timeline yet"],
])("%s says %s when nothing is published", async (url, expectedTitle) => {
    await renderContent(url);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test.each(["releases", "messages", "vault-items", "videos", "products", "stories"])(
    "a link to an unknown id under /%s says that the item is not available",
    async (routePrefix) => {
        await renderContent(`/${routePrefix}/unknown`);

        expect(screen.getByText(/isn’t available$/)).toBeOnTheScreen();
    },
);

test("a release that is removed while open leads to the remaining music", async () => {
    const app = await renderContent(`/releases/${release.id}`, catalog);

    await publishContent({ releases: [] });
    await pressControl("See all music");

    expect(app.getPathname()).toBe("/music");
});

test("a first launch offline says so", async () => {
    fakeServices.network.setOnline(false);

    await renderContent("/music", catalog);

    expect(screen.getByText("You’re offline")).toBeOnTheScreen();
});

test("content loads by itself when the network returns", async () => {
    fakeServices.network.setOnline(false);
    await renderContent("/music", catalog);

    await setOnline(true);

    expect(screen.getByText("Low Sun")).toBeOnTheScreen();
});

test("Retry loads the content after a failed first sync", async () => {
    await renderWithoutCatalog("/music");
    serveContent(catalog);

    await pressControl("Retry");

    expect(screen.getByText("Low Sun")).toBeOnTheScreen();
});

test("offline, cached content has an Offline banner", async () => {
    await renderContent("/music", catalog);

    await setOnline(false);

    expect(screen.getByText("Offline")).toBeOnTheScreen();
    expect(screen.getByText("Low Sun")).toBeOnTheScreen();
});

test("an unreachable server has a banner that differs from Offline", async () => {
    await renderContent("/music", catalog);
    fakeServices.server.setHandler("GET /revisions", dropConnection);

    fakeServices.eventStream.sendEvent("content");
    await flushUpdates();

    expect(screen.getByText("Can’t reach Slowlight")).toBeOnTheScreen();
    expect(screen.queryByText("Offline")).toBeNull();
});
