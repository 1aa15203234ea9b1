// node-web-audio-api runs its asynchronous calls as Tokio tasks. renderWebAudio needs them to run one at a time, so this
// file is loaded before the library.
process.env.TOKIO_WORKER_THREADS = "1";
