import { AFTER_FIRST_UNLOCK, getItem, type SecureStoreOptions, setItem } from "expo-secure-store";
import type { DeviceIdStore } from "@/services/coaching/coachingServices";

const KEY = "deviceId";
// With the default, WHEN_UNLOCKED, a read throws when iOS launches the app on a locked phone.
const OPTIONS: SecureStoreOptions = { keychainAccessible: AFTER_FIRST_UNLOCK };

export function createSecureDeviceIdStore(): DeviceIdStore {
    // A keychain read blocks the JS thread, so it happens once.
    let cachedId: string | null = null;

    return {
        readId: () => {
            cachedId ??= getItem(KEY, OPTIONS);
            return cachedId;
        },
        writeId: (deviceId) => setItem(KEY, deviceId, OPTIONS),
    };
}
