import type { ReactElement } from "react";
import { View } from "react-native";
import type { Offer } from "@/api/generated";
import { Grid } from "@/components/Grid";
import { Text } from "@/components/Text";
import { TouchableCard } from "@/components/TouchableCard";
import { useLayout } from "@/hooks/useLayout";
import { selectKind } from "@/systems/coaching/booking/bookingFlow";
import type { SessionKind } from "@/systems/coaching/sessions/session";
import { formatPrice } from "@/systems/coaching/sessions/sessionText";
import { mergeClasses } from "@/utils/mergeClasses";

const KIND_LABELS: Record<SessionKind, string> = { consult: "Consultation", session: "Coaching session" };

function describeOffer({ lengthMin, price, unavailableReason }: Offer): string {
    if (unavailableReason) {
        return `${lengthMin} min · Closed`;
    }
    return `${lengthMin} min · ${price ? formatPrice(price) : "Free"}`;
}

export function KindPicker({ offers, selectedKind }: { offers: Offer[]; selectedKind: SessionKind }): ReactElement {
    const { hasLargeText, isShort } = useLayout();

    return (
        <View role="radiogroup" aria-label="Type of session">
            <Grid columnCount={hasLargeText ? 1 : 2} gap={8}>
                {offers.map((offer) => (
                    <TouchableCard
                        key={offer.kind}
                        role="radio"
                        label={`${KIND_LABELS[offer.kind]}, ${describeOffer(offer)}`}
                        aria-checked={offer.kind === selectedKind}
                        className={mergeClasses(
                            "grow py-3 pr-1",
                            isShort && "py-2 pl-3",
                            offer.kind === selectedKind && "border-accent bg-accent/10",
                        )}
                        onPress={() => selectKind(offer.kind)}
                    >
                        <Text className={mergeClasses("font-semibold", isShort && "text-caption")}>
                            {KIND_LABELS[offer.kind]}
                        </Text>
                        <Text variant="caption">{describeOffer(offer)}</Text>
                    </TouchableCard>
                ))}
            </Grid>
        </View>
    );
}
