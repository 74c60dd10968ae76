import type { DependentGroup } from "@lullakin/contract";
import { useTranslation } from "react-i18next";
import { deleteGroup, deleteProfile } from "../api/account";
import { refusedWith } from "../api/failure";
import { forgetAccount } from "../offline/forgetAccount";
import { ask, toast } from "../stores/prompts";
import { useSessionStore } from "../stores/session";
import { useAction } from "./useAction";
import { useMe } from "./useMe";

interface Deletion<Target, Outcome> {
  busy: boolean;
  /** Asks first, and says what will happen. */
  start: (target: Target) => Promise<Outcome>;
}

/** Resolves to the groups that stand in the way, if any do. */
export function useAccountDeletion(): Deletion<void, DependentGroup[]> {
  const { t } = useTranslation("settings", { keyPrefix: "deletion" });
  const { id } = useMe();
  const removal = useAction<void, void>(deleteProfile, []);

  async function start(): Promise<DependentGroup[]> {
    const question = { title: t("title"), message: t("message"), confirmLabel: t("confirm"), destructive: true };
    if (!(await ask(question))) return [];
    try {
      await removal.mutateAsync();
    } catch (fault) {
      if (refusedWith(fault, "SOLE_GUARDIAN")) return fault.details.groups as DependentGroup[];
      throw fault;
    }
    await forgetAccount(id);
    // Another request may have met the ended session first, and Welcome would then call it expired.
    useSessionStore.setState({ notice: null });
    toast(t("done"));
    return [];
  }
  return { busy: removal.isPending, start };
}

/** Resolves to whether the group is gone. */
export function useGroupDeletion(): Deletion<{ id: string; name: string }, boolean> {
  const { t } = useTranslation("settings", { keyPrefix: "groupDeletion" });
  const removal = useAction(deleteGroup, ["groups", "members", "inbox"]);
  return {
    busy: removal.isPending,
    async start({ id, name }) {
      const title = t("title", { name });
      if (!(await ask({ title, message: t("message"), confirmLabel: t("confirm"), destructive: true }))) return false;
      await removal.mutateAsync(id);
      toast(t("done", { name }));
      return true;
    },
  };
}
