import { getServices } from "@/services/services";

/** The server's own media has URLs relative to the API. */
export function resolveMediaUrl(url: string): string {
    return url.startsWith("/") ? getServices().apiBaseUrl.replace(/\/$/, "") + url : url;
}

/** Returns the id in /media/<id>/<name>. The content behind an id never changes, so a local copy never goes stale. */
export function getMediaId(url: string): string {
    return url.split("/")[2];
}
