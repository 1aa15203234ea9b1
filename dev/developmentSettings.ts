import { SLEEP_TIMER_MINUTES } from "@/services/services";

export const DEVELOPMENT_SLEEP_TIMER_MINUTES: readonly number[] = [1, ...SLEEP_TIMER_MINUTES];

/** The server runs on the computer that serves the bundle. Only `npm run dev` sets EXPO_PUBLIC_API_PORT. */
export function getDevelopmentApiUrl(bundlerHostname: string): string {
    return `http://${bundlerHostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 8080}`;
}
