export const assignmentRefusals = {} as const;
