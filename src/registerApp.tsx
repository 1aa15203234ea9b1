import "../global.css";
import "@/theme/cssInterop";
import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import { registerServices, type Services } from "@/services/services";
import { loadPersistedState } from "@/systems/storage/persistedState";

const routeContext = require.context("./app");

/** Also runs when the system starts the app for a background task, which mounts no component. */
export function registerApp(services: Services): void {
    registerServices(services);
    void preventAutoHideAsync();
    void loadPersistedState();
    registerRootComponent(() => <ExpoRoot context={routeContext} />);
}
