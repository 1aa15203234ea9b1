import type { ReactElement } from "react";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { SEARCH_PLACEHOLDER } from "@/screens/search/SearchScreen";
import { COLORS } from "@/theme/colors";
import { mergeClasses } from "@/utils/mergeClasses";
import { openRoute } from "@/utils/navigation";

/** Looks like the field of the Search screen, and opens that screen. */
export function SearchBar({ className }: { className?: string }): ReactElement {
    return (
        <Touchable
            label="Search"
            className={mergeClasses("flex-row items-center gap-2 rounded-control bg-raised px-3", className)}
            onPress={() => openRoute("/search")}
        >
            <Icon name="search" size={18} color={COLORS.muted} />
            <Text numberOfLines={1} className="flex-1 text-muted">
                {SEARCH_PLACEHOLDER}
            </Text>
        </Touchable>
    );
}
