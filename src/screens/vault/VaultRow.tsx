import type { ReactElement } from "react";
import { View } from "react-native";
import type { VaultItem } from "@/api/generated";
import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { ContentImage } from "@/screens/content/ContentImage";
import { DownloadButton } from "@/screens/vault/DownloadButton";
import { VAULT_TYPE_ICONS } from "@/screens/vault/vaultTypeIcons";
import { describeVaultItem } from "@/systems/content/descriptions";
import { playPresetLink } from "@/systems/soundscape/playPresetLink";
import { mergeClasses } from "@/utils/mergeClasses";
import { getExcerpt } from "@/utils/richText";

interface VaultRowProps {
    item: VaultItem;
    isSelected?: boolean;
    hasDescription?: boolean;
    hasLargeArtwork?: boolean;
    onSelect: (item: VaultItem) => void;
}

/** Has 8 pt of its own padding at each side, so that the selection reaches into the page margin. */
export function VaultRow({ item, isSelected, hasDescription, hasLargeArtwork, onSelect }: VaultRowProps): ReactElement {
    const { title, artwork, file, presetLink } = item;
    const subtitle = describeVaultItem(item);

    return (
        <View className={mergeClasses("flex-row items-center gap-2 rounded-card px-2", isSelected && "bg-raised")}>
            <Touchable
                label={`${title}, ${subtitle}`}
                className="flex-1 flex-row items-center gap-3 py-2"
                onPress={() => onSelect(item)}
            >
                <ContentImage
                    image={artwork}
                    placeholderIcon={VAULT_TYPE_ICONS[item.type]}
                    className={mergeClasses(hasDescription ? "size-20" : "size-14", hasLargeArtwork && "mr-2 size-36")}
                />
                <View className="flex-1">
                    <Text numberOfLines={2} className="font-semibold">
                        {title}
                    </Text>
                    <Text variant="caption">{subtitle}</Text>
                    {hasDescription && (
                        <Text variant="caption" numberOfLines={2} className="pt-0.5 text-subtle">
                            {getExcerpt(item.description)}
                        </Text>
                    )}
                </View>
            </Touchable>
            {file && <DownloadButton title={title} file={file} onPressDownloaded={() => onSelect(item)} />}
            {presetLink ? (
                <IconButton icon="play" label={`Play ${title}`} onPress={() => playPresetLink(presetLink)} />
            ) : null}
        </View>
    );
}
