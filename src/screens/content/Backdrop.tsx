import { useValue } from "@legendapp/state/react";
import { Image } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { Image as ServerImage } from "@/api/generated";
import { getImageUri } from "@/systems/content/imageCache";
import { applyOpacity, COLORS } from "@/theme/colors";

const BLUR_RADIUS = 70;
// Dark enough that white text keeps a contrast of 4.5 over a white picture.
const SCRIM_COLORS = [applyOpacity(COLORS.canvas, 0.5), applyOpacity(COLORS.canvas, 0.62), COLORS.canvas] as const;

export interface BackdropProps {
    image?: ServerImage | null;
    /** A #rrggbb color that takes the place of a missing image. */
    tintColor?: string;
}

/** The blurred light of a picture at the top of a page, which fades into the canvas. */
export function Backdrop({ image, tintColor = COLORS.accent }: BackdropProps): ReactElement {
    const uri = useValue(() => image && getImageUri(image));

    return (
        <View
            aria-hidden
            pointerEvents="none"
            className="absolute inset-x-0 top-0 h-[440px] max-h-full overflow-hidden"
            style={{ backgroundColor: applyOpacity(image?.accentColor ?? tintColor, 0.5) }}
        >
            {uri ? (
                <Image
                    source={{ uri }}
                    accessibilityLabel=""
                    blurRadius={BLUR_RADIUS}
                    contentFit="fill"
                    className="absolute -inset-x-24 inset-y-0"
                />
            ) : null}
            <LinearGradient colors={SCRIM_COLORS} className="absolute inset-x-0 top-0 -bottom-px" />
        </View>
    );
}
