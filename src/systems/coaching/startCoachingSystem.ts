import { availability$, availabilityFailure$ } from "@/systems/coaching/booking/availability";
import { clearConfirmedGoals, showSubmittedBooking } from "@/systems/coaching/booking/submitBooking";
import { refreshApplication } from "@/systems/coaching/mentorship/application";
import { syncChecklistChanges } from "@/systems/coaching/sessions/checklist";
import { refreshSessions, sessions$, sessionsFailure$ } from "@/systems/coaching/sessions/sessions";
import { isOnline$ } from "@/systems/connection/connection";
import { subscribeToServerEvent } from "@/systems/connection/serverEvents";
import { combineDisposers, type Disposer } from "@/utils/disposers";

function clearRequestResults(): void {
    availability$.set(null);
    availabilityFailure$.set(undefined);
    sessionsFailure$.set(undefined);
}

export function startCoachingSystem(): Disposer {
    // The last run may have ended between storing a booking and ending its attempt.
    showSubmittedBooking();

    return combineDisposers([
        sessions$.onChange(showSubmittedBooking),
        sessions$.onChange(({ getPrevious }) => clearConfirmedGoals(getPrevious())),
        subscribeToServerEvent("bookings", refreshSessions),
        subscribeToServerEvent("bookings", refreshApplication),
        subscribeToServerEvent("bookings", syncChecklistChanges),
        isOnline$.onChange(syncChecklistChanges),
        clearRequestResults,
    ]);
}
