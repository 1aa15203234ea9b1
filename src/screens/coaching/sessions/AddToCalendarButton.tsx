import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import type { Session } from "@/systems/coaching/sessions/session";
import { addSessionToCalendar } from "@/systems/coaching/sessions/sessionActions";

export function AddToCalendarButton({ session, meetingUrl }: { session: Session; meetingUrl: string }): ReactElement {
    return (
        <Button
            variant="secondary"
            icon="calendar-outline"
            label="Add to calendar"
            className="grow px-3"
            onPress={() => addSessionToCalendar(session, meetingUrl)}
        />
    );
}
