export type Disposer = () => void;

/** Accepts Legend State's disposer functions and React Native's subscriptions. */
export function combineDisposers(disposers: (Disposer | { remove: Disposer })[]): Disposer {
    return () => {
        for (const disposer of disposers) {
            if (typeof disposer === "function") {
                disposer();
            } else {
                disposer.remove();
            }
        }
    };
}
