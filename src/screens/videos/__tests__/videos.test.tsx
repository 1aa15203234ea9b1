import { createVideo } from "@test/content/contentFixtures";
import { pressControl, renderContent, setOnline } from "@test/content/renderContent";
import { act, screen } from "@testing-library/react-native";
import { openBrowserAsync } from "expo-web-browser";
import { playbackStatus$, playSoundscape } from "@/systems/playback/transport";

jest.mock("expo-web-browser");

async function openVideoFromLearn(video = createVideo()) {
    await renderContent("/learn", { videos: [video] });
    await pressControl(/^Pads that never sit still/);
}

test.each([
    ["/media/1/pads.mp4", "https://api.slowlight.test/media/1/pads.mp4"],
    ["https://example.com/live.m3u8", "https://example.com/live.m3u8"],
])("%s plays in the app", async (url, expectedUri) => {
    await openVideoFromLearn(createVideo({ url }));

    expect(screen.getByTestId("video-player")).toHaveTextContent(`playing ${expectedUri}`);
});

test("a page URL opens outside the app", async () => {
    await openVideoFromLearn(createVideo({ url: "https://example.com/watch", playback: "external" }));

    expect(openBrowserAsync).toHaveBeenCalledWith("https://example.com/watch", expect.anything());
    expect(screen.queryByTestId("video-player")).toBeNull();
});

test("a video stops the soundscape", async () => {
    await renderContent("/learn", { videos: [createVideo()] });
    await act(async () => playSoundscape());

    await pressControl(/^Pads that never sit still/);

    expect(playbackStatus$.peek()).toBe("stopped");
});

test("the next video replaces the one that is playing", async () => {
    await renderContent("/learn", {
        videos: [createVideo(), createVideo({ title: "Live", url: "/media/2/live.mp4" })],
    });
    await pressControl(/^Pads that never sit still/);

    await pressControl(/^Live/);

    expect(screen.getByTestId("video-player", { includeHiddenElements: true })).toHaveTextContent(
        /^playing .*live\.mp4/,
    );
});

test("a video that is opened again plays only on the top screen", async () => {
    await renderContent("/learn", { videos: [createVideo(), createVideo({ title: "Live" })] });
    await pressControl(/^Pads that never sit still/);
    await pressControl(/^Live/);

    await pressControl(/^Pads that never sit still/);

    expect(screen.getAllByTestId("video-player", { includeHiddenElements: true })).toHaveLength(1);
});

test("a video pauses when another tab opens", async () => {
    await openVideoFromLearn();

    await pressControl("Shop", "tab");

    expect(screen.getByTestId("video-player", { includeHiddenElements: true })).toHaveTextContent(/^paused/);
});

test("offline, a video is disabled with the reason", async () => {
    const video = createVideo();
    await renderContent(`/videos/${video.id}`, { videos: [video] });

    await setOnline(false);

    expect(screen.getByRole("button", { name: `Play ${video.title}` })).toBeDisabled();
    expect(screen.getByText("Videos need a connection.")).toBeOnTheScreen();
});
