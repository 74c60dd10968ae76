import {
  FORMER_MEMBER,
  allowedActions,
  type Assignment,
  type ChangeAnswer,
  type ChangeRequest,
} from "@lullakin/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, ButtonRow } from "../../components/Button";
import { Card } from "../../components/Card";
import { Words } from "../../components/Words";
import { useSettleChange, useViewer } from "../../hooks/useAssignmentActions";
import { useNow } from "../../hooks/useNow";
import { toast } from "../../stores/prompts";
import { dayAndHours } from "./labels";
import { OldBesideNew } from "./OldBesideNew";

export function PendingChange({ assignment, change }: { assignment: Assignment; change: ChangeRequest }): ReactNode {
  const { t } = useTranslation("assignments");
  const allowed = allowedActions(assignment, useViewer(), useNow());
  const settle = useSettleChange(change.id);
  const { newStartAt, newEndAt, newNote } = change;
  const proposed = { startAt: newStartAt ?? assignment.startAt, endAt: newEndAt ?? assignment.endAt };
  const isMine = allowed.includes("withdrawChange");
  const canAnswer = allowed.includes("answerChange");

  function answerButton(answer: ChangeAnswer): ReactNode {
    return (
      <Button
        kind={answer === "accepted" ? "primary" : "secondary"}
        label={t(`change.answers.${answer}`)}
        busy={settle.isPending && settle.variables === answer}
        disabled={settle.isPending}
        onPress={() => settle.mutateAsync(answer).then(() => toast(t(`change.outcomes.${answer}`)))}
      />
    );
  }

  return (
    <Card>
      <Words size="section" role="heading" aria-level={2}>
        {isMine
          ? t("change.waiting")
          : t("change.proposedBy", { name: assignment.taker?.displayName ?? FORMER_MEMBER })}
      </Words>
      {(newStartAt ?? newEndAt) !== null && (
        <OldBesideNew
          before={{ label: t("change.now"), text: dayAndHours(assignment) }}
          after={{ label: t("change.proposed"), text: dayAndHours(proposed) }}
        />
      )}
      {newNote !== null && (
        <OldBesideNew
          before={{ label: t("change.noteNow"), text: assignment.note || t("change.noNote") }}
          after={{ label: t("change.noteProposed"), text: newNote || t("change.noNote") }}
        />
      )}
      {(isMine || canAnswer) && (
        <ButtonRow>
          {answerButton(isMine ? "withdrawn" : "rejected")}
          {canAnswer && answerButton("accepted")}
        </ButtonRow>
      )}
    </Card>
  );
}
