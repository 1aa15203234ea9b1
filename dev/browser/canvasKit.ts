declare function CanvasKitInit(): Promise<unknown>;

/** Loads Skia from dev/public. Skia's own LoadSkiaWeb imports "fs", which breaks the phone's development bundle. */
export async function loadCanvasKit(): Promise<void> {
    await new Promise((onload, onerror) => {
        document.head.append(
            Object.assign(document.createElement("script"), { src: "/canvaskit.js", onload, onerror }),
        );
    });
    Object.assign(globalThis, { CanvasKit: await CanvasKitInit() });
}
