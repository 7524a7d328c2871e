export function useWatchEventSync(): void {}
