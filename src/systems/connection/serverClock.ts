let clockOffsetMs = 0;

/** Takes the Date header of a response, which has a resolution of 1 s. */
export function recordServerDate(dateHeader: string): void {
    const serverTimeMs = Date.parse(dateHeader);
    if (!Number.isNaN(serverTimeMs)) {
        clockOffsetMs = serverTimeMs - Date.now();
    }
}

/** The time on the server, which enforces every deadline. Before the first response it is the device's time. */
export function getServerTimeMs(): number {
    return Date.now() + clockOffsetMs;
}
