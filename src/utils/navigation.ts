import { type Href, router } from "expo-router";

/** Opens href above its tab's first screen, so Back stays in that tab even if the tab was never shown. */
export function openRoute(href: Href): void {
    router.navigate(href, { withAnchor: true });
}

export function goBack(): void {
    if (router.canGoBack()) {
        router.back();
    } else {
        router.replace("/");
    }
}
