import { advanceAudio, playSoundscapeFor, runPlaybackSystem } from "@test/playbackSystem";
import { act, renderHook } from "@testing-library/react-native";
import { useIsScreenVisible } from "@/hooks/useIsScreenVisible";
import { setSleepTimer } from "@/systems/playback/sleepTimer";
import { stopSoundscape } from "@/systems/playback/transport";
import { useKeepScreenAwake } from "@/systems/playback/useKeepScreenAwake";

const mockActiveTags = new Set();

jest.mock("@/hooks/useIsScreenVisible", () => ({ useIsScreenVisible: jest.fn() }));
jest.mock("expo-keep-awake", () => ({
    activateKeepAwakeAsync: async (tag) => mockActiveTags.add(tag),
    deactivateKeepAwake: async (tag) => mockActiveTags.delete(tag),
}));

runPlaybackSystem();

let hook: ReturnType<typeof renderHook>;

beforeEach(async () => {
    useIsScreenVisible.mockReturnValue(true);
    await playSoundscapeFor(1);
    hook = renderHook(useKeepScreenAwake);
});

test("holds while sound plays on a visible screen", () => {
    expect(mockActiveTags.size).toBe(1);
});

test("releases when the sound stops", async () => {
    await act(() => {
        stopSoundscape();
        return advanceAudio(2);
    });

    expect(mockActiveTags.size).toBe(0);
});

test("releases when a sleep timer is set", () => {
    act(() => setSleepTimer(15));

    expect(mockActiveTags.size).toBe(0);
});

test("releases when another screen covers it", () => {
    useIsScreenVisible.mockReturnValue(false);
    hook.rerender();

    expect(mockActiveTags.size).toBe(0);
});
