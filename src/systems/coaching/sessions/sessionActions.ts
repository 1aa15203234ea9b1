import { observe } from "@legendapp/state";
import { dismissBrowser } from "expo-web-browser";
import { cancelBooking } from "@/api/generated";
import { getServices } from "@/services/services";
import type { Session } from "@/systems/coaching/sessions/session";
import { findSession, refreshSessions, storeSession } from "@/systems/coaching/sessions/sessions";
import { formatPrice, SESSION_TITLES } from "@/systems/coaching/sessions/sessionText";
import { sendRequest } from "@/systems/connection/request";
import { openAppLink, openWebPage } from "@/systems/links/openLink";
import { requestConfirmation } from "@/systems/overlays/confirmation";
import { presentToast } from "@/systems/overlays/toast";
import { stopOtherSound } from "@/systems/playback/media";

export async function joinMeeting(meetingUrl: string): Promise<void> {
    if (await stopOtherSound()) {
        await openAppLink(meetingUrl, "Couldn’t open the call. The link is also in your confirmation e-mail.");
    }
}

export async function addSessionToCalendar({ id, kind, startUtc, endUtc }: Session, meetingUrl: string): Promise<void> {
    try {
        await getServices().addCalendarEvent({
            id,
            title: `${SESSION_TITLES[kind]} with Slowlight`,
            start: new Date(startUtc),
            end: new Date(endUtc),
            url: meetingUrl,
        });
    } catch {
        presentToast({ tone: "error", message: "Couldn’t open a calendar. Use the invite in your e-mail instead." });
    }
}

/** Nothing that happens in the browser counts as a payment: only the server's status does. */
export async function openCheckout(sessionId: string, checkoutUrl: string): Promise<void> {
    // Only on iOS does openWebPage last until the browser closes, and only there can the app close it.
    const stopObserving = observe(() => {
        if (findSession(sessionId)?.status !== "pending_payment") {
            void dismissBrowser();
        }
    });
    await openWebPage(checkoutUrl);
    stopObserving();
    await refreshSessions();
}

export function confirmCancellation({ payment }: Session): Promise<boolean> {
    const refundText = payment?.status === "succeeded" ? ` Your ${formatPrice(payment.price)} will be refunded.` : "";
    return requestConfirmation({
        title: "Cancel this session?",
        message: `The time opens up for other students.${refundText}`,
        confirmLabel: "Yes, cancel it",
        cancelLabel: "Keep session",
        isDestructive: true,
    });
}

export async function cancelSession(sessionId: string): Promise<void> {
    const { data: session, failure } = await sendRequest(() => cancelBooking({ path: { id: sessionId } }));
    if (failure) {
        presentToast({ tone: "error", message: `Couldn’t cancel. ${failure.message}` });
        void refreshSessions();
        return;
    }
    storeSession(session);
    presentToast({ message: "Session cancelled" });
}
