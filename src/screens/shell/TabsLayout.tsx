import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLayout } from "@/hooks/useLayout";
import { BottomBar } from "@/screens/shell/BottomBar";
import { TABS } from "@/screens/shell/destinations";
import { Sidebar } from "@/screens/shell/Sidebar";

export function TabsLayout(): ReactElement {
    const { isTablet } = useLayout();
    const insets = useSafeAreaInsets();

    return (
        <Tabs
            screenOptions={{
                headerShown: false,
                tabBarPosition: isTablet ? "left" : "bottom",
                sceneStyle: { paddingBottom: isTablet ? insets.bottom : 0 },
            }}
            tabBar={(props) => (isTablet ? <Sidebar {...props} /> : <BottomBar {...props} />)}
        >
            {TABS.map(({ group }) => (
                <Tabs.Screen key={group} name={group} />
            ))}
        </Tabs>
    );
}
