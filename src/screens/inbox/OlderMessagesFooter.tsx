import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";
import { Notice } from "@/components/Notice";
import { loadOlderMessages, olderMessages$ } from "@/systems/inbox/olderMessages";
import { COLORS } from "@/theme/colors";

export function OlderMessagesFooter(): ReactElement {
    const failure = useValue(olderMessages$.failure);

    return (
        <View className="px-2 py-4">
            {failure ? (
                <Notice
                    tone="warning"
                    title={failure.title}
                    message="Older messages aren’t saved on this device."
                    action={{ label: "Retry", onPress: loadOlderMessages }}
                />
            ) : (
                <ActivityIndicator aria-label="Loading older messages" color={COLORS.muted} />
            )}
        </View>
    );
}
