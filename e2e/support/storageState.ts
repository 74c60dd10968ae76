import type { Session } from "@lullakin/contract";

/** Builds the Playwright storage state of a browser that is signed in at `origin`. */
export function buildStorageState(origin: string, { token, user }: Session) {
  const localStorage = [
    { name: "lullakin/v1/device/credentials", value: JSON.stringify({ userId: user.id, token }) },
    { name: `lullakin/v1/account/${user.id}/profile`, value: JSON.stringify(user) },
  ];
  return { cookies: [], origins: [{ origin, localStorage }] };
}
