export const joiningRefusals = {
  CODE_NOT_FOUND: [404, "Code not found"],
  CODE_EXPIRED: [410, "Code expired"],
  ALREADY_MEMBER: [409, "You are already a member"],
  JOIN_BLOCKED: [403, "You cannot join this group"],
  JOIN_LOCKED: [429, "Too many wrong codes. Joining is paused for a while"],
} as const;
