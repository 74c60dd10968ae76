import { zodResolver } from "@hookform/resolvers/zod";
import {
  CARE_TYPES,
  DIAPER_KINDS,
  careFormSchema,
  careTimeFault,
  type Assignment,
  type CareType,
} from "@lullakin/contract";
import { useState, type ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { Chip } from "../../components/Choices";
import { DateTimeField } from "../../components/DateTimeField";
import { FieldFrame, FormField, type FieldFrameProps } from "../../components/Field";
import { BackHeader } from "../../components/Headers";
import { Row } from "../../components/Layout";
import { Notice } from "../../components/Notice";
import { Screen } from "../../components/Screen";
import { useLogCare } from "../../hooks/useCareLog";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useErrorScroll } from "../../hooks/useErrorScroll";
import { useNow } from "../../hooks/useNow";
import { useAppNavigation } from "../../navigation/routes";
import { toast } from "../../stores/prompts";
import { useObstacle } from "../assignments/useObstacle";
import { WhoField } from "./WhoField";

interface OneOfProps<Value> extends FieldFrameProps {
  options: readonly Value[];
  nameOf: (option: Value) => string;
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

function OneOf<Value extends string>({ options, nameOf, value, onChange, ...frame }: OneOfProps<Value>): ReactNode {
  return (
    <FieldFrame {...frame}>
      <Row wrap gap="sm" role="radiogroup" aria-label={frame.label}>
        {options.map((option) => (
          <Chip key={option} label={nameOf(option)} chosen={option === value} onPress={() => onChange(option)} />
        ))}
      </Row>
    </FieldFrame>
  );
}

interface Props {
  assignment: Assignment;
  start: { type: CareType; childIds: string[] };
}

export function CareLogForm({ assignment, start }: Props): ReactNode {
  const { t } = useTranslation(["care", "common"]);
  const navigation = useAppNavigation();
  const now = useNow();
  const logCare = useLogCare(assignment);
  const obstacle = useObstacle("addLog", assignment);
  const [defaultValues] = useState(() => ({ ...start, diaperKind: null, at: new Date(now), note: "" }));
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(careFormSchema),
    defaultValues,
  });
  const { errors, dirtyFields, isSubmitting, isSubmitSuccessful } = formState;
  const who = useController({ control, name: "childIds" }).field;
  const type = useController({ control, name: "type" }).field;
  const kind = useController({ control, name: "diaperKind" }).field;
  const time = useController({ control, name: "at" }).field;
  const { scrollRef, scrollToErrors } = useErrorScroll();
  const markSaved = useDiscardGuard(dirtyFields.note === true);

  const submit = handleSubmit(async ({ childIds, at, diaperKind, ...entry }) => {
    const message = careTimeFault(assignment, at.getTime(), now);
    if (message) {
      setError("at", { message });
      return scrollToErrors();
    }
    await logCare(childIds, {
      ...entry,
      at: at.toISOString(),
      diaperKind: entry.type === "diaper" ? diaperKind : null,
    });
    markSaved();
    toast(t("form.saved"));
    navigation.goBack();
  }, scrollToErrors);

  return (
    <Screen
      scrollRef={scrollRef}
      header={<BackHeader title={t("addEntry")} />}
      footer={
        // Stays busy while the screen slides away, so that a double tap logs once.
        <Button
          label={t("common:save")}
          busy={isSubmitting || isSubmitSuccessful}
          disabled={obstacle !== null}
          onPress={submit}
        />
      }
    >
      {obstacle && <Notice tone="warning" lead={t("form.closed")} text={obstacle} />}
      <WhoField assignment={assignment} value={who.value} onChange={who.onChange} error={errors.childIds?.message} />
      <OneOf
        label={t("form.type")}
        options={CARE_TYPES}
        nameOf={(option) => t(`types.${option}`)}
        value={type.value}
        onChange={type.onChange}
      />
      {type.value === "diaper" && (
        <OneOf
          label={t("form.diaperKind")}
          options={DIAPER_KINDS}
          nameOf={(option) => t(`diaperKinds.${option}`)}
          value={kind.value}
          onChange={kind.onChange}
          error={errors.diaperKind?.message}
        />
      )}
      <DateTimeField label={t("form.time")} value={time.value} onChange={time.onChange} error={errors.at?.message} />
      <FormField control={control} name="note" label={t("form.note")} multiline />
    </Screen>
  );
}
