import { client } from "@/api/generated/client.gen";
import { getServices } from "@/services/services";

export const REQUEST_TIMEOUT_MS = 15_000;

/** The generated client calls getDeviceId only for operations that declare the X-Device-Id security scheme. */
export function configureApiClient(getDeviceId: () => string): void {
    client.setConfig({ timeout: REQUEST_TIMEOUT_MS, auth: getDeviceId });
    // Read per request, because modules load before the entry point registers its services.
    client.instance.interceptors.request.use((config) => ({ ...config, baseURL: getServices().apiBaseUrl }));
}
