import type { ContentServices } from "@/services/content/contentServices";

export function createBrowserContentServices(): ContentServices {
    return {};
}
