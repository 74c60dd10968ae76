export const ossRefusals = {} as const;
