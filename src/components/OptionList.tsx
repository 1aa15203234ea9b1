import type { ReactElement } from "react";
import { View } from "react-native";
import { Grid } from "@/components/Grid";
import { Icon } from "@/components/Icon";
import type { SingleChoiceProps } from "@/components/option";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { COLORS } from "@/theme/colors";
import { mergeClasses } from "@/utils/mergeClasses";

interface OptionListProps<Value> extends SingleChoiceProps<Value> {
    columnCount?: number;
}

/** Rows with a check mark, for options with word labels. */
export function OptionList<Value>({
    label,
    options,
    value,
    onChange,
    columnCount = 1,
}: OptionListProps<Value>): ReactElement {
    return (
        <View role="radiogroup" aria-label={label}>
            <Grid columnCount={columnCount} gap={6}>
                {options.map((option) => (
                    <Touchable
                        key={option.label}
                        role="radio"
                        label={option.label}
                        aria-checked={option.value === value}
                        className={mergeClasses(
                            "grow flex-row items-center rounded-control py-1 pr-2 pl-3",
                            option.value === value ? "bg-accent/15" : "bg-white/5",
                        )}
                        onPress={() => onChange(option.value)}
                    >
                        <Text className="flex-1 text-[14px]">{option.label}</Text>
                        {option.value === value && <Icon name="checkmark" size={18} color={COLORS.link} />}
                    </Touchable>
                ))}
            </Grid>
        </View>
    );
}
