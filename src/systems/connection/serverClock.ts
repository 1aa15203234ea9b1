// The Date header is truncated to seconds and delayed by the network, so a smaller offset is measurement error.
const MIN_CLOCK_OFFSET_MS = 30_000;

let clockOffsetMs = 0;

export function recordServerDate(dateHeader: string): void {
    const offsetMs = Date.parse(dateHeader) - Date.now();
    if (!Number.isNaN(offsetMs)) {
        clockOffsetMs = Math.abs(offsetMs) < MIN_CLOCK_OFFSET_MS ? 0 : offsetMs;
    }
}

/** The time on the server, which enforces every deadline. Before the first response it is the device's time. */
export function getServerTimeMs(): number {
    return Date.now() + clockOffsetMs;
}
