import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import { Grid } from "@/components/Grid";
import { Text } from "@/components/Text";
import { TouchableCard } from "@/components/TouchableCard";
import { useLayout } from "@/hooks/useLayout";
import { type Chord, supportsSevenths } from "@/music/chords";
import { spellNote } from "@/music/spelling";
import { ToggleChip } from "@/screens/toolkit/scales/ToggleChip";
import { ToolSection } from "@/screens/toolkit/ToolSection";
import { getChords, getHighlightedChord, playChord } from "@/systems/toolkit/scalesTool";
import { toolSettings$ } from "@/systems/toolkit/toolSettings";
import { mergeClasses } from "@/utils/mergeClasses";

/** Widths include a tile's share of the gaps and page margins. */
const MIN_TILE_WIDTH = 53;
const TILE_PADDING = 22;
const CHARACTER_WIDTH = 9.5;

/** Uses as few rows as the longest name allows, and fills them evenly. */
function getColumnCount(chords: readonly Chord[], contentWidth: number, fontScale: number): number {
    const nameWidth = Math.max(...chords.map(({ name }) => name.length)) * CHARACTER_WIDTH * fontScale;
    const tileWidth = Math.max(MIN_TILE_WIDTH, nameWidth + TILE_PADDING);
    const maxColumnCount = Math.max(1, Math.floor(contentWidth / tileWidth));
    return Math.ceil(chords.length / Math.ceil(chords.length / maxColumnCount));
}

export function ChordGrid(): ReactElement {
    const { contentWidth, isTablet, isPhoneLandscape } = useLayout();
    const { fontScale } = useWindowDimensions();
    const musicalKey = useValue(toolSettings$.key);
    const chords = useValue(getChords);
    const highlightedName = useValue(() => getHighlightedChord()?.name);

    return (
        <ToolSection
            title="Chords in this key"
            accessory={
                supportsSevenths(musicalKey.scale) && <ToggleChip label="Sevenths" isOn$={toolSettings$.hasSevenths} />
            }
        >
            <Grid columnCount={getColumnCount(chords, contentWidth, fontScale)} gap={5}>
                {chords.map(({ name, numeral, spokenName, pitchClasses }, degreeIndex) => (
                    <TouchableCard
                        key={name}
                        label={`${spokenName} chord`}
                        className={mergeClasses(
                            "grow items-center rounded-control px-0 py-2",
                            isTablet && "gap-0.5 py-3",
                            isPhoneLandscape && "flex-row flex-wrap content-center justify-center gap-x-1.5 py-0",
                            name === highlightedName && "border-layer-pluck bg-layer-pluck/10",
                        )}
                        onPress={() => playChord(degreeIndex)}
                    >
                        <Text variant={isTablet ? "lead" : "body"} className="font-semibold">
                            {name}
                        </Text>
                        <Text variant="caption">{numeral}</Text>
                        {isTablet && (
                            <Text className="text-center text-[12px] text-muted leading-4">
                                {pitchClasses.map((pitchClass) => spellNote(pitchClass, musicalKey).name).join("  ")}
                            </Text>
                        )}
                    </TouchableCard>
                ))}
            </Grid>
        </ToolSection>
    );
}
