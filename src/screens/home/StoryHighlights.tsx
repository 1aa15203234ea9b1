import type { ReactElement } from "react";
import { Shelf } from "@/components/Shelf";
import { Section } from "@/screens/content/Section";
import { useCollection } from "@/screens/content/useCollection";
import { ArticleCard } from "@/screens/story/ArticleCard";
import { openRoute } from "@/utils/navigation";

/** The newest essays and interviews, or whatever else the story has until there are some. */
export function StoryHighlights(): ReactElement | null {
    const entries = useCollection("storyEntries")?.items ?? [];
    if (entries.length === 0) {
        return null;
    }
    const articles = entries.filter(({ type }) => type === "essay" || type === "interview");

    return (
        <Section title="The story" action={{ label: "See all", onPress: () => openRoute("/story") }}>
            <Shelf
                items={articles.length > 0 ? articles : entries}
                minItemWidth={270}
                renderItem={(entry) => <ArticleCard entry={entry} onSelect={({ id }) => openRoute(`/stories/${id}`)} />}
            />
        </Section>
    );
}
