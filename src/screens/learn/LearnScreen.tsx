import type { ReactElement } from "react";
import { View } from "react-native";
import { Chip } from "@/components/Chip";
import { Grid } from "@/components/Grid";
import { Screen } from "@/components/Screen";
import { ScrollBody } from "@/components/ScrollBody";
import { Shelf } from "@/components/Shelf";
import { ShortcutCard } from "@/components/ShortcutCard";
import { useColumnCount } from "@/hooks/useColumnCount";
import { useLayout } from "@/hooks/useLayout";
import { CoachingCard } from "@/screens/coaching/CoachingCard";
import { MentorshipCard } from "@/screens/coaching/MentorshipCard";
import { ConnectionNotice } from "@/screens/content/ConnectionNotice";
import { ContentFallback } from "@/screens/content/ContentFallback";
import { Section } from "@/screens/content/Section";
import { TilesSkeleton } from "@/screens/content/TilesSkeleton";
import { useCollection } from "@/screens/content/useCollection";
import { VaultHighlights } from "@/screens/vault/VaultHighlights";
import { VideoTile } from "@/screens/videos/VideoTile";
import { refreshContent } from "@/systems/content/refreshContent";
import { openAppLink } from "@/systems/links/openLink";
import { COLORS } from "@/theme/colors";
import { mergeClasses } from "@/utils/mergeClasses";
import { openRoute } from "@/utils/navigation";

const MIN_VIDEO_WIDTH = 224;

export function LearnScreen(): ReactElement {
    const { isTablet, isLandscape, hasLargeText } = useLayout();
    const videoColumnCount = useColumnCount(MIN_VIDEO_WIDTH);
    const courseUrl = useCollection("settings")?.courseUrl;
    const videos = useCollection("videos")?.items ?? [];
    const vaultItems = useCollection("vaultItems")?.items ?? [];
    const hasLessons = videos.length > 0 || vaultItems.length > 0;

    return (
        <Screen
            isTabRoot
            title="Learn"
            actions={<Chip icon="calendar-outline" label="My Sessions" onPress={() => openRoute("/sessions")} />}
        >
            <ScrollBody onRefresh={refreshContent}>
                {hasLessons && <ConnectionNotice />}
                <View className={mergeClasses("gap-3", isLandscape && "flex-row")}>
                    <CoachingCard
                        className={mergeClasses(isLandscape && "flex-[2]", isTablet && !isLandscape && "min-h-64")}
                    />
                    <View className={mergeClasses(isLandscape && "flex-1")}>
                        <Grid columnCount={isLandscape || hasLargeText || !courseUrl ? 1 : 2}>
                            <MentorshipCard />
                            {courseUrl ? (
                                <ShortcutCard
                                    icon="open-outline"
                                    iconColor={COLORS.success}
                                    title="Beginner course"
                                    subtitle="Opens the course app"
                                    onPress={() => openAppLink(courseUrl, "Install the course app to open the course.")}
                                />
                            ) : null}
                        </Grid>
                    </View>
                </View>
                {videos.length > 0 && (
                    <Section title="Watch" action={{ label: "See all", onPress: () => openRoute("/videos") }}>
                        <Shelf
                            items={videos}
                            minItemWidth={MIN_VIDEO_WIDTH}
                            renderItem={(video) => <VideoTile video={video} />}
                        />
                    </Section>
                )}
                <VaultHighlights title="Vault" minItemCount={5} />
                {!hasLessons && (
                    <ContentFallback
                        collectionName="videos"
                        skeleton={
                            <TilesSkeleton
                                label="Loading videos"
                                columnCount={videoColumnCount}
                                rowCount={1}
                                aspectRatio={16 / 9}
                            />
                        }
                        empty={{
                            picture: "videocam-outline",
                            title: "No lessons yet",
                            message: "Videos and free downloads will appear here.",
                        }}
                    />
                )}
            </ScrollBody>
        </Screen>
    );
}
