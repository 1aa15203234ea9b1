import { useValue } from "@legendapp/state/react";
import { Image } from "expo-image";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { Image as ServerImage } from "@/api/generated";
import { Icon, type IconName } from "@/components/Icon";
import { isOnline$ } from "@/systems/connection/connection";
import { getImageUri } from "@/systems/content/imageCache";
import { resolveMediaUrl } from "@/systems/content/mediaUrl";
import { applyOpacity, COLORS } from "@/theme/colors";
import { mergeClasses } from "@/utils/mergeClasses";

const FADE_DURATION_MS = 150;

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
            style={{ backgroundColor: image ? applyOpacity(image.accentColor, 0.3) : COLORS.control }}
        >
            {placeholderIcon && <Icon name={placeholderIcon} size={24} color={COLORS.muted} />}
            {renderLayer(cachedUri)}
            {renderLayer(largeUri)}
        </View>
    );
}
