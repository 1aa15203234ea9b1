import { scheduleOnRN } from "react-native-worklets";
import { startDeviceCapture } from "@/services/audio/deviceCapture";

jest.mock("react-native-worklets", () => ({ scheduleOnRN: jest.fn() }));

class TestNode {
    outputs = new Set();

    constructor(_context, options) {
        this.options = options;
    }

    connect(node) {
        this.outputs.add(node);
        return node;
    }

    disconnect(node) {
        this.outputs = new Set([...this.outputs].filter((output) => node && output !== node));
    }
}

function getDownstreamNodes(node) {
    return [...node.outputs].flatMap((output) => [output, ...getDownstreamNodes(output)]);
}

function startCapture() {
    scheduleOnRN.mockClear();
    const context = { destination: new TestNode(), createWorkletNode: jest.fn(() => new TestNode()) };
    const source = new TestNode();
    const blocks = [];
    const stopCapture = startDeviceCapture({ context, GainNode: TestNode }, source, (block) => blocks.push(block));
    const [[runWorklet]] = context.createWorkletNode.mock.calls;
    return { context, source, blocks, stopCapture, runWorklet };
}

function runScheduledCalls() {
    for (const [callback, ...args] of scheduleOnRN.mock.calls) {
        callback(...args);
    }
}

test("the node runs a worklet on the audio runtime, with stereo blocks of 8192 frames", () => {
    const { context, runWorklet } = startCapture();

    expect(context.createWorkletNode).toHaveBeenCalledWith(runWorklet, 8192, 2, "AudioRuntime");
    expect(jest.requireActual("react-native-worklets").isWorkletFunction(runWorklet)).toBe(true);
});

test("the branch begins with an explicit gain and reaches the destination muted", () => {
    const { context, source } = startCapture();

    const [firstNode, , lastNode, destination] = getDownstreamNodes(source);

    expect(firstNode.options).toEqual({ gain: 1, channelCount: 2, channelCountMode: "explicit" });
    expect(lastNode.options.gain).toBe(0);
    expect(destination).toBe(context.destination);
});

test("the audio thread does not run onBlock", () => {
    const { blocks, runWorklet } = startCapture();

    runWorklet([Float32Array.of(1), Float32Array.of(2)]);

    expect(blocks).toEqual([]);
});

test("blocks reach the JavaScript thread in order, with their channels", () => {
    const { blocks, runWorklet } = startCapture();

    runWorklet([Float32Array.of(1), Float32Array.of(2)]);
    runWorklet([Float32Array.of(3), Float32Array.of(4)]);
    runScheduledCalls();

    expect(blocks).toEqual([
        { left: Float32Array.of(1), right: Float32Array.of(2) },
        { left: Float32Array.of(3), right: Float32Array.of(4) },
    ]);
});

test("a block that arrives after the stop is dropped", () => {
    const { blocks, runWorklet, stopCapture } = startCapture();
    runWorklet([Float32Array.of(1), Float32Array.of(2)]);

    stopCapture();
    runScheduledCalls();

    expect(blocks).toEqual([]);
});

test("stopping detaches the branch at both ends", () => {
    const { source, stopCapture } = startCapture();
    const lastNode = getDownstreamNodes(source).at(-2);

    stopCapture();

    expect([source.outputs.size, lastNode.outputs.size]).toEqual([0, 0]);
});
