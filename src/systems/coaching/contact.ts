import { z } from "zod";
import { createPersistedState } from "@/systems/storage/persistedState";

/** As typed. Booking and the mentorship form share it, so a student enters it once. */
export const contact$ = createPersistedState({
    key: "contact",
    schema: z.object({ name: z.string(), email: z.string() }),
    initialValue: { name: "", email: "" },
});
