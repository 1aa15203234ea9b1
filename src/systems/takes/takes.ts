import { type Observable, observable } from "@legendapp/state";
import { z } from "zod";
import { SAMPLE_RATE } from "@/audio/sampleRate";
import { getWavByteCount } from "@/audio/wav/wavFormat";
import { createPersistedState } from "@/systems/storage/persistedState";
import { createLenientListSchema } from "@/systems/storage/storedFormat";

const takeSchema = z.object({
    id: z.string(),
    name: z.string(),
    /** Relative to the document directory. */
    path: z.string(),
    /** The cover of the preset that was recorded. */
    coverId: z.string().nullable(),
    frameCount: z.int().positive(),
    /** Milliseconds since the epoch. */
    createdAt: z.number(),
    peaks: z.array(z.number()),
});

export type Take = z.infer<typeof takeSchema>;

/** Newest first. This is an index of the files: recoverTakes rebuilds any entry that it lacks. */
export const takes$: Observable<Take[]> = createPersistedState({
    key: "takes",
    schema: createLenientListSchema(takeSchema),
    initialValue: [],
});

export const takeCount$: Observable<number> = observable(() => takes$.get().length);

export function getTakeDurationSec(take: Take): number {
    return take.frameCount / SAMPLE_RATE;
}

export function getTotalByteCount(takes: readonly Take[]): number {
    return takes.reduce((total, take) => total + getWavByteCount(take.frameCount), 0);
}

/** Adds take, or replaces the entry with its id. */
export function storeTake(take: Take): void {
    const otherTakes = takes$.peek().filter(({ id }) => id !== take.id);
    takes$.set([take, ...otherTakes].sort((first, second) => second.createdAt - first.createdAt));
}

export function removeTake(takeId: string): void {
    takes$.set(takes$.peek().filter(({ id }) => id !== takeId));
}

/** Numbers a repeated name from 2, so that shared files do not overwrite each other. */
export function createUniqueTakeName(baseName: string): string {
    const usedNames = new Set(takes$.peek().map(({ name }) => name));
    let name = baseName;
    for (let suffix = 2; usedNames.has(name); suffix++) {
        name = `${baseName} ${suffix}`;
    }
    return name;
}
