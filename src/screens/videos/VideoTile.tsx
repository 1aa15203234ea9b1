import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import type { Video } from "@/api/generated";
import { Tile } from "@/screens/content/Tile";
import { VideoPoster } from "@/screens/videos/VideoPoster";
import { isOnline$ } from "@/systems/connection/connection";
import { describeVideo } from "@/systems/content/descriptions";
import { openVideo } from "@/systems/content/videoPlayback";

export function VideoTile({ video }: { video: Video }): ReactElement {
    const isOnline = useValue(isOnline$);

    return (
        <Tile title={video.title} subtitle={describeVideo(video)} onPress={() => openVideo(video)}>
            <VideoPoster video={video} isAvailable={isOnline} />
        </Tile>
    );
}
