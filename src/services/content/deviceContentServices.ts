import type { ContentServices } from "@/services/content/contentServices";

export function createDeviceContentServices(): ContentServices {
    return {};
}
