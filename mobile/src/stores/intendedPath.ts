import { create } from "zustand";
import { deviceKey, readStored, writeStored } from "./storage";

const KEY = deviceKey("intendedPath");

/** Where a link pointed, kept through sign-in, onboarding and restarts until the app can go there. */
export const useIntendedPath = create<{ path: string | null }>(() => ({ path: null }));

export async function intendPath(path: string | null): Promise<void> {
  useIntendedPath.setState({ path });
  await writeStored(KEY, path);
}

export async function loadIntendedPath(): Promise<void> {
  useIntendedPath.setState({ path: await readStored<string>(KEY) });
}

function holdsInvite({ path }: { path: string | null }): boolean {
  return path?.startsWith("/join/") ?? false;
}

/** An invite is kept longer, until it is answered or left: its link may be hard to find again. */
export function noteArrival(): void {
  if (!holdsInvite(useIntendedPath.getState())) void intendPath(null);
}

export function useHoldsInvite(): boolean {
  return useIntendedPath(holdsInvite);
}
