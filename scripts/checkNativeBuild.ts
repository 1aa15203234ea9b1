// Checks the output of `npm run export:native` and `expo prebuild`.
import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

function checkBundle(platform: string): void {
    const bundleDirectory = `dist/_expo/static/js/${platform}`;
    const [bundleName] = readdirSync(bundleDirectory).filter((fileName) => !fileName.endsWith(".map"));
    const bundlePath = path.join(bundleDirectory, bundleName);
    const sources: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8")).sources;

    assert(sources.includes("/src/registerApp.tsx"), `The ${platform} source map does not list /src/registerApp.tsx`);
    // NativeWind's generated module starts with this key. Without it the app builds, but has no styles.
    assert(readFileSync(bundlePath).includes("$compiled"), `The ${platform} bundle has no NativeWind styles`);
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

checkBundle("ios");
checkBundle("android");
checkIosProject();
checkAndroidProject();
console.log("Both bundles hold only app code. Both projects play in the background and request no microphone.");
