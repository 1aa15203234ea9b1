import type { Observable } from "@legendapp/state";
import { z } from "zod";
import { REFERENCE_HZ_OPTIONS, type ReferenceHz, STANDARD_REFERENCE_HZ } from "@/music/pitch";
import { createPersistedState } from "@/systems/storage/persistedState";

/** Applies to the soundscape and to every tool. */
export const referenceHz$: Observable<ReferenceHz> = createPersistedState({
    key: "referenceHz",
    schema: z.literal(REFERENCE_HZ_OPTIONS),
    initialValue: STANDARD_REFERENCE_HZ,
});
