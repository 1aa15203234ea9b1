import type { Observable } from "@legendapp/state";
import { z } from "zod";
import { createPersistedState } from "@/systems/storage/persistedState";

const audioSettingsSchema = z.object({ playsUnderOtherApps: z.boolean() });

export const audioSettings$: Observable<z.infer<typeof audioSettingsSchema>> = createPersistedState({
    key: "audioSettings",
    schema: audioSettingsSchema,
    initialValue: { playsUnderOtherApps: false },
});
