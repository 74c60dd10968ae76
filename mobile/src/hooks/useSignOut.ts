import { deleteSession } from "../api/account";
import { forgetAccount } from "../offline/forgetAccount";
import { useMe } from "./useMe";

export function useSignOut(): () => Promise<void> {
  const { id } = useMe();
  return async () => {
    // Offline, the token is still erased here, and no other copy of it exists.
    await deleteSession().catch(() => undefined);
    await forgetAccount(id);
  };
}
