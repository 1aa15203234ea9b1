/** The server and PostgreSQL count code points too, so a length limit means the same in all three. */
export function countCodePoints(text: string): number {
    return Array.from(text).length;
}
