export function startCoachingSystem(): () => void {
    return () => {};
}
