import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/Text";

interface ToolSectionProps {
    title: string;
    /** A control at the end of the title's row. */
    accessory?: ReactNode;
    children: ReactNode;
}

export function ToolSection({ title, accessory, children }: ToolSectionProps): ReactElement {
    return (
        <View className="gap-1.5">
            <View className="min-h-6 flex-row items-center gap-3">
                <Text role="heading" variant="label" className="flex-1">
                    {title}
                </Text>
                {accessory}
            </View>
            {children}
        </View>
    );
}
