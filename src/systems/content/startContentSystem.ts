export function startContentSystem(): () => void {
    return () => {};
}
