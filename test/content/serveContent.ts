import { createHash } from "node:crypto";
import { fakeServices } from "@test/fakes/fakeServices";
import type { Message, Product, Project, Release, StoryEntry, VaultItem, Video } from "@/api/generated";
import { COLLECTION_NAMES, type CollectionName } from "@/systems/content/content";
import { createRecord } from "@/utils/createRecord";

const PROJECTS: Project[] = [
    { id: "first", name: "Slowlight" },
    { id: "second", name: "Outer Signal" },
    { id: "third", name: "Fieldwork" },
];

const LIST_ROUTES = [
    ["releases", "GET /releases"],
    ["vaultItems", "GET /vault-items"],
    ["videos", "GET /videos"],
    ["products", "GET /products"],
    ["storyEntries", "GET /story-entries"],
] as const;

export interface Catalog {
    settings: { projects: Project[]; courseUrl: string | null };
    releases: Release[];
    /** Newest first. */
    messages: Message[];
    vaultItems: VaultItem[];
    videos: Video[];
    products: Product[];
    storyEntries: StoryEntry[];
}

/** Makes the fake server publish exactly this content, in place of any that it served before. */
export function serveContent(overrides: Partial<Catalog> = {}) {
    const { server } = fakeServices;
    const catalog: Catalog = {
        settings: { projects: PROJECTS, courseUrl: "slowlight-course://start" },
        releases: [],
        messages: [],
        vaultItems: [],
        videos: [],
        products: [],
        storyEntries: [],
        ...overrides,
    };
    const getRevision = (name: CollectionName) =>
        createHash("sha1").update(JSON.stringify(catalog[name])).digest("hex");
    const revisions = createRecord(COLLECTION_NAMES, getRevision);

    server.setHandler("GET /revisions", () => revisions);
    server.setHandler("GET /app-settings", () => ({ revision: revisions.settings, ...catalog.settings }));
    for (const [name, route] of LIST_ROUTES) {
        server.setHandler(route, () => ({ revision: revisions[name], items: catalog[name] }));
    }
    server.setHandler("GET /messages", ({ query }) => {
        const startIndex = Number(query.cursor ?? 0);
        const endIndex = startIndex + Number(query.limit);
        const nextCursor = endIndex < catalog.messages.length ? String(endIndex) : null;
        return { revision: revisions.messages, items: catalog.messages.slice(startIndex, endIndex), nextCursor };
    });
}
