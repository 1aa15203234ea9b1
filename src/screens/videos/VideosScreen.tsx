import type { ReactElement } from "react";
import type { VideoType } from "@/api/generated";
import type { Option } from "@/components/option";
import { Screen } from "@/components/Screen";
import { TileGrid } from "@/screens/content/TileGrid";
import { useCollection } from "@/screens/content/useCollection";
import { useFilter } from "@/screens/content/useFilter";
import { useWideTileWidth } from "@/screens/content/useWideTileWidth";
import { VideoTile } from "@/screens/videos/VideoTile";
import { openRoute } from "@/utils/navigation";

const TYPE_OPTIONS: Option<VideoType>[] = [
    { value: "tutorial", label: "Tutorials" },
    { value: "walkthrough", label: "Walkthroughs" },
    { value: "liveset", label: "Live sets" },
];

export function VideosScreen(): ReactElement {
    const minTileWidth = useWideTileWidth();
    const videos = useCollection("videos")?.items ?? [];
    const { filteredItems, filterValue, filterChips } = useFilter(videos, TYPE_OPTIONS, ({ type }) => type);

    return (
        <Screen title="Watch">
            {filterChips}
            <TileGrid
                key={filterValue}
                collectionName="videos"
                items={filteredItems}
                minTileWidth={minTileWidth}
                aspectRatio={16 / 9}
                offlineReason="Videos need a connection."
                renderTile={(video) => <VideoTile video={video} />}
                empty={{
                    picture: "videocam-outline",
                    title: "No videos yet",
                    message: "Tutorials, walkthroughs and live sets will appear here.",
                    action: { label: "Open the vault", onPress: () => openRoute("/vault") },
                }}
            />
        </Screen>
    );
}
