import { observable } from "@legendapp/state";
import type { Failure } from "@/api/failure";
import { listBookings } from "@/api/generated";
import { type Session, type SessionKind, sessionSchema } from "@/systems/coaching/sessions/session";
import { createLatestRequest } from "@/systems/connection/latestRequest";
import { sendRequest } from "@/systems/connection/request";
import { createPersistedState } from "@/systems/storage/persistedState";
import { createLenientListSchema } from "@/systems/storage/storedFormat";

/** This device's bookings as the server last reported them. null until the first response. */
export const sessions$ = createPersistedState<Session[] | null>({
    key: "sessions",
    schema: createLenientListSchema(sessionSchema).nullable(),
    initialValue: null,
});

export const sessionsFailure$ = observable<Failure | undefined>();

export const refreshSessions = createLatestRequest(
    () => sendRequest(() => listBookings()),
    ({ data, failure }) => {
        sessionsFailure$.set(failure);
        if (data) {
            sessions$.set(data);
        }
    },
);

export function retrySessions(): void {
    sessionsFailure$.set(undefined);
    void refreshSessions();
}

/** Stores the response to a change. The refresh supersedes any list that was requested before that change. */
export function storeSession(session: Session): void {
    const otherSessions = (sessions$.peek() ?? []).filter(({ id }) => id !== session.id);
    sessions$.set([...otherSessions, session]);
    void refreshSessions();
}

export function findSession(sessionId: string | null | undefined): Session | undefined {
    return sessions$.get()?.find(({ id }) => id === sessionId);
}

export function findUnpaidSession(): Session | undefined {
    return sessions$.get()?.find(({ status }) => status === "pending_payment");
}

/** The free consultation, until this device has used it. */
export function getSuggestedKind(): SessionKind {
    const isUsed = sessions$.get()?.some(({ kind, status }) => kind === "consult" && status !== "cancelled");
    return isUsed ? "session" : "consult";
}
