import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { Text } from "@/components/Text";
import type { Action } from "@/utils/action";

interface SectionHeaderProps {
    title: string;
    action?: Action;
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactElement {
    return (
        <View className="min-h-11 flex-row items-center gap-3">
            <Text role="heading" variant="heading" className="flex-1">
                {title}
            </Text>
            {action && <Button variant="link" aria-label={`${action.label}: ${title}`} {...action} />}
        </View>
    );
}
