import type { ReactElement } from "react";
import { View } from "react-native";
import type { ReleaseLink } from "@/api/generated";
import { Chip } from "@/components/Chip";
import { openWebPage } from "@/systems/links/openLink";

export function ReleaseLinks({ links }: { links: ReleaseLink[] }): ReactElement {
    return (
        <View className="flex-row flex-wrap gap-x-1.5">
            {links.map(({ service, url }) => (
                <Chip
                    key={service + url}
                    role="link"
                    label={service}
                    trailingIcon="open-outline"
                    className="max-w-full"
                    onPress={() => openWebPage(url)}
                />
            ))}
        </View>
    );
}
