import { useValue } from "@legendapp/state/react";
import type { ComponentProps, ReactElement } from "react";
import { View } from "react-native";
import { EmptyState } from "@/components/EmptyState";
import { useCollection } from "@/screens/content/useCollection";
import { isOnline$ } from "@/systems/connection/connection";
import type { CollectionName } from "@/systems/content/content";
import { syncState$ } from "@/systems/content/contentSync";
import { refreshContent } from "@/systems/content/refreshContent";
import { openRoute } from "@/utils/navigation";

export interface ContentFallbackProps {
    collectionName: CollectionName;
    skeleton: ReactElement;
    /** Shows when the collection has loaded and lacks what the screen needs. */
    empty: ComponentProps<typeof EmptyState>;
}

/** Takes the place of content that is missing, and tells why: loading, empty, offline or a failed request. */
export function ContentFallback({ collectionName, skeleton, empty }: ContentFallbackProps): ReactElement {
    const isLoaded = useCollection(collectionName) !== undefined;
    const isOnline = useValue(isOnline$);
    const isSyncing = useValue(syncState$.isSyncing);
    const failure = useValue(syncState$.failure);

    if (isSyncing) {
        // Clipped to the space that remains, so that there is nothing to scroll.
        return (
            <View className="min-h-40 grow overflow-hidden">
                <View className="absolute inset-x-0 top-0">{skeleton}</View>
            </View>
        );
    }
    if (isLoaded) {
        return <EmptyState {...empty} />;
    }
    if (isOnline && failure) {
        return (
            <EmptyState
                picture="radio-outline"
                title={failure.title}
                message={failure.message}
                action={{ label: "Retry", onPress: refreshContent }}
            />
        );
    }
    return (
        <EmptyState
            picture="cloud-offline-outline"
            title="You’re offline"
            message="Connect once and this stays on your device. The soundscape and the tools already work."
            action={{ label: "Open the tools", onPress: () => openRoute("/create") }}
        />
    );
}
