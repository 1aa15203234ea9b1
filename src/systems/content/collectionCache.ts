import { z } from "zod";
import { getServices } from "@/services/services";
import { writeTextAtomically } from "@/systems/content/atomicFiles";
import { COLLECTION_NAMES, type CollectionName, type Content } from "@/systems/content/content";
import { decodeStoredValue, encodeStoredValue, type StoredFormat } from "@/systems/storage/storedFormat";

export interface Collection {
    revision: string;
}

// The items are the server's response, so a change to their shape in the API needs a migration here.
const COLLECTION_FORMAT: StoredFormat<Collection> = { schema: z.looseObject({ revision: z.string() }) };

// Files rather than AsyncStorage, which on Android holds 2 MB in a row and 6 MB in total.
function getCollectionPath(name: CollectionName): string {
    return `collections/${name}.json`;
}

async function readCollection(name: CollectionName): Promise<Content> {
    try {
        const storedJson = await getServices().contentFiles.readText(getCollectionPath(name));
        return { [name]: decodeStoredValue(storedJson, COLLECTION_FORMAT) };
    } catch {
        // The next sync fetches a collection whose file is missing or damaged.
        return {};
    }
}

export async function readCachedContent(): Promise<Content> {
    return Object.assign({}, ...(await Promise.all(COLLECTION_NAMES.map(readCollection))));
}

export async function writeCollection(name: CollectionName, collection: Collection): Promise<void> {
    try {
        await writeTextAtomically(getCollectionPath(name), encodeStoredValue(collection, COLLECTION_FORMAT));
    } catch {
        // With a full disk the file keeps its earlier revision, so the next launch fetches the collection again.
    }
}
