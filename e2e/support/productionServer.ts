import { execFileSync, spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import path from "node:path";
import { expect, type Fixtures, type PlaywrightTestArgs } from "@playwright/test";
import type { EditorAccount } from "./backOffice";
import { API_PORT, getDatabaseUrl } from "./environment";
import { startSmtpServer } from "./smtpServer";

const SERVER_DIRECTORY = path.resolve(__dirname, "../../server");
const BINARY_PATH = path.resolve(SERVER_DIRECTORY, process.env.CARGO_TARGET_DIR ?? "target", "debug/slowlight-server");
const BUILD_TIMEOUT_MS = 20 * 60_000;
const PORT = API_PORT + 2;
const DATABASE_NAME = `slowlight_e2e_${PORT}`;
const EDITOR_EMAIL = "studio@slowlight.example";

export const PRODUCTION_URL = `http://127.0.0.1:${PORT}`;

interface ProductionServer {
    editor: EditorAccount;
    sentEmails: string[];
}

function recreateDatabase(): void {
    const input = `DROP DATABASE IF EXISTS ${DATABASE_NAME}; CREATE DATABASE ${DATABASE_NAME};`;
    execFileSync("psql", ["--no-psqlrc", "--set=ON_ERROR_STOP=1", getDatabaseUrl("postgres")], {
        input,
        stdio: "pipe",
    });
}

function createEditor(env: NodeJS.ProcessEnv): EditorAccount {
    const output = execFileSync(BINARY_PATH, ["create-editor", EDITOR_EMAIL], { env, encoding: "utf8" });
    const [, password] = output.trim().split("Password: ");
    return { serverUrl: PRODUCTION_URL, email: EDITOR_EMAIL, password };
}

/** Runs the production binary at PRODUCTION_URL for one test, on an empty database with one new editor. */
export const productionServerFixture: Fixtures<{ productionServer: ProductionServer }, object, PlaywrightTestArgs> = {
    productionServer: [
        async ({ request }, use, testInfo) => {
            execFileSync("cargo", ["build", "--workspace", "--quiet"], { cwd: SERVER_DIRECTORY });
            recreateDatabase();
            const smtpServer = await startSmtpServer();
            const env = {
                ...process.env,
                DATABASE_URL: getDatabaseUrl(DATABASE_NAME),
                HOST: "127.0.0.1",
                PORT: String(PORT),
                PUBLIC_URL: PRODUCTION_URL,
                SECRET_KEY: randomUUID(),
                SMTP_URL: smtpServer.url,
                MAIL_FROM: "hello@slowlight.example",
                MEDIA_DIRECTORY: testInfo.outputPath("media"),
                S3_BUCKET: undefined,
                RUST_LOG: "error",
            };
            const child = spawn(BINARY_PATH, ["serve"], { env, stdio: "inherit" });
            const exit = once(child, "exit");
            try {
                const checkHealth = () => request.get(`${PRODUCTION_URL}/health`, { failOnStatusCode: true });
                await expect(checkHealth).toPass({ timeout: testInfo.timeout });
                await use({ editor: createEditor(env), sentEmails: smtpServer.messages });
            } finally {
                child.kill();
                await exit;
                smtpServer.close();
            }
        },
        { timeout: BUILD_TIMEOUT_MS },
    ],
};
