import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { View } from "react-native";
import { OFFLINE_FAILURE } from "@/api/failure";
import { Notice } from "@/components/Notice";
import { isOnline$ } from "@/systems/connection/connection";
import { lastSyncTimeMs$, syncState$ } from "@/systems/content/contentSync";
import { refreshContent } from "@/systems/content/refreshContent";
import { describeCacheAge } from "@/systems/content/timestamps";
import { timeSettings$ } from "@/systems/time/timeSettings";

interface ConnectionNoticeProps {
    /** Why the screen's actions are disabled offline. It replaces the age of the cache. */
    offlineReason?: string;
    className?: string;
}

/** The banner above cached content while the device is offline or the server is unreachable. */
export function ConnectionNotice({ offlineReason, className }: ConnectionNoticeProps): ReactElement | null {
    const isOnline = useValue(isOnline$);
    const syncFailure = useValue(syncState$.failure);
    const cacheAge = useValue(() => describeCacheAge(lastSyncTimeMs$.get(), Date.now(), timeSettings$.get()));
    const failure = isOnline ? syncFailure : OFFLINE_FAILURE;
    if (!failure || (isOnline && failure.kind === "offline")) {
        return null;
    }

    return (
        <View className={className}>
            <Notice
                tone="warning"
                icon={isOnline ? "radio-outline" : "cloud-offline-outline"}
                title={failure.title}
                message={(!isOnline && offlineReason) || cacheAge}
                action={isOnline ? { label: "Retry", onPress: refreshContent } : undefined}
            />
        </View>
    );
}
