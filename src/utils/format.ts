const BYTE_UNITS = ["B", "KB", "MB", "GB"];

/** Formats as m:ss, or as h:mm:ss from one hour. */
export function formatDuration(durationSec: number): string {
    const wholeSeconds = Math.max(0, Math.floor(durationSec));
    const hours = Math.floor(wholeSeconds / 3600);
    const minutes = String(Math.floor(wholeSeconds / 60) % 60);
    const seconds = String(wholeSeconds % 60).padStart(2, "0");
    return hours > 0 ? `${hours}:${minutes.padStart(2, "0")}:${seconds}` : `${minutes}:${seconds}`;
}

/** Uses decimal units, as the storage settings of iOS and Android do. */
export function formatByteCount(byteCount: number): string {
    let value = byteCount;
    let unitIndex = 0;
    while (Math.round(value) >= 1000 && unitIndex < BYTE_UNITS.length - 1) {
        value /= 1000;
        unitIndex += 1;
    }
    return `${Number(value.toFixed(value < 10 ? 1 : 0))} ${BYTE_UNITS[unitIndex]}`;
}

export function formatCount(count: number, singularNoun: string): string {
    return `${count} ${singularNoun}${count === 1 ? "" : "s"}`;
}
