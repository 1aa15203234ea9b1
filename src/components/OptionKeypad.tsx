import type { ReactElement } from "react";
import { View } from "react-native";
import { Grid } from "@/components/Grid";
import type { SingleChoiceProps } from "@/components/option";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { formatSpokenName } from "@/music/spelling";
import { mergeClasses } from "@/utils/mergeClasses";

interface OptionKeypadProps<Value> extends SingleChoiceProps<Value> {
    columnCount?: number;
}

/** Square keys, for options with short labels such as note names and numbers. */
export function OptionKeypad<Value>({
    label,
    options,
    value,
    onChange,
    columnCount = 6,
}: OptionKeypadProps<Value>): ReactElement {
    return (
        <View role="radiogroup" aria-label={label}>
            <Grid columnCount={columnCount} gap={6}>
                {options.map((option) => {
                    const isSelected = option.value === value;
                    return (
                        <Touchable
                            key={String(option.value)}
                            role="radio"
                            label={formatSpokenName(option.label)}
                            aria-checked={isSelected}
                            className={mergeClasses(
                                "items-center justify-center rounded-control",
                                isSelected ? "bg-foreground" : "bg-control",
                            )}
                            onPress={() => onChange(option.value)}
                        >
                            <Text className={mergeClasses("font-semibold", isSelected && "text-canvas")}>
                                {option.label}
                            </Text>
                        </Touchable>
                    );
                })}
            </Grid>
        </View>
    );
}
