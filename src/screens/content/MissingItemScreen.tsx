import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Screen } from "@/components/Screen";
import { ScrollBody } from "@/components/ScrollBody";
import { Skeleton } from "@/components/Skeleton";
import { ConnectionNotice } from "@/screens/content/ConnectionNotice";
import { ContentFallback } from "@/screens/content/ContentFallback";
import { useCollection } from "@/screens/content/useCollection";
import { openRoute } from "@/utils/navigation";

const COLLECTIONS = {
    releases: { title: "Release", icon: "disc-outline", listLabel: "See all music", listPath: "/music" },
    messages: { title: "Message", icon: "mail-outline", listLabel: "Open the inbox", listPath: "/inbox" },
    vaultItems: { title: "Vault item", icon: "archive-outline", listLabel: "Open the vault", listPath: "/vault" },
    videos: { title: "Video", icon: "videocam-outline", listLabel: "See all videos", listPath: "/videos" },
    products: { title: "Plugin", icon: "bag-handle-outline", listLabel: "Open the shop", listPath: "/shop" },
    storyEntries: { title: "Story", icon: "book-outline", listLabel: "See all stories", listPath: "/story" },
} as const;

/** Replaces a detail screen whose item is still loading, was removed or never existed. */
export function MissingItemScreen({ collectionName }: { collectionName: keyof typeof COLLECTIONS }): ReactElement {
    const { title, icon, listLabel, listPath } = COLLECTIONS[collectionName];
    const isLoaded = useCollection(collectionName) !== undefined;

    const openList = (): void => {
        router.dismissAll();
        openRoute(listPath);
    };

    return (
        <Screen title={title}>
            <ScrollBody isNarrow>
                {isLoaded && <ConnectionNotice />}
                <ContentFallback
                    collectionName={collectionName}
                    skeleton={
                        <Skeleton label={`Loading the ${title.toLowerCase()}`} className="gap-3">
                            <View className="mb-2 h-52 rounded-card bg-raised" />
                            <View className="mb-2 h-6 w-3/5 rounded-full bg-raised" />
                            <View className="h-3.5 rounded-full bg-raised" />
                            <View className="h-3.5 rounded-full bg-raised" />
                            <View className="h-3.5 w-2/3 rounded-full bg-raised" />
                        </Skeleton>
                    }
                    empty={{
                        picture: icon,
                        title: `This ${title.toLowerCase()} isn’t available`,
                        message: "It may have been removed, or the link may be incomplete.",
                        action: { label: listLabel, onPress: openList },
                    }}
                />
            </ScrollBody>
        </Screen>
    );
}
