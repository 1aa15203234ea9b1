import { addMinutes, subHours } from "date-fns";
import type { Booking, Payment } from "@/api/generated";

export const SESSION_PRICE = { amountMinorUnits: 9000, currency: "USD", fractionDigits: 2 };

export function createPayment(overrides: Partial<Payment> = {}): Payment {
    return {
        status: "pending",
        method: "checkout",
        price: SESSION_PRICE,
        reference: "SL-7K2M9Q",
        checkoutUrl: "https://pay.example.com/7K2M9Q",
        deadlineAt: "2027-01-09T12:30:00Z",
        ...overrides,
    };
}

/** A confirmed consultation on Thursday 14 January at 18:30 in Berlin, unless overrides say otherwise. */
export function createBooking(overrides: Partial<Booking> = {}): Booking {
    const { kind = "consult", startUtc = "2027-01-14T17:30:00Z", status = "confirmed" } = overrides;
    return {
        id: `booking-${Date.parse(startUtc)}`,
        slotId: "booked-slot",
        kind,
        status,
        startUtc,
        endUtc: addMinutes(startUtc, kind === "consult" ? 15 : 60).toISOString(),
        changeDeadlineAt: subHours(startUtc, 24).toISOString(),
        name: "Mika Sato",
        email: "mika@example.com",
        goals: "",
        timeZone: "Europe/Berlin",
        meetingUrl: status === "confirmed" ? "https://meet.example.com/slowlight-k3v8" : null,
        checklist: [
            { label: "Pick one track you are stuck on", done: false },
            { label: "Write down your main question", done: false },
            { label: "Test your headphones and microphone", done: false },
            { label: "Open the project in your DAW", done: false },
        ],
        cancellationReason: null,
        payment: null,
        createdAt: "2027-01-09T12:00:00Z",
        ...overrides,
    };
}
