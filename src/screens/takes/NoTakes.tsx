import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { View } from "react-native";
import { EmptyState } from "@/components/EmptyState";
import { ScrollBody } from "@/components/ScrollBody";
import { Waveform } from "@/components/Waveform";
import { applyOpacity, COLORS } from "@/theme/colors";
import { openRoute } from "@/utils/navigation";

export function NoTakes(): ReactElement {
    const picture = (
        <View>
            <Waveform progress={1} className="h-16 w-72" />
            <LinearGradient
                colors={[COLORS.canvas, applyOpacity(COLORS.canvas, 0), COLORS.canvas]}
                start={{ x: 0, y: 0 }}
                end={{ x: 1, y: 0 }}
                style={{ position: "absolute", inset: 0 }}
            />
        </View>
    );

    return (
        <ScrollBody>
            <EmptyState
                picture={picture}
                title="No takes yet"
                message="Record the soundscape and it lands here as a 24-bit WAV, ready for your DAW."
                action={{ label: "Open the soundscape", onPress: () => openRoute("/soundscape") }}
            />
        </ScrollBody>
    );
}
