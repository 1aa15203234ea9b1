import { useValue } from "@legendapp/state/react";
import { Image } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { Image as ServerImage } from "@/api/generated";
import { Icon, type IconName } from "@/components/Icon";
import { isOnline$ } from "@/systems/connection/connection";
import { getImageUri } from "@/systems/content/imageCache";
import { resolveMediaUrl } from "@/systems/content/mediaUrl";
import { applyOpacity, COLORS, LAYER_COLORS } from "@/theme/colors";
import { mergeClasses } from "@/utils/mergeClasses";

const FADE_DURATION_MS = 150;
const MISSING_IMAGE_COLORS = [applyOpacity(LAYER_COLORS.sub, 0.45), applyOpacity(LAYER_COLORS.glow, 0.22)] as const;

interface ContentImageProps {
    image: ServerImage | null | undefined;
    /** Shows while the image loads, and stays if there is none. */
    placeholderIcon?: IconName;
    /** While online, draws the large size over the cached one. */
    isLarge?: boolean;
    /** Sets the size, and optionally the corner radius. */
    className: string;
}

export function ContentImage({ image, placeholderIcon, isLarge, className }: ContentImageProps): ReactElement {
    const cachedUri = useValue(() => image && getImageUri(image));
    const largeUri = useValue(() => (image && isLarge && isOnline$.get() ? resolveMediaUrl(image.largeUrl) : null));

    const renderLayer = (uri: string | null | undefined): ReactElement | null =>
        uri ? (
            <Image
                source={{ uri }}
                recyclingKey={image?.mediumUrl}
                accessibilityLabel=""
                transition={FADE_DURATION_MS}
                className="absolute inset-0"
            />
        ) : null;

    return (
        <View
            aria-hidden
            className={mergeClasses("items-center justify-center overflow-hidden rounded-control", className)}
            style={{ backgroundColor: image ? applyOpacity(image.accentColor, 0.3) : COLORS.raised }}
        >
            {!image && (
                <LinearGradient
                    colors={MISSING_IMAGE_COLORS}
                    start={{ x: 0, y: 1 }}
                    end={{ x: 1, y: 0 }}
                    className="absolute inset-0"
                />
            )}
            {placeholderIcon && <Icon name={placeholderIcon} size={24} />}
            {renderLayer(cachedUri)}
            {renderLayer(largeUri)}
        </View>
    );
}
