export function useOfflineSupport(): void {}
