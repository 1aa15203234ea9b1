import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Card } from "@/components/Card";
import { Text } from "@/components/Text";

export function SettingsGroup({ title, children }: { title: string; children: ReactNode }): ReactElement {
    return (
        <View className="gap-2">
            <Text role="heading" variant="label" className="px-3.5">
                {title}
            </Text>
            <Card className="py-1.5">{children}</Card>
        </View>
    );
}
