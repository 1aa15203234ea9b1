import AsyncStorage from "@react-native-async-storage/async-storage";
import { pressControl, renderContent } from "@test/content/renderContent";
import { screen } from "@testing-library/react-native";
import { BottomBar } from "@/screens/shell/BottomBar";
import { TakesScreen } from "@/screens/takes/TakesScreen";
import { soundscape$ } from "@/systems/soundscape/soundscape";
import { isPersistedStateLoaded$, loadPersistedState } from "@/systems/storage/persistedState";

jest.mock("@/screens/shell/BottomBar", () => ({ BottomBar: jest.fn() }));
jest.mock("@/screens/takes/TakesScreen", () => ({ TakesScreen: jest.fn() }));

function throwRenderError() {
    throw new Error("Simulated render error");
}

function restoreComponents() {
    BottomBar.mockImplementation(jest.requireActual("@/screens/shell/BottomBar").BottomBar);
    TakesScreen.mockImplementation(jest.requireActual("@/screens/takes/TakesScreen").TakesScreen);
}

// React logs each error that a boundary catches.
jest.spyOn(console, "error").mockImplementation();

beforeEach(restoreComponents);

test("a screen that throws leads back to the screen below it", async () => {
    TakesScreen.mockImplementation(throwRenderError);
    const app = await renderContent("/takes");
    expect(screen.getByText("Something went wrong")).toBeOnTheScreen();

    await pressControl("Back");

    expect(app.getPathname()).toBe("/create");
    expect(screen.getByRole("heading", { name: "Create" })).toBeOnTheScreen();
});

test.each([
    ["a screen", TakesScreen],
    ["a layout", BottomBar],
])("Try again recovers from a transient error in %s", async (_componentName, component) => {
    component.mockImplementation(throwRenderError);
    await renderContent("/takes");
    restoreComponents();

    await pressControl("Try again");

    expect(screen.getByRole("heading", { name: "Takes" })).toBeOnTheScreen();
});

test("Try again opens the stored data after storage could not be read at launch", async () => {
    soundscape$.name.set("Stored mix");
    isPersistedStateLoaded$.set(false);
    soundscape$.name.set("Initial mix");
    AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error("The database is locked"));
    await loadPersistedState();
    await renderContent("/");

    await pressControl("Try again");

    expect(screen.getByText("Stored mix")).toBeOnTheScreen();
});
