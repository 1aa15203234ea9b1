import { batch, type Observable, type ObservableParam, observable } from "@legendapp/state";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { presentToast } from "@/systems/overlays/toast";
import { decodeStoredValue, encodeStoredValue, type StoredFormat } from "@/systems/storage/storedFormat";

interface PersistedStateOptions<Value> extends StoredFormat<Value> {
    key: string;
    initialValue: Value;
}

export const isPersistedStateLoaded$ = observable(false);
/** The app cannot start from initial values instead, because its first write would replace the stored ones. */
export const hasStorageReadFailed$ = observable(false);

let storedJsonByKey = new Map<string, string | null>();
const restoreCallbacks: (() => void)[] = [];
let isRestoring = false;

/** Reads all of storage once, so that state declared in a lazily loaded module is restored synchronously. */
export async function loadPersistedState(): Promise<void> {
    try {
        storedJsonByKey = new Map(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
    } catch {
        hasStorageReadFailed$.set(true);
        return;
    }
    isRestoring = true;
    batch(() => {
        for (const restoreState of restoreCallbacks) {
            restoreState();
        }
    });
    isRestoring = false;
    isPersistedStateLoaded$.set(true);
}

function writeItem(key: string, json: string): void {
    AsyncStorage.setItem(key, json).catch(() => {
        presentToast({ tone: "error", message: "Couldn’t save your changes. Free up some storage." });
    });
}

function readValue<Value>(options: PersistedStateOptions<Value>): Value {
    const storedJson = storedJsonByKey.get(options.key);
    if (storedJson) {
        try {
            return decodeStoredValue(storedJson, options);
        } catch {
            // The next write replaces the value, so a copy is kept for a later release to repair.
            writeItem(`${options.key}.unreadable`, storedJson);
        }
    }
    // Legend State mutates its value in place, so it gets a copy of initialValue.
    return JSON.parse(JSON.stringify(options.initialValue));
}

/** Creates an observable that is written at each change, without a timer, because Android stops timers in the background. */
export function createPersistedState<Value>(options: PersistedStateOptions<Value>): Observable<Value> {
    const state$ = observable(readValue(options));
    // TypeScript cannot resolve Observable<Value>'s methods while Value is generic.
    const root$ = state$ as ObservableParam<Value>;
    restoreCallbacks.push(() => root$.set(readValue(options)));
    root$.onChange(({ value }) => {
        if (isPersistedStateLoaded$.peek() && !isRestoring) {
            writeItem(options.key, encodeStoredValue(value, options));
        }
    });
    return state$;
}
