// Checks the output of `npm run export:native` and `expo prebuild`.
import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

function checkBundleSources(platform: string): void {
    const bundleDirectory = `dist/_expo/static/js/${platform}`;
    const sources: string[] = readdirSync(bundleDirectory)
        .filter((fileName) => fileName.endsWith(".map"))
        .flatMap((fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), "utf8")).sources);

    assert(sources.includes("/src/registerApp.tsx"), `The ${platform} source map does not list /src/registerApp.tsx`);
    assert.deepEqual(
        sources.filter((source) => /^\/(dev|test|e2e|scripts)\/|^\/src\/.*__tests__/.test(source)),
        [],
        `The ${platform} bundle contains development or test code`,
    );
}

function checkIosProject(): void {
    const infoPlist = readFileSync("ios/Slowlight/Info.plist", "utf8");

    assert.match(infoPlist, /<key>UIBackgroundModes<\/key>\s*<array>(\s*<string>\w+<\/string>)*?\s*<string>audio</);
    assert.doesNotMatch(infoPlist, /NSMicrophoneUsageDescription/);
}

function checkAndroidProject(): void {
    const manifest = readFileSync("android/app/src/main/AndroidManifest.xml", "utf8");

    assert.match(manifest, /android\.permission\.FOREGROUND_SERVICE_MEDIA_PLAYBACK/);
    assert.match(manifest, /android:foregroundServiceType="mediaPlayback"/);
    assert.match(manifest, /android\.permission\.RECORD_AUDIO" tools:node="remove"/);
}

checkBundleSources("ios");
checkBundleSources("android");
checkIosProject();
checkAndroidProject();
console.log("Both bundles hold only app code. Both projects play in the background and request no microphone.");
