import { batch, ObservableHint, type OpaqueObject, observable } from "@legendapp/state";
import { hoursToMilliseconds } from "date-fns";
import { type Failure, OFFLINE_FAILURE } from "@/api/failure";
import { getOffers, listSlots, type Offers, type Slot } from "@/api/generated";
import { isOnline$ } from "@/systems/connection/connection";
import { createLatestRequest } from "@/systems/connection/latestRequest";
import { sendRequest } from "@/systems/connection/request";

export interface Availability extends Offers {
    /** The slots that this device can book, its own hold included, soonest first. */
    slots: Slot[];
}

/** Never stored, because an old list offers times that are gone. */
export const availability$ = observable<OpaqueObject<Availability> | null>(null);

export const availabilityFailure$ = observable<Failure | undefined>();

function createAvailability(terms: Offers, slots: Slot[]): Availability {
    const bookableKinds = terms.offers.filter(({ unavailableReason }) => !unavailableReason).map(({ kind }) => kind);
    return { ...terms, slots: slots.filter(({ kind }) => bookableKinds.includes(kind)) };
}

export const refreshAvailability = createLatestRequest(
    () => Promise.all([sendRequest(() => getOffers()), sendRequest(() => listSlots())]),
    ([offers, slots]) =>
        batch(() => {
            availabilityFailure$.set(offers.failure ?? slots.failure);
            if (offers.data && slots.data) {
                availability$.set(ObservableHint.opaque(createAvailability(offers.data, slots.data)));
            }
        }),
);

export function retryAvailability(): void {
    availabilityFailure$.set(undefined);
    void refreshAvailability();
}

/** Why no slot can be selected now, if none can. */
export function getConnectionFailure(): Failure | undefined {
    return isOnline$.get() ? availabilityFailure$.get() : OFFLINE_FAILURE;
}

/** True if a booking of this slot could never be cancelled or moved. */
export function isInsideChangeWindow({ startUtc }: Slot, { changeWindowHours }: Availability, nowMs: number): boolean {
    return Date.parse(startUtc) - nowMs <= hoursToMilliseconds(changeWindowHours);
}
