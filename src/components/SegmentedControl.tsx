import type { ReactElement } from "react";
import { View } from "react-native";
import type { SingleChoiceProps } from "@/components/option";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { mergeClasses } from "@/utils/mergeClasses";

export function SegmentedControl<Value>({ label, options, value, onChange }: SingleChoiceProps<Value>): ReactElement {
    return (
        <View
            role="radiogroup"
            aria-label={label}
            className="flex-row rounded-control border border-divider bg-surface"
        >
            {options.map((option) => {
                const isSelected = option.value === value;
                return (
                    <Touchable
                        key={option.label}
                        role="radio"
                        label={option.label}
                        aria-checked={isSelected}
                        className="-my-px flex-1 px-[3px] py-1"
                        onPress={() => onChange(option.value)}
                    >
                        <View
                            className={mergeClasses(
                                "grow justify-center rounded-[9px] px-1",
                                isSelected && "bg-white/15",
                            )}
                        >
                            <Text
                                variant="caption"
                                maxFontSizeMultiplier={1.5}
                                className={mergeClasses("text-center font-medium", isSelected && "text-foreground")}
                            >
                                {option.label}
                            </Text>
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
}
