import { type AxiosError, type AxiosResponse, isAxiosError } from "axios";
import { configureApiClient } from "@/api/client";
import { classifyFailure, type Failure, OFFLINE_FAILURE, UNREACHABLE_FAILURE } from "@/api/failure";
import type { ErrorBody } from "@/api/generated";
import { isInForeground$, isOnline$ } from "@/systems/connection/connection";
import { getDeviceId } from "@/systems/connection/deviceId";
import { recordServerDate } from "@/systems/connection/serverClock";

export type RequestResult<Data> = { data: Data; failure: undefined } | { data: undefined; failure: Failure };

// At module level, because a background task sends requests without starting the systems.
configureApiClient(getDeviceId);

/** Runs one operation of the generated client, as in `sendRequest(() => holdSlot({ path: { id } }))`. */
export async function sendRequest<Data>(
    callOperation: () => Promise<AxiosResponse<Data> | AxiosError<ErrorBody>>,
): Promise<RequestResult<NonNullable<Data>>> {
    // In the background no network events arrive, so isOnline$ may be stale.
    if (!isOnline$.peek() && isInForeground$.peek()) {
        return { data: undefined, failure: OFFLINE_FAILURE };
    }
    const response = await callOperation();
    if (isAxiosError<ErrorBody>(response)) {
        return { data: undefined, failure: classifyFailure(response, isOnline$.peek()) };
    }
    // The server answers only with JSON, so other text comes from a proxy or a captive portal.
    if (typeof response.data === "string" && response.data !== "") {
        return { data: undefined, failure: UNREACHABLE_FAILURE };
    }
    recordServerDate(String(response.headers.date));
    // The generated client replaces an absent body with {}.
    return { data: response.data as NonNullable<Data>, failure: undefined };
}
