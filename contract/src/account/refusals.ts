export const accountRefusals = {
  SOLE_GUARDIAN: [
    409,
    "You are a group’s only guardian. First make someone else a guardian, or delete the group if you are alone in it",
  ],
  GROUP_HAS_MEMBERS: [409, "A group can be deleted only when nobody else is in it"],
} as const;
