import Constants from "expo-constants";
import type { ReactElement } from "react";
import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { Text } from "@/components/Text";
import { COLORS } from "@/theme/colors";
import { openRoute } from "@/utils/navigation";

export function AboutRows(): ReactElement {
    const chevron = <Icon name="chevron-forward" size={16} color={COLORS.subtle} />;

    return (
        <>
            <ListRow
                icon="shield-checkmark-outline"
                title="Privacy"
                subtitle="No accounts, no ads, no tracking"
                trailing={chevron}
                onPress={() => openRoute("/privacy")}
            />
            <ListRow
                icon="document-text-outline"
                title="Licenses"
                subtitle="The open-source software in this app"
                trailing={chevron}
                onPress={() => openRoute("/licenses")}
            />
            <Text variant="caption" className="py-2 text-subtle">
                Slowlight {Constants.expoConfig?.version}
            </Text>
        </>
    );
}
