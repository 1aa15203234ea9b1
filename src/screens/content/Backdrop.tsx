import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import type { Image } from "@/api/generated";
import { BlurredImage } from "@/screens/content/BlurredImage";
import { applyOpacity, COLORS } from "@/theme/colors";

const MAX_HEIGHT = 460;
const WINDOW_HEIGHT_RATIO = 0.58;

export interface BackdropProps {
    image?: Image | null;
    /** A #rrggbb color that takes the place of a missing image. */
    tintColor?: string;
    /** For a page without text at its top, which needs less of a scrim there. */
    isBright?: boolean;
}

function getScrimColor(opacity: number): string {
    return applyOpacity(COLORS.canvas, opacity);
}

/** The blurred light of a picture at the top of a page, which fades into the canvas. */
export function Backdrop({ image, tintColor = COLORS.accent, isBright }: BackdropProps): ReactElement {
    const height = Math.min(MAX_HEIGHT, Math.round(useWindowDimensions().height * WINDOW_HEIGHT_RATIO));
    const [topColor, upperColor] = (isBright ? [0.2, 0.45] : [0.5, 0.62]).map(getScrimColor);

    return (
        <View
            aria-hidden
            pointerEvents="none"
            className="absolute inset-x-0 top-0 max-h-full overflow-hidden"
            style={{ height, backgroundColor: applyOpacity(image?.accentColor ?? tintColor, 0.5) }}
        >
            {image && <BlurredImage image={image} />}
            <LinearGradient
                colors={[topColor, upperColor, getScrimColor(0.8), COLORS.canvas]}
                className="absolute inset-x-0 top-0 -bottom-px"
            />
        </View>
    );
}
