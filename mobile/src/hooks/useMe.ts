import type { Session, User, UserChanges } from "@lullakin/contract";
import { createContext, use } from "react";
import { getProfile, patchProfile } from "../api/account";
import type { AppSocket } from "../api/socket";
import { keepProfile } from "../stores/session";
import { useAction, type Action } from "./useAction";
import { useRead } from "./useRead";

export interface Account extends Session {
  socket: AppSocket;
}

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error("This screen needs a signed-in account");
  return account;
}

export function useMe(): User {
  return useAccount().user;
}

async function kept(answer: Promise<User>): Promise<User> {
  const user = await answer;
  await keepProfile(user);
  return user;
}

export function useProfileRefresh(): void {
  useRead(["me", null], () => kept(getProfile()));
}

export function useChangeProfile(): Action<UserChanges, User> {
  return useAction((changes: UserChanges) => kept(patchProfile(changes)), []);
}
