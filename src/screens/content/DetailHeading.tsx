import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "@/components/Text";

// A longer title would take most of a phone's screen in the title size.
const MAX_LARGE_TITLE_LENGTH = 48;

interface DetailHeadingProps {
    label: string;
    title: string;
    details: string;
}

export function DetailHeading({ label, title, details }: DetailHeadingProps): ReactElement {
    return (
        <View className="gap-1.5">
            <Text variant="label" className="text-white/80">
                {label}
            </Text>
            <Text role="heading" variant={title.length > MAX_LARGE_TITLE_LENGTH ? "headline" : "title"}>
                {title}
            </Text>
            <Text className="text-white/70">{details}</Text>
        </View>
    );
}
