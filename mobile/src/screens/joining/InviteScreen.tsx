import { SECOND_MS, spacedCode, type Group } from "@lullakin/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { BackHeader } from "../../components/Headers";
import { Explainer, Loaded } from "../../components/Placeholders";
import { Screen } from "../../components/Screen";
import { useActiveGroup } from "../../hooks/useGroups";
import { useGroupDetails, useReplaceCode } from "../../hooks/useInvite";
import { useNow } from "../../hooks/useNow";
import { ask, toast } from "../../stores/prompts";
import { ApprovalSwitch } from "./ApprovalSwitch";
import { workingInvite } from "./invite";
import { InviteSharing } from "./InviteSharing";

function GuardianInvite({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation("joining");
  const invite = workingInvite(group, useNow(SECOND_MS));
  const replace = useReplaceCode(group.id);

  async function replaceCode(): Promise<void> {
    if (invite) {
      const message = t("invite.replaceMessage", { code: spacedCode(invite.code) });
      if (!(await ask({ title: t("invite.replaceTitle"), message, confirmLabel: t("invite.replace") }))) return;
    }
    await replace.mutateAsync();
    toast(t("invite.replaced"));
  }

  const replaceButton = (
    <Button
      kind={invite ? "quiet" : "primary"}
      icon="refresh"
      label={t("invite.replace")}
      busy={replace.isPending}
      onPress={replaceCode}
    />
  );
  if (!invite) {
    return (
      <Explainer icon="time-outline" tone="warning" title={t("invite.expiredTitle")} text={t("invite.expired")}>
        {replaceButton}
      </Explainer>
    );
  }
  return (
    <>
      <InviteSharing invite={invite} />
      <ApprovalSwitch />
      {replaceButton}
    </>
  );
}

export function InviteScreen(): ReactNode {
  const { t } = useTranslation("joining");
  const { id, name, isGuardian } = useActiveGroup();
  const details = useGroupDetails(id);
  return (
    <Screen header={<BackHeader title={t("invite.title", { name })} />}>
      <Loaded read={details}>
        {(group) =>
          isGuardian && group.inviteCode ? (
            <GuardianInvite group={group} />
          ) : (
            <Explainer
              icon="lock-closed-outline"
              title={t("invite.guardiansOnlyTitle")}
              text={t("invite.guardiansOnly")}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
