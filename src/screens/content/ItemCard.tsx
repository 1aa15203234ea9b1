import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { TouchableCard } from "@/components/TouchableCard";
import { ContentImage } from "@/screens/content/ContentImage";
import type { ItemLink } from "@/systems/content/itemLinks";
import { COLORS } from "@/theme/colors";
import { openRoute } from "@/utils/navigation";

/** A wide picture above an item's name, which opens the item. */
export function ItemCard({ path, title, subtitle, image }: ItemLink): ReactElement {
    return (
        <TouchableCard label={`${title}, ${subtitle}`} className="p-0" onPress={() => openRoute(path)}>
            <ContentImage
                isLarge
                image={image}
                placeholderIcon="pulse-outline"
                className="aspect-[2] w-full rounded-none"
            />
            <View className="flex-row items-center gap-2 px-3.5 py-3">
                <View className="flex-1">
                    <Text numberOfLines={1} className="font-semibold">
                        {title}
                    </Text>
                    <Text variant="caption" numberOfLines={1}>
                        {subtitle}
                    </Text>
                </View>
                <Icon name="chevron-forward" size={16} color={COLORS.subtle} />
            </View>
        </TouchableCard>
    );
}
