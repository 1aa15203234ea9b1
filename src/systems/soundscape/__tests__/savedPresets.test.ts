import AsyncStorage from "@react-native-async-storage/async-storage";
import { fakeServices } from "@test/fakes/fakeServices";
import { answerConfirmation } from "@/systems/overlays/confirmation";
import { parsePresetLink } from "@/systems/soundscape/presetLink";
import {
    deletePreset,
    renamePreset,
    saveCurrentMix,
    savedPresets$,
    sharePreset,
} from "@/systems/soundscape/savedPresets";
import { soundscape$ } from "@/systems/soundscape/soundscape";
import { loadPersistedState } from "@/systems/storage/persistedState";

function getSavedNames() {
    return savedPresets$.get().map(({ name }) => name);
}

test("a saved preset keeps its values when a slider moves afterwards", () => {
    soundscape$.mix.controls.pad.value.set(11);
    saveCurrentMix("Quiet");

    soundscape$.mix.controls.pad.value.set(99);

    expect(savedPresets$[0].mix.controls.pad.value.get()).toBe(11);
});

test("renaming the loaded preset also renames the soundscape", () => {
    saveCurrentMix("Quiet");

    renamePreset(savedPresets$[0].id.get(), "Quieter");

    expect([...getSavedNames(), soundscape$.name.get()]).toEqual(["Quieter", "Quieter"]);
});

test.each([
    [true, []],
    [false, ["Quiet"]],
])("answering %s to the delete question leaves %j", async (isConfirmed, expectedNames) => {
    saveCurrentMix("Quiet");

    const deletion = deletePreset(savedPresets$[0].get());
    answerConfirmation(isConfirmed);
    await deletion;

    expect(getSavedNames()).toEqual(expectedNames);
});

test("the shared message holds a link to the same mix", async () => {
    await sharePreset(soundscape$.get());

    expect(parsePresetLink(fakeServices.shareText.mock.calls[0][0]).mix).toEqual(soundscape$.mix.get());
});

test("one unreadable preset does not lose the others at launch", async () => {
    saveCurrentMix("First");
    saveCurrentMix("Second");
    const storedJson = await AsyncStorage.getItem("savedPresets");
    await AsyncStorage.setItem("savedPresets", storedJson.replace("dorian", "unknown"));

    await loadPersistedState();

    expect(getSavedNames()).toEqual(["First"]);
});
