import type { ContentServices } from "@/services/content/contentServices";

export function createFakeContentServices(): ContentServices {
    return {};
}
