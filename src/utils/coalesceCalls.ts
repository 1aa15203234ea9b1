/** Runs task one call at a time. All calls made during a run share a single further run, which starts after it. */
export function coalesceCalls(task: () => Promise<void>): () => Promise<void> {
    let latestRun = Promise.resolve();
    let isRunQueued = false;

    const startRun = (): Promise<void> => {
        isRunQueued = false;
        return task();
    };

    return () => {
        if (!isRunQueued) {
            isRunQueued = true;
            latestRun = latestRun.then(startRun, startRun);
        }
        return latestRun;
    };
}
