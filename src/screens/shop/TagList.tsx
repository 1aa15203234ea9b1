import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "@/components/Text";

export function TagList({ title, tags }: { title: string; tags: string[] }): ReactElement | null {
    if (tags.length === 0) {
        return null;
    }

    return (
        <View className="gap-2">
            <Text variant="label" className="text-muted">
                {title}
            </Text>
            <View className="flex-row flex-wrap gap-1.5">
                {tags.map((tag) => (
                    <View key={tag} className="rounded-lg border border-white/15 px-2.5 py-1">
                        <Text variant="caption" className="font-medium text-foreground">
                            {tag}
                        </Text>
                    </View>
                ))}
            </View>
        </View>
    );
}
