import { renderApp, TABLET_WINDOW } from "@test/renderApp";
import { fireEvent, screen } from "@testing-library/react-native";

test.each([
    ["Create", "/create"],
    ["Music", "/music"],
    ["Learn", "/learn"],
    ["Shop", "/shop"],
])("the %s tab opens %s", async (name, expectedPathname) => {
    const app = await renderApp("/");

    fireEvent.press(screen.getByRole("tab", { name }));

    expect(app.getPathname()).toBe(expectedPathname);
});

test("a tablet lists the library in a sidebar", async () => {
    await renderApp("/", TABLET_WINDOW);

    expect(screen.getByRole("tab", { name: "My Sessions" })).toBeOnTheScreen();
});

test("an unknown link offers a way back to Home", async () => {
    const app = await renderApp("/no/such/screen");

    fireEvent.press(screen.getByRole("button", { name: "Go to Home" }));

    expect(app.getPathname()).toBe("/");
});
