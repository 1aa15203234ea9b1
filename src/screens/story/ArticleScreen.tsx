import { router } from "expo-router";
import type { ReactElement } from "react";
import { DetailScreen } from "@/screens/content/DetailScreen";
import { MissingItemScreen } from "@/screens/content/MissingItemScreen";
import { useCollection, useRouteItem } from "@/screens/content/useCollection";
import { Article } from "@/screens/story/Article";

export function ArticleScreen(): ReactElement {
    const entry = useRouteItem(useCollection("storyEntries"));

    return entry ? (
        <DetailScreen title={entry.title} image={entry.image}>
            <Article entry={entry} onSelect={({ id }) => router.replace(`/stories/${id}`)} />
        </DetailScreen>
    ) : (
        <MissingItemScreen collectionName="storyEntries" />
    );
}
