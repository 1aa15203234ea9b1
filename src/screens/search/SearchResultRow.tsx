import type { ReactElement } from "react";
import { Keyboard, View } from "react-native";
import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { ContentImage } from "@/screens/content/ContentImage";
import { FEATURE_ICONS } from "@/screens/search/featureIcons";
import type { SearchDocument } from "@/systems/search/searchDocuments";
import { applyOpacity, COLORS } from "@/theme/colors";
import { openRoute } from "@/utils/navigation";

interface SearchResultRowProps {
    result: SearchDocument;
    onOpen?: () => void;
}

export function SearchResultRow({ result, onOpen }: SearchResultRowProps): ReactElement {
    const featureIcon = result.featureId && FEATURE_ICONS[result.featureId];

    const openResult = (): void => {
        Keyboard.dismiss();
        onOpen?.();
        openRoute(result.path);
    };

    return (
        <ListRow
            title={result.title}
            subtitle={result.subtitle}
            leading={
                featureIcon ? (
                    <View
                        className="size-12 items-center justify-center rounded-control"
                        style={{ backgroundColor: applyOpacity(featureIcon.color, 0.14) }}
                    >
                        <Icon size={22} {...featureIcon} />
                    </View>
                ) : (
                    <ContentImage image={result.image} placeholderIcon="document-text-outline" className="size-12" />
                )
            }
            trailing={<Icon name="chevron-forward" size={16} color={COLORS.subtle} />}
            onPress={openResult}
        />
    );
}
