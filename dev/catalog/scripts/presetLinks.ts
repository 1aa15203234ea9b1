import { writeFile } from "node:fs/promises";
import { createPresetLink } from "@/systems/soundscape/presetLink";
import releases from "../data/releases.json";
import vaultItems from "../data/vault.json";
import { prepareMediaPath } from "./files";
import { createMix } from "./mixes";

export async function writePresetLinks(): Promise<void> {
    const releasePresets = releases.map(({ slug, title }) => ({ slug, title, mix: createMix(slug) }));
    const vaultPresets = vaultItems.flatMap(({ slug, title, preset, controls }) =>
        controls ? [{ slug, title, mix: createMix(preset, controls) }] : [],
    );
    for (const { slug, title, mix } of [...releasePresets, ...vaultPresets]) {
        await writeFile(prepareMediaPath("presets", `${slug}.txt`), `${createPresetLink(title, mix)}\n`);
    }
}
