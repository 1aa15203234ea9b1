const WORDS_PER_MINUTE = 200;
const BLOCK_PREFIXES = { heading: "## ", quote: "> " } as const;

export interface TextBlock {
    type: "heading" | "quote" | "paragraph";
    text: string;
    index: number;
}

/** Parses the back office's long text: a blank line ends a block, "## " starts a heading and "> " a quote. */
export function parseRichText(source: string): TextBlock[] {
    return source
        .split(/\n\s*\n/)
        .map((block) => block.trim())
        .filter((block) => block !== "")
        .map((block, index) => {
            const type = (["heading", "quote"] as const).find((name) => block.startsWith(BLOCK_PREFIXES[name]));
            return { type: type ?? "paragraph", text: type ? block.slice(BLOCK_PREFIXES[type].length) : block, index };
        });
}

/** Returns the first block that is not a heading, as one line. */
export function getExcerpt(source: string): string {
    const block = parseRichText(source).find(({ type }) => type !== "heading");
    return block?.text.replace(/\s+/g, " ") ?? "";
}

export function getReadingMinutes(source: string): number {
    return Math.max(1, Math.round(source.split(/\s+/).length / WORDS_PER_MINUTE));
}

/** Cuts text after the last whole word within maxLength code points, and marks the cut with an ellipsis. */
export function truncateAtWord(text: string, maxLength: number): string {
    const codePoints = Array.from(text);
    if (codePoints.length <= maxLength) {
        return text;
    }
    const prefix = codePoints.slice(0, maxLength + 1).join("");
    return `${prefix.replace(/[,.;:]?\s+\S*$/, "")}…`;
}
