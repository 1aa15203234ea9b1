import type { Content } from "@/systems/content/content";
import { type ItemLink, linkToProduct, linkToRelease, linkToStoryEntry } from "@/systems/content/itemLinks";
import { FEATURES, type FeatureId } from "@/systems/search/features";

export const SEARCH_GROUPS = ["Features", "Releases", "Stories", "Plugins"] as const;

export interface SearchDocument extends ItemLink {
    id: string;
    group: (typeof SEARCH_GROUPS)[number];
    keywords?: string;
    body?: string;
    featureId?: FeatureId;
}

export const FEATURE_DOCUMENTS: SearchDocument[] = (Object.keys(FEATURES) as FeatureId[]).map((featureId) => ({
    ...FEATURES[featureId],
    id: featureId,
    group: "Features",
    featureId,
}));

export function createSearchDocuments({ settings, releases, storyEntries, products }: Content): SearchDocument[] {
    const releaseDocuments = releases?.items.map<SearchDocument>((release) => ({
        ...linkToRelease(release, settings),
        id: release.id,
        group: "Releases",
        keywords: release.tracks.map(({ title }) => title).join(" "),
        body: release.story,
    }));
    const storyDocuments = storyEntries?.items.map<SearchDocument>((entry) => ({
        ...linkToStoryEntry(entry),
        id: entry.id,
        group: "Stories",
        body: entry.body,
    }));
    const productDocuments = products?.items.map<SearchDocument>((product) => ({
        ...linkToProduct(product),
        id: product.id,
        group: "Plugins",
        keywords: ["plugins", `${product.category}s`, ...product.formats].join(" "),
        body: product.description,
    }));
    return [FEATURE_DOCUMENTS, releaseDocuments, storyDocuments, productDocuments].flatMap(
        (documents) => documents ?? [],
    );
}
