const { TestEnvironment } = require("jest-environment-node");
require("../scripts/render/singleWorkerThread");

/** node-web-audio-api checks arguments with instanceof, so the sandbox shares the host's typed arrays. */
module.exports = class AudioEnvironment extends TestEnvironment {
    async setup() {
        await super.setup();
        Object.assign(this.global, { ArrayBuffer, Float32Array });
    }
};
