import { useValue } from "@legendapp/state/react";
import { type ReactElement, useDeferredValue, useEffect, useState } from "react";
import { View } from "react-native";
import { Screen } from "@/components/Screen";
import { SearchField } from "@/components/SearchField";
import { SearchResults } from "@/screens/search/SearchResults";
import { SearchSuggestions } from "@/screens/search/SearchSuggestions";
import { content$ } from "@/systems/content/content";
import { addRecentSearch, indexContent } from "@/systems/search/search";

export const SEARCH_PLACEHOLDER = "Tools, releases, stories, plugins";

export function SearchScreen(): ReactElement {
    const [query, setQuery] = useState("");
    const deferredQuery = useDeferredValue(query.trim());
    const content = useValue(content$);

    useEffect(() => {
        void indexContent(content);
    }, [content]);

    return (
        <Screen title="Search">
            <View className="w-full max-w-[680px] self-center px-4 pt-1 pb-2">
                <SearchField
                    autoFocus
                    label="Search"
                    placeholder={SEARCH_PLACEHOLDER}
                    value={query}
                    onChangeText={setQuery}
                    onSubmitEditing={() => addRecentSearch(query)}
                />
            </View>
            {deferredQuery === "" ? (
                <SearchSuggestions onSelectQuery={setQuery} />
            ) : (
                <SearchResults query={deferredQuery} />
            )}
        </Screen>
    );
}
