import type { ReactElement } from "react";
import { View } from "react-native";
import { IconButton } from "@/components/IconButton";
import { Shelf } from "@/components/Shelf";
import { useColumnCount } from "@/hooks/useColumnCount";
import { ConnectionNotice } from "@/screens/content/ConnectionNotice";
import { DetailScreen } from "@/screens/content/DetailScreen";
import { MissingItemScreen } from "@/screens/content/MissingItemScreen";
import { Section } from "@/screens/content/Section";
import { useCollection, useRouteItem } from "@/screens/content/useCollection";
import { ReleaseHeader } from "@/screens/music/ReleaseHeader";
import { ReleaseLinks } from "@/screens/music/ReleaseLinks";
import { ReleaseStory } from "@/screens/music/ReleaseStory";
import { ReleaseTile } from "@/screens/music/ReleaseTile";
import { TrackRow } from "@/screens/music/TrackRow";
import { shareRelease, toggleTrackPreview } from "@/systems/content/releaseActions";
import { mergeClasses } from "@/utils/mergeClasses";

export function ReleaseScreen(): ReactElement {
    const releases = useCollection("releases");
    const release = useRouteItem(releases);
    const hasTwoColumns = useColumnCount(340) > 1;
    if (!releases || !release) {
        return <MissingItemScreen collectionName="releases" />;
    }
    const otherReleases = releases.items.filter(({ id }) => id !== release.id);

    return (
        <DetailScreen
            key={release.id}
            isBright
            title={release.title}
            image={release.cover}
            actions={<IconButton icon="share-outline" label="Share" onPress={() => shareRelease(release)} />}
        >
            <ReleaseHeader release={release} />
            <ConnectionNotice offlineReason="Previews need a connection." className="pb-3" />
            <View className={hasTwoColumns ? "flex-row-reverse gap-10" : "gap-1"}>
                <View className={mergeClasses("gap-2", hasTwoColumns && "flex-1 gap-4 pt-3")}>
                    <ReleaseStory story={release.story} isCollapsible={!hasTwoColumns} />
                    <ReleaseLinks links={release.links} />
                </View>
                <View className={mergeClasses(hasTwoColumns && "flex-1")}>
                    {release.tracks.map((track, trackIndex) => (
                        <TrackRow
                            key={track.id}
                            track={track}
                            onPress={() => toggleTrackPreview(release, trackIndex)}
                        />
                    ))}
                </View>
            </View>
            {otherReleases.length > 0 && (
                <Section title="More music" className="pt-6">
                    <Shelf
                        items={otherReleases}
                        minItemWidth={140}
                        renderItem={(item) => <ReleaseTile release={item} />}
                    />
                </Section>
            )}
        </DetailScreen>
    );
}
