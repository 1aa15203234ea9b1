/** The native engine ignores a buffer's own sample rate, so the bank, the context and takes all use this one. */
export const SAMPLE_RATE = 48_000;
