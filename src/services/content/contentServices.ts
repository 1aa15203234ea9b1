import type { ComponentType, Ref } from "react";
import type { ContentFiles } from "@/services/content/contentFiles";
import type { LocalNotifications, PushGateway } from "@/services/content/pushGateway";

export interface VideoPlayerHandle {
    pause: () => void;
}

export interface VideoPlayerProps {
    uri: string;
    ref: Ref<VideoPlayerHandle>;
    /** Runs whenever playback starts or resumes. */
    onPlay: () => void;
    onError: () => void;
}

export interface ContentServices {
    contentFiles: ContentFiles;
    notifications: LocalNotifications;
    pushGateway: PushGateway;
    /** Fills its parent, shows the platform's controls and starts playing when it mounts. */
    VideoPlayer: ComponentType<VideoPlayerProps>;
}
