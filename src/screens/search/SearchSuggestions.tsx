import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Chip } from "@/components/Chip";
import { ScrollBody } from "@/components/ScrollBody";
import { Section } from "@/screens/content/Section";
import { SearchResultRow } from "@/screens/search/SearchResultRow";
import { recentSearches$ } from "@/systems/search/search";
import { FEATURE_DOCUMENTS } from "@/systems/search/searchDocuments";

/** What the Search screen shows before anything is typed. */
export function SearchSuggestions({ onSelectQuery }: { onSelectQuery: (query: string) => void }): ReactElement {
    const recentSearches = useValue(recentSearches$);

    return (
        <ScrollBody isNarrow>
            {recentSearches.length > 0 && (
                <Section title="Recent searches" action={{ label: "Clear", onPress: () => recentSearches$.set([]) }}>
                    <View className="flex-row flex-wrap gap-x-2">
                        {recentSearches.map((query) => (
                            <Chip
                                key={query}
                                icon="time-outline"
                                label={query}
                                className="max-w-full"
                                onPress={() => onSelectQuery(query)}
                            />
                        ))}
                    </View>
                </Section>
            )}
            <Section title="Go to">
                {FEATURE_DOCUMENTS.map((feature) => (
                    <SearchResultRow key={feature.id} result={feature} />
                ))}
            </Section>
        </ScrollBody>
    );
}
