export function useRealtime(): void {}
