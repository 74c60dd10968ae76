export function useDepartureCleanup(): void {}
