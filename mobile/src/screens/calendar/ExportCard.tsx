import { EXPORTED_PAST_DAYS } from "@lullakin/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Notice } from "../../components/Notice";
import { Words } from "../../components/Words";
import { useCalendarExport } from "../../hooks/useCalendarExport";
import { ask, toast } from "../../stores/prompts";

export function ExportCard({ groupId }: { groupId: string }): ReactNode {
  const { t } = useTranslation("calendar", { keyPrefix: "export" });
  const { destination, denied, action } = useCalendarExport(groupId);

  async function run(): Promise<void> {
    const outcome = await action.mutateAsync();
    if (outcome === "written" || outcome === "downloaded") toast(t(outcome));
    else if (outcome !== "denied") await ask({ title: t(`${outcome}.title`), message: t(`${outcome}.message`) });
  }

  if (denied) {
    const settings = { label: t("openSettings"), onPress: () => Linking.openSettings() };
    return <Notice tone="soft" icon="lock-closed-outline" text={t("denied")} action={settings} />;
  }
  return (
    <Card>
      <Words color="soft">{t(`${destination}.hint`, { days: EXPORTED_PAST_DAYS })}</Words>
      <Button
        kind="secondary"
        icon="download-outline"
        label={t(`${destination}.button`)}
        busy={action.isPending}
        onPress={run}
      />
    </Card>
  );
}
