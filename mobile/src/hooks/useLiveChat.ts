export function useLiveChat(): void {}
