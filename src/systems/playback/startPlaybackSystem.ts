export function startPlaybackSystem(): () => void {
    return () => {};
}
