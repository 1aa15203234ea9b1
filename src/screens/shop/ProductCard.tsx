import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { Product } from "@/api/generated";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { TouchableCard } from "@/components/TouchableCard";
import { ContentImage } from "@/screens/content/ContentImage";
import { describeProduct } from "@/systems/content/descriptions";
import { COLORS } from "@/theme/colors";

export function ProductCard({ product }: { product: Product }): ReactElement {
    const subtitle = describeProduct(product);

    return (
        <TouchableCard
            label={`${product.name}, ${subtitle}`}
            className="p-0"
            onPress={() => router.navigate(`/products/${product.id}`)}
        >
            <ContentImage
                isLarge
                image={product.images[0]}
                placeholderIcon="hardware-chip-outline"
                className="aspect-[2] w-full rounded-none"
            />
            <View className="flex-row items-center gap-2 px-3.5 py-3">
                <View className="flex-1">
                    <Text numberOfLines={1} className="font-semibold">
                        {product.name}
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
