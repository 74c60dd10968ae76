export function ownServerUrl(): string {
  const configured: unknown = process.env.EXPO_PUBLIC_SERVER_URL;
  if (typeof configured !== "string") throw new Error("Set EXPO_PUBLIC_SERVER_URL when building for a phone");
  return configured.replace(/\/+$/, "");
}

/** A phone has no address bar to tidy. */
export function showAddress(_path: string): void {}
