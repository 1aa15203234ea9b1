import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { Text } from "@/components/Text";
import { useServerTime } from "@/screens/coaching/useServerTime";
import type { SessionPayment } from "@/systems/coaching/sessions/session";
import { openCheckout } from "@/systems/coaching/sessions/sessionActions";
import { formatPrice } from "@/systems/coaching/sessions/sessionText";
import { isOnline$ } from "@/systems/connection/connection";
import { formatUpcomingTime } from "@/systems/time/formatTime";
import { timeSettings$ } from "@/systems/time/timeSettings";

function getPayLabel({ method, price, checkoutUrl }: SessionPayment, isOnline: boolean): string {
    if (!isOnline) {
        return "Paying needs a connection";
    }
    if (!checkoutUrl) {
        return "Preparing your payment";
    }
    return method === "manual" ? "See how to pay" : `Pay ${formatPrice(price)}`;
}

export function PendingPayment({ sessionId, payment }: { sessionId: string; payment: SessionPayment }): ReactElement {
    const nowMs = useServerTime();
    const timeSettings = useValue(timeSettings$);
    const isOnline = useValue(isOnline$);
    const { price, reference, deadlineAt, checkoutUrl } = payment;
    const details = [
        { label: "Amount", value: formatPrice(price) },
        { label: "Reference", value: reference },
        { label: "Pay by", value: formatUpcomingTime(deadlineAt, nowMs, timeSettings) },
    ];

    return (
        <View className="gap-1.5">
            {details.map(({ label, value }) => (
                <View key={label} className="flex-row flex-wrap justify-between gap-x-3">
                    <Text className="text-muted">{label}</Text>
                    <Text selectable className="font-medium">
                        {value}
                    </Text>
                </View>
            ))}
            <Button
                icon="open-outline"
                label={getPayLabel(payment, isOnline)}
                isBusy={isOnline && !checkoutUrl}
                disabled={!isOnline}
                className="mt-2"
                onPress={() => checkoutUrl && openCheckout(sessionId, checkoutUrl)}
            />
        </View>
    );
}
