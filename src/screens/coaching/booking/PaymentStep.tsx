import { type ReactElement, useEffect } from "react";
import { Card } from "@/components/Card";
import { useIsScreenVisible } from "@/hooks/useIsScreenVisible";
import { ResultBody } from "@/screens/coaching/ResultBody";
import { SessionSummary } from "@/screens/coaching/SessionSummary";
import { CancelSessionButton } from "@/screens/coaching/sessions/CancelSessionButton";
import { PendingPayment } from "@/screens/coaching/sessions/PendingPayment";
import type { Session, SessionPayment } from "@/systems/coaching/sessions/session";
import { refreshSessions } from "@/systems/coaching/sessions/sessions";

// Longer than the request timeout, so that a poll never supersedes a slow one before it.
const POLL_INTERVAL_MS = 20_000;

const MESSAGES: Record<SessionPayment["method"], string> = {
    checkout: "Your time is reserved. The session is confirmed as soon as you’ve paid.",
    manual: "Your time is reserved. The session is confirmed by e-mail once Slowlight sees your payment.",
};

export function PaymentStep({ session, payment }: { session: Session; payment: SessionPayment }): ReactElement {
    const isVisible = useIsScreenVisible();

    // The event stream reports the result at once. Polling covers a network that blocks the stream.
    useEffect(() => {
        const timer = isVisible ? setInterval(refreshSessions, POLL_INTERVAL_MS) : undefined;
        return () => clearInterval(timer);
    }, [isVisible]);

    return (
        <ResultBody icon="card-outline" title="Awaiting payment" message={MESSAGES[payment.method]}>
            <Card className="gap-3">
                <SessionSummary session={session} />
                <PendingPayment sessionId={session.id} payment={payment} />
            </Card>
            <CancelSessionButton session={session} />
        </ResultBody>
    );
}
