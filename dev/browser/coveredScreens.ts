const COVERED_SCREEN_RULE =
    '[aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }';

/**
 * Keeps the layout of a screen that another one covers, as a phone does. The browser's stack sets display: none, under
 * which Legend List measures every row at 0 and mounts all of them, until React's update limit ends it.
 */
export function preserveCoveredScreenLayout(): void {
    document.head.append(Object.assign(document.createElement("style"), { textContent: COVERED_SCREEN_RULE }));
}
