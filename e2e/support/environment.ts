import which from "which";

export const APP_PORT = Number(process.env.E2E_APP_PORT ?? 8091);
export const API_PORT = Number(process.env.E2E_API_PORT ?? 8090);
export const APP_URL = `http://127.0.0.1:${APP_PORT}`;
export const API_URL = `http://127.0.0.1:${API_PORT}`;

export const CHROMIUM_PATH = process.env.CHROMIUM_PATH ?? which.sync("chromium");

/** Addresses another database on the PostgreSQL server of DATABASE_URL, so that tests never touch development data. */
export function getDatabaseUrl(databaseName: string): string {
    const databaseUrl = new URL(process.env.DATABASE_URL ?? "postgres:///");
    databaseUrl.pathname = databaseName;
    return databaseUrl.href;
}
