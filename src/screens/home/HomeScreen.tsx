import type { ReactElement } from "react";
import { View } from "react-native";
import { IconButton } from "@/components/IconButton";
import { Screen } from "@/components/Screen";
import { ScrollBody } from "@/components/ScrollBody";
import { useLayout } from "@/hooks/useLayout";
import { NextSessionCard } from "@/screens/coaching/NextSessionCard";
import { ConnectionNotice } from "@/screens/content/ConnectionNotice";
import { ContentFallback } from "@/screens/content/ContentFallback";
import { RowsSkeleton } from "@/screens/content/RowsSkeleton";
import { useCollection } from "@/screens/content/useCollection";
import { InboxButton } from "@/screens/home/InboxButton";
import { NewestRelease } from "@/screens/home/NewestRelease";
import { SearchBar } from "@/screens/home/SearchBar";
import { StoryHighlights } from "@/screens/home/StoryHighlights";
import { MessageCard } from "@/screens/inbox/MessageCard";
import { SoundscapeCard } from "@/screens/soundscape/SoundscapeCard";
import { VaultHighlights } from "@/screens/vault/VaultHighlights";
import { refreshContent } from "@/systems/content/refreshContent";
import { mergeClasses } from "@/utils/mergeClasses";
import { openRoute } from "@/utils/navigation";

export function HomeScreen(): ReactElement {
    const { isTablet, isTwoPane } = useLayout();
    const latestMessage = useCollection("messages")?.items[0];
    const newestRelease = useCollection("releases")?.items[0];

    return (
        <Screen
            isTabRoot
            // A tablet's sidebar already shows the name and a Settings entry.
            title={isTablet ? "Home" : "Slowlight"}
            actions={
                <>
                    {isTwoPane && <SearchBar className="w-72" />}
                    <InboxButton />
                    {!isTablet && (
                        <IconButton icon="settings-outline" label="Settings" onPress={() => openRoute("/settings")} />
                    )}
                </>
            }
        >
            <ScrollBody onRefresh={refreshContent}>
                {!isTwoPane && <SearchBar />}
                {newestRelease && <ConnectionNotice />}
                <View className={mergeClasses("gap-3", isTwoPane && "flex-row")}>
                    <SoundscapeCard
                        variant="home"
                        className={mergeClasses(isTwoPane && "flex-[3]", isTablet && "min-h-60")}
                    />
                    {!isTwoPane && <NextSessionCard />}
                    {latestMessage && (
                        <View className={mergeClasses(isTwoPane && "flex-[2]")}>
                            <MessageCard
                                message={latestMessage}
                                isLarge={isTablet}
                                onSelect={({ id }) => openRoute(`/messages/${id}`)}
                            />
                        </View>
                    )}
                </View>
                {isTwoPane && <NextSessionCard />}
                {newestRelease ? (
                    <NewestRelease release={newestRelease} />
                ) : (
                    <ContentFallback
                        collectionName="releases"
                        skeleton={<RowsSkeleton hasArtwork label="Loading the latest" />}
                        empty={{
                            picture: "disc-outline",
                            title: "No releases yet",
                            message: "New music will appear here. The tools are ready whenever you are.",
                            action: { label: "Open the tools", onPress: () => openRoute("/create") },
                        }}
                    />
                )}
                <VaultHighlights title="From the vault" minItemCount={3} />
                <StoryHighlights />
            </ScrollBody>
        </Screen>
    );
}
