export function usePushBridge(): void {}
