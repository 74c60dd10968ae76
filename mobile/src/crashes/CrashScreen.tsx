import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../components/Button";
import { Explainer } from "../components/Placeholders";
import { Screen } from "../components/Screen";
import { clearWayHome } from "./recovery";

export function CrashScreen({ onRecovered }: { onRecovered: () => void }): ReactNode {
  const { t } = useTranslation("settings");
  const [busy, setBusy] = useState(false);
  function goHome(): Promise<void> {
    setBusy(true);
    return clearWayHome().finally(onRecovered);
  }
  return (
    <Screen footer={<Button label={t("crash.home")} busy={busy} onPress={goHome} />}>
      <Explainer icon="bandage-outline" tone="warning" title={t("crash.title")} text={t("crash.text")} />
    </Screen>
  );
}
