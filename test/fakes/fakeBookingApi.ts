import { createBooking, createPayment, SESSION_PRICE } from "@test/fakes/bookingFixtures";
import { createErrorResponse, type FakeRequest } from "@test/fakes/fakeHttpServer";
import { fakeServices } from "@test/fakes/fakeServices";
import type {
    Application,
    Booking,
    ErrorCode,
    NewApplication,
    NewBooking,
    Offers,
    Slot,
    SlotKind,
} from "@/api/generated";

export function createSlot(id: string, startUtc: string, kind: SlotKind = "consult"): Slot {
    return { id, kind, startUtc, lengthMin: kind === "consult" ? 15 : 60, status: "open" };
}

export function createRefusal(code: ErrorCode, message = "The server refused.") {
    return createErrorResponse(409, { code, message });
}

function createState() {
    const terms: Offers = {
        offers: [
            { kind: "consult", lengthMin: 15, price: null, unavailableReason: null },
            { kind: "session", lengthMin: 60, price: SESSION_PRICE, unavailableReason: null },
        ],
        paymentMethod: "checkout",
        holdSeconds: 600,
        leadTimeHours: 12,
        changeWindowHours: 24,
    };
    return {
        terms,
        slots: [
            createSlot("tuesday-1700", "2027-01-12T16:00:00Z"),
            createSlot("tuesday-1730", "2027-01-12T16:30:00Z"),
            createSlot("wednesday-1900", "2027-01-13T18:00:00Z", "session"),
        ],
        hold: null as { slotId: string; expiresAtMs: number } | null,
        bookings: [] as Booking[],
        applications: [] as Application[],
    };
}

/** Repeats the first result for a known Idempotency-Key. A refusal does not use the key up. */
function makeIdempotent<Body>(createResult: (body: Body) => object) {
    const submissionsByKey = new Map<unknown, { bodyJson: string; result: object }>();
    return ({ headers, body }: FakeRequest<Body>) => {
        const key = headers["Idempotency-Key"];
        const submission = submissionsByKey.get(key) ?? { bodyJson: JSON.stringify(body), result: createResult(body) };
        if ("id" in submission.result) {
            submissionsByKey.set(key, submission);
        }
        return submission.bodyJson === JSON.stringify(body)
            ? submission.result
            : createRefusal("idempotency_key_reused");
    };
}

/** Serves the booking routes for one device from state that a test may change. The real rules are the server's tests. */
export function startFakeBookingApi() {
    const { server, eventStream } = fakeServices;
    const state = createState();

    const getHoldSeconds = (slotId: string) =>
        state.hold?.slotId === slotId ? Math.ceil((state.hold.expiresAtMs - performance.now()) / 1000) : 0;
    const listSlots = () =>
        state.slots
            .filter(({ id }) => !state.bookings.some(({ slotId, status }) => slotId === id && status !== "cancelled"))
            .map((slot): Slot => {
                const holdRemainingSeconds = getHoldSeconds(slot.id);
                return holdRemainingSeconds > 0 ? { ...slot, status: "held", holdRemainingSeconds } : slot;
            });
    const findSlot = (slotId: string) => listSlots().find(({ id }) => id === slotId);
    const getBooking = (bookingId: string) => state.bookings.filter(({ id }) => id === bookingId)[0];

    const bookSlot = makeIdempotent((form: NewBooking) => {
        const slot = findSlot(form.slotId);
        if (slot?.status !== "held") {
            return createRefusal(slot ? "hold_expired" : "slot_unavailable");
        }
        const unpaid = slot.kind === "session" && { status: "pending_payment" as const, payment: createPayment() };
        const id = `booking-${state.bookings.length + 1}`;
        state.hold = null;
        state.bookings.push(createBooking({ ...form, ...unpaid, id, kind: slot.kind, startUtc: slot.startUtc }));
        return getBooking(id);
    });
    const storeApplication = makeIdempotent((form: NewApplication) => {
        const id = `application-${state.applications.length + 1}`;
        const createdAt = new Date().toISOString();
        state.applications.unshift({ ...form, id, createdAt, sampleUrl: form.sampleUrl ?? null, status: "submitted" });
        return state.applications[0];
    });

    server.setHandler("GET /offers", () => state.terms);
    server.setHandler("GET /slots", listSlots);
    server.setHandler("POST /slots/{id}/hold", (_request, { id }) => {
        if (!findSlot(id)) {
            return createRefusal("slot_unavailable");
        }
        state.hold = { slotId: id, expiresAtMs: performance.now() + state.terms.holdSeconds * 1000 };
        return findSlot(id);
    });
    server.setHandler("DELETE /slots/{id}/hold", () => {
        state.hold = null;
    });
    server.setHandler("GET /bookings", () => state.bookings);
    server.setHandler("POST /bookings", bookSlot);
    server.setHandler<{ done: boolean }>("PUT /bookings/{id}/checklist/{index}", ({ body }, { id, index }) => {
        getBooking(id).checklist[Number(index)].done = body.done;
        return getBooking(id);
    });
    server.setHandler("GET /applications", () => state.applications);
    server.setHandler("POST /applications", storeApplication);
    eventStream.acceptConnections();

    return Object.assign(state, { bookSlot, storeApplication });
}
