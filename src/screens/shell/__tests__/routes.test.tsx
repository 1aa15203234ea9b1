import { readdirSync } from "node:fs";
import {
    createMessage,
    createProduct,
    createRelease,
    createStoryEntry,
    createVaultItem,
    createVideo,
} from "@test/content/contentFixtures";
import { pressControl, renderContent } from "@test/content/renderContent";
import { startFakeBookingApi } from "@test/fakes/fakeBookingApi";
import { PHONE_WINDOW, TABLET_WINDOW } from "@test/renderApp";
import { screen } from "@testing-library/react-native";
import { DEFAULT_PRESET } from "@/audio/soundscape/presets";
import { createPresetLink } from "@/systems/soundscape/presetLink";

const PRESET_CODE = createPresetLink(DEFAULT_PRESET.name, DEFAULT_PRESET.mix).split("/").at(-1);
const TAB_NAMES_BY_URL = { "/": "Home", "/create": "Create", "/music": "Music", "/learn": "Learn", "/shop": "Shop" };

// Each id is derived from the directory of its route.
const CATALOG = {
    releases: [createRelease({ id: "releases-1" })],
    messages: [createMessage({ id: "messages-1" })],
    vaultItems: [createVaultItem({ id: "vault-items-1" })],
    videos: [createVideo({ id: "videos-1" })],
    products: [createProduct({ id: "products-1" })],
    storyEntries: [createStoryEntry({ id: "stories-1" })],
};

function convertFilePathToUrl(filePath) {
    return `/${filePath}`
        .replace(/\/\(.+?\)|(index)?\.tsx$/g, "")
        .replace(/([\w-]+)\/\[id\]/, "$1/$1-1")
        .replace("[code]", PRESET_CODE)
        .replace("+not-found", "no/such/screen");
}

const STACKED_ROUTES = readdirSync("src/app", { recursive: true })
    .filter((filePath) => filePath.endsWith(".tsx") && !filePath.endsWith("_layout.tsx"))
    .map((filePath) => ({ filePath, url: convertFilePathToUrl(filePath) }))
    .filter(({ url }) => !(url in TAB_NAMES_BY_URL));

const consoleError = jest.spyOn(console, "error");

beforeEach(() => {
    consoleError.mockClear();
    startFakeBookingApi();
});

describe.each([
    ["phone", PHONE_WINDOW],
    ["tablet", TABLET_WINDOW],
])("from a cold start on a %s", (_deviceName, window) => {
    test.each(Object.entries(TAB_NAMES_BY_URL))("a link to %s opens the %s tab", async (url, name) => {
        await renderContent(url, CATALOG, window);

        expect(screen.getByRole("tab", { name })).toBeSelected();
        expect(consoleError).not.toHaveBeenCalled();
    });

    test.each(STACKED_ROUTES)("a link to $filePath opens a screen that leads back to a tab", async ({ url }) => {
        const app = await renderContent(url, CATALOG, window);

        await pressControl(/^(Back|Leave full screen)$/);

        expect(Object.keys(TAB_NAMES_BY_URL)).toContain(app.getPathname());
        expect(consoleError).not.toHaveBeenCalled();
    });
});
