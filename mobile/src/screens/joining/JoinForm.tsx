import { zodResolver } from "@hookform/resolvers/zod";
import { joinRequestSchema, type JoinPreview, type JoinRequest } from "@lullakin/contract";
import type { ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { ChoiceCard } from "../../components/Choices";
import { FormField } from "../../components/Field";
import { BackHeader } from "../../components/Headers";
import { Column } from "../../components/Layout";
import { Explainer } from "../../components/Placeholders";
import { Screen } from "../../components/Screen";
import { Words } from "../../components/Words";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useJoinGroup, useLockedMs } from "../../hooks/useJoin";
import { openGroup } from "../../navigation/routes";
import { JoinSetback, verdictOf } from "./JoinSetback";

export function JoinForm({ code, preview }: { code: string; preview: JoinPreview }): ReactNode {
  const { t } = useTranslation(["joining", "common"]);
  const join = useJoinGroup(preview.groupName);
  const lockedMs = useLockedMs();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(joinRequestSchema),
    defaultValues: { code, role: "babysitter", note: "" },
  });
  const { value: role, onChange: chooseRole } = useController({ control, name: "role" }).field;
  const markSaved = useDiscardGuard(formState.dirtyFields.note === true);
  const { groupName, invitedBy, memberCount, requireApproval, alreadyAsked } = preview;
  const waits = requireApproval || role === "guardian";

  function sendJoinRequest(joinRequest: JoinRequest): void {
    join.mutate(joinRequest, {
      onSuccess: ({ groupId }) => {
        markSaved();
        openGroup(groupId);
      },
    });
  }

  const footer = (
    <>
      <JoinSetback fault={join.error} lockedMs={lockedMs} />
      {!verdictOf(join.error) && (
        <>
          <Words size="caption" color="soft" centered>
            {t(`preview.${alreadyAsked ? "alreadyAsked" : waits ? "willWait" : "straightIn"}`)}
          </Words>
          <Button
            label={t(`preview.${alreadyAsked ? "seeRequest" : waits ? "ask" : "join"}`)}
            busy={join.isPending}
            disabled={lockedMs > 0}
            onPress={waits ? handleSubmit(sendJoinRequest) : () => sendJoinRequest({ code, role })}
          />
        </>
      )}
    </>
  );
  return (
    <Screen header={<BackHeader title={t("enter.title")} />} footer={footer}>
      <Column>
        <Explainer icon="home" title={groupName} text={t("preview.summary", { name: invitedBy, count: memberCount })} />
      </Column>
      {!alreadyAsked && (
        <>
          <Words size="strong">{t("preview.role")}</Words>
          <Column gap="md" role="radiogroup" aria-label={t("preview.role")}>
            {(["babysitter", "guardian"] as const).map((choice) => (
              <ChoiceCard
                key={choice}
                label={t(`common:roles.${choice}`)}
                detail={t(`preview.${choice}`)}
                chosen={choice === role}
                onPress={() => chooseRole(choice)}
              />
            ))}
          </Column>
          {/* Only a request carries a note, so an immediate join offers no field for one. */}
          {waits && (
            <FormField
              control={control}
              name="note"
              label={t("preview.note")}
              hint={t("preview.noteHint")}
              placeholder={t("preview.noteExample")}
              multiline
            />
          )}
        </>
      )}
    </Screen>
  );
}
