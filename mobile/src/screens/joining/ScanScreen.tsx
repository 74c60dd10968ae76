import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { BackHeader } from "../../components/Headers";
import { loadLater } from "../../components/loadLater";
import { Screen } from "../../components/Screen";
import { useAppNavigation } from "../../navigation/routes";

const Scanner = loadLater(async () => (await import("./Scanner")).Scanner);

export function ScanScreen(): ReactNode {
  const { t } = useTranslation("joining");
  const navigation = useAppNavigation();
  return (
    <Screen
      header={<BackHeader title={t("scan.title")} />}
      footer={
        <Button kind="secondary" icon="keypad-outline" label={t("typeCode")} onPress={() => navigation.popTo("Join")} />
      }
    >
      <Scanner onCode={(code) => navigation.replace("JoinPreview", { code })} />
    </Screen>
  );
}
