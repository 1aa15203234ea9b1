import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "@/components/Text";
import { media$ } from "@/systems/playback/media";
import { formatDuration } from "@/utils/format";

// Shown until the player has read the file's own duration.
const PREVIEW_DURATION_SEC = 30;

/** The elapsed time of the current track's row, and a line along the row's lower edge. */
export function PreviewProgress(): ReactElement {
    const positionSec = useValue(media$.positionSec);
    const durationSec = useValue(media$.durationSec) || PREVIEW_DURATION_SEC;

    return (
        <>
            <Text variant="caption" isTabular>
                {formatDuration(positionSec)} / {formatDuration(durationSec)}
            </Text>
            <View
                className="absolute -bottom-px left-0 h-0.5 rounded-full bg-link"
                style={{ width: `${Math.min(100, (100 * positionSec) / durationSec)}%` }}
            />
        </>
    );
}
