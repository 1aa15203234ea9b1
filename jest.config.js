const ESM_PACKAGES = [
    "react-native",
    "@react-native",
    "expo",
    "@expo",
    "standard-navigation",
    "@shopify/react-native-skia",
    "@legendapp",
    "nativewind",
    "uuid",
];

const moduleNameMapper = {
    "\\.css$": "<rootDir>/test/emptyModule.js",
    "^@/(.*)$": "<rootDir>/src/$1",
    "^@assets/(.*)$": "<rootDir>/assets/$1",
    "^@test/(.*)$": "<rootDir>/test/$1",
};

// These directories import no React Native module, so their tests run once, without a phone preset.
const PLATFORM_INDEPENDENT_ROOTS = ["<rootDir>/src/audio", "<rootDir>/src/music", "<rootDir>/scripts"];

const phoneProjects = ["ios", "android"].map((platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ["<rootDir>/src", "<rootDir>/dev"],
    testMatch: ["**/*.test.{ts,tsx}"],
    testPathIgnorePatterns: PLATFORM_INDEPENDENT_ROOTS,
    testEnvironment: "<rootDir>/test/environment.js",
    resolver: "react-native-worklets/jest/resolver",
    moduleNameMapper,
    transform: {
        // As in the app's bundles, so that a screen which React Compiler's memoization leaves stale fails its test.
        "\\.[jt]sx?$": [
            "babel-jest",
            { caller: { name: "metro", bundler: "jest", platform, supportsReactCompiler: true } },
        ],
        "\\.flac$": "jest-expo/src/preset/assetFileTransformer.js",
    },
    setupFiles: [
        "@shopify/react-native-skia/jestSetup.js",
        "react-native-gesture-handler/jestSetup",
        "<rootDir>/test/setup.js",
    ],
    setupFilesAfterEnv: ["<rootDir>/test/resetState.ts"],
    transformIgnorePatterns: [
        `/node_modules/(?!(${ESM_PACKAGES.join("|")}))`,
        "/node_modules/react-native-reanimated/plugin/",
        "/node_modules/@react-native/babel-preset/",
    ],
}));

const nodeProject = {
    displayName: "node",
    roots: PLATFORM_INDEPENDENT_ROOTS,
    testMatch: ["**/*.test.ts"],
    testEnvironment: "<rootDir>/test/audioEnvironment.js",
    moduleNameMapper,
    // Global lookups are slow in the Jest sandbox, and DSP loops call Math for every sample.
    sandboxInjectedGlobals: ["Math"],
    transform: { "\\.ts$": "@swc/jest" },
};

module.exports = { testTimeout: 120_000, projects: [...phoneProjects, nodeProject] };
