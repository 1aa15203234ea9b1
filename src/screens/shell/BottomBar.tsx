import { usePathname } from "expo-router";
import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useLayout } from "@/hooks/useLayout";
import { TABS } from "@/screens/shell/destinations";
import { NowPlayingStrip } from "@/screens/shell/NowPlayingStrip";
import { COLORS } from "@/theme/colors";
import { mergeClasses } from "@/utils/mergeClasses";

/** The phone's tabs and now-playing strip. In landscape they share one row. */
export function BottomBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
    const { isLandscape } = useLayout();
    const isBooking = usePathname() === "/book";

    const selectTab = (tabIndex: number): void => {
        const route = state.routes[tabIndex];
        // The selected tab's stack answers tabPress by returning to its first screen.
        navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
        if (tabIndex !== state.index) {
            navigation.navigate(route.name);
        }
    };

    return (
        <View className="bg-canvas" style={{ paddingBottom: insets.bottom }}>
            {(!isLandscape || isBooking) && <NowPlayingStrip className="mx-2 my-1.5" />}
            {!isBooking && (
                <View
                    className="flex-row items-center border-divider border-t"
                    style={{ paddingLeft: insets.left, paddingRight: insets.right }}
                >
                    <View role="tablist" className="flex-1 flex-row">
                        {TABS.map((tab, tabIndex) => {
                            const isSelected = tabIndex === state.index;
                            const color = isSelected ? COLORS.foreground : COLORS.subtle;
                            return (
                                <Touchable
                                    key={tab.group}
                                    role="tab"
                                    label={tab.label}
                                    aria-selected={isSelected}
                                    className={mergeClasses(
                                        "h-[52px] flex-1 items-center justify-center gap-x-1.5",
                                        isLandscape && "h-12 flex-row flex-wrap content-center",
                                    )}
                                    onPress={() => selectTab(tabIndex)}
                                >
                                    <Icon name={isSelected ? tab.selectedIcon : tab.icon} size={23} color={color} />
                                    <Text
                                        maxFontSizeMultiplier={1.3}
                                        className="font-medium text-label"
                                        style={{ color }}
                                    >
                                        {tab.label}
                                    </Text>
                                </Touchable>
                            );
                        })}
                    </View>
                    {isLandscape && <NowPlayingStrip isCompact className="mr-2 w-1/3" />}
                </View>
            )}
        </View>
    );
}
