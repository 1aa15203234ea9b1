import { useValue } from "@legendapp/state/react";
import { type ReactElement, useState } from "react";
import { IconButton } from "@/components/IconButton";
import { OptionList } from "@/components/OptionList";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { useLayout } from "@/hooks/useLayout";
import { TimedButton } from "@/screens/soundscape/transport/TimedButton";
import { getServices } from "@/services/services";
import { setSleepTimer, sleepTimer$ } from "@/systems/playback/sleepTimer";
import { COLORS } from "@/theme/colors";
import { formatCount } from "@/utils/format";

function formatTimerOption(minutes: number | null): string {
    return minutes === null ? "Off" : formatCount(minutes, "minute");
}

export function SleepTimerButton(): ReactElement {
    const minutes = useValue(sleepTimer$.minutes);
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const { isPhoneLandscape } = useLayout();
    const isSet = minutes !== null;

    return (
        <TimedButton isRunning={isSet} seconds$={sleepTimer$.remainingSec} color={COLORS.link}>
            <IconButton
                icon={isSet ? "moon" : "moon-outline"}
                label={`Sleep timer: ${formatTimerOption(minutes)}`}
                color={isSet ? COLORS.link : undefined}
                className={isSet ? "bg-accent/20" : undefined}
                onPress={() => setIsSheetOpen(true)}
            />
            <Sheet isOpen={isSheetOpen} title="Sleep timer" onClose={() => setIsSheetOpen(false)}>
                <Text className="text-muted">The music fades over the last 30 seconds.</Text>
                <OptionList
                    label="Stop after"
                    columnCount={isPhoneLandscape ? 2 : 1}
                    options={[null, ...getServices().sleepTimerMinutes].map((value) => ({
                        value,
                        label: formatTimerOption(value),
                    }))}
                    value={minutes}
                    onChange={(nextMinutes) => {
                        setSleepTimer(nextMinutes);
                        setIsSheetOpen(false);
                    }}
                />
            </Sheet>
        </TimedButton>
    );
}
