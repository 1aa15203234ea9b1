import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { VaultItem } from "@/api/generated";
import { Button } from "@/components/Button";
import { RichText } from "@/components/RichText";
import { useLayout } from "@/hooks/useLayout";
import { ContentImage } from "@/screens/content/ContentImage";
import { DetailHeading } from "@/screens/content/DetailHeading";
import { DownloadPanel } from "@/screens/vault/DownloadPanel";
import { VAULT_TYPE_ICONS } from "@/screens/vault/vaultTypeIcons";
import { VideoStage } from "@/screens/videos/VideoStage";
import { isOnline$ } from "@/systems/connection/connection";
import { VAULT_TYPE_LABELS } from "@/systems/content/descriptions";
import { playPresetLink } from "@/systems/soundscape/playPresetLink";
import { formatDate } from "@/systems/time/formatTime";
import { timeSettings$ } from "@/systems/time/timeSettings";
import { getDownloadedFile } from "@/systems/vault/downloads";

export function VaultItemDetail({ item }: { item: VaultItem }): ReactElement {
    const { id, type, title, artwork, file, presetLink } = item;
    const { isPhoneLandscape } = useLayout();
    const isOnline = useValue(isOnline$);
    const downloadedUri = useValue(() => (file ? getDownloadedFile(file)?.uri : undefined));
    const publishDate = useValue(() => formatDate(item.publishedAt, "longWithYear", timeSettings$.get()));
    const isVideo = file?.mimeType === "video/mp4";

    return (
        <View className="w-full max-w-[620px] gap-4 self-center">
            {isVideo && (
                <VideoStage
                    video={{ id, title, thumbnail: artwork, url: downloadedUri ?? file.url, playback: "inline" }}
                    isAvailable={isOnline || downloadedUri !== undefined}
                />
            )}
            {!isVideo && !isPhoneLandscape && (
                <ContentImage
                    isLarge
                    image={artwork}
                    placeholderIcon={VAULT_TYPE_ICONS[type]}
                    className="aspect-video w-full rounded-card"
                />
            )}
            <DetailHeading label={VAULT_TYPE_LABELS[type]} title={title} details={`Free · Added ${publishDate}`} />
            {file && <DownloadPanel file={file} />}
            {presetLink ? (
                <Button
                    variant="light"
                    icon="play"
                    label="Play in the soundscape"
                    onPress={() => playPresetLink(presetLink)}
                />
            ) : null}
            <RichText source={item.description} />
        </View>
    );
}
