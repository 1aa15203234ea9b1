import { getExcerpt, parseRichText, truncateAtWord } from "@/utils/richText";

test("prefixes mark headings and quotes", () => {
    expect(parseRichText("## Why tape?\n\nIt wears.\n\n> Slowly.")).toMatchObject([
        { type: "heading", text: "Why tape?" },
        { type: "paragraph", text: "It wears." },
        { type: "quote", text: "Slowly." },
    ]);
});

test("Windows line endings and extra blank lines separate paragraphs", () => {
    expect(parseRichText("One\r\n\r\n \r\nTwo\r\n").map(({ text }) => text)).toEqual(["One", "Two"]);
});

test("an excerpt is the first paragraph on one line", () => {
    expect(getExcerpt("## Why tape?\n\nIt\nwears.\n\nSlowly.")).toBe("It wears.");
});

test.each([
    ["one winter, at dusk", 13, "one winter…"],
    ["one winter", 10, "one winter"],
])("%s truncated to %d is %s", (text, maxLength, expectedText) => {
    expect(truncateAtWord(text, maxLength)).toBe(expectedText);
});
