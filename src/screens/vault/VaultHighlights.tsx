import type { ReactElement } from "react";
import { View } from "react-native";
import { CARD_CLASSES } from "@/components/Card";
import { Grid } from "@/components/Grid";
import { useColumnCount } from "@/hooks/useColumnCount";
import { useLayout } from "@/hooks/useLayout";
import { Section } from "@/screens/content/Section";
import { useCollection } from "@/screens/content/useCollection";
import { VaultRow } from "@/screens/vault/VaultRow";
import { GRID_GAP } from "@/theme/spacing";
import { mergeClasses } from "@/utils/mergeClasses";
import { openRoute } from "@/utils/navigation";

interface VaultHighlightsProps {
    title: string;
    /** Rounded up to whole rows. */
    minItemCount: number;
}

/** The newest vault items, as a section of Home or Learn. */
export function VaultHighlights({ title, minItemCount }: VaultHighlightsProps): ReactElement | null {
    const columnCount = useColumnCount(320);
    const hasDescriptions = useLayout().isTablet && columnCount === 1;
    const items = useCollection("vaultItems")?.items.slice(0, Math.ceil(minItemCount / columnCount) * columnCount);
    if (!items?.length) {
        return null;
    }

    return (
        <Section title={title} action={{ label: "See all", onPress: () => openRoute("/vault") }}>
            <Grid columnCount={columnCount} gap={columnCount > 1 ? GRID_GAP : 0}>
                {items.map((item) => (
                    <View
                        key={item.id}
                        className={columnCount > 1 ? mergeClasses(CARD_CLASSES, "grow justify-center p-0") : "-mx-2"}
                    >
                        <VaultRow
                            item={item}
                            hasDescription={hasDescriptions}
                            onSelect={({ id }) => openRoute(`/vault-items/${id}`)}
                        />
                    </View>
                ))}
            </Grid>
        </Section>
    );
}
