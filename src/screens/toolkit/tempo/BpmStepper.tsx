import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { TextInput, View } from "react-native";
import { FieldError } from "@/components/FieldError";
import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { useLayout } from "@/hooks/useLayout";
import { TEMPO } from "@/music/tempo";
import { useQuantityInput } from "@/screens/toolkit/useQuantityInput";
import { stepBpm } from "@/systems/toolkit/tempoTool";
import { toolSettings$ } from "@/systems/toolkit/toolSettings";
import { mergeClasses } from "@/utils/mergeClasses";

const PHONE_FONT_SIZE = 46;
const TABLET_FONT_SIZE = 84;

/** Text that is longer than "120" shrinks to fit between the buttons. */
const MAX_FULL_SIZE_LENGTH = 3;
const LONG_TEXT_SCALE = 0.76;

export function BpmStepper(): ReactElement {
    const { isTablet } = useLayout();
    const bpm = useValue(toolSettings$.bpm);
    const { inputProps, errorMessage } = useQuantityInput(TEMPO, bpm, (nextBpm) => toolSettings$.bpm.set(nextBpm));
    const buttonSize = isTablet ? "large" : "regular";
    const fullFontSize = isTablet ? TABLET_FONT_SIZE : PHONE_FONT_SIZE;
    const isLongText = String(inputProps.value).length > MAX_FULL_SIZE_LENGTH;

    return (
        <View className="flex-row flex-wrap items-center">
            <IconButton
                icon="remove"
                size={buttonSize}
                label="Slower"
                disabled={bpm <= TEMPO.minimum}
                onPress={() => stepBpm(-1)}
            />
            <View className="flex-1 items-center">
                <TextInput
                    {...inputProps}
                    aria-label="Tempo in BPM"
                    maxFontSizeMultiplier={1.1}
                    className={mergeClasses(
                        "w-full p-0 text-center font-light font-sans text-foreground outline-none",
                        isTablet ? "h-[104px]" : "h-[58px]",
                        errorMessage && "text-danger",
                    )}
                    style={{ fontSize: isLongText ? LONG_TEXT_SCALE * fullFontSize : fullFontSize }}
                />
                <Text aria-hidden variant="label">
                    BPM
                </Text>
            </View>
            <IconButton
                icon="add"
                size={buttonSize}
                label="Faster"
                disabled={bpm >= TEMPO.maximum}
                onPress={() => stepBpm(1)}
            />
            <FieldError
                message={errorMessage && `${errorMessage}\nKeeping ${bpm} BPM.`}
                className="w-full py-1 text-center"
            />
        </View>
    );
}
