import { isLastGuardian, type MyGroup } from "@lullakin/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { useChosenGroup } from "../../hooks/useGroups";
import { useLeaveGroup, useMemberLookup } from "../../hooks/useMembers";
import { openGroup, useAppNavigation } from "../../navigation/routes";
import { ask, toast } from "../../stores/prompts";
import { lastGuardianAdvice } from "./lastGuardian";
import { WithdrawButton } from "./WithdrawButton";

function MemberLeaveButton({ group: { id, name: group, membership } }: { group: MyGroup }): ReactNode {
  const { t } = useTranslation("members");
  const navigation = useAppNavigation();
  const lookup = useMemberLookup();
  const departure = useLeaveGroup();

  async function leave(): Promise<void> {
    const active = (await lookup.mutateAsync(id)).filter(({ status }) => status === "active");
    if (isLastGuardian(active, membership.userId)) {
      const confirmLabel = active.length > 1 ? t("lastGuardian.openMembers") : undefined;
      if (await ask({ ...lastGuardianAdvice(group, active), confirmLabel })) openGroup(id, "/family/members");
      return;
    }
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
      busy={lookup.isPending || departure.isPending}
      onPress={leave}
    />
  );
}

/** The way out of the chosen group, for a member and for someone who is still waiting. */
export function LeaveGroupButton(): ReactNode {
  const group = useChosenGroup();
  if (group?.membership.status === "active") return <MemberLeaveButton group={group} />;
  return group?.membership.status === "pending" && <WithdrawButton group={group} />;
}
