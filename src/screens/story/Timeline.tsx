import type { ReactElement } from "react";
import type { StoryEntry } from "@/api/generated";
import { VirtualList } from "@/components/VirtualList";
import { TimelineRow } from "@/screens/story/TimelineRow";
import { refreshContent } from "@/systems/content/refreshContent";
import { COLORS, LAYER_COLORS } from "@/theme/colors";

const SPECTRUM = Object.values(LAYER_COLORS);

/** Reads from the first year to the latest, along a line that passes through the layers' colors. */
export function Timeline({ entries }: { entries: StoryEntry[] }): ReactElement {
    const sortedEntries = [...entries].sort((first, second) => first.date.localeCompare(second.date));
    const getColor = (index: number): string =>
        SPECTRUM[Math.floor((index * SPECTRUM.length) / entries.length)] ?? COLORS.canvas;

    return (
        <VirtualList
            data={sortedEntries}
            estimatedItemSize={160}
            contentContainerStyle={{ paddingTop: 16 }}
            tabIndex={0}
            renderItem={(entry, index) => (
                <TimelineRow entry={entry} color={getColor(index)} nextColor={getColor(index + 1)} />
            )}
            onRefresh={refreshContent}
        />
    );
}
