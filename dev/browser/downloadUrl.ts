/** The browser's download stands in for the share sheet and the calendar. */
export function downloadUrl(url: string, filePath: string): void {
    Object.assign(document.createElement("a"), { href: url, download: filePath.split("/").at(-1) }).click();
}
