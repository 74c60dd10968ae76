import { wantsMail, wantsPush, type NotificationCategory, type NotificationToggles } from "@lullakin/contract";
import { Fragment, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "../../components/Card";
import { BackHeader } from "../../components/Headers";
import { ToggleRow } from "../../components/ListRow";
import { Screen } from "../../components/Screen";
import { Section } from "../../components/Section";
import { Words } from "../../components/Words";
import { tellFailure } from "../../hooks/useAction";
import { useChangeProfile, useMe } from "../../hooks/useMe";
import { appParts } from "../../parts";

const MAILED_BY_DEFAULT = ["assignments", "changes", "reminders", "members"] as const;
const MAILED_ON_REQUEST = ["messages", "comments"] as const;

export function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation("inbox");
  const me = useMe();
  const change = useChangeProfile();
  const [saving, setSaving] = useState<NotificationToggles>({});
  const toggles = { ...me.notificationToggles, ...saving };
  const hasPush = appParts().push !== undefined;

  function choose(category: NotificationCategory, choice: boolean | null): void {
    setSaving((others) => ({ ...others, [category]: choice }));
    void change
      .mutateAsync({ notificationToggles: { [category]: choice } })
      .catch(tellFailure)
      .then(() => setSaving(({ [category]: _saved, ...others }) => others));
  }

  /** Where mail has a switch of its own, turning this one on only takes the "no" back. */
  function mainSwitch(category: NotificationCategory, pushOnly: boolean): ReactNode {
    return (
      <ToggleRow
        key={category}
        title={t(`categories.${category}.title`)}
        detail={t(`categories.${category}.detail`)}
        value={(pushOnly ? wantsPush : wantsMail)(toggles, category)}
        onChange={(on) => choose(category, on && pushOnly ? null : on)}
      />
    );
  }

  return (
    <Screen header={<BackHeader title={t("settings.title")} />}>
      <Words color="soft">{t(hasPush ? "settings.mailAndPush" : "settings.mailOnly")}</Words>
      <Card>{MAILED_BY_DEFAULT.map((category) => mainSwitch(category, false))}</Card>
      <Section title={t("settings.frequent")}>
        <Words color="soft">{t("settings.frequentNote")}</Words>
        <Card>
          {MAILED_ON_REQUEST.map((category) => (
            <Fragment key={category}>
              {mainSwitch(category, hasPush)}
              {hasPush && wantsPush(toggles, category) && (
                <ToggleRow
                  title={t(`settings.alsoMail.${category}`)}
                  value={wantsMail(toggles, category)}
                  onChange={(on) => choose(category, on || null)}
                />
              )}
            </Fragment>
          ))}
        </Card>
      </Section>
      <Words size="caption" color="soft">
        {t("settings.footnote", { email: me.authSubject })}
      </Words>
    </Screen>
  );
}
