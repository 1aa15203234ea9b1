import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { VaultFile } from "@/api/generated";
import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { Text } from "@/components/Text";
import { isOnline$ } from "@/systems/connection/connection";
import {
    cancelDownload,
    deleteDownload,
    getDownloadedFile,
    getWrittenByteCount,
    shareDownload,
    startDownload,
} from "@/systems/vault/downloads";
import { formatByteCount } from "@/utils/format";

export function DownloadPanel({ file }: { file: VaultFile }): ReactElement {
    const isOnline = useValue(isOnline$);
    const storedFile = useValue(() => getDownloadedFile(file));
    const writtenByteCount = useValue(() => getWrittenByteCount(file));
    const sizeText = formatByteCount(file.sizeBytes);

    if (storedFile) {
        return (
            <View className="gap-2.5">
                <Button
                    variant="light"
                    icon="share-outline"
                    label="Open or save"
                    onPress={() => shareDownload(storedFile, file.mimeType)}
                />
                <Notice
                    tone="success"
                    message="Available offline"
                    action={{ label: "Remove", onPress: () => deleteDownload(file) }}
                />
            </View>
        );
    }
    if (writtenByteCount !== undefined) {
        const percent = Math.round((100 * writtenByteCount) / file.sizeBytes);
        return (
            <View className="min-h-12 flex-row items-center gap-4">
                <View
                    accessible
                    role="progressbar"
                    aria-label="Downloading"
                    aria-valuemin={0}
                    aria-valuemax={100}
                    aria-valuenow={percent}
                    className="flex-1 gap-2"
                >
                    <Text variant="caption" isTabular className="text-white/80">
                        {formatByteCount(writtenByteCount)} of {sizeText}
                    </Text>
                    <View className="h-1.5 overflow-hidden rounded-full bg-white/15">
                        <View className="h-full rounded-full bg-link" style={{ width: `${percent}%` }} />
                    </View>
                </View>
                <Button variant="secondary" label="Cancel" onPress={() => cancelDownload(file)} />
            </View>
        );
    }
    return (
        <Button
            variant="light"
            icon={isOnline ? "arrow-down" : "cloud-offline-outline"}
            label={isOnline ? `Download · ${sizeText}` : "Connect to download"}
            disabled={!isOnline}
            onPress={() => startDownload(file)}
        />
    );
}
