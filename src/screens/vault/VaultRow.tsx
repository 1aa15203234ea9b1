import type { ReactElement } from "react";
import { View } from "react-native";
import type { VaultItem } from "@/api/generated";
import { IconButton } from "@/components/IconButton";
import { ListRow } from "@/components/ListRow";
import { ContentImage } from "@/screens/content/ContentImage";
import { DownloadButton } from "@/screens/vault/DownloadButton";
import { VAULT_TYPE_ICONS } from "@/screens/vault/vaultTypeIcons";
import { describeVaultItem } from "@/systems/content/descriptions";
import { playPresetLink } from "@/systems/soundscape/playPresetLink";
import { mergeClasses } from "@/utils/mergeClasses";

interface VaultRowProps {
    item: VaultItem;
    isSelected?: boolean;
    onSelect: (item: VaultItem) => void;
}

/** Has 8 pt of its own padding at each side, so that the selection reaches into the page margin. */
export function VaultRow({ item, isSelected, onSelect }: VaultRowProps): ReactElement {
    const { title, artwork, file, presetLink } = item;

    return (
        <View className={mergeClasses("flex-row items-center gap-2 rounded-card px-2", isSelected && "bg-raised")}>
            <ListRow
                title={title}
                subtitle={describeVaultItem(item)}
                leading={
                    <ContentImage image={artwork} placeholderIcon={VAULT_TYPE_ICONS[item.type]} className="size-14" />
                }
                className="flex-1"
                onPress={() => onSelect(item)}
            />
            {file && <DownloadButton title={title} file={file} onPressDownloaded={() => onSelect(item)} />}
            {presetLink ? (
                <IconButton icon="play" label={`Play ${title}`} onPress={() => playPresetLink(presetLink)} />
            ) : null}
        </View>
    );
}
