import { z } from "zod";
import { createBooking, rescheduleBooking } from "@/api/generated";
import { isAttemptUnresolved, recordSubmission, resolveAttempt } from "@/systems/coaching/booking/bookingAttempt";
import { bookingFlow$, reportFailure, showSession, submitHeldSlot } from "@/systems/coaching/booking/bookingFlow";
import { setHeldSlot } from "@/systems/coaching/booking/hold";
import { contact$ } from "@/systems/coaching/contact";
import { emailSchema, goalsSchema, nameSchema } from "@/systems/coaching/formFields";
import type { Session } from "@/systems/coaching/sessions/session";
import { refreshSessions, sessions$, storeSession } from "@/systems/coaching/sessions/sessions";
import { sendRequest } from "@/systems/connection/request";
import { presentToast } from "@/systems/overlays/toast";
import { createPersistedState } from "@/systems/storage/persistedState";
import { timeSettings$ } from "@/systems/time/timeSettings";
import { openRoute } from "@/utils/navigation";

export const bookingFormSchema = z.object({ name: nameSchema, email: emailSchema, goals: goalsSchema });

/** As typed. */
export const bookingGoals$ = createPersistedState({ key: "bookingGoals", schema: z.string(), initialValue: "" });

export function getBookingFormValues(): z.input<typeof bookingFormSchema> {
    return { ...contact$.get(), goals: bookingGoals$.get() };
}

/** The goals are kept until their booking is confirmed, so that they outlast a declined payment. */
export function clearConfirmedGoals(previousSessions: Session[] | null): void {
    const typedGoals = bookingGoals$.peek().trim();
    const countConfirmed = (sessions: Session[] | null): number =>
        (sessions ?? []).filter(({ status, goals }) => status === "confirmed" && goals === typedGoals).length;

    if (countConfirmed(sessions$.peek()) > countConfirmed(previousSessions)) {
        bookingGoals$.set("");
    }
}

/** Runs at each change to the sessions, because a booking can arrive in a list when its own response was lost. */
export function showSubmittedBooking(): void {
    const session = resolveAttempt();
    if (session && bookingFlow$.isOpen.peek()) {
        showSession(session.id);
        setHeldSlot(null);
    } else if (session) {
        presentToast({
            message: "Your booking was received",
            action: { label: "View", onPress: () => openRoute("/sessions") },
        });
    }
}

/** Does nothing while the form is invalid. */
export async function submitBooking(slotId: string): Promise<void> {
    const { data: form } = bookingFormSchema.safeParse(getBookingFormValues());
    if (!form || bookingFlow$.isSubmitting.peek()) {
        return;
    }
    const headers = { "Idempotency-Key": recordSubmission(slotId) };
    const body = { ...form, slotId, timeZone: timeSettings$.peek().timeZone };
    const { data: session, failure } = await submitHeldSlot(slotId, () =>
        sendRequest(() => createBooking({ headers, body })),
    );

    if (session) {
        storeSession(session);
    } else if (isAttemptUnresolved()) {
        reportFailure(failure, () => submitBooking(slotId));
        await refreshSessions();
    }
}

/** Calls onMoved once the session is at slotId. */
export async function submitReschedule(sessionId: string, slotId: string, onMoved: () => void): Promise<void> {
    const { data: session, failure } = await submitHeldSlot(slotId, () =>
        sendRequest(() => rescheduleBooking({ path: { id: sessionId }, body: { slotId } })),
    );
    if (failure) {
        reportFailure(failure, () => submitReschedule(sessionId, slotId, onMoved));
        return;
    }
    storeSession(session);
    presentToast({ message: "Session moved" });
    if (bookingFlow$.isOpen.peek()) {
        setHeldSlot(null);
        onMoved();
    }
}
