import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "@/components/Icon";
import { Text } from "@/components/Text";
import { COLORS } from "@/theme/colors";

export interface Fact {
    icon: IconName;
    text: string;
}

export function FactList({ facts }: { facts: Fact[] }): ReactElement {
    return (
        <View className="gap-2.5">
            {facts.map(({ icon, text }) => (
                <View key={text} className="flex-row gap-2.5">
                    <Icon name={icon} size={18} color={COLORS.muted} />
                    <Text variant="caption" className="flex-1">
                        {text}
                    </Text>
                </View>
            ))}
        </View>
    );
}
