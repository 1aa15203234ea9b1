import { getServices } from "@/services/services";
import { createUuid } from "@/utils/createUuid";

/** The random id of this installation, created at first use. It is a credential: never log or display it. */
export function getDeviceId(): string {
    const { deviceIdStore } = getServices();
    const storedId = deviceIdStore.readId();
    if (storedId) {
        return storedId;
    }
    const deviceId = createUuid();
    deviceIdStore.writeId(deviceId);
    return deviceId;
}
