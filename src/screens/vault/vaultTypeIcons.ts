import type { VaultItemType } from "@/api/generated";
import type { IconName } from "@/components/Icon";

export const VAULT_TYPE_ICONS: Record<VaultItemType, IconName> = {
    tutorial: "videocam-outline",
    samples: "albums-outline",
    preset: "options-outline",
    guide: "document-text-outline",
};
