import { getServices } from "@/services/services";
import type { Session, SessionKind, SessionPayment } from "@/systems/coaching/sessions/session";
import { formatClockTime, formatDate, formatTimeZoneCity, getDayOffset, needsYear } from "@/systems/time/formatTime";
import type { TimeSettings } from "@/systems/time/timeSettings";

export const SESSION_TITLES: Record<SessionKind, string> = {
    consult: "Free consultation",
    session: "Coaching session",
};

export const SESSION_HEADLINES: Record<SessionKind, string> = {
    consult: "Your first 15 minutes are free",
    session: "An hour on your own music",
};

const CANCELLATION_TEXTS: Record<NonNullable<Session["cancellationReason"]>, string> = {
    student: "You cancelled this session.",
    editor: "Slowlight had to cancel this session.",
    payment_declined: "The payment was declined.",
    payment_timeout: "The payment didn’t arrive in time.",
};

/** Follows the device's locale, which tells "US$90" from a local dollar. Whole amounts have no decimals. */
export function formatPrice({ amountMinorUnits, currency, fractionDigits }: SessionPayment["price"]): string {
    const amount = amountMinorUnits / 10 ** fractionDigits;
    const digitCount = Number.isInteger(amount) ? 0 : fractionDigits;
    return amount.toLocaleString(getServices().getTimeSettings().languageTag, {
        style: "currency",
        currency,
        minimumFractionDigits: digitCount,
        maximumFractionDigits: digitCount,
    });
}

function describeRefund({ status, price }: SessionPayment): string | undefined {
    if (status === "refund_pending") {
        return `Your refund of ${formatPrice(price)} is on its way.`;
    }
    return status === "refunded" ? `Your ${formatPrice(price)} was refunded.` : undefined;
}

export function describeCancellation({ cancellationReason, payment }: Session): string {
    return [cancellationReason && CANCELLATION_TEXTS[cancellationReason], payment && describeRefund(payment)]
        .filter(Boolean)
        .join(" ");
}

/** "Thu 18:30–18:45 · Berlin", and for an old session also its year, which the date badge lacks. */
export function describeSessionTime(
    { startUtc, endUtc }: Pick<Session, "startUtc" | "endUtc">,
    nowMs: number,
    settings: TimeSettings,
): string {
    const weekday = formatDate(startUtc, "shortWeekday", settings);
    const timeRange = `${formatClockTime(startUtc, settings)}–${formatClockTime(endUtc, settings)}`;
    const text = `${weekday} ${timeRange} · ${formatTimeZoneCity(settings.timeZone)}`;
    return needsYear(startUtc, nowMs, settings) ? `${text} · ${formatDate(startUtc, "year", settings)}` : text;
}

export function describeTimeUntil(startUtc: string, nowMs: number, settings: TimeSettings): string {
    const minuteCount = Math.ceil((Date.parse(startUtc) - nowMs) / 60_000);
    if (minuteCount <= 0) {
        return "now";
    }
    if (minuteCount < 60) {
        return `in ${minuteCount} min`;
    }
    const dayOffset = getDayOffset(startUtc, nowMs, settings);
    return ["today", "tomorrow"][dayOffset] ?? `in ${dayOffset} days`;
}
