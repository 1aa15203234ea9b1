import type { Image, Message, Product, Release, StoryEntry, Track, VaultItem, Video } from "@/api/generated";

const PUBLISHED_AT = "2026-12-01T09:00:00Z";

let lastId = 0;

/** Returns a value with the length of the server's ids. */
function createId() {
    lastId += 1;
    return `00000000-0000-4000-8000-${String(lastId).padStart(12, "0")}`;
}

function createImage(): Image {
    const directory = `/media/${createId()}`;
    return {
        smallUrl: `${directory}/small.jpg`,
        mediumUrl: `${directory}/medium.jpg`,
        largeUrl: `${directory}/large.jpg`,
        width: 1280,
        height: 1280,
        accentColor: "#aa5566",
    };
}

export function createTracks(...titles: string[]): Track[] {
    return titles.map((title, index) => {
        const id = createId();
        return { id, title, number: index + 1, durationSec: 420, previewUrl: `/media/${id}/preview.mp3` };
    });
}

export function createRelease(overrides: Partial<Release> = {}): Release {
    return {
        id: createId(),
        title: "Low Sun",
        project: "first",
        year: 2026,
        cover: createImage(),
        story: "Recorded over one winter.",
        links: [{ service: "Bandcamp", url: "https://example.com/low-sun" }],
        tracks: createTracks("First Frost", "Harbour Lights"),
        presetLink: null,
        publishedAt: PUBLISHED_AT,
        ...overrides,
    };
}

/** Each message is published later than the one created before it, and recently enough to be unread. */
export function createMessage(overrides: Partial<Message> = {}): Message {
    const id = createId();
    const { publishedAt = new Date(Date.now() + lastId * 1000).toISOString() } = overrides;
    return {
        id,
        topic: "inspiration",
        title: "Leave one note out",
        body: "Then listen to the room.",
        linkUrl: null,
        relatedId: null,
        publishedAt,
        firstPublishedAt: publishedAt,
        ...overrides,
    };
}

export function createVaultFile(fileName = "Tape Textures.zip", mimeType = "application/zip") {
    return { url: `/media/${createId()}/${encodeURIComponent(fileName)}`, fileName, mimeType, sizeBytes: 1000 };
}

export function createVaultItem(overrides: Partial<VaultItem> = {}): VaultItem {
    return {
        id: createId(),
        type: "samples",
        title: "Tape Textures",
        description: "Six loops from a cassette deck.",
        artwork: null,
        file: createVaultFile(),
        presetLink: null,
        publishedAt: PUBLISHED_AT,
        ...overrides,
    };
}

export function createVideo(overrides: Partial<Video> = {}): Video {
    return {
        id: createId(),
        type: "tutorial",
        title: "Pads that never sit still",
        description: "Four additions that keep a chord alive.",
        url: `/media/${createId()}/pads.mp4`,
        playback: "inline",
        thumbnail: null,
        durationSec: 1080,
        publishedAt: PUBLISHED_AT,
        ...overrides,
    };
}

export function createProduct(overrides: Partial<Product> = {}): Product {
    return {
        id: createId(),
        name: "Oxide",
        category: "effect",
        tagline: "Tape delay",
        platforms: ["macOS", "Windows"],
        formats: ["VST3"],
        description: "A tape loop that wears out.",
        images: [createImage(), createImage()],
        storeUrl: "https://example.com/oxide",
        publishedAt: PUBLISHED_AT,
        ...overrides,
    };
}

export function createStoryEntry(overrides: Partial<StoryEntry> = {}): StoryEntry {
    return {
        id: createId(),
        type: "essay",
        date: "2026-06-14",
        title: "On staying put",
        body: "One chord can be a whole afternoon.",
        sourceName: null,
        url: null,
        image: null,
        publishedAt: PUBLISHED_AT,
        ...overrides,
    };
}
