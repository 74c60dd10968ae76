import { FREE_THEME_ID, THEME_IDS, type ThemeId } from "@lullakin/contract";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BackHeader } from "../../components/Headers";
import { Row } from "../../components/Layout";
import { Screen } from "../../components/Screen";
import { Words } from "../../components/Words";
import { useChangeProfile } from "../../hooks/useMe";
import { useTier } from "../../stores/tier";
import { LockedTheme } from "./LockedTheme";
import { ThemeChoice } from "./ThemeChoice";

export function ThemesScreen(): ReactNode {
  const { t } = useTranslation("settings");
  const tier = useTier();
  const change = useChangeProfile();
  const [previewed, setPreviewed] = useState<ThemeId | null>(null);
  const chosenId = change.isPending ? change.variables.themeId : tier.themeId;

  return (
    <Screen header={<BackHeader title={t("themes.title")} />}>
      <Words color="soft">{t("themes.lead")}</Words>
      <Row wrap role="radiogroup" aria-label={t("themes.title")}>
        {THEME_IDS.map((themeId) => {
          const locked = !tier.isPro && themeId !== FREE_THEME_ID;
          return (
            <ThemeChoice
              key={themeId}
              themeId={themeId}
              chosen={themeId === chosenId}
              locked={locked}
              onPress={() => (locked ? setPreviewed(themeId) : change.mutateAsync({ themeId }))}
            />
          );
        })}
      </Row>
      {previewed && <LockedTheme themeId={previewed} onClose={() => setPreviewed(null)} />}
    </Screen>
  );
}
