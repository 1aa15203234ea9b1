import { createProduct } from "@test/content/contentFixtures";
import { pressControl, renderContent } from "@test/content/renderContent";
import { screen } from "@testing-library/react-native";
import { openBrowserAsync } from "expo-web-browser";

jest.mock("expo-web-browser");

const products = [createProduct(), createProduct({ name: "Longform", category: "instrument", images: [] })];

test("a category's chip shows only its products", async () => {
    await renderContent("/shop", { products });

    await pressControl("Instruments", "radio");

    expect(screen.getByText("Longform")).toBeOnTheScreen();
    expect(screen.queryByText("Oxide")).toBeNull();
});

test("the gallery has a thumbnail for each picture", async () => {
    await renderContent(`/products/${products[0].id}`, { products });

    expect(screen.getAllByRole("radio", { name: /^Picture \d of 2$/ })).toHaveLength(2);
});

test("View in store opens the product's page", async () => {
    await renderContent("/shop", { products });
    await pressControl(/^Oxide/);

    await pressControl("View in store", "link");

    expect(openBrowserAsync).toHaveBeenCalledWith("https://example.com/oxide", expect.anything());
});
