import { zodResolver } from "@hookform/resolvers/zod";
import { proposalSchema, spanOf, type Assignment } from "@lullakin/contract";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { FormField } from "../../components/Field";
import { BackHeader } from "../../components/Headers";
import { FailureNotice, Notice } from "../../components/Notice";
import { Screen } from "../../components/Screen";
import { Words } from "../../components/Words";
import { useProposeChange } from "../../hooks/useAssignmentActions";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useAppNavigation, type ScreenProps } from "../../navigation/routes";
import { toast } from "../../stores/prompts";
import { dayAndHours } from "./labels";
import { OldBesideNew } from "./OldBesideNew";
import { SpanFields, useSpanDraft } from "./SpanFields";
import { useObstacle } from "./useObstacle";
import { WithAssignment } from "./WithAssignment";

const formSchema = proposalSchema.pick({ newNote: true });

function ProposalForm({ assignment }: { assignment: Assignment }): ReactNode {
  const { t } = useTranslation("assignments");
  const navigation = useAppNavigation();
  const propose = useProposeChange(assignment.id);
  const obstacle = useObstacle("proposeChange", assignment);
  const current = spanOf(assignment);
  const times = useSpanDraft(() => current, current);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    mode: "onChange",
    defaultValues: { newNote: assignment.note },
  });
  const isDirty = formState.isDirty || times.isDirty;
  const markSaved = useDiscardGuard(isDirty);

  function onSuccess(): void {
    markSaved();
    toast(t("change.sent"));
    navigation.goBack();
  }

  const submit = handleSubmit(({ newNote }) =>
    propose.mutate({ newStartAt: times.span.startAt, newEndAt: times.span.endAt, newNote }, { onSuccess }),
  );

  const footer = (
    <>
      {obstacle && propose.isIdle ? <Notice tone="warning" text={obstacle} /> : <FailureNotice fault={propose.error} />}
      <Button
        label={t("change.send")}
        busy={propose.isPending}
        disabled={!isDirty || Boolean(times.fault ?? obstacle)}
        onPress={submit}
      />
    </>
  );
  return (
    <Screen header={<BackHeader title={t("actions.proposeChange")} />} footer={footer}>
      <Words color="soft">{t("change.lead")}</Words>
      <SpanFields draft={times} />
      {times.isDirty && !times.fault && (
        <OldBesideNew
          before={{ label: t("change.now"), text: dayAndHours(assignment) }}
          after={{ label: t("change.proposed"), text: dayAndHours(times.span) }}
        />
      )}
      <FormField control={control} name="newNote" label={t("change.note")} hint={t("change.noteHint")} multiline />
    </Screen>
  );
}

export function ProposeChangeScreen({ route }: ScreenProps<"ProposeChange">): ReactNode {
  const { t } = useTranslation("assignments");
  return (
    <WithAssignment id={route.params.id} title={t("actions.proposeChange")}>
      {(assignment) => <ProposalForm key={assignment.id} assignment={assignment} />}
    </WithAssignment>
  );
}
