export function useDraftQueueSync(): void {}
