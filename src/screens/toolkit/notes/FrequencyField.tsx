import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { TextInput, View } from "react-native";
import { FieldError } from "@/components/FieldError";
import { Text } from "@/components/Text";
import { FREQUENCY } from "@/music/frequency";
import { SoundButton } from "@/screens/toolkit/SoundButton";
import { useQuantityInput } from "@/screens/toolkit/useQuantityInput";
import { selectFrequency } from "@/systems/toolkit/notesTool";
import { toolSettings$ } from "@/systems/toolkit/toolSettings";
import { mergeClasses } from "@/utils/mergeClasses";

export function FrequencyField(): ReactElement {
    const frequencyHz = useValue(toolSettings$.frequencyHz);
    const { inputProps, errorMessage } = useQuantityInput(FREQUENCY, frequencyHz, selectFrequency);

    return (
        <>
            <View className="flex-row items-center gap-3">
                <View className="flex-1 justify-center">
                    <TextInput
                        {...inputProps}
                        aria-label="Frequency in Hz"
                        maxFontSizeMultiplier={1.4}
                        className={mergeClasses(
                            "min-h-[52px] rounded-control border bg-raised py-1 pr-14 pl-4 font-sans text-[26px] text-foreground outline-none",
                            errorMessage ? "border-danger focus:border-danger" : "border-raised focus:border-accent",
                        )}
                    />
                    <View aria-hidden pointerEvents="none" className="absolute right-4">
                        <Text variant="caption">Hz</Text>
                    </View>
                </View>
                <SoundButton soundId="tone" size="large" />
            </View>
            <FieldError message={errorMessage && `${errorMessage} Keeping ${frequencyHz} Hz.`} className="-mt-1.5" />
        </>
    );
}
