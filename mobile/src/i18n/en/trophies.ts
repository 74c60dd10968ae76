export const trophies = {} as const;
