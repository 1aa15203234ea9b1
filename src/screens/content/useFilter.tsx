import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { FilterChips } from "@/components/FilterChips";
import type { Option } from "@/components/option";

const ALL_OPTION = { value: "all", label: "All" };

interface Filter<Item> {
    filteredItems: Item[];
    /** Key the list with it, so that each choice starts at the top. */
    filterValue: string;
    filterChips: ReactElement | null;
}

/** Offers only the options that have items, so that no chip leads to an empty list. */
export function useFilter<Item>(
    items: Item[],
    options: readonly Option<string>[],
    getItemValue: (item: Item) => string,
): Filter<Item> {
    const [selectedValue, setSelectedValue] = useState(ALL_OPTION.value);
    const availableOptions = options.filter(({ value }) => items.some((item) => getItemValue(item) === value));
    const isFiltered = availableOptions.some(({ value }) => value === selectedValue);
    const filterValue = isFiltered ? selectedValue : ALL_OPTION.value;

    return {
        filteredItems: isFiltered ? items.filter((item) => getItemValue(item) === filterValue) : items,
        filterValue,
        filterChips:
            availableOptions.length > 1 ? (
                <View className="pb-1">
                    <FilterChips
                        label="Filter"
                        options={[ALL_OPTION, ...availableOptions]}
                        value={filterValue}
                        onChange={setSelectedValue}
                    />
                </View>
            ) : null,
    };
}
