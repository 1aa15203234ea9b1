import type { ReactElement, ReactNode } from "react";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";

interface TileProps {
    title: string;
    subtitle: string;
    onPress: () => void;
    /** The picture above the title. */
    children: ReactNode;
}

export function Tile({ title, subtitle, onPress, children }: TileProps): ReactElement {
    return (
        <Touchable label={`${title}, ${subtitle}`} className="pb-1" onPress={onPress}>
            {children}
            <Text numberOfLines={2} className="pt-2 font-semibold">
                {title}
            </Text>
            <Text variant="caption" numberOfLines={1}>
                {subtitle}
            </Text>
        </Touchable>
    );
}
