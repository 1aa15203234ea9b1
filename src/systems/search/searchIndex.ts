import MiniSearch, { type Query } from "minisearch";
import { SEARCH_GROUPS, type SearchDocument } from "@/systems/search/searchDocuments";

const HEADLINE_FIELDS = ["title", "subtitle", "keywords"];
const ALL_FIELDS = [...HEADLINE_FIELDS, "body"];
const FIELD_BOOSTS = { title: 8, subtitle: 3, keywords: 3 };
// A shorter term is the prefix of, or one typo away from, some word in nearly every text.
const MIN_SELECTIVE_TERM_LENGTH = 4;
const DOCUMENTS_PER_TASK = 5;

// Nearly every text has these, so they cost the most to match and tell no two results apart.
const STOP_WORDS = new Set("a an and as at by for from i in is it of on that the this to was with".split(" "));

// These letters have no Unicode decomposition into a base letter and an accent.
const BASE_LETTERS: Record<string, string> = { ø: "o", æ: "ae", œ: "oe", ß: "ss", ł: "l", đ: "d", ð: "d", þ: "th" };

export interface SearchIndex {
    /** Returns matches in the order of SEARCH_GROUPS, and within a group the best first. */
    findDocuments: (query: string) => SearchDocument[];
}

function splitIntoTerms(text: string): string[] {
    return text
        .toLowerCase()
        .normalize("NFD")
        .replace(/[\u0300-\u036f]|['’]/g, "")
        .replace(/[øæœßłđðþ]/g, (letter) => BASE_LETTERS[letter])
        .split(/[\s!-/:-@[-`{-~·«»\u2010-\u2027]+/)
        .filter((term) => term !== "");
}

/** Drops stop words and single letters. If nothing else remains, the first is kept as the start of a title. */
function getQueryTerms(query: string): string[] {
    const terms = splitIntoTerms(query);
    const selectiveTerms = terms.filter((term) => term.length > 1 && !STOP_WORDS.has(term));
    return selectiveTerms.length > 0 ? selectiveTerms : terms.slice(0, 1);
}

function createPrefixQuery(term: string): Query {
    if (term.length >= MIN_SELECTIVE_TERM_LENGTH) {
        return { queries: [term], prefix: true };
    }
    if (term.length === 1) {
        return { queries: [term], prefix: true, fields: ["title"] };
    }
    return {
        combineWith: "OR",
        queries: [
            { queries: [term], prefix: true, fields: HEADLINE_FIELDS },
            { queries: [term], fields: ["body"] },
        ],
    };
}

function createTypoQuery(term: string): Query {
    if (term.length < MIN_SELECTIVE_TERM_LENGTH) {
        return createPrefixQuery(term);
    }
    // MiniSearch counts two swapped letters as two edits, although they are one typo.
    const swappedTerms = Array.from(
        { length: term.length - 1 },
        (_, index) => term.slice(0, index) + term[index + 1] + term[index] + term.slice(index + 2),
    );
    return { combineWith: "OR", prefix: true, queries: [{ queries: [term], fuzzy: 1 }, ...swappedTerms] };
}

/**
 * Returns a function that lists the ids which match every term, best first. A keystroke changes one term, so the
 * scores of the previous query's terms are kept.
 */
function createMatcher(miniSearch: MiniSearch, createQuery: (term: string) => Query): (terms: string[]) => string[] {
    let scoresByTerm = new Map<string, Map<string, number>>();

    const getScores = (term: string): Map<string, number> =>
        scoresByTerm.get(term) ?? new Map(miniSearch.search(createQuery(term)).map(({ id, score }) => [id, score]));

    return (terms) => {
        scoresByTerm = new Map(terms.map((term) => [term, getScores(term)]));
        const termScores = [...scoresByTerm.values()];
        return [...(termScores[0]?.keys() ?? [])]
            .filter((id) => termScores.every((scores) => scores.has(id)))
            .map((id) => ({ id, score: termScores.reduce((sum, scores) => sum + (scores.get(id) ?? 0), 0) }))
            .sort((first, second) => second.score - first.score)
            .map(({ id }) => id);
    };
}

/** Indexes a few documents per task, so that typing stays responsive meanwhile. */
export async function createSearchIndex(documents: SearchDocument[]): Promise<SearchIndex> {
    const miniSearch = new MiniSearch<SearchDocument>({
        fields: ALL_FIELDS,
        tokenize: splitIntoTerms,
        processTerm: (term, fieldName) => (fieldName === "body" && STOP_WORDS.has(term) ? null : term),
        searchOptions: { boost: FIELD_BOOSTS },
    });
    await miniSearch.addAllAsync(documents, { chunkSize: DOCUMENTS_PER_TASK });
    const documentsById = new Map(documents.map((document) => [document.id, document]));
    const matchPrefixes = createMatcher(miniSearch, createPrefixQuery);
    const matchTypos = createMatcher(miniSearch, createTypoQuery);

    return {
        findDocuments: (query) => {
            const terms = getQueryTerms(query);
            // Typos are tried last, so that "delay" does not also list every text with "decay".
            const prefixIds = matchPrefixes(terms);
            const matches = (prefixIds.length > 0 ? prefixIds : matchTypos(terms)).flatMap(
                (id) => documentsById.get(id) ?? [],
            );
            return SEARCH_GROUPS.flatMap((group) => matches.filter((document) => document.group === group));
        },
    };
}
