import LICENSES from "@assets/licenses.json";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { Screen } from "@/components/Screen";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { VirtualList } from "@/components/VirtualList";
import { COLORS } from "@/theme/colors";

type LicensedPackage = (typeof LICENSES.packages)[number];

export function LicensesScreen(): ReactElement {
    const [openPackage, setOpenPackage] = useState<LicensedPackage>();

    return (
        <Screen title="Licenses">
            <VirtualList
                data={LICENSES.packages}
                estimatedItemSize={56}
                renderItem={(licensedPackage) => (
                    <ListRow
                        title={licensedPackage.id}
                        subtitle={licensedPackage.license}
                        trailing={<Icon name="chevron-forward" size={16} color={COLORS.subtle} />}
                        className="mx-auto w-full max-w-[648px] border-divider border-b"
                        onPress={() => setOpenPackage(licensedPackage)}
                    />
                )}
            />
            <Sheet
                isOpen={openPackage !== undefined}
                title={openPackage?.id ?? ""}
                onClose={() => setOpenPackage(undefined)}
            >
                <View tabIndex={0}>
                    <Text selectable variant="caption">
                        {openPackage && LICENSES.texts[openPackage.textIndex]}
                    </Text>
                </View>
            </Sheet>
        </Screen>
    );
}
