export function useMyUpcoming(): void {}
