import { createStoryEntry } from "@test/content/contentFixtures";
import { pressControl, renderContent } from "@test/content/renderContent";
import { screen } from "@testing-library/react-native";

const storyEntries = [
    createStoryEntry({ body: "One chord.\n\n## The second hour\n\n> Stay." }),
    createStoryEntry({ type: "interview", title: "Three names" }),
    createStoryEntry({ type: "press", title: "Album of the month" }),
    createStoryEntry({ type: "timeline", date: "2020-09-22" }),
    createStoryEntry({ type: "timeline", date: "2014-01-01" }),
];

beforeEach(() => renderContent("/story", { storyEntries }));

test("the timeline runs from the first year to the latest", () => {
    expect(screen.getAllByText(/^\d{4}$/).map(({ props }) => props.children)).toEqual(["2014", "2020"]);
});

test("Press lists interviews and press together", async () => {
    await pressControl("Press", "radio");

    expect(screen.getAllByText(/^(Three names|Album of the month)$/)).toHaveLength(2);
});

test("an essay opens in the reading view with its subheadings", async () => {
    await pressControl("Essays", "radio");

    await pressControl(/^On staying put/);

    expect(screen.getByRole("heading", { name: "The second hour" })).toBeOnTheScreen();
});
