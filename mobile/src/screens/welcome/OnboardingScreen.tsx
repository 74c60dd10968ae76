import { zodResolver } from "@hookform/resolvers/zod";
import { profileSchema } from "@lullakin/contract";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { FormField } from "../../components/Field";
import { Column } from "../../components/Layout";
import { FailureNotice } from "../../components/Notice";
import { ProfilePhotoPicker } from "../../components/ProfilePhotoPicker";
import { Screen } from "../../components/Screen";
import { Words } from "../../components/Words";
import { useChangeProfile, useMe } from "../../hooks/useMe";
import { useSignOut } from "../../hooks/useSignOut";
import { intendPath, useHoldsInvite } from "../../stores/intendedPath";
import { space } from "../../theme/scales";

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation(["welcome", "groups", "common"]);
  const { authSubject } = useMe();
  const invited = useHoldsInvite();
  const change = useChangeProfile();
  const signOut = useSignOut();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: { displayName: "" },
  });

  // Saving the name ends onboarding, and the app then opens on the intended path.
  function finish(path?: string): Promise<unknown> {
    return handleSubmit(async (profile) => {
      if (path) await intendPath(path);
      change.mutate(profile);
    })();
  }

  const footer = invited ? (
    <Button label={t("common:continue")} busy={change.isPending} onPress={finish} />
  ) : (
    <>
      <Button label={t("groups:create")} disabled={change.isPending} onPress={() => finish("/new-group")} />
      <Button kind="secondary" label={t("groups:join")} disabled={change.isPending} onPress={() => finish("/join")} />
    </>
  );
  return (
    <Screen footer={footer}>
      <Column gap="sm" style={{ marginVertical: space.lg }}>
        <Words size="title" role="heading" centered>
          {t("onboarding.title")}
        </Words>
        <Words color="soft" centered>
          {t("onboarding.lead")}
        </Words>
      </Column>
      <FormField
        control={control}
        name="displayName"
        label={t("onboarding.name")}
        placeholder={t("onboarding.example")}
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={() => void finish()}
      />
      <FailureNotice fault={change.error} />
      <Column style={{ marginVertical: space.lg }}>
        <ProfilePhotoPicker />
      </Column>
      <Column>
        <Words size="caption" color="soft" centered>
          {t("onboarding.signedInAs", { email: authSubject })}
        </Words>
        <Button kind="quiet" label={t("onboarding.otherAccount")} onPress={signOut} />
      </Column>
    </Screen>
  );
}
