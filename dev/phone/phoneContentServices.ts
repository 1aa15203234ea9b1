import type { ContentServices } from "@/services/content/contentServices";

export function createPhoneContentServices(): ContentServices {
    return {};
}
