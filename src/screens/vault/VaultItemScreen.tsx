import type { ReactElement } from "react";
import { DetailScreen } from "@/screens/content/DetailScreen";
import { MissingItemScreen } from "@/screens/content/MissingItemScreen";
import { useCollection, useRouteItem } from "@/screens/content/useCollection";
import { VaultItemDetail } from "@/screens/vault/VaultItemDetail";

export function VaultItemScreen(): ReactElement {
    const item = useRouteItem(useCollection("vaultItems"));

    return item ? (
        <DetailScreen title={item.title} image={item.artwork}>
            <VaultItemDetail item={item} />
        </DetailScreen>
    ) : (
        <MissingItemScreen collectionName="vaultItems" />
    );
}
