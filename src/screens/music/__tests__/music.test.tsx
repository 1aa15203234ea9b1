import { createRelease } from "@test/content/contentFixtures";
import { pressControl, publishContent, renderContent, setOnline } from "@test/content/renderContent";
import { fakeServices } from "@test/fakes/fakeServices";
import { act, screen } from "@testing-library/react-native";
import { openBrowserAsync } from "expo-web-browser";
import { DEFAULT_PRESET } from "@/audio/soundscape/presets";
import { media$ } from "@/systems/playback/media";
import { createPresetLink } from "@/systems/soundscape/presetLink";
import { soundscape$ } from "@/systems/soundscape/soundscape";

jest.mock("expo-web-browser");

const lowSun = createRelease();
const corona = createRelease({ title: "Corona", project: "second" });

function renderRelease(release = lowSun) {
    return renderContent(`/releases/${release.id}`, { releases: [release] });
}

test("a project's chip shows only its releases", async () => {
    await renderContent("/music", { releases: [lowSun, corona] });

    await pressControl("Outer Signal", "radio");

    expect(screen.getByText("Corona")).toBeOnTheScreen();
    expect(screen.queryByText("Low Sun")).toBeNull();
});

test("the grid shows all releases when the chosen project loses its last one", async () => {
    await renderContent("/music", { releases: [lowSun, corona] });
    await pressControl("Outer Signal", "radio");

    await publishContent({ releases: [lowSun] });

    expect(screen.getByText("Low Sun")).toBeOnTheScreen();
});

test("a grid of 500 releases mounts only those near the viewport", async () => {
    await renderContent("/music", { releases: Array.from({ length: 500 }, () => createRelease()) });

    expect(screen.getAllByText("Low Sun").length).toBeLessThan(30);
});

test("a release opens within the Music tab", async () => {
    const app = await renderContent("/music", { releases: [lowSun] });

    await pressControl(/^Low Sun/);

    expect(app.getSegments()).toEqual(["(tabs)", "(music)", "releases", "[id]"]);
});

test("a track plays its preview from the server", async () => {
    await renderRelease();

    await pressControl("Preview Harbour Lights");

    expect(fakeServices.mediaPlayer.source?.uri).toBe(fakeServices.apiBaseUrl + lowSun.tracks[1].previewUrl);
});

test("Preview all advances through the release", async () => {
    await renderRelease();
    await pressControl("Preview all");

    act(() => fakeServices.mediaPlayer.emit({ type: "ended" }));

    expect(screen.getByRole("button", { name: "Pause Harbour Lights" })).toBeOnTheScreen();
});

test("a paused preview resumes with the same track", async () => {
    await renderRelease();
    await pressControl("Preview Harbour Lights");
    await pressControl("Pause");

    await pressControl("Preview all");

    expect(media$.peek()).toMatchObject({ status: "playing", item: { title: "Harbour Lights" } });
});

test("a preview shows in the now-playing strip of another tab", async () => {
    await renderRelease();
    await pressControl("Preview all");

    await pressControl("Shop", "tab");

    expect(screen.getByRole("button", { name: /^Now playing: First Frost/ })).toBeOnTheScreen();
});

test("offline, previews are disabled with the reason", async () => {
    await renderRelease();

    await setOnline(false);

    expect(screen.queryAllByRole("button", { name: /^Preview/, disabled: false })).toEqual([]);
    expect(screen.getByText("Previews need a connection.")).toBeOnTheScreen();
});

test("Play endlessly opens the release's preset in the soundscape", async () => {
    const presetLink = createPresetLink("Winter Light", DEFAULT_PRESET.mix);
    const app = await renderRelease(createRelease({ presetLink }));

    await pressControl("Play endlessly");

    expect(app.getPathname()).toBe("/soundscape");
    expect(soundscape$.name.peek()).toBe("Winter Light");
});

test("a long story expands to its last paragraph", async () => {
    await renderRelease(
        createRelease({ story: `${"Recorded at dusk. ".repeat(20)}\n\nNothing was added after dark.` }),
    );

    await pressControl("Read the story of this release");

    expect(screen.getByText("Nothing was added after dark.")).toBeOnTheScreen();
});

test("a service's link opens its page", async () => {
    await renderRelease();

    await pressControl("Bandcamp", "link");

    expect(openBrowserAsync).toHaveBeenCalledWith("https://example.com/low-sun", expect.anything());
});

test("sharing a release names its project and its first link", async () => {
    await renderRelease();

    await pressControl("Share");

    expect(fakeServices.shareText).toHaveBeenCalledWith("Low Sun by Slowlight\nhttps://example.com/low-sun");
});
