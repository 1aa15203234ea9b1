import { type ReactElement, type ReactNode, useEffect } from "react";
import { View } from "react-native";
import { Screen } from "@/components/Screen";
import { ScrollBody } from "@/components/ScrollBody";
import { useToolLayout } from "@/screens/toolkit/useToolLayout";
import { preloadSoundBank } from "@/systems/audio/soundBank";
import { useKeepScreenAwake } from "@/systems/playback/useKeepScreenAwake";

interface ToolScreenProps {
    title: string;
    children: ReactNode;
    /** Follows children in portrait, and scrolls beside them in landscape. */
    details?: ReactNode;
}

export function ToolScreen({ title, children, details }: ToolScreenProps): ReactElement {
    const { isSplit } = useToolLayout();
    const hasDetailsPane = details !== undefined && isSplit;
    useKeepScreenAwake();
    useEffect(() => preloadSoundBank(), []);

    return (
        <Screen title={title}>
            <View className="flex-1 flex-row">
                <View className="flex-1">
                    <ScrollBody>
                        {children}
                        {!hasDetailsPane && details}
                    </ScrollBody>
                </View>
                {hasDetailsPane && (
                    <View className="flex-1">
                        <ScrollBody className="pl-0">{details}</ScrollBody>
                    </View>
                )}
            </View>
        </Screen>
    );
}
