import { changeAppState } from "@test/changeAppState";
import { fakeServices } from "@test/fakes/fakeServices";
import { subscribeToServerEvent } from "@/systems/connection/serverEvents";
import { startConnectionSystem } from "@/systems/connection/startConnectionSystem";
import { combineDisposers } from "@/utils/disposers";

const onSlotsEvent = jest.fn();
let stopSystem: () => void;

async function startSystem() {
    stopSystem = combineDisposers([subscribeToServerEvent("slots", onSlotsEvent), startConnectionSystem()]);
    await jest.advanceTimersByTimeAsync(0);
}

async function startConnectedSystem() {
    fakeServices.eventStream.acceptConnections();
    await startSystem();
    onSlotsEvent.mockClear();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => stopSystem());

test("a subscriber receives only its own event", async () => {
    await startConnectedSystem();

    fakeServices.eventStream.sendEvent("content");
    fakeServices.eventStream.sendEvent("slots");
    await jest.advanceTimersByTimeAsync(0);

    expect(onSlotsEvent).toHaveBeenCalledTimes(1);
});

test("a closed stream reconnects within a second and tells subscribers to catch up", async () => {
    await startConnectedSystem();

    fakeServices.eventStream.closeConnections();
    await jest.advanceTimersByTimeAsync(1000);

    expect(onSlotsEvent).toHaveBeenCalledTimes(1);
});

test("the delay between failed connections doubles up to 30 s", async () => {
    const randomSpy = jest.spyOn(Math, "random").mockReturnValue(0);
    const attemptSeconds = [];
    const startTimeMs = Date.now();
    fakeServices.fetchStream.mockImplementation(async () => {
        attemptSeconds.push((Date.now() - startTimeMs) / 1000);
        return { ok: false, body: null };
    });

    await startSystem();
    await jest.advanceTimersByTimeAsync(100_000);
    randomSpy.mockRestore();

    expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
});

test("a silent stream is replaced after 40 s", async () => {
    await startConnectedSystem();

    await jest.advanceTimersByTimeAsync(41_000);

    expect(fakeServices.fetchStream).toHaveBeenCalledTimes(2);
    expect(fakeServices.eventStream.getConnectionCount()).toBe(1);
});

test("keep-alive comments keep the stream open", async () => {
    await startConnectedSystem();

    await jest.advanceTimersByTimeAsync(30_000);
    fakeServices.eventStream.sendKeepAlive();
    await jest.advanceTimersByTimeAsync(30_000);

    expect(fakeServices.fetchStream).toHaveBeenCalledTimes(1);
});

test.each([
    ["in the background", () => changeAppState("background"), () => changeAppState("active")],
    ["offline", () => fakeServices.network.setOnline(false), () => fakeServices.network.setOnline(true)],
])("the stream is closed exactly while the app is %s", async (_state, enterState, leaveState) => {
    await startConnectedSystem();

    enterState();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(fakeServices.eventStream.getConnectionCount()).toBe(0);

    leaveState();
    expect(fakeServices.eventStream.getConnectionCount()).toBe(1);
});
