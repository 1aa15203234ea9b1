import { ReadableStream } from "node:stream/web";
import type { ServerEvent } from "@/api/generated";
import type { CoachingServices } from "@/services/coaching/coachingServices";

/** The server's side of GET /events. It refuses connections until acceptConnections is called. */
export function createFakeEventStream() {
    const connections = new Set<{ enqueue: (chunk: Uint8Array) => void; close: () => void }>();
    let isAccepting = false;

    const sendText = (text: string) => {
        for (const connection of connections) {
            connection.enqueue(Uint8Array.from(Buffer.from(text)));
        }
    };
    const sendEvent = (event: ServerEvent) => sendText(`data: ${event}\n\n`);

    const openConnection: CoachingServices["fetchStream"] = async (_url, { signal }) => {
        if (!isAccepting) {
            throw new TypeError("Network request failed");
        }
        const body = new ReadableStream<Uint8Array>({
            start: (controller) => {
                connections.add(controller);
                signal.addEventListener("abort", () => {
                    connections.delete(controller);
                    controller.error(new Error("The request was aborted"));
                });
            },
        });
        sendEvent("resync");
        return { ok: true, body: body as globalThis.ReadableStream<Uint8Array> };
    };

    return {
        fetchStream: jest.fn(openConnection),
        sendEvent,
        sendKeepAlive: () => sendText(":\n\n"),
        getConnectionCount: () => connections.size,
        acceptConnections: () => {
            isAccepting = true;
        },
        closeConnections: () => {
            for (const connection of connections) {
                connection.close();
            }
            connections.clear();
        },
    };
}
