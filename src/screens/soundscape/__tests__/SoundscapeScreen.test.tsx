import { PHONE_WINDOW, renderApp, TABLET_WINDOW } from "@test/renderApp";
import { fireEvent, screen } from "@testing-library/react-native";
import { getStringAsync } from "expo-clipboard";
import { BUILT_IN_PRESETS, DEFAULT_PRESET } from "@/audio/soundscape/presets";
import { createPresetLink } from "@/systems/soundscape/presetLink";
import { savedPresets$ } from "@/systems/soundscape/savedPresets";
import { soundscape$ } from "@/systems/soundscape/soundscape";
import { loadPersistedState } from "@/systems/storage/persistedState";

jest.mock("expo-clipboard", () => ({ getStringAsync: jest.fn() }));

function pressControl(name, role = "button") {
    fireEvent.press(screen.getByRole(role, { name }));
}

function savePresetAs(name) {
    pressControl("Save as preset");
    fireEvent.changeText(screen.getByLabelText("Name"), name);
    pressControl("Save");
}

test.each([
    ["a phone shows the ten layers", PHONE_WINDOW, 10],
    ["a tablet shows the ten layers and five macros", TABLET_WINDOW, 15],
])("%s, each with an animate switch", async (_, window, expectedCount) => {
    await renderApp("/soundscape", window);

    expect(screen.getAllByRole("adjustable")).toHaveLength(expectedCount);
    expect(screen.getAllByRole("switch")).toHaveLength(expectedCount);
});

test("launch restores the last mix without playing", async () => {
    soundscape$.mix.controls.pad.value.set(12);
    await loadPersistedState();

    await renderApp("/soundscape");

    expect(screen.getByRole("adjustable", { name: "Pad" })).toHaveAccessibilityValue({ now: 12 });
    expect(screen.getByRole("button", { name: "Play" })).toBeOnTheScreen();
});

test("the key sheet sets the root and the scale", async () => {
    await renderApp("/soundscape");

    pressControl("Key: D Dorian");
    pressControl("F", "radio");
    pressControl("Lydian", "radio");

    expect(soundscape$.mix.get()).toMatchObject({ root: 5, scale: "lydian" });
});

test("a preset name is trimmed and may be 40 emoji long", async () => {
    await renderApp("/soundscape");

    savePresetAs(` ${"🌙".repeat(40)} `);

    expect(savedPresets$[0].name.get()).toBe("🌙".repeat(40));
});

test.each(["  ", "x".repeat(41)])("the preset name %j is refused with the limit", async (name) => {
    await renderApp("/soundscape");

    savePresetAs(name);

    expect(screen.getByText("Enter a name of 1 to 40 characters.")).toBeOnTheScreen();
});

test("a shared link opens its preset from a cold start", async () => {
    const { mix } = BUILT_IN_PRESETS[4];

    const app = await renderApp(createPresetLink("Shared rain", mix).replace("slowlight:/", ""));

    expect(app.getPathname()).toBe("/soundscape");
    expect(soundscape$.get()).toMatchObject({ name: "Shared rain", mix });
});

test("a damaged link shows a message and changes nothing", async () => {
    await renderApp("/preset/eyJ2ZXJzaW9u");

    expect(screen.getByText("That preset link is damaged or incomplete.")).toBeOnTheScreen();
    expect(soundscape$.mix.get()).toEqual(DEFAULT_PRESET.mix);
});

test("a pasted link loads its preset", async () => {
    getStringAsync.mockResolvedValueOnce(createPresetLink("Shared rain", DEFAULT_PRESET.mix));
    await renderApp("/soundscape");
    pressControl("Presets", "radio");

    pressControl("Paste a link");

    expect(await screen.findByRole("button", { name: "Preset: Shared rain" })).toBeOnTheScreen();
});

test("an unreadable clipboard says what to do", async () => {
    getStringAsync.mockRejectedValueOnce(new Error("Clipboard permission denied"));
    await renderApp("/soundscape");
    pressControl("Presets", "radio");

    pressControl("Paste a link");

    expect(await screen.findByText(/^Nothing to paste/)).toBeOnTheScreen();
});
