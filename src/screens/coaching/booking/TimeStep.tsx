import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Card } from "@/components/Card";
import { ScrollBody } from "@/components/ScrollBody";
import { Text } from "@/components/Text";
import { useLayout } from "@/hooks/useLayout";
import { BookingBanner } from "@/screens/coaching/booking/BookingBanner";
import { BookingNotice } from "@/screens/coaching/booking/BookingNotice";
import { DayTimes } from "@/screens/coaching/booking/DayTimes";
import { KindPicker } from "@/screens/coaching/booking/KindPicker";
import { MonthCalendar } from "@/screens/coaching/booking/MonthCalendar";
import { NoOpenTimes } from "@/screens/coaching/booking/NoOpenTimes";
import { TimeStepFooter } from "@/screens/coaching/booking/TimeStepFooter";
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
    const { isLandscape } = useLayout();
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
        <KindPicker offers={availability.offers} selectedKind={kind} />
    );

    if (slots.length === 0) {
        return (
            <ScrollBody isNarrow={!isLandscape}>
                <BookingBanner kind={kind} />
                {heading}
                <BookingNotice />
                <NoOpenTimes offer={availability.offers.find((offer) => offer.kind === kind)} />
            </ScrollBody>
        );
    }

    const slotsByDate = groupSlotsByDate(slots, timeZone);
    const date = chosenDate ?? getLocalDate((heldSlot ?? slots[0]).startUtc, timeZone);
    const footer = <TimeStepFooter availability={availability} slot={heldSlot} sessionToMove={sessionToMove} />;
    // Until it has something to say, the footer scrolls with the content and leaves a small phone room for the times.
    const isFooterPinned = !isLandscape && (heldSlot !== null || hasFailure);

    return (
        <>
            <SplitBody
                banner={<BookingBanner kind={kind} />}
                firstPane={
                    <>
                        {!isLandscape && heading}
                        <MonthCalendar
                            openDates={[...slotsByDate.keys()]}
                            selectedDate={date}
                            onSelect={(selectedDate) => bookingFlow$.date.set(selectedDate)}
                        />
                    </>
                }
            >
                {isLandscape && heading}
                <DayTimes date={date} slots={slotsByDate.get(date) ?? []} />
                {!isFooterPinned && <View className="mt-auto">{footer}</View>}
            </SplitBody>
            {isFooterPinned && <View className="w-full max-w-[680px] self-center px-4 pt-2 pb-4">{footer}</View>}
        </>
    );
}
