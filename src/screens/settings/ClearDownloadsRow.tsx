import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { ListRow } from "@/components/ListRow";
import { requestConfirmation } from "@/systems/overlays/confirmation";
import { presentToast } from "@/systems/overlays/toast";
import { clearDownloads, listDownloadedFiles } from "@/systems/vault/downloads";
import { formatByteCount, formatCount } from "@/utils/format";

async function confirmAndClearDownloads(): Promise<void> {
    const isConfirmed = await requestConfirmation({
        title: "Clear downloads?",
        message:
            "Vault files are removed from this device, and you can download them again. Your takes and presets stay.",
        confirmLabel: "Clear downloads",
        isDestructive: true,
    });
    if (isConfirmed) {
        await clearDownloads();
        presentToast({ message: "Downloads cleared" });
    }
}

export function ClearDownloadsRow(): ReactElement {
    const fileCount = useValue(() => listDownloadedFiles().length);
    const byteCount = useValue(() => listDownloadedFiles().reduce((sum, file) => sum + file.byteCount, 0));

    return (
        <ListRow
            icon="archive-outline"
            title="Clear downloads"
            subtitle={
                fileCount > 0
                    ? `${formatCount(fileCount, "vault file")} · ${formatByteCount(byteCount)}`
                    : "Nothing downloaded"
            }
            disabled={fileCount === 0}
            onPress={confirmAndClearDownloads}
        />
    );
}
