import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";
import type { ReleaseLink } from "@/api/generated";
import { Chip } from "@/components/Chip";
import { useLayout } from "@/hooks/useLayout";
import { openWebPage } from "@/systems/links/openLink";

/** One row that scrolls from edge to edge on a phone, and wraps on a wide screen. */
export function ReleaseLinks({ links }: { links: ReleaseLink[] }): ReactElement {
    const { isTwoPane } = useLayout();
    const chips = links.map(({ service, url }) => (
        <Chip
            key={service + url}
            role="link"
            label={service}
            trailingIcon="open-outline"
            onPress={() => openWebPage(url)}
        />
    ));

    return isTwoPane ? (
        <View className="flex-row flex-wrap gap-x-1.5">{chips}</View>
    ) : (
        <View className="-mx-4">
            <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerClassName="gap-1.5 px-4">
                {chips}
            </ScrollView>
        </View>
    );
}
