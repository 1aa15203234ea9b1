import { act, renderRouter } from "expo-router/testing-library";
import { Dimensions } from "react-native";

export const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
export const TABLET_WINDOW = { width: 1180, height: 820, scale: 2, fontScale: 1 };

/** Mounts the whole app at initialUrl, with fake services and fake timers. */
export async function renderApp(initialUrl: string, window = PHONE_WINDOW) {
    Dimensions.set({ window, screen: window });
    const app = renderRouter("./src/app", { initialUrl });
    await act(async () => {});
    return app;
}
