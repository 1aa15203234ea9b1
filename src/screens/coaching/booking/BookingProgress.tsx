import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { View } from "react-native";
import { bookingFlow$, getSelectedKind } from "@/systems/coaching/booking/bookingFlow";
import { findSession } from "@/systems/coaching/sessions/sessions";
import { mergeClasses } from "@/utils/mergeClasses";

const STEPS_BY_KIND = {
    consult: ["time", "details", "confirmation"],
    session: ["time", "details", "payment", "confirmation"],
};

export function BookingProgress(): ReactElement {
    const session = useValue(() => findSession(bookingFlow$.sessionId.get()));
    const selectedKind = useValue(getSelectedKind);
    const formStep = useValue(bookingFlow$.step);
    const steps = STEPS_BY_KIND[session?.kind ?? selectedKind];
    const sessionStep = session?.status === "confirmed" ? "confirmation" : "payment";
    const currentIndex = steps.indexOf(session ? sessionStep : formStep);

    return (
        <View
            accessible
            role="progressbar"
            aria-label={`Step ${currentIndex + 1} of ${steps.length}`}
            className="flex-row gap-1 px-4 pb-2"
        >
            {steps.map((step, index) => (
                <View
                    key={step}
                    className={mergeClasses(
                        "h-[3px] flex-1 rounded-full",
                        index <= currentIndex ? "bg-accent" : "bg-control",
                    )}
                />
            ))}
        </View>
    );
}
