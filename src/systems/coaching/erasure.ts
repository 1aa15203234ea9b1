import type { Failure } from "@/api/failure";
import { erasePersonalData } from "@/api/generated";
import { discardAttempt } from "@/systems/coaching/booking/bookingAttempt";
import { bookingGoals$ } from "@/systems/coaching/booking/submitBooking";
import { contact$ } from "@/systems/coaching/contact";
import { applicationDraft$, createEmptyDraft, latestApplication$ } from "@/systems/coaching/mentorship/application";
import { pendingChecklistChanges$ } from "@/systems/coaching/sessions/checklist";
import { sessions$ } from "@/systems/coaching/sessions/sessions";
import { sendRequest } from "@/systems/connection/request";

/** The device's copies are erased only after the server's, so a refusal changes nothing. */
export async function eraseCoachingData(): Promise<Failure | undefined> {
    const { failure } = await sendRequest(() => erasePersonalData());
    if (!failure) {
        discardAttempt();
        sessions$.set([]);
        pendingChecklistChanges$.set([]);
        contact$.set({ name: "", email: "" });
        bookingGoals$.set("");
        applicationDraft$.set(createEmptyDraft());
        latestApplication$.set(null);
    }
    return failure;
}
