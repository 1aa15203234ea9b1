import { Image, type ImageProps } from "expo-image";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon } from "@/components/Icon";
import { COLORS } from "@/theme/colors";
import { mergeClasses } from "@/utils/mergeClasses";

interface ArtworkProps {
    source: ImageProps["source"];
    /** Sets the size, and optionally the corner radius. */
    className: string;
}

export function Artwork({ source, className }: ArtworkProps): ReactElement {
    return (
        <View
            aria-hidden
            className={mergeClasses(
                "items-center justify-center overflow-hidden rounded-control bg-control",
                className,
            )}
        >
            <Icon name="musical-notes-outline" size={22} color={COLORS.subtle} />
            {source ? (
                <Image source={source} accessibilityLabel="" transition={150} className="absolute inset-0" />
            ) : null}
        </View>
    );
}
