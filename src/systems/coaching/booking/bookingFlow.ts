import { ObservableHint, type OpaqueObject, observable } from "@legendapp/state";
import { type Failure, isOutcomeUnknown } from "@/api/failure";
import { holdSlot, releaseHold } from "@/api/generated";
import { availability$, refreshAvailability } from "@/systems/coaching/booking/availability";
import { expireHold, heldSlot$, reconcileHold, setHeldSlot } from "@/systems/coaching/booking/hold";
import type { Session, SessionKind } from "@/systems/coaching/sessions/session";
import { getSuggestedKind } from "@/systems/coaching/sessions/sessions";
import { type RequestResult, sendRequest } from "@/systems/connection/request";
import { presentToast } from "@/systems/overlays/toast";
import { timeZoneOverride$ } from "@/systems/time/timeSettings";
import type { LocalDate } from "@/systems/time/zonedTime";
import type { Disposer } from "@/utils/disposers";

interface FailedRequest {
    failure: Failure;
    retryRequest: () => unknown;
}

interface BookingFlow {
    /** Whether the booking screen is showing. */
    isOpen: boolean;
    step: "time" | "details";
    /** kind and date are null until the student chooses them. */
    kind: SessionKind | null;
    date: LocalDate | null;
    /** The slot whose hold request is in flight. */
    requestedSlotId: string | null;
    isSubmitting: boolean;
    failedRequest: OpaqueObject<FailedRequest> | null;
    /** Once set, the screen shows this session's payment or result instead of a step. */
    sessionId: string | null;
}

function createClosedFlow(): BookingFlow {
    return {
        isOpen: false,
        step: "time",
        kind: null,
        date: null,
        requestedSlotId: null,
        isSubmitting: false,
        failedRequest: null,
        sessionId: null,
    };
}

export const bookingFlow$ = observable(createClosedFlow());

export function isRequestInFlight(): boolean {
    return bookingFlow$.requestedSlotId.get() !== null || bookingFlow$.isSubmitting.get();
}

// A slot list that arrives during a release still shows the hold, which must not be adopted again.
const releasingSlotIds = new Set<string>();

async function releaseSlot(slotId: string): Promise<void> {
    releasingSlotIds.add(slotId);
    // A failure needs no handling, because the hold expires by itself.
    await sendRequest(() => releaseHold({ path: { id: slotId } }));
    releasingSlotIds.delete(slotId);
    await refreshAvailability();
}

function releaseHeldSlot(): void {
    const slot = heldSlot$.peek();
    setHeldSlot(null);
    // A release could overtake the submission, which needs the hold.
    if (slot && !bookingFlow$.isSubmitting.peek()) {
        void releaseSlot(slot.id);
    }
}

/** The returned function releases the hold and resets the flow. Typed text is stored elsewhere, and stays. */
export function openBookingFlow(): Disposer {
    bookingFlow$.isOpen.set(true);
    const stopReconciling = availability$.onChange(({ value: availability }) => {
        // While a request's outcome is unknown, a hold may be missing because it became a booking.
        const failure = bookingFlow$.failedRequest.peek()?.failure;
        if (availability && !isRequestInFlight() && !(failure && isOutcomeUnknown(failure))) {
            reconcileHold(availability.slots.filter(({ id }) => !releasingSlotIds.has(id)));
        }
    });
    // The chosen date may have no slots in another time zone.
    const stopResettingDate = timeZoneOverride$.onChange(() => bookingFlow$.date.set(null));

    return () => {
        stopReconciling();
        stopResettingDate();
        releaseHeldSlot();
        bookingFlow$.set(createClosedFlow());
    };
}

export function getSelectedKind(): SessionKind {
    return bookingFlow$.kind.get() ?? heldSlot$.get()?.kind ?? getSuggestedKind();
}

export function selectKind(kind: SessionKind): void {
    if (kind !== getSelectedKind()) {
        releaseHeldSlot();
        bookingFlow$.assign({ kind, step: "time", date: null, requestedSlotId: null, failedRequest: null });
    }
}

export function reportFailure(failure: Failure, retryRequest: FailedRequest["retryRequest"]): void {
    if (!bookingFlow$.isOpen.peek()) {
        presentToast({ tone: "error", message: `Couldn’t confirm your booking. ${failure.message}` });
        return;
    }
    if (failure.code === "hold_expired") {
        expireHold();
        return;
    }
    if (failure.code === "slot_unavailable" || failure.code === "offer_unavailable") {
        setHeldSlot(null);
        bookingFlow$.step.set("time");
    }
    bookingFlow$.failedRequest.set(ObservableHint.opaque({ failure, retryRequest }));
}

/** The server frees this device's earlier hold. */
export async function selectSlot(slotId: string): Promise<void> {
    // Two requests in flight could reach the server in either order.
    if (isRequestInFlight()) {
        return;
    }
    bookingFlow$.assign({ requestedSlotId: slotId, failedRequest: null });
    const { data: slot, failure } = await sendRequest(() => holdSlot({ path: { id: slotId } }));

    const wasAbandoned = bookingFlow$.requestedSlotId.peek() !== slotId;
    if (wasAbandoned) {
        await releaseSlot(slotId);
        return;
    }
    if (failure) {
        reportFailure(failure, () => selectSlot(slotId));
    } else {
        bookingFlow$.kind.set(slot.kind);
        setHeldSlot(slot);
    }
    bookingFlow$.requestedSlotId.set(null);
    await refreshAvailability();
}

/** Sends a request that turns the hold into a booked time. */
export async function submitHeldSlot(
    slotId: string,
    sendSubmission: () => Promise<RequestResult<Session>>,
): Promise<RequestResult<Session>> {
    bookingFlow$.assign({ isSubmitting: true, failedRequest: null });
    const result = await sendSubmission();
    bookingFlow$.isSubmitting.set(false);
    if (result.failure && !bookingFlow$.isOpen.peek()) {
        void releaseSlot(slotId);
    }
    void refreshAvailability();
    return result;
}

export function showSession(sessionId: string): void {
    bookingFlow$.assign({ sessionId, failedRequest: null });
}

/** Returns from a cancelled booking to the calendar, with the same time held if it is still open. */
export async function bookAgain({ kind, slotId }: Session): Promise<void> {
    bookingFlow$.assign({ sessionId: null, step: "time", kind, date: null });
    await selectSlot(slotId);
}
