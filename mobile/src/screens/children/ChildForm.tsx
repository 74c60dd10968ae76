import { zodResolver } from "@hookform/resolvers/zod";
import { childDetailsSchema, type ChildChanges, type ChildDetails } from "@lullakin/contract";
import type { ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { FormField } from "../../components/Field";
import { BackHeader } from "../../components/Headers";
import { FailureNotice } from "../../components/Notice";
import { PastDateField } from "../../components/PastDateField";
import { Screen } from "../../components/Screen";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useErrorScroll } from "../../hooks/useErrorScroll";
import { useNow } from "../../hooks/useNow";
import { useAppNavigation } from "../../navigation/routes";
import { toast } from "../../stores/prompts";
import { dayOf } from "../../utils/plainDate";

interface Props {
  title: string;
  /** Fields that were not edited here follow it. */
  stored: ChildDetails;
  saving: { isPending: boolean; error: unknown };
  /** `changes` holds only the fields that were edited here. */
  onSave: (entry: { details: ChildDetails; changes: ChildChanges; onSuccess: () => void }) => void;
  /** Drawn under the fields. `leave` closes the form without asking about unsaved text. */
  extra?: (leave: () => void) => ReactNode;
}

export function ChildForm({ title, stored, saving, onSave, extra }: Props): ReactNode {
  const { t } = useTranslation(["children", "common"]);
  const navigation = useAppNavigation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(childDetailsSchema(dayOf(useNow()))),
    resetOptions: { keepDirtyValues: true },
    values: {
      name: stored.name,
      birthDate: stored.birthDate ?? null,
      allergies: stored.allergies ?? "",
      notes: stored.notes ?? "",
    },
  });
  const { dirtyFields, errors } = formState;
  const { value, onChange } = useController({ control, name: "birthDate" }).field;
  const { scrollRef, scrollToErrors } = useErrorScroll();
  const markSaved = useDiscardGuard(Object.values(dirtyFields).some(Boolean));

  function leave(): void {
    markSaved();
    if (navigation.isFocused()) navigation.goBack();
  }

  function onSuccess(): void {
    toast(t("form.saved"));
    leave();
  }

  const submit = handleSubmit((details) => {
    const edited = Object.entries(details).filter(([field]) => dirtyFields[field as keyof ChildDetails]);
    onSave({ details, changes: Object.fromEntries(edited), onSuccess });
  }, scrollToErrors);

  return (
    <Screen
      scrollRef={scrollRef}
      header={<BackHeader title={title} />}
      footer={
        <>
          <FailureNotice fault={saving.error} />
          <Button label={t("common:save")} busy={saving.isPending} onPress={submit} />
        </>
      }
    >
      <FormField control={control} name="name" label={t("form.name")} autoCapitalize="words" autoComplete="off" />
      <PastDateField
        label={t("form.birthDate")}
        value={value ?? null}
        onChange={onChange}
        error={errors.birthDate?.message}
      />
      <FormField
        control={control}
        name="allergies"
        label={t("form.allergies")}
        hint={t("form.allergiesHint")}
        multiline
      />
      <FormField control={control} name="notes" label={t("form.notes")} hint={t("form.notesHint")} multiline />
      {extra?.(leave)}
    </Screen>
  );
}
