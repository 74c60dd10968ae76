import type { Session, User } from "@lullakin/contract";
import { create } from "zustand";
import { readCredentials, writeCredentials } from "../auth/credentials";
import { accountKey, readStored, writeStored } from "./storage";

export type WelcomeNotice = "cancelled" | "expired" | "unreachable" | "failed";

interface SessionState {
  session: Session | null;
  /** The group that this account last had open on this device. */
  groupId: string | null;
  notice: WelcomeNotice | null;
}

export const useSessionStore = create<SessionState>(() => ({ session: null, groupId: null, notice: null }));

export function currentSession(): Session | null {
  return useSessionStore.getState().session;
}

/** Opens the stored session without asking the server, so that the app starts offline. */
export async function loadStoredSession(): Promise<void> {
  const credentials = await readCredentials();
  // The iOS keychain outlives an uninstall and the profile does not, so a reinstall starts signed out.
  const user = credentials && (await readStored<User>(accountKey(credentials.userId, "profile")));
  const groupId = user && (await readStored<string>(accountKey(user.id, "group")));
  useSessionStore.setState({ session: user && { token: credentials.token, user }, groupId });
}

export async function keepSession({ token, user }: Session): Promise<void> {
  await writeStored(accountKey(user.id, "profile"), user);
  await writeCredentials({ userId: user.id, token });
  await loadStoredSession();
}

export async function keepProfile(user: User): Promise<void> {
  const session = currentSession();
  if (session?.user.id !== user.id) return;
  useSessionStore.setState({ session: { ...session, user } });
  await writeStored(accountKey(user.id, "profile"), user);
}

export async function chooseGroup(groupId: string): Promise<void> {
  const session = currentSession();
  if (!session) return;
  useSessionStore.setState({ groupId });
  await writeStored(accountKey(session.user.id, "group"), groupId);
}

/** Returns to Welcome and forgets what the account had read. Its unsent items stay for its next sign-in. */
export async function dropSession(notice: WelcomeNotice | null): Promise<void> {
  const session = currentSession();
  if (!session) return;
  useSessionStore.setState({ session: null, groupId: null, notice });
  await writeCredentials(null);
  await Promise.all(["profile", "reads"].map((name) => writeStored(accountKey(session.user.id, name), null)));
}
