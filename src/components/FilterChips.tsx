import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { Chip } from "@/components/Chip";
import type { SingleChoiceProps } from "@/components/option";

interface FilterChipsProps<Value> extends SingleChoiceProps<Value> {
    /** By default the row scrolls from edge to edge and brings its own page margins. */
    isWrapping?: boolean;
}

export function FilterChips<Value>({
    label,
    options,
    value,
    onChange,
    isWrapping,
}: FilterChipsProps<Value>): ReactElement {
    const chips = options.map((option) => (
        <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            aria-checked={option.value === value}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
        />
    ));

    return (
        <View role="radiogroup" aria-label={label}>
            {isWrapping ? (
                <View className="flex-row flex-wrap gap-x-1.5">{chips}</View>
            ) : (
                <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerClassName="gap-2 px-4">
                    {chips}
                </ScrollView>
            )}
        </View>
    );
}
