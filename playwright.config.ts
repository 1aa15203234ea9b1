import { defineConfig } from "@playwright/test";
import { API_PORT, API_URL, APP_PORT, APP_URL, CHROMIUM_PATH, getDatabaseUrl } from "./e2e/support/environment";

const COLD_BUILD_TIMEOUT_MS = 20 * 60_000;

export default defineConfig({
    testDir: "e2e",
    testMatch: "*.spec.ts",
    timeout: 120_000,
    expect: { timeout: 20_000 },
    // The specs share one server and its calendar.
    workers: 1,
    reporter: "list",
    use: {
        baseURL: APP_URL,
        viewport: { width: 390, height: 844 },
        locale: "en-GB",
        timezoneId: "Europe/Berlin",
        permissions: ["clipboard-read", "clipboard-write"],
        // Without a GPU, the moving visualizer takes every core.
        contextOptions: { reducedMotion: "reduce" },
        launchOptions: { executablePath: CHROMIUM_PATH },
    },
    webServer: [
        {
            command: `sirv dev/dist --single --quiet --host 127.0.0.1 --port ${APP_PORT}`,
            cwd: __dirname,
            port: APP_PORT,
            reuseExistingServer: !process.env.CI,
        },
        {
            command: "cargo run -p slowlight-dev -- --reset",
            cwd: `${__dirname}/server`,
            url: `${API_URL}/health`,
            timeout: COLD_BUILD_TIMEOUT_MS,
            reuseExistingServer: !process.env.CI,
            env: {
                DATABASE_URL: getDatabaseUrl(`slowlight_e2e_${API_PORT}`),
                HOST: "127.0.0.1",
                PORT: String(API_PORT),
                PUBLIC_URL: API_URL,
                MEDIA_DIRECTORY: `data/e2e-${API_PORT}`,
                RUST_LOG: "warn",
            },
        },
    ],
});
