import { createProduct, createRelease, createStoryEntry, createTracks } from "@test/content/contentFixtures";
import { addRecentSearch, recentSearches$ } from "@/systems/search/search";
import { createSearchDocuments } from "@/systems/search/searchDocuments";
import { createSearchIndex, type SearchIndex } from "@/systems/search/searchIndex";

const releases = [
    createRelease({
        title: "Perihelion",
        tracks: createTracks("Closest Approach"),
        story: "A long decay, like a ferry.",
    }),
    createRelease({ title: "Café Rêverie", tracks: [] }),
    createRelease({ title: "Sølv", tracks: [] }),
    createRelease({ title: "Night Ferry", tracks: [] }),
];
const storyEntries = [createStoryEntry({ title: "The ship’s engine", body: "A delay at the harbour." })];
let index: SearchIndex;

function findTitles(query: string) {
    return index.findDocuments(query).map(({ title }) => title);
}

beforeAll(async () => {
    index = await createSearchIndex(
        createSearchDocuments({
            releases: { revision: "1", items: releases },
            storyEntries: { revision: "1", items: storyEntries },
            products: { revision: "1", items: [createProduct()] },
        }),
    );
});

test.each([
    ["case", "PERIHELION", "Perihelion"],
    ["accents in the text", "cafe reverie", "Café Rêverie"],
    ["accents in the query", "périhélion", "Perihelion"],
    ["a letter without a decomposition", "sol", "Sølv"],
    ["an apostrophe", "ship's", "The ship’s engine"],
    ["common words", "the delay of a harbour", "The ship’s engine"],
    ["surrounding spaces and punctuation", "  night, ferry! ", "Night Ferry"],
])("search ignores %s", (_difference, query, expectedTitle) => {
    expect(findTitles(query)).toEqual([expectedTitle]);
});

test.each(["per", "perih"])("the prefix %s matches", (query) => {
    expect(findTitles(query)).toEqual(["Perihelion"]);
});

test.each([
    ["a wrong letter", "perihelian"],
    ["a missing letter", "perhelion"],
    ["an extra letter", "perrihelion"],
    ["two swapped letters", "periehlion"],
])("search tolerates %s", (_typo, query) => {
    expect(findTitles(query)).toEqual(["Perihelion"]);
});

test("two typos match nothing", () => {
    expect(findTitles("parihelian")).toEqual([]);
});

test.each([
    ["bpm", "Tempo & Delay"],
    ["reverb", "Tempo & Delay"],
    ["tuner", "Notes & Frequencies"],
    ["sleep timer", "Soundscape"],
])("the synonym %s finds %s", (query, expectedTitle) => {
    expect(findTitles(query)[0]).toBe(expectedTitle);
});

test("a track title finds its release", () => {
    expect(findTitles("closest approach")).toEqual(["Perihelion"]);
});

test("a match in a title ranks above one in a story", () => {
    expect(findTitles("ferry")).toEqual(["Night Ferry", "Perihelion"]);
});

test("results follow the order of the groups", () => {
    expect(index.findDocuments("delay").map(({ group }) => group)).toEqual(["Features", "Stories", "Plugins"]);
});

test("a correctly spelled word does not match its near misses", () => {
    expect(findTitles("delay")).not.toContain("Perihelion");
});

test.each(["&", "(((", "🎹"])("the query %s matches nothing", (query) => {
    expect(findTitles(query)).toEqual([]);
});

test("a repeated search moves to the front of the recent searches", () => {
    ["delay", "corona", " Delay "].forEach(addRecentSearch);

    expect(recentSearches$.peek()).toEqual(["Delay", "corona"]);
});

test("six recent searches are kept", () => {
    [..."abcdefg"].forEach(addRecentSearch);

    expect(recentSearches$.peek()).toEqual([..."gfedcb"]);
});
