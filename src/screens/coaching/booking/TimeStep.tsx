import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { Card } from "@/components/Card";
import { ScrollBody } from "@/components/ScrollBody";
import { Text } from "@/components/Text";
import { useLayout } from "@/hooks/useLayout";
import { BookingArtwork } from "@/screens/coaching/booking/BookingArtwork";
import { BookingNotice } from "@/screens/coaching/booking/BookingNotice";
import { DayTimes } from "@/screens/coaching/booking/DayTimes";
import { KindPicker } from "@/screens/coaching/booking/KindPicker";
import { MonthCalendar } from "@/screens/coaching/booking/MonthCalendar";
import { NoOpenTimes } from "@/screens/coaching/booking/NoOpenTimes";
import { TimeStepFooter } from "@/screens/coaching/booking/TimeStepFooter";
import { UnpaidSessionNotice } from "@/screens/coaching/booking/UnpaidSessionNotice";
import { SessionSummary } from "@/screens/coaching/SessionSummary";
import { SplitBody } from "@/screens/coaching/SplitBody";
import { type Availability, getConnectionFailure } from "@/systems/coaching/booking/availability";
import { bookingFlow$, getSelectedKind } from "@/systems/coaching/booking/bookingFlow";
import { groupSlotsByDate } from "@/systems/coaching/booking/calendar";
import { heldSlot$ } from "@/systems/coaching/booking/hold";
import type { Session } from "@/systems/coaching/sessions/session";
import { timeSettings$ } from "@/systems/time/timeSettings";
import { getLocalDate } from "@/systems/time/zonedTime";

interface TimeStepProps {
    availability: Availability;
    sessionToMove?: Session;
}

export function TimeStep({ availability, sessionToMove }: TimeStepProps): ReactElement {
    const { isTablet, isPhoneLandscape } = useLayout();
    const timeZone = useValue(timeSettings$.timeZone);
    const kind = useValue(() => sessionToMove?.kind ?? getSelectedKind());
    const heldSlot = useValue(() => (heldSlot$.get()?.kind === kind ? heldSlot$.get() : null));
    const chosenDate = useValue(bookingFlow$.date);
    const hasFailure = useValue(() => Boolean(bookingFlow$.failedRequest.get() ?? getConnectionFailure()));
    const slots = availability.slots.filter((slot) => slot.kind === kind);

    const heading = sessionToMove ? (
        <Card className="py-2.5">
            <SessionSummary isMuted session={sessionToMove}>
                <Text variant="label">Current time</Text>
            </SessionSummary>
        </Card>
    ) : (
        <>
            <UnpaidSessionNotice />
            <KindPicker offers={availability.offers} selectedKind={kind} />
        </>
    );

    if (slots.length === 0) {
        return (
            <ScrollBody>
                {heading}
                <BookingNotice />
                <NoOpenTimes offer={availability.offers.find((offer) => offer.kind === kind)} />
            </ScrollBody>
        );
    }

    const slotsByDate = groupSlotsByDate(slots, timeZone);
    const date = chosenDate ?? getLocalDate((heldSlot ?? slots[0]).startUtc, timeZone);
    const calendar = (
        <MonthCalendar
            openDates={[...slotsByDate.keys()]}
            selectedDate={date}
            onSelect={(selectedDate) => bookingFlow$.date.set(selectedDate)}
        />
    );

    // A phone in landscape needs a pane's whole height for the calendar, so the calendar and the heading swap.
    return (
        <SplitBody
            intro={
                <>
                    {isPhoneLandscape ? calendar : heading}
                    {isTablet && <BookingArtwork topic={sessionToMove ? "reschedule" : kind} />}
                </>
            }
            footer={<TimeStepFooter availability={availability} slot={heldSlot} sessionToMove={sessionToMove} />}
            // A disabled button would only hide the times on a small phone.
            canPinFooter={heldSlot !== null || hasFailure}
        >
            {isPhoneLandscape ? heading : calendar}
            <DayTimes date={date} slots={slotsByDate.get(date) ?? []} />
        </SplitBody>
    );
}
