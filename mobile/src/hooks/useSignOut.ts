import { useTranslation } from "react-i18next";
import { deleteSession } from "../api/account";
import { forgetAccount } from "../offline/forgetAccount";
import { ask } from "../stores/prompts";
import { useMe } from "./useMe";
import { useUnsentItems } from "./useOutbox";

/** The returned function asks first, and warns of anything unsent. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation("offline");
  const { id, displayName } = useMe();
  const count = useUnsentItems().length;

  function confirm(): Promise<boolean> {
    return ask({
      title: t("signOut.title"),
      message: count > 0 ? t("signOut.unsent", { count }) : t("signOut.message"),
      confirmLabel: t(count > 0 ? "signOut.discardAndConfirm" : "signOut.confirm"),
      destructive: true,
    });
  }

  return async () => {
    // An account that has not given its name yet has nothing on this device to lose.
    if (displayName && !(await confirm())) return;
    // In parallel, so that a slow connection cannot delay the wipe. If the request fails, the token is still erased.
    await Promise.all([deleteSession().catch(() => undefined), forgetAccount(id)]);
  };
}
