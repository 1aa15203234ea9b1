import { writeGuides } from "./guides";
import { writeImages } from "./images";
import { writePresetLinks } from "./presetLinks";
import { writePreviews } from "./previews";
import { writeSamplePacks } from "./samplePacks";
import { writeVideos } from "./videos";

const STEPS: Record<string, () => Promise<void>> = {
    presets: writePresetLinks,
    images: writeImages,
    guides: writeGuides,
    samples: writeSamplePacks,
    previews: writePreviews,
    videos: writeVideos,
};

/** Regenerates dev/catalog/media from dev/catalog/data. Needs Chromium, ffmpeg and zip. */
async function generateMedia(stepNames: string[]): Promise<void> {
    for (const stepName of stepNames) {
        const runStep = STEPS[stepName];
        if (!runStep) {
            throw new Error(`step must be one of ${Object.keys(STEPS).join(", ")}, received "${stepName}"`);
        }
        console.log(`Writing ${stepName}`);
        await runStep();
    }
}

const requestedSteps = process.argv.slice(2);
generateMedia(requestedSteps.length > 0 ? requestedSteps : Object.keys(STEPS));
