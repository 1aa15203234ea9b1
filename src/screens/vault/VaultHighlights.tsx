import type { ReactElement } from "react";
import { View } from "react-native";
import { Grid } from "@/components/Grid";
import { useColumnCount } from "@/hooks/useColumnCount";
import { Section } from "@/screens/content/Section";
import { useCollection } from "@/screens/content/useCollection";
import { VaultRow } from "@/screens/vault/VaultRow";
import { openRoute } from "@/utils/navigation";

interface VaultHighlightsProps {
    title: string;
    /** Rounded up to whole rows. */
    minItemCount: number;
}

/** The newest vault items, as a section of Home or Learn. */
export function VaultHighlights({ title, minItemCount }: VaultHighlightsProps): ReactElement | null {
    const columnCount = useColumnCount(280);
    const items = useCollection("vaultItems")?.items.slice(0, Math.ceil(minItemCount / columnCount) * columnCount);
    if (!items?.length) {
        return null;
    }

    return (
        <Section title={title} action={{ label: "See all", onPress: () => openRoute("/vault") }}>
            <View className="-mx-2 -mt-1">
                <Grid columnCount={columnCount} gap={0}>
                    {items.map((item) => (
                        <VaultRow key={item.id} item={item} onSelect={({ id }) => openRoute(`/vault-items/${id}`)} />
                    ))}
                </Grid>
            </View>
        </Section>
    );
}
