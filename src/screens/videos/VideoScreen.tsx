import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { View } from "react-native";
import { RichText } from "@/components/RichText";
import { Shelf } from "@/components/Shelf";
import { useLayout } from "@/hooks/useLayout";
import { ConnectionNotice } from "@/screens/content/ConnectionNotice";
import { DetailHeading } from "@/screens/content/DetailHeading";
import { DetailScreen } from "@/screens/content/DetailScreen";
import { MissingItemScreen } from "@/screens/content/MissingItemScreen";
import { Section } from "@/screens/content/Section";
import { useCollection, useRouteItem } from "@/screens/content/useCollection";
import { VideoStage } from "@/screens/videos/VideoStage";
import { VideoTile } from "@/screens/videos/VideoTile";
import { isOnline$ } from "@/systems/connection/connection";
import { describeVideo } from "@/systems/content/descriptions";
import { formatDate } from "@/systems/time/formatTime";
import { timeSettings$ } from "@/systems/time/timeSettings";
import { mergeClasses } from "@/utils/mergeClasses";

export function VideoScreen(): ReactElement {
    const videos = useCollection("videos");
    const video = useRouteItem(videos);
    const isOnline = useValue(isOnline$);
    const timeSettings = useValue(timeSettings$);
    const { isLandscape } = useLayout();
    if (!videos || !video) {
        return <MissingItemScreen collectionName="videos" />;
    }
    const otherVideos = videos.items.filter(({ id }) => id !== video.id);

    return (
        <DetailScreen key={video.id} title={video.title} image={video.thumbnail}>
            <View className={mergeClasses("gap-5 pt-1", isLandscape && "flex-row items-start gap-6")}>
                <View className={isLandscape ? "w-[62%]" : "w-full"}>
                    <VideoStage video={video} isAvailable={isOnline} />
                </View>
                <View className={mergeClasses("gap-4", isLandscape && "flex-1")}>
                    <ConnectionNotice offlineReason="Videos need a connection." />
                    <DetailHeading
                        label={describeVideo(video)}
                        title={video.title}
                        details={formatDate(video.publishedAt, "longWithYear", timeSettings)}
                    />
                    <RichText source={video.description} />
                </View>
            </View>
            {otherVideos.length > 0 && (
                <Section title="Watch next" className="pt-6">
                    <Shelf items={otherVideos} minItemWidth={224} renderItem={(item) => <VideoTile video={item} />} />
                </Section>
            )}
        </DetailScreen>
    );
}
