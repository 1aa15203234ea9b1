export function startConnectionSystem(): () => void {
    return () => {};
}
