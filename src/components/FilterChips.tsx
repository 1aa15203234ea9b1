import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { Chip } from "@/components/Chip";
import type { SingleChoiceProps } from "@/components/option";

/** A row that scrolls from edge to edge and brings its own page margins. */
export function FilterChips<Value>({ label, options, value, onChange }: SingleChoiceProps<Value>): ReactElement {
    return (
        <View role="radiogroup" aria-label={label}>
            <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerClassName="gap-2 px-4">
                {options.map((option) => (
                    <Chip
                        key={option.label}
                        role="radio"
                        label={option.label}
                        aria-checked={option.value === value}
                        isSelected={option.value === value}
                        onPress={() => onChange(option.value)}
                    />
                ))}
            </ScrollView>
        </View>
    );
}
