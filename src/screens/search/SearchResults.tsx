import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { View } from "react-native";
import { EmptyState } from "@/components/EmptyState";
import { ScrollBody } from "@/components/ScrollBody";
import { Text } from "@/components/Text";
import { VirtualList } from "@/components/VirtualList";
import { RowsSkeleton } from "@/screens/content/RowsSkeleton";
import { SearchResultRow } from "@/screens/search/SearchResultRow";
import { addRecentSearch, indexedContent$ } from "@/systems/search/search";

export function SearchResults({ query }: { query: string }): ReactElement {
    const indexedContent = useValue(indexedContent$);
    const results = indexedContent?.index.findDocuments(query) ?? [];

    if (results.length === 0) {
        return (
            <ScrollBody isNarrow className="max-h-96">
                {indexedContent?.content ? (
                    <EmptyState
                        picture="search"
                        title="Nothing found"
                        message={`Nothing matches “${query}”. Try a title, or a word like reverb or tuner.`}
                    />
                ) : (
                    <RowsSkeleton hasArtwork label="Searching" />
                )}
            </ScrollBody>
        );
    }

    return (
        <VirtualList
            data={results}
            dataKey={query}
            estimatedItemSize={64}
            renderItem={(result, index) => (
                <View className="mx-auto w-full max-w-[648px]">
                    {result.group !== results[index - 1]?.group && (
                        <Text role="heading" variant="label" className="pt-4 pb-1">
                            {result.group}
                        </Text>
                    )}
                    <SearchResultRow result={result} onOpen={() => addRecentSearch(query)} />
                </View>
            )}
        />
    );
}
