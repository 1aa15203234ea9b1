import type { Observable } from "@legendapp/state";
import { useValue } from "@legendapp/state/react";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/Text";
import { formatDuration } from "@/utils/format";

interface TimedButtonProps {
    isRunning: boolean;
    seconds$: Observable<number>;
    color: string;
    children: ReactNode;
}

/** Shows a running time under a transport button without moving the row. */
export function TimedButton({ isRunning, seconds$, color, children }: TimedButtonProps): ReactElement {
    const time = useValue(() => formatDuration(seconds$.get()));

    return (
        <View className="items-center">
            {children}
            {isRunning && (
                <Text
                    role="timer"
                    isTabular
                    maxFontSizeMultiplier={1.3}
                    className="absolute top-[46px] w-16 text-center font-semibold text-label"
                    style={{ color }}
                >
                    {time}
                </Text>
            )}
        </View>
    );
}
