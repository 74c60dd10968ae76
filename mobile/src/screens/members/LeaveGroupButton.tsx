import { isLastGuardian, type MyGroup } from "@lullakin/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { useChosenGroup } from "../../hooks/useGroups";
import { useLeaveGroup, useMembers } from "../../hooks/useMembers";
import { openGroup, useAppNavigation } from "../../navigation/routes";
import { ask, toast } from "../../stores/prompts";
import { lastGuardianAdvice } from "./lastGuardian";
import { WithdrawButton } from "./WithdrawButton";

function MemberLeaveButton({ group: { id, name: group, membership } }: { group: MyGroup }): ReactNode {
  const { t } = useTranslation("members");
  const navigation = useAppNavigation();
  const active = useMembers(id).data?.filter(({ status }) => status === "active") ?? [];
  const departure = useLeaveGroup();

  async function explain(): Promise<void> {
    const confirmLabel = active.length > 1 ? t("lastGuardian.openMembers") : undefined;
    if (await ask({ ...lastGuardianAdvice(group, active), confirmLabel })) openGroup(id, "/family/members");
  }

  async function leave(): Promise<void> {
    const warning = { title: t("leave.title", { group }), message: t("leave.message") };
    if (!(await ask({ ...warning, confirmLabel: t("leave.confirm"), destructive: true }))) return;
    await departure.mutateAsync(membership.id);
    toast(t("leave.done", { group }));
    navigation.reset({ routes: [{ name: "Main" }] });
  }

  return (
    <Button
      kind="secondary"
      icon="exit-outline"
      label={t("leave.button")}
      busy={departure.isPending}
      onPress={isLastGuardian(active, membership.userId) ? explain : leave}
    />
  );
}

/** The way out of the chosen group, for a member and for someone who is still waiting. */
export function LeaveGroupButton(): ReactNode {
  const group = useChosenGroup();
  if (group?.membership.status === "active") return <MemberLeaveButton group={group} />;
  return group?.membership.status === "pending" && <WithdrawButton group={group} />;
}
