type QueryStore = <Result>(
    storeName: string,
    createRequest: (store: IDBObjectStore) => IDBRequest<Result>,
) => Promise<Result>;

function waitForRequest<Result>(request: IDBRequest<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
    });
}

/** Returns a function that runs one request on one of the database's stores. */
export function openDatabase(databaseName: string, storeNames: string[]): QueryStore {
    const openRequest = indexedDB.open(databaseName);
    openRequest.onupgradeneeded = () => {
        for (const storeName of storeNames) {
            openRequest.result.createObjectStore(storeName);
        }
    };
    const databasePromise = waitForRequest(openRequest);

    return async (storeName, createRequest) => {
        const transaction = (await databasePromise).transaction(storeName, "readwrite");
        return waitForRequest(createRequest(transaction.objectStore(storeName)));
    };
}
