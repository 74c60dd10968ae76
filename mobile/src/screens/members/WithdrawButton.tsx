import type { MyGroup } from "@lullakin/contract";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { suppressEndedRequestNotice } from "../../hooks/useEndedRequestNotice";
import { useLeaveGroup } from "../../hooks/useMembers";
import { ask, retractQuestion, toast } from "../../stores/prompts";

export function WithdrawButton({ group }: { group: MyGroup }): ReactNode {
  const { t } = useTranslation("members");
  const withdrawal = useLeaveGroup();

  async function withdraw(): Promise<void> {
    const confirmed = await ask({
      title: t("withdraw.title"),
      message: t("withdraw.message", { group: group.name }),
      confirmLabel: t("withdraw.confirm"),
      cancelLabel: t("withdraw.cancel"),
      destructive: true,
    });
    if (!confirmed) return;
    suppressEndedRequestNotice(group.id);
    await withdrawal.mutateAsync(group.membership.id);
    toast(t("withdraw.done"));
  }

  // An answer that arrives while the question is open ends it: confirming would then leave the group.
  useEffect(() => () => retractQuestion(t("withdraw.title")), [t]);

  return <Button kind="secondary" label={t("withdraw.button")} busy={withdrawal.isPending} onPress={withdraw} />;
}
