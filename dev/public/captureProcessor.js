/** The browser's counterpart of the phone's worklet node: it posts its stereo input in blocks. */
class CaptureProcessor extends AudioWorkletProcessor {
    frameCount = 0;
    isStopped = false;

    constructor({ processorOptions: { blockFrameCount } }) {
        super();
        this.block = { left: new Float32Array(blockFrameCount), right: new Float32Array(blockFrameCount) };
        this.port.onmessage = () => {
            this.isStopped = true;
        };
    }

    process([[left, right]]) {
        if (left) {
            this.block.left.set(left, this.frameCount);
            this.block.right.set(right, this.frameCount);
            this.frameCount += left.length;
        }
        if (this.frameCount === this.block.left.length) {
            this.port.postMessage(this.block);
            this.frameCount = 0;
        }
        return !this.isStopped;
    }
}

registerProcessor("capture", CaptureProcessor);
