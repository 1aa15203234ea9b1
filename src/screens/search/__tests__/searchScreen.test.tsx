import { createRelease } from "@test/content/contentFixtures";
import { flushUpdates, pressControl, publishContent, renderContent } from "@test/content/renderContent";
import { fakeServices } from "@test/fakes/fakeServices";
import { fireEvent, screen } from "@testing-library/react-native";

const catalog = { releases: [createRelease()] };

async function typeQuery(query: string) {
    fireEvent.changeText(screen.getByRole("searchbox"), query);
    await flushUpdates();
}

test("a feature is found on a fresh install offline", async () => {
    fakeServices.network.setOnline(false);
    await renderContent("/search");

    await typeQuery("delay");

    expect(screen.getByRole("heading", { name: "Features" })).toBeOnTheScreen();
    expect(screen.getByText("Tempo & Delay")).toBeOnTheScreen();
});

test("cached content is found offline", async () => {
    (await renderContent("/", catalog)).unmount();
    fakeServices.network.setOnline(false);
    await renderContent("/search");

    await typeQuery("low sun");

    expect(screen.getByText("Low Sun")).toBeOnTheScreen();
});

test("a query without a match says Nothing found", async () => {
    await renderContent("/search", catalog);

    await typeQuery("xylophone");

    expect(screen.getByText("Nothing found")).toBeOnTheScreen();
});

test("a removed release leaves the results", async () => {
    await renderContent("/search", catalog);
    await typeQuery("low sun");

    await publishContent({ releases: [] });
    await flushUpdates();

    expect(screen.getByText("Nothing found")).toBeOnTheScreen();
});

test("the query of an opened result becomes a recent search", async () => {
    await renderContent("/search", catalog);
    await typeQuery("frost");
    await pressControl(/^Low Sun/);
    await pressControl("Back");

    await pressControl("Clear search");

    expect(screen.getByRole("button", { name: "frost" })).toBeOnTheScreen();
});
