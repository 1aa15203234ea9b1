/**
 * Returns a function that sends the request and settles once a result is applied. When calls overlap, only the
 * newest one's result is applied, so a late response never overwrites newer state.
 */
export function createLatestRequest<Result>(
    requestResult: () => Promise<Result>,
    applyResult: (result: Result) => void,
): () => Promise<void> {
    let latestRequest: Promise<void>;

    return () => {
        const request: Promise<void> = requestResult().then((result) =>
            request === latestRequest ? applyResult(result) : latestRequest,
        );
        latestRequest = request;
        return request;
    };
}
