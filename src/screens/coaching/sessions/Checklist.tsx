import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import {
    applyChecklistChanges,
    changeChecklistItem,
    pendingChecklistChanges$,
} from "@/systems/coaching/sessions/checklist";
import type { Session } from "@/systems/coaching/sessions/session";
import { COLORS } from "@/theme/colors";
import { mergeClasses } from "@/utils/mergeClasses";

export function Checklist({ session }: { session: Session }): ReactElement {
    const items = applyChecklistChanges(session, useValue(pendingChecklistChanges$));
    const doneCount = items.filter(({ done }) => done).length;

    return (
        <View>
            <View className="flex-row flex-wrap justify-between gap-x-3 py-1">
                <Text variant="label">Before we meet</Text>
                <Text variant="label">{`${doneCount} of ${items.length}`}</Text>
            </View>
            {items.map(({ index, label, done }) => (
                <Touchable
                    key={index}
                    role="checkbox"
                    label={label}
                    aria-checked={done}
                    className={mergeClasses(
                        "flex-row items-center gap-2.5 py-2",
                        index > 0 && "border-divider border-t",
                    )}
                    onPress={() => changeChecklistItem({ sessionId: session.id, index, done: !done })}
                >
                    <Icon
                        name={done ? "checkbox" : "square-outline"}
                        size={24}
                        color={done ? COLORS.accent : COLORS.subtle}
                    />
                    <Text className={mergeClasses("flex-1", done && "text-muted")}>{label}</Text>
                </Touchable>
            ))}
        </View>
    );
}
