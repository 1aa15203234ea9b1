import { createVaultFile, createVaultItem } from "@test/content/contentFixtures";
import { pressControl, renderContent } from "@test/content/renderContent";
import { fakeServices } from "@test/fakes/fakeServices";
import { act, screen } from "@testing-library/react-native";
import { audioSettings$ } from "@/systems/audio/audioSettings";
import { saveCurrentMix, savedPresets$ } from "@/systems/soundscape/savedPresets";
import { startDownload } from "@/systems/vault/downloads";

describe("with notification permission denied", () => {
    beforeEach(async () => {
        fakeServices.notifications.requestPermission.mockResolvedValue(false);
        await renderContent("/settings");
        await pressControl(/^Vault news/, "switch");
    });

    test("an inbox-only note shows", () => {
        expect(screen.getByText("Inbox only")).toBeOnTheScreen();
    });

    test("the note disappears once permission is given in the system's settings", async () => {
        await pressControl("Change");

        expect(screen.queryByText("Inbox only")).toBeNull();
    });
});

describe("Clear downloads", () => {
    const takePath = "take-id/Corona.wav";

    beforeEach(async () => {
        const file = createVaultFile();
        saveCurrentMix("Evening");
        await renderContent("/settings", { vaultItems: [createVaultItem({ file })] });
        fakeServices.takeFiles.openFile(takePath).close();
        await act(() => startDownload(file));
        await pressControl("Clear downloads, 1 vault file · 1 KB");
        await pressControl(/^Clear downloads$/);
    });

    test("deletes the vault's files", () => {
        expect(screen.getByText("Nothing downloaded")).toBeOnTheScreen();
    });

    test("leaves takes", async () => {
        expect(await fakeServices.takeFiles.listFiles()).toMatchObject([{ path: takePath }]);
    });

    test("leaves presets", () => {
        expect(savedPresets$.peek()).toMatchObject([{ name: "Evening" }]);
    });
});

test("the mixing switch changes the audio setting", async () => {
    await renderContent("/settings");

    await pressControl(/^Play under other apps/, "switch");

    expect(audioSettings$.playsUnderOtherApps.peek()).toBe(true);
});

test("Privacy says what the server receives", async () => {
    await renderContent("/settings");

    await pressControl(/^Privacy/);

    expect(screen.getByRole("heading", { name: "What the server receives" })).toBeOnTheScreen();
});

test("a license opens with its full text", async () => {
    await renderContent("/licenses");

    await pressControl("Inter, OFL-1.1");

    expect(screen.getByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
});
