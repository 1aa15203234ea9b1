import { usePathname } from "expo-router";
import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useLayout } from "@/hooks/useLayout";
import { type Destination, LIBRARY_DESTINATIONS, TABS } from "@/screens/shell/destinations";
import { NowPlayingStrip } from "@/screens/shell/NowPlayingStrip";
import { COLORS } from "@/theme/colors";
import { mergeClasses } from "@/utils/mergeClasses";

export function Sidebar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
    const { sidebarWidth, isLandscape } = useLayout();
    const pathname = usePathname();
    const selectedDestination =
        LIBRARY_DESTINATIONS.find(({ screen }) => pathname === `/${screen}`) ?? TABS[state.index];

    const renderDestination = (destination: Destination): ReactElement => {
        const isSelected = destination === selectedDestination;
        const color = isSelected ? COLORS.foreground : COLORS.muted;
        return (
            <Touchable
                key={destination.screen}
                role="tab"
                label={destination.label}
                aria-selected={isSelected}
                className={mergeClasses("flex-row items-center gap-3 rounded-control px-3", isSelected && "bg-control")}
                onPress={() =>
                    navigation.navigate(destination.group, { screen: destination.screen, initial: false, pop: true })
                }
            >
                <Icon name={destination.icon} color={color} />
                <Text maxFontSizeMultiplier={1.5} className="shrink" style={{ color }}>
                    {destination.label}
                </Text>
            </Touchable>
        );
    };

    return (
        <View
            className="border-divider border-r bg-surface"
            style={{
                width: sidebarWidth + insets.left,
                paddingLeft: insets.left,
                paddingTop: insets.top,
                paddingBottom: insets.bottom,
            }}
        >
            <ScrollView contentContainerClassName="p-2.5">
                <Text variant="headline" maxFontSizeMultiplier={1.3} className="px-3 pt-2 pb-4">
                    Slowlight
                </Text>
                <View role="tablist">{TABS.map(renderDestination)}</View>
                <Text variant="label" className="px-3 pt-6 pb-2">
                    Library
                </Text>
                <View role="tablist">{LIBRARY_DESTINATIONS.map(renderDestination)}</View>
            </ScrollView>
            <NowPlayingStrip isCompact isStacked={!isLandscape} className="m-2.5" />
        </View>
    );
}
