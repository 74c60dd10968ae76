import { zodResolver } from "@hookform/resolvers/zod";
import { assignmentDraftSchema, spanOf, type AssignedChild, type Assignment, type Span } from "@lullakin/contract";
import { DateTime } from "luxon";
import type { ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { FormField } from "../../components/Field";
import { BackHeader } from "../../components/Headers";
import { FailureNotice, Notice } from "../../components/Notice";
import { Screen } from "../../components/Screen";
import { useSaveAssignment } from "../../hooks/useAssignmentActions";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useErrorScroll } from "../../hooks/useErrorScroll";
import { useActiveGroup } from "../../hooks/useGroups";
import { useAppNavigation } from "../../navigation/routes";
import { toast } from "../../stores/prompts";
import { readDay } from "../../utils/calendarDays";
import { dayStart } from "../../utils/plainDate";
import { ChildPicker } from "./ChildPicker";
import { SpanFields, useSpanDraft } from "./SpanFields";
import { useObstacle } from "./useObstacle";

const formSchema = assignmentDraftSchema.omit({ startAt: true, endAt: true });

function getDefaultSpan(day: string | undefined): Span {
  const soon = DateTime.now().startOf("hour").plus({ hours: 2 });
  const requestedDay = readDay(day);
  const start = requestedDay ? DateTime.max(soon, dayStart(requestedDay).set({ hour: 18 })) : soon;
  return { startAt: start.toJSDate(), endAt: start.plus({ hours: 3 }).toJSDate() };
}

interface Props {
  /** The one being edited; without it the form posts a new one. */
  assignment?: Assignment;
  /** The calendar day to preselect for a new assignment. */
  day?: string;
  choices: AssignedChild[];
}

export function AssignmentForm({ assignment, day, choices }: Props): ReactNode {
  const { t } = useTranslation(["assignments", "common"]);
  const navigation = useAppNavigation();
  const save = useSaveAssignment(useActiveGroup().id, assignment?.id);
  const obstacle = useObstacle("edit", assignment);
  const current = assignment && spanOf(assignment);
  const times = useSpanDraft(() => current ?? getDefaultSpan(day), current);
  const choiceIds = choices.map(({ id }) => id);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    mode: "onChange",
    defaultValues: {
      childIds: assignment?.childIds ?? (choices.length === 1 ? choiceIds : []),
      location: assignment?.location ?? "",
      note: assignment?.note ?? "",
    },
  });
  const { field, fieldState } = useController({ control, name: "childIds" });
  // A child can be removed from the group while the form is open.
  const chosenIds = field.value.filter((id) => choiceIds.includes(id));
  const { scrollRef, scrollToErrors } = useErrorScroll();
  const markSaved = useDiscardGuard(formState.isDirty || times.isDirty);

  function onSuccess(): void {
    markSaved();
    toast(t(assignment ? "form.saved" : "form.posted"));
    navigation.goBack();
  }

  const submit = handleSubmit(
    (values) => save.mutate({ ...values, ...times.span, childIds: chosenIds }, { onSuccess }),
    scrollToErrors,
  );

  const footer = (
    <>
      {obstacle && save.isIdle ? <Notice tone="warning" text={obstacle} /> : <FailureNotice fault={save.error} />}
      <Button
        label={t("common:save")}
        busy={save.isPending}
        disabled={Boolean(times.fault ?? obstacle)}
        onPress={submit}
      />
    </>
  );
  return (
    <Screen
      header={<BackHeader title={t(assignment ? "form.editTitle" : "form.newTitle")} />}
      footer={footer}
      scrollRef={scrollRef}
    >
      <ChildPicker
        label={t("form.children")}
        options={choices}
        value={chosenIds}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      <SpanFields draft={times} />
      <FormField control={control} name="location" label={t("form.location")} placeholder={t("form.locationExample")} />
      <FormField control={control} name="note" label={t("form.note")} placeholder={t("form.noteExample")} multiline />
    </Screen>
  );
}
