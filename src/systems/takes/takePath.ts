export const TAKES_DIRECTORY = "takes";

/** Reserved on Windows or macOS, where a shared take ends up, or rejected in a file URI on Android. */
const RESERVED_CHARACTERS = /[\\/:*?"<>|[\]{}^`\p{Cc}]+/gu;
/** At 4 bytes each, this stays under the file systems' limit of 255 bytes. */
const MAX_FILE_STEM_CODE_POINTS = 60;
const TAKE_PATH_PATTERN = new RegExp(`^${TAKES_DIRECTORY}/([^/]+)/([^/]+)\\.wav$`);

/** Each take has its own directory, so its file carries its name and is shared without a copy. */
export function createTakePath(id: string, name: string): string {
    const cleanedName = name
        .replace(RESERVED_CHARACTERS, " ")
        .replace(/\s+/g, " ")
        .replace(/^[ .]+/, "");
    const fileStem = Array.from(cleanedName).slice(0, MAX_FILE_STEM_CODE_POINTS).join("").trim();
    return `${TAKES_DIRECTORY}/${id}/${fileStem || "Take"}.wav`;
}

export function parseTakePath(path: string): { id: string; name: string } | null {
    const match = TAKE_PATH_PATTERN.exec(path);
    return match && { id: match[1], name: match[2] };
}
