export const careRefusals = {} as const;
