import { zodResolver } from "@hookform/resolvers/zod";
import { profileSchema } from "@lullakin/contract";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { FieldFrame, FormField } from "../../components/Field";
import { BackHeader } from "../../components/Headers";
import { FailureNotice } from "../../components/Notice";
import { ProfilePhotoPicker } from "../../components/ProfilePhotoPicker";
import { Screen } from "../../components/Screen";
import { Words } from "../../components/Words";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useChangeProfile, useMe } from "../../hooks/useMe";
import { useAppNavigation } from "../../navigation/routes";
import { toast } from "../../stores/prompts";

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation(["settings", "common"]);
  const navigation = useAppNavigation();
  const { displayName, authSubject } = useMe();
  const change = useChangeProfile();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: { displayName },
  });
  const markSaved = useDiscardGuard(formState.isDirty);

  const submit = handleSubmit((profile) =>
    change.mutate(profile, {
      onSuccess: () => {
        markSaved();
        toast(t("profile.saved"));
        navigation.goBack();
      },
    }),
  );

  return (
    <Screen
      header={<BackHeader title={t("profile.title")} />}
      footer={<Button label={t("common:save")} busy={change.isPending} onPress={submit} />}
    >
      <ProfilePhotoPicker />
      <FormField
        control={control}
        name="displayName"
        label={t("profile.name")}
        hint={t("profile.nameHint")}
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={() => void submit()}
      />
      <FailureNotice fault={change.error} />
      <FieldFrame label={t("profile.email")}>
        <Words selectable>{authSubject}</Words>
      </FieldFrame>
    </Screen>
  );
}
