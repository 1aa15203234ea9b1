import { z } from "zod";

const priceSchema = z.object({ amountMinorUnits: z.number(), currency: z.string(), fractionDigits: z.number() });

const paymentSchema = z.object({
    status: z.enum(["pending", "succeeded", "declined", "refund_pending", "refunded"]),
    method: z.enum(["manual", "checkout"]),
    price: priceSchema,
    reference: z.string(),
    checkoutUrl: z.string().nullable(),
    deadlineAt: z.string(),
});

/** The part of the server's Booking that the app stores. */
export const sessionSchema = z.object({
    id: z.string(),
    slotId: z.string(),
    kind: z.enum(["consult", "session"]),
    status: z.enum(["pending_payment", "confirmed", "cancelled", "completed"]),
    startUtc: z.string(),
    endUtc: z.string(),
    email: z.string(),
    goals: z.string(),
    meetingUrl: z.string().nullable(),
    checklist: z.array(z.object({ label: z.string(), done: z.boolean() })),
    changeDeadlineAt: z.string(),
    cancellationReason: z.enum(["student", "editor", "payment_declined", "payment_timeout"]).nullable(),
    payment: paymentSchema.nullable(),
});

export type Session = z.infer<typeof sessionSchema>;
export type SessionKind = Session["kind"];
export type SessionPayment = z.infer<typeof paymentSchema>;
export type SessionStatus = Session["status"] | "refund_pending" | "refunded";
export type SessionPeriod = "upcoming" | "past";

/** A confirmed session is completed at its end time, also while the server is out of reach. */
export function getSessionStatus({ status, endUtc, payment }: Session, nowMs: number): SessionStatus {
    if (payment?.status === "refund_pending" || payment?.status === "refunded") {
        return payment.status;
    }
    return status === "confirmed" && Date.parse(endUtc) <= nowMs ? "completed" : status;
}

export function isBeforeChangeDeadline({ changeDeadlineAt }: Session, nowMs: number): boolean {
    return nowMs < Date.parse(changeDeadlineAt);
}

/** A session that the editor cancelled, or whose refund is open, stays upcoming so that the student notices it. */
function isUpcoming({ status, endUtc, cancellationReason, payment }: Session, nowMs: number): boolean {
    const needsAttention = cancellationReason === "editor" || payment?.status === "refund_pending";
    return nowMs < Date.parse(endUtc) && (status === "confirmed" || status === "pending_payment" || needsAttention);
}

/** upcoming is soonest first, and past is latest first. */
export function groupSessions(sessions: Session[], nowMs: number): Record<SessionPeriod, Session[]> {
    const sortedSessions = [...sessions].sort((first, second) => first.startUtc.localeCompare(second.startUtc));
    return {
        upcoming: sortedSessions.filter((session) => isUpcoming(session, nowMs)),
        past: sortedSessions.filter((session) => !isUpcoming(session, nowMs)).reverse(),
    };
}
