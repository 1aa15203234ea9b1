import { addMinutes } from "date-fns";
import type { ReactElement } from "react";
import type { Slot } from "@/api/generated";
import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import { FactList } from "@/screens/coaching/FactList";
import { SessionSummary } from "@/screens/coaching/SessionSummary";
import { useServerTime } from "@/screens/coaching/useServerTime";
import { type Availability, isInsideChangeWindow } from "@/systems/coaching/booking/availability";
import { formatPrice } from "@/systems/coaching/sessions/sessionText";

export function SlotSummaryCard({ availability, slot }: { availability: Availability; slot: Slot }): ReactElement {
    const nowMs = useServerTime();
    const { offers, changeWindowHours } = availability;
    const price = offers.find(({ kind }) => kind === slot.kind)?.price;
    const changePolicy = isInsideChangeWindow(slot, availability, nowMs)
        ? "Too soon to be moved or cancelled once confirmed"
        : `Move or cancel${price ? " for a full refund" : ""} until ${changeWindowHours} hours before`;

    return (
        <Card className="gap-3.5">
            <SessionSummary session={{ ...slot, endUtc: addMinutes(slot.startUtc, slot.lengthMin).toISOString() }}>
                {price && <Text className="font-semibold">{formatPrice(price)}</Text>}
            </SessionSummary>
            <FactList
                facts={[
                    { icon: "videocam-outline", text: "A video call, with the link here and by e-mail" },
                    { icon: "swap-horizontal-outline", text: changePolicy },
                ]}
            />
        </Card>
    );
}
