import { createVaultFile, createVaultItem } from "@test/content/contentFixtures";
import { pressControl, renderContent, setOnline } from "@test/content/renderContent";
import { stallDownload } from "@test/fakes/fakeContentFiles";
import { fakeServices } from "@test/fakes/fakeServices";
import { screen } from "@testing-library/react-native";
import { DEFAULT_PRESET } from "@/audio/soundscape/presets";
import { createPresetLink } from "@/systems/soundscape/presetLink";
import { soundscape$ } from "@/systems/soundscape/soundscape";

const samplePack = createVaultItem();

function renderVaultItem(item = samplePack) {
    return renderContent(`/vault-items/${item.id}`, { vaultItems: [item] });
}

test("a type's chip shows only its items", async () => {
    await renderContent("/vault", { vaultItems: [samplePack, createVaultItem({ type: "guide", title: "Low end" })] });

    await pressControl("Guides", "radio");

    expect(screen.getByText("Low end")).toBeOnTheScreen();
    expect(screen.queryByText("Tape Textures")).toBeNull();
});

test("a downloaded item is marked in the list", async () => {
    await renderContent("/vault", { vaultItems: [samplePack] });

    await pressControl("Download Tape Textures");

    expect(screen.getByRole("button", { name: "Downloaded: Tape Textures" })).toBeOnTheScreen();
});

test("offline, a download is disabled with the reason", async () => {
    await renderContent("/vault", { vaultItems: [samplePack] });

    await setOnline(false);

    expect(screen.getByRole("button", { name: "Download Tape Textures: needs a connection" })).toBeDisabled();
});

describe("during a download", () => {
    beforeEach(async () => {
        await renderVaultItem();
        fakeServices.contentFiles.setDownloadHandler(stallDownload);
        await pressControl("Download · 1 KB");
    });

    test("its progress shows", () => {
        expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({ now: 40 });
    });

    test("Cancel offers the download again", async () => {
        await pressControl("Cancel");

        expect(screen.getByRole("button", { name: "Download · 1 KB" })).toBeEnabled();
    });
});

test("a downloaded file opens offline", async () => {
    await renderVaultItem();
    await pressControl("Download · 1 KB");
    await setOnline(false);

    await pressControl("Open or save");

    expect(fakeServices.contentFiles.sharedPaths).toEqual([expect.stringMatching(/Tape Textures\.zip$/)]);
});

test("a downloaded video plays in the app offline", async () => {
    await renderVaultItem(createVaultItem({ title: "A drone", file: createVaultFile("drone.mp4", "video/mp4") }));
    await pressControl("Download · 1 KB");
    await setOnline(false);

    await pressControl("Play A drone");

    expect(screen.getByTestId("video-player")).toHaveTextContent(/^playing file:.*drone\.mp4$/);
});

test("a streaming video keeps its source when its download ends", async () => {
    await renderVaultItem(createVaultItem({ title: "A drone", file: createVaultFile("drone.mp4", "video/mp4") }));
    await pressControl("Play A drone");

    await pressControl("Download · 1 KB");

    expect(screen.getByTestId("video-player")).toHaveTextContent(/^playing https:.*drone\.mp4$/);
});

test("a soundscape preset loads into the soundscape", async () => {
    const presetLink = createPresetLink("Four in the Morning", DEFAULT_PRESET.mix);
    await renderVaultItem(createVaultItem({ type: "preset", file: null, presetLink }));

    await pressControl("Play in the soundscape");

    expect(soundscape$.name.peek()).toBe("Four in the Morning");
});
