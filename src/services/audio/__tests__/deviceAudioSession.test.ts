import { Platform } from "react-native";
import { AudioManager, PlaybackNotificationManager } from "react-native-audio-api";
import { createDeviceAudioSession } from "@/services/audio/deviceAudioSession";

const mockListeners = new Map();

function mockAddListener(eventName, listener) {
    mockListeners.set(eventName, listener);
    return { remove: () => mockListeners.delete(eventName) };
}

jest.mock("expo", () => ({ requireOptionalNativeModule: () => ({ addListener: mockAddListener }) }));
jest.mock("@/services/audio/assetFile", () => ({ loadAssetPath: async (assetId) => `/assets/${assetId}.jpg` }));
jest.mock("react-native-audio-api", () => ({
    AudioManager: {
        addSystemEventListener: mockAddListener,
        observeAudioInterruptions: jest.fn(),
        setAudioSessionActivity: jest.fn(),
        setAudioSessionOptions: jest.fn(),
    },
    PlaybackNotificationManager: {
        addEventListener: mockAddListener,
        enableControl: jest.fn(),
        hide: jest.fn(),
        isActive: jest.fn(),
        show: jest.fn(),
    },
}));

const LOCK_SCREEN = { title: "Corona", subtitle: "Paused · D Dorian", artwork: 7, isPlaying: false };

beforeEach(() => {
    const { isActive, show } = PlaybackNotificationManager;
    jest.clearAllMocks();
    isActive.mockImplementation(async () => show.mock.calls.length > 0);
});

async function translateEvent(eventName, payload, mixesWithOtherApps = false) {
    const session = createDeviceAudioSession();
    const events = [];
    session.subscribe((event) => events.push(event));
    await session.activate({ mixesWithOtherApps });
    mockListeners.get(eventName)(payload);
    return events;
}

test("the session uses the iOS category that the silent switch does not mute", async () => {
    await createDeviceAudioSession().activate({ mixesWithOtherApps: false });

    expect(AudioManager.setAudioSessionOptions.mock.lastCall).toMatchObject([
        { iosCategory: "playback", iosOptions: [] },
    ]);
});

test("playing under other apps mixes on iOS and takes no audio focus on Android", async () => {
    await createDeviceAudioSession().activate({ mixesWithOtherApps: true });

    expect(AudioManager.setAudioSessionOptions.mock.lastCall).toMatchObject([{ iosOptions: ["mixWithOthers"] }]);
    expect(AudioManager.observeAudioInterruptions).toHaveBeenCalledWith(Platform.OS === "ios");
});

test("deactivation gives up the session and the audio focus", async () => {
    await createDeviceAudioSession().deactivate();

    expect(AudioManager.setAudioSessionActivity).toHaveBeenCalledWith(false);
    expect(AudioManager.observeAudioInterruptions).toHaveBeenCalledWith(false);
});

test.each([
    ["interruption", { type: "began", shouldResume: false }, [{ type: "interruptionBegan" }]],
    ["interruption", { type: "ended", shouldResume: true }, [{ type: "interruptionEnded", shouldResume: true }]],
    ["routeChange", { reason: "OldDeviceUnavailable" }, [{ type: "outputDisconnected" }]],
    ["routeChange", { reason: "NewDeviceAvailable" }, []],
    ["becomingNoisy", {}, [{ type: "outputDisconnected" }]],
    ["callStateChange", { isInCall: true }, []],
    ["playbackNotificationPlay", {}, [{ type: "playCommand" }]],
    ["playbackNotificationPause", {}, [{ type: "pauseCommand" }]],
    ["playbackNotificationDismissed", {}, [{ type: "stopCommand" }]],
])("%s %j is reported as %j", async (eventName, payload, expectedEvents) => {
    expect(await translateEvent(eventName, payload)).toEqual(expectedEvents);
});

test("a call interrupts sound that plays without the audio focus", async () => {
    expect(await translateEvent("callStateChange", { isInCall: true }, true)).toEqual([{ type: "interruptionBegan" }]);
});

test("the lock screen gets the paused state in both platforms' terms, and a file path for the cover", async () => {
    await createDeviceAudioSession().setLockScreen(LOCK_SCREEN);

    expect(PlaybackNotificationManager.show.mock.lastCall).toMatchObject([
        { title: "Corona", state: "paused", speed: 0, artwork: { uri: "/assets/7.jpg" } },
    ]);
});

test("showing the lock screen registers Play and Pause, whose handlers the media player may have removed", async () => {
    await createDeviceAudioSession().setLockScreen(LOCK_SCREEN);

    expect(PlaybackNotificationManager.enableControl).toHaveBeenCalledWith("play", true);
    expect(PlaybackNotificationManager.enableControl).toHaveBeenCalledWith("pause", true);
});

test("a lock screen that was never shown is not hidden, because iOS rejects that call", async () => {
    await createDeviceAudioSession().setLockScreen(null);

    expect(PlaybackNotificationManager.hide).not.toHaveBeenCalled();
});

test("hiding the lock screen waits for an update in progress, which would show it again", async () => {
    const session = createDeviceAudioSession();

    await Promise.all([session.setLockScreen(LOCK_SCREEN), session.setLockScreen(null)]);

    const { enableControl, hide } = PlaybackNotificationManager;
    expect(hide.mock.invocationCallOrder[0]).toBeGreaterThan(enableControl.mock.invocationCallOrder.at(-1));
});
