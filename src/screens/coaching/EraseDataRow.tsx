import { useValue } from "@legendapp/state/react";
import { type ReactElement, useState } from "react";
import { ActivityIndicator, View } from "react-native";
import type { Failure } from "@/api/failure";
import { ListRow } from "@/components/ListRow";
import { Notice } from "@/components/Notice";
import { eraseCoachingData } from "@/systems/coaching/erasure";
import { isOnline$ } from "@/systems/connection/connection";
import { requestConfirmation } from "@/systems/overlays/confirmation";
import { presentToast } from "@/systems/overlays/toast";
import { COLORS } from "@/theme/colors";

export function EraseDataRow(): ReactElement {
    const [isErasing, setIsErasing] = useState(false);
    const [failure, setFailure] = useState<Failure>();
    const isOnline = useValue(isOnline$);

    const confirmErasure = async (): Promise<void> => {
        const isConfirmed = await requestConfirmation({
            title: "Erase your data?",
            message:
                "Your name, e-mail address, goals and mentorship applications are removed from Slowlight’s server and from this device. Takes and presets stay. This can’t be undone.",
            confirmLabel: "Erase",
            isDestructive: true,
        });
        if (!isConfirmed) {
            return;
        }
        setIsErasing(true);
        const erasureFailure = await eraseCoachingData();
        setIsErasing(false);
        setFailure(erasureFailure);
        if (!erasureFailure) {
            presentToast({ message: "Your data was erased" });
        }
    };

    return (
        <View>
            <ListRow
                isDestructive
                icon="person-remove-outline"
                title="Erase my data"
                subtitle={isOnline ? "Bookings and mentorship applications" : "Needs a connection"}
                disabled={isErasing || !isOnline}
                trailing={isErasing && <ActivityIndicator aria-hidden color={COLORS.muted} />}
                onPress={confirmErasure}
            />
            {failure && (
                <View className="pb-3">
                    <Notice tone="warning" title="Not erased" message={failure.message} />
                </View>
            )}
        </View>
    );
}
