import { AxiosError } from "axios";
import { formatDistanceStrict } from "date-fns";
import type { ErrorBody, ErrorCode } from "@/api/generated";

export interface Failure {
    kind: "offline" | "unreachable" | "timeout" | "rateLimited" | "refused";
    /** title and message are text for the user. */
    title: string;
    message: string;
    /** Set when kind is "refused". */
    code?: ErrorCode;
    /** Set when code is "invalid_input". */
    field?: string;
}

export const OFFLINE_FAILURE: Failure = {
    kind: "offline",
    title: "Offline",
    message: "Connect to the internet and try again.",
};

export const UNREACHABLE_FAILURE: Failure = {
    kind: "unreachable",
    title: "Can’t reach Slowlight",
    message: "The server isn’t answering. Try again in a moment.",
};

const TIMEOUT_FAILURE: Failure = {
    kind: "timeout",
    title: "This is taking too long",
    message: "Check your connection and try again.",
};

function createRateLimitFailure(retryAfterSeconds = 60): Failure {
    const delay = formatDistanceStrict(0, retryAfterSeconds * 1000, { roundingMethod: "ceil" });
    return {
        kind: "rateLimited",
        title: "Too many attempts",
        message: `There is a limit for each network and e-mail address. Try again in ${delay}.`,
    };
}

export function classifyFailure({ code, response }: AxiosError<Partial<ErrorBody> | null>, isOnline: boolean): Failure {
    if (!response) {
        if (!isOnline) {
            return OFFLINE_FAILURE;
        }
        return code === AxiosError.ECONNABORTED ? TIMEOUT_FAILURE : UNREACHABLE_FAILURE;
    }
    const { status, data: body } = response;
    if (status === 429) {
        return createRateLimitFailure(body?.retryAfterSeconds);
    }
    // A response without an error code comes from a proxy or a captive portal.
    if (status >= 500 || !body?.code || !body.message) {
        return UNREACHABLE_FAILURE;
    }
    return { kind: "refused", title: "That didn’t work", message: body.message, code: body.code, field: body.field };
}

/** True if the server may have carried out the request although no success arrived. */
export function isOutcomeUnknown({ kind }: Failure): boolean {
    return kind !== "refused" && kind !== "rateLimited";
}
