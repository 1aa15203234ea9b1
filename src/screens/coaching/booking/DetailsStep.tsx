import { useValue } from "@legendapp/state/react";
import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import type { ReactElement } from "react";
import type { Slot } from "@/api/generated";
import { Button } from "@/components/Button";
import { useLayout } from "@/hooks/useLayout";
import { BookingArtwork } from "@/screens/coaching/booking/BookingArtwork";
import { BookingNotice } from "@/screens/coaching/booking/BookingNotice";
import { HeldSlotAction } from "@/screens/coaching/booking/HeldSlotAction";
import { SlotSummaryCard } from "@/screens/coaching/booking/SlotSummaryCard";
import { ContactFields } from "@/screens/coaching/ContactFields";
import { GoalsField } from "@/screens/coaching/GoalsField";
import { SplitBody } from "@/screens/coaching/SplitBody";
import { useFormValidation } from "@/screens/coaching/useFormValidation";
import type { Availability } from "@/systems/coaching/booking/availability";
import { bookingFlow$, selectKind } from "@/systems/coaching/booking/bookingFlow";
import {
    bookingFormSchema,
    bookingGoals$,
    getBookingFormValues,
    submitBooking,
} from "@/systems/coaching/booking/submitBooking";

export function DetailsStep({ availability, slot }: { availability: Availability; slot: Slot }): ReactElement {
    const navigation = useNavigation();
    const { isTablet, isLandscape } = useLayout();
    const failure = useValue(bookingFlow$.failedRequest)?.failure;
    const validation = useFormValidation(bookingFormSchema, getBookingFormValues, failure);

    // The Back button, Android's back key and the iOS swipe return to the calendar. Other navigation leaves.
    usePreventRemove(true, ({ data: { action } }) => {
        if (action.type === "GO_BACK" || action.type === "POP") {
            bookingFlow$.assign({ step: "time", failedRequest: null });
        } else {
            navigation.dispatch(action);
        }
    });

    const intro = (
        <>
            {(isTablet || isLandscape) && <BookingArtwork topic={slot.kind} />}
            <SlotSummaryCard availability={availability} slot={slot} />
        </>
    );
    const footer = (
        <>
            <BookingNotice />
            {failure?.code === "consultation_already_used" && (
                <Button variant="secondary" label="Book a coaching session" onPress={() => selectKind("session")} />
            )}
            <HeldSlotAction
                slot={slot}
                label={slot.kind === "consult" ? "Book free consultation" : "Continue to payment"}
                onPress={() => validation.validateForm() && submitBooking(slot.id)}
            />
        </>
    );

    return (
        <SplitBody intro={intro} footer={footer}>
            <ContactFields validation={validation} />
            <GoalsField
                isOptional
                goals$={bookingGoals$}
                placeholder="What would you like to work on?"
                validation={validation}
            />
        </SplitBody>
    );
}
