import { act, getMockContext, renderRouter } from "expo-router/testing-library";
import { Dimensions } from "react-native";

const ROUTE_DIRECTORY = "./src/app";

export const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
export const TABLET_WINDOW = { width: 1180, height: 820, scale: 2, fontScale: 1 };

// Loading the routes here keeps their transformation, which takes minutes on a cold cache, out of a test's timeout.
const routeContext = getMockContext(ROUTE_DIRECTORY);
routeContext.keys().forEach(routeContext);

/** Mounts the whole app at initialUrl, with fake services and fake timers. */
export async function renderApp(initialUrl: string, window = PHONE_WINDOW) {
    Dimensions.set({ window, screen: window });
    const app = renderRouter(ROUTE_DIRECTORY, { initialUrl });
    await act(async () => {});
    return app;
}
