import { zodResolver } from "@hookform/resolvers/zod";
import { newGroupSchema } from "@lullakin/contract";
import { getCalendars } from "expo-localization";
import type { ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { FormField } from "../../components/Field";
import { BackHeader } from "../../components/Headers";
import { FailureNotice } from "../../components/Notice";
import { Screen } from "../../components/Screen";
import { Words } from "../../components/Words";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useCreateGroup } from "../../hooks/useInvite";
import { openGroup } from "../../navigation/routes";
import { ApprovalChoice } from "../joining/ApprovalSwitch";

const formSchema = newGroupSchema.omit({ timeZone: true });

export function CreateGroupScreen(): ReactNode {
  const { t } = useTranslation("joining");
  const create = useCreateGroup();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: "", requireApproval: true },
  });
  const { value, onChange } = useController({ control, name: "requireApproval" }).field;
  const markSaved = useDiscardGuard(formState.isDirty);

  const submit = handleSubmit((values) => {
    const timeZone = newGroupSchema.shape.timeZone.catch("UTC").parse(getCalendars()[0].timeZone);
    create.mutate(
      { ...values, timeZone },
      {
        onSuccess: ({ id }) => {
          markSaved();
          openGroup(id, "/invite");
        },
      },
    );
  });

  return (
    <Screen
      header={<BackHeader title={t("create.title")} />}
      footer={<Button label={t("create.title")} busy={create.isPending} onPress={submit} />}
    >
      <Words size="heading" role="heading" aria-level={2}>
        {t("create.heading")}
      </Words>
      <Words color="soft">{t("create.lead")}</Words>
      <FormField
        control={control}
        name="name"
        label={t("create.name")}
        placeholder={t("create.example")}
        autoCapitalize="words"
        onSubmitEditing={() => void submit()}
      />
      <ApprovalChoice value={value === true} onChange={onChange} />
      <FailureNotice fault={create.error} />
    </Screen>
  );
}
