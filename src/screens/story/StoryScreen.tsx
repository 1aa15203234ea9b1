import { type ReactElement, useState } from "react";
import { View } from "react-native";
import type { StoryEntryType } from "@/api/generated";
import { Screen } from "@/components/Screen";
import { SegmentedControl } from "@/components/SegmentedControl";
import { CollectionBody } from "@/screens/content/CollectionBody";
import { RowsSkeleton } from "@/screens/content/RowsSkeleton";
import { useCollection } from "@/screens/content/useCollection";
import { ArticleList } from "@/screens/story/ArticleList";
import { Timeline } from "@/screens/story/Timeline";
import { openRoute } from "@/utils/navigation";

interface StorySection {
    label: string;
    entryTypes: StoryEntryType[];
    emptyTitle: string;
}

const SECTIONS: StorySection[] = [
    { label: "Timeline", entryTypes: ["timeline"], emptyTitle: "No timeline yet" },
    { label: "Press", entryTypes: ["interview", "press"], emptyTitle: "No interviews or press yet" },
    { label: "Essays", entryTypes: ["essay"], emptyTitle: "No essays yet" },
];
const SECTION_OPTIONS = SECTIONS.map((section) => ({ value: section, label: section.label }));

export function StoryScreen(): ReactElement {
    const [section, setSection] = useState(SECTIONS[0]);
    const entries = useCollection("storyEntries")?.items.filter(({ type }) => section.entryTypes.includes(type)) ?? [];

    return (
        <Screen title="Story">
            <View className="w-full max-w-[420px] self-center px-4 pb-2">
                <SegmentedControl label="Section" options={SECTION_OPTIONS} value={section} onChange={setSection} />
            </View>
            <CollectionBody
                key={section.label}
                collectionName="storyEntries"
                hasItems={entries.length > 0}
                skeleton={<RowsSkeleton label="Loading the story" />}
                empty={{
                    picture: "book-outline",
                    title: section.emptyTitle,
                    message: "Until this part is written, the records tell the story.",
                    action: { label: "See all music", onPress: () => openRoute("/music") },
                }}
            >
                {section.entryTypes.includes("timeline") ? (
                    <Timeline entries={entries} />
                ) : (
                    <ArticleList entries={entries} />
                )}
            </CollectionBody>
        </Screen>
    );
}
