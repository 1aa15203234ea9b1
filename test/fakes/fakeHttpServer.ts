import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from "axios";
import type { ErrorBody } from "@/api/generated";
import { client } from "@/api/generated/client.gen";

export interface FakeRequest<Body = unknown> {
    /** Such as "POST /slots/1/hold". */
    route: string;
    query: Record<string, string>;
    headers: Record<string, unknown>;
    body: Body;
}

/** Returns the body of a 200 response, or createErrorResponse(). If it throws, the connection drops. */
type Handler<Body> = (request: FakeRequest<Body>, pathParameters: Record<string, string>) => unknown;

class ErrorResponse {
    constructor(
        readonly status: number,
        readonly body: unknown,
    ) {}
}

export function createErrorResponse(status: number, body: ErrorBody | string) {
    return new ErrorResponse(status, body);
}

/** A handler that makes the request time out. */
export function withholdResponse() {
    return new Promise<never>(() => {});
}

/** A handler that makes the server unreachable. */
export function dropConnection(): never {
    throw new AxiosError("Network Error", AxiosError.ERR_NETWORK);
}

function matchRoute(routePattern: string, route: string) {
    return new RegExp(`^${routePattern.replace(/\{(\w+)\}/g, "(?<$1>[^/]+)")}$`).exec(route);
}

/** Becomes the API client's adapter, so that no test opens a socket. A route without a handler is unreachable. */
export function createFakeHttpServer() {
    const handlers = new Map<string, Handler<never>>();
    const requests: FakeRequest[] = [];
    let clockOffsetMs = 0;

    const callHandler = async (request: FakeRequest<never>) => {
        for (const [routePattern, handleRequest] of handlers) {
            const match = matchRoute(routePattern, request.route);
            if (match) {
                return handleRequest(request, { ...match.groups });
            }
        }
        return dropConnection();
    };

    const answerRequest = async (config: InternalAxiosRequestConfig): Promise<AxiosResponse> => {
        const { pathname, searchParams } = new URL(client.instance.getUri(config));
        const request = {
            route: `${config.method?.toUpperCase()} ${pathname}`,
            query: Object.fromEntries(searchParams),
            headers: config.headers.toJSON(),
            body: (config.data ? JSON.parse(config.data) : undefined) as never,
        };
        requests.push(request);

        const result = await new Promise((resolve, reject) => {
            const timer = setTimeout(() => reject(new AxiosError("timeout", AxiosError.ECONNABORTED)), config.timeout);
            callHandler(request)
                .finally(() => clearTimeout(timer))
                .then(resolve, reject);
        });
        const { status, body } = result instanceof ErrorResponse ? result : { status: 200, body: result };
        const headers = { date: new Date(Date.now() + clockOffsetMs).toUTCString() };
        const response = { status, statusText: "", data: JSON.stringify(body), headers, config };
        if (status >= 400) {
            throw new AxiosError(`status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, undefined, response);
        }
        return response;
    };

    client.setConfig({ adapter: answerRequest });

    return {
        /** routePattern is written as in openapi.json, such as "POST /slots/{id}/hold". It replaces an earlier handler. */
        setHandler: <Body>(routePattern: string, handleRequest: Handler<Body>) => {
            handlers.set(routePattern, handleRequest);
        },
        getRequests: (routePattern = ".*") => requests.filter(({ route }) => matchRoute(routePattern, route)),
        /** Sets how far the server's clock is ahead of the device's. */
        setClockOffset: (offsetMs: number) => {
            clockOffsetMs = offsetMs;
        },
    };
}
