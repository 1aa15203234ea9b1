import { useValue } from "@legendapp/state/react";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { VirtualList } from "@/components/VirtualList";
import { useColumnCount } from "@/hooks/useColumnCount";
import { useLayout } from "@/hooks/useLayout";
import { NoTakes } from "@/screens/takes/NoTakes";
import { RecordingNotice } from "@/screens/takes/RecordingNotice";
import { TakeCard } from "@/screens/takes/TakeCard";
import { TakePlayerPanel } from "@/screens/takes/TakePlayerPanel";
import { TakeSheet, type TakeSheetState } from "@/screens/takes/TakeSheet";
import { media$ } from "@/systems/playback/media";
import { recording$ } from "@/systems/takes/recording";
import { getTotalByteCount, takes$ } from "@/systems/takes/takes";
import { GRID_LIST_PADDING } from "@/theme/spacing";
import { formatByteCount } from "@/utils/format";

const MIN_COLUMN_WIDTH = 320;

export function TakesScreen(): ReactElement {
    const takes = useValue(takes$);
    const isRecording = useValue(recording$.isActive);
    const mediaItemId = useValue(media$.item.id);
    const [sheetState, setSheetState] = useState<TakeSheetState | null>(null);
    const { isTablet } = useLayout();
    const columnCount = useColumnCount(MIN_COLUMN_WIDTH);

    const loadedTake = takes.find(({ id }) => id === mediaItemId);
    const featuredTake = loadedTake ?? takes.at(0);

    const header = (
        <View className="gap-3 px-1.5 pb-3">
            {isRecording && <RecordingNotice />}
            {isTablet && featuredTake && (
                <TakePlayerPanel
                    label={loadedTake ? "Now playing" : "Latest take"}
                    take={featuredTake}
                    onRename={() => setSheetState({ take: featuredTake, view: "rename" })}
                />
            )}
            {takes.length > 0 && (
                <Text variant="caption">
                    24-bit · 48 kHz WAV · {formatByteCount(getTotalByteCount(takes))} on this{" "}
                    {isTablet ? "tablet" : "phone"}
                </Text>
            )}
        </View>
    );

    return (
        <Screen title="Takes">
            {takes.length === 0 && !isRecording ? (
                <NoTakes />
            ) : (
                <VirtualList
                    data={takes}
                    numColumns={columnCount}
                    contentContainerStyle={{ paddingLeft: GRID_LIST_PADDING, paddingRight: GRID_LIST_PADDING }}
                    ListHeaderComponent={header}
                    renderItem={(take) => (
                        <View className="px-1.5 pb-3">
                            <TakeCard take={take} onOpenMenu={() => setSheetState({ take, view: "menu" })} />
                        </View>
                    )}
                />
            )}
            <TakeSheet state={sheetState} onChange={setSheetState} />
        </Screen>
    );
}
