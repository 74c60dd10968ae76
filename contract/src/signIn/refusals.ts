export const signInRefusals = {
  SIGN_IN_FAILED: [400, "That sign-in has expired or was already used. Sign in again"],
} as const;
