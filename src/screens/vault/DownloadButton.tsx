import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { VaultFile } from "@/api/generated";
import { IconButton } from "@/components/IconButton";
import { ProgressRing } from "@/components/ProgressRing";
import { Touchable } from "@/components/Touchable";
import { isOnline$ } from "@/systems/connection/connection";
import { cancelDownload, getDownloadedFile, getWrittenByteCount, startDownload } from "@/systems/vault/downloads";
import { COLORS } from "@/theme/colors";

interface DownloadButtonProps {
    title: string;
    file: VaultFile;
    onPressDownloaded: () => void;
}

/** A row's download control: start, progress with cancel, then a check mark. */
export function DownloadButton({ title, file, onPressDownloaded }: DownloadButtonProps): ReactElement {
    const isOnline = useValue(isOnline$);
    const isDownloaded = useValue(() => getDownloadedFile(file) !== undefined);
    const writtenByteCount = useValue(() => getWrittenByteCount(file));

    if (isDownloaded) {
        return (
            <IconButton
                icon="checkmark"
                color={COLORS.success}
                label={`Downloaded: ${title}`}
                className="bg-success/15"
                onPress={onPressDownloaded}
            />
        );
    }
    if (writtenByteCount !== undefined) {
        return (
            <Touchable
                label={`Cancel downloading ${title}`}
                className="size-11 items-center justify-center"
                onPress={() => cancelDownload(file)}
            >
                <ProgressRing progress={writtenByteCount / file.sizeBytes} />
                <View className="absolute size-2.5 rounded-sm bg-link" />
            </Touchable>
        );
    }
    return (
        <IconButton
            icon={isOnline ? "arrow-down" : "cloud-offline-outline"}
            label={isOnline ? `Download ${title}` : `Download ${title}: needs a connection`}
            disabled={!isOnline}
            onPress={() => startDownload(file)}
        />
    );
}
