import MiniSearch, { type Query } from "minisearch";
import { FEATURE_DOCUMENTS, SEARCH_GROUPS, type SearchDocument } from "@/systems/search/searchDocuments";

const HEADLINE_FIELDS = ["title", "subtitle", "keywords"];
const ALL_FIELDS = [...HEADLINE_FIELDS, "body"];
const FIELD_BOOSTS = { title: 8, subtitle: 3, keywords: 3 };
// A shorter term is the prefix of, or one typo away from, some word in nearly every text.
const MIN_SELECTIVE_TERM_LENGTH = 4;
const DOCUMENTS_PER_TASK = 5;

// These letters have no Unicode decomposition into a base letter and an accent.
const BASE_LETTERS: Record<string, string> = { ø: "o", æ: "ae", œ: "oe", ß: "ss", ł: "l", đ: "d", ð: "d", þ: "th" };

export interface SearchIndex {
    /** Indexes a few documents per task, so that typing stays responsive. */
    addDocuments: (documents: SearchDocument[]) => Promise<void>;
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

function createPrefixQuery(term: string): Query {
    if (term.length >= MIN_SELECTIVE_TERM_LENGTH) {
        return { queries: [term], prefix: true };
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

/** The built-in features can be found at once. */
export function createSearchIndex(): SearchIndex {
    const documentsById = new Map(FEATURE_DOCUMENTS.map((document) => [document.id, document]));
    const miniSearch = new MiniSearch<SearchDocument>({
        fields: ALL_FIELDS,
        tokenize: splitIntoTerms,
        processTerm: (term) => term,
        searchOptions: { boost: FIELD_BOOSTS },
    });
    miniSearch.addAll(FEATURE_DOCUMENTS);

    const matchAll = (queries: Query[]): SearchDocument[] =>
        miniSearch.search({ combineWith: "AND", queries }).flatMap(({ id }) => documentsById.get(id) ?? []);

    return {
        addDocuments: (documents) => {
            for (const document of documents) {
                documentsById.set(document.id, document);
            }
            return miniSearch.addAllAsync(documents, { chunkSize: DOCUMENTS_PER_TASK });
        },
        findDocuments: (query) => {
            const terms = splitIntoTerms(query);
            // Typos are tried last, so that "delay" does not also list every text with "decay".
            const prefixMatches = matchAll(terms.map(createPrefixQuery));
            const matches = prefixMatches.length > 0 ? prefixMatches : matchAll(terms.map(createTypoQuery));
            return SEARCH_GROUPS.flatMap((group) => matches.filter((document) => document.group === group));
        },
    };
}
