import type { ReactElement } from "react";
import { View } from "react-native";
import { PITCH_CLASSES, SCALES, type ScaleId } from "@/music/scales";
import { mergeClasses } from "@/utils/mergeClasses";

/** One bar for each semitone above the root, lit if the scale has it. */
export function ScalePicture({ scale }: { scale: ScaleId }): ReactElement {
    return (
        <View className="h-12 flex-row gap-[3px]">
            {PITCH_CLASSES.map((semitone) => (
                <View
                    key={semitone}
                    className={mergeClasses(
                        "flex-1 rounded",
                        SCALES[scale].semitones.includes(semitone) ? "bg-layer-pluck" : "bg-control",
                    )}
                />
            ))}
        </View>
    );
}
