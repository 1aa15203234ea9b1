import { createParser } from "eventsource-parser";
import type { ServerEvent } from "@/api/generated";
import { getServices } from "@/services/services";
import type { Disposer } from "@/utils/disposers";

// The server sends a comment every 15 s, so a longer silence means that the connection is half-open.
const IDLE_TIMEOUT_MS = 40_000;
const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

/** Exponential backoff. The jitter spreads the reconnections that follow a server restart. */
function getReconnectDelayMs(failureCount: number): number {
    return Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS) * (1 - Math.random() / 2);
}

/** Settles when the connection ends, fails, idles or is aborted. */
async function readEvents(
    deviceId: string,
    controller: AbortController,
    onEvent: (event: ServerEvent) => void,
): Promise<void> {
    const { apiBaseUrl, fetchStream } = getServices();
    const parser = createParser({ onEvent: ({ data }) => onEvent(data as ServerEvent) });
    const decoder = new TextDecoder();
    let idleTimer = setTimeout(() => controller.abort(), IDLE_TIMEOUT_MS);
    try {
        const { ok, body } = await fetchStream(`${apiBaseUrl}/events`, {
            headers: { Accept: "text/event-stream", "X-Device-Id": deviceId },
            signal: controller.signal,
        });
        if (!ok || !body) {
            return;
        }
        const reader = body.getReader();
        for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
            clearTimeout(idleTimer);
            idleTimer = setTimeout(() => controller.abort(), IDLE_TIMEOUT_MS);
            parser.feed(decoder.decode(chunk.value, { stream: true }));
        }
    } finally {
        clearTimeout(idleTimer);
    }
}

/** Keeps GET /events connected until the returned function is called. */
export function openEventStream(deviceId: string, onEvent: (event: ServerEvent) => void): Disposer {
    let controller: AbortController;
    let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
    let failureCount = 0;

    const handleEvent = (event: ServerEvent): void => {
        failureCount = 0;
        onEvent(event);
    };

    // Every end of a connection goes through abort(), so that exactly one reconnection follows it.
    const openConnection = (): void => {
        const attempt = new AbortController();
        const abortAttempt = (): void => attempt.abort();
        attempt.signal.addEventListener("abort", () => {
            reconnectTimer = setTimeout(openConnection, getReconnectDelayMs(failureCount));
            failureCount += 1;
        });
        controller = attempt;
        readEvents(deviceId, attempt, handleEvent).then(abortAttempt, abortAttempt);
    };

    openConnection();
    return () => {
        controller.abort();
        clearTimeout(reconnectTimer);
    };
}
