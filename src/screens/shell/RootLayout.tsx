import { PortalProvider } from "@gorhom/portal";
import { useValue } from "@legendapp/state/react";
import { DarkTheme, type Theme, ThemeProvider } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useLayoutEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { ConfirmationSheet } from "@/screens/shell/ConfirmationSheet";
import { ErrorMessage } from "@/screens/shell/ErrorMessage";
import { RootStack } from "@/screens/shell/RootStack";
import { ToastHost } from "@/screens/shell/ToastHost";
import { startSystems } from "@/systems/startSystems";
import { hasStorageReadFailed$, isPersistedStateLoaded$, loadPersistedState } from "@/systems/storage/persistedState";
import { COLORS } from "@/theme/colors";

const NAVIGATION_THEME: Theme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: COLORS.canvas } };

export function RootLayout(): ReactElement | null {
    const isPersistedStateLoaded = useValue(isPersistedStateLoaded$);
    const hasStorageReadFailed = useValue(hasStorageReadFailed$);

    // A layout effect, so that the systems have started when the screens' own effects run.
    useLayoutEffect(() => {
        if (isPersistedStateLoaded) {
            return startSystems();
        }
    }, [isPersistedStateLoaded]);

    useLayoutEffect(() => {
        if (isPersistedStateLoaded || hasStorageReadFailed) {
            hideSplashScreen();
        }
    }, [isPersistedStateLoaded, hasStorageReadFailed]);

    if (!isPersistedStateLoaded) {
        return hasStorageReadFailed ? <ErrorMessage retry={loadPersistedState} /> : null;
    }

    return (
        <GestureHandlerRootView>
            <KeyboardProvider>
                <ThemeProvider value={NAVIGATION_THEME}>
                    <StatusBar style="light" />
                    <PortalProvider>
                        <RootStack />
                    </PortalProvider>
                    {/* A second host keeps a confirmation above the sheet that requested it. */}
                    <PortalProvider>
                        <ConfirmationSheet />
                    </PortalProvider>
                    <ToastHost />
                </ThemeProvider>
            </KeyboardProvider>
        </GestureHandlerRootView>
    );
}
