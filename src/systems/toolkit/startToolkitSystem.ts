export function startToolkitSystem(): () => void {
    return () => {};
}
