export const oss = {} as const;
