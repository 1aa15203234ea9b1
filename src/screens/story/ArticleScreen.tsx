import { router } from "expo-router";
import type { ReactElement } from "react";
import { DetailScreen } from "@/screens/content/DetailScreen";
import { MissingItemScreen } from "@/screens/content/MissingItemScreen";
import { Section } from "@/screens/content/Section";
import { useCollection, useRouteItem } from "@/screens/content/useCollection";
import { Article } from "@/screens/story/Article";
import { ArticleCard } from "@/screens/story/ArticleCard";

export function ArticleScreen(): ReactElement {
    const storyEntries = useCollection("storyEntries");
    const entry = useRouteItem(storyEntries);
    if (!storyEntries || !entry) {
        return <MissingItemScreen collectionName="storyEntries" />;
    }
    const entriesOfType = storyEntries.items.filter(({ type }) => type === entry.type);
    const nextEntry = entriesOfType[(entriesOfType.indexOf(entry) + 1) % entriesOfType.length];

    return (
        <DetailScreen title={entry.title} image={entry.image}>
            <Article entry={entry} />
            {nextEntry !== entry && (
                <Section title="Read next" className="w-full max-w-[600px] self-center px-1 pt-8">
                    <ArticleCard entry={nextEntry} onSelect={({ id }) => router.replace(`/stories/${id}`)} />
                </Section>
            )}
        </DetailScreen>
    );
}
