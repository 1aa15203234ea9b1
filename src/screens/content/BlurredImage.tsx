import { useValue } from "@legendapp/state/react";
import { Image } from "expo-image";
import type { ReactElement } from "react";
import type { Image as ServerImage } from "@/api/generated";
import { getImageUri } from "@/systems/content/imageCache";

const BLUR_RADIUS = 50;

/** Fills its parent, which must clip it: it reaches past the edges, where a blur turns transparent. */
export function BlurredImage({ image }: { image: ServerImage }): ReactElement {
    const uri = useValue(() => getImageUri(image));

    return (
        <Image
            aria-hidden
            source={{ uri }}
            accessibilityLabel=""
            blurRadius={BLUR_RADIUS}
            contentFit="fill"
            className="absolute -inset-20"
        />
    );
}
