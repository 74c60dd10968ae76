import type { ThemeId } from "@lullakin/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { Column, Row } from "../../components/Layout";
import { Notice } from "../../components/Notice";
import { Sheet } from "../../components/Sheet";
import { Words } from "../../components/Words";
import { useAppNavigation } from "../../navigation/routes";
import { appParts } from "../../parts";
import { THEMES } from "../../theme/themes";
import { ThemeSample } from "./ThemeSample";

const SCHEMES = ["light", "dark"] as const;

/** A paid theme's preview, with the upgrade prompt. */
export function LockedTheme({ themeId, onClose }: { themeId: ThemeId; onClose: () => void }): ReactNode {
  const { t } = useTranslation(["settings", "common"]);
  const navigation = useAppNavigation();
  const name = t(`themes.names.${themeId}`);
  const canBuy = appParts().billing !== undefined;

  function upgrade(): void {
    onClose();
    navigation.navigate("Subscription", undefined, { pop: true });
  }

  return (
    <Sheet title={name} onClose={onClose}>
      <Row>
        {SCHEMES.map((scheme) => (
          <Column key={scheme} grow gap="xs">
            <ThemeSample look={THEMES[themeId][scheme]} cards={3} />
            <Words size="caption" color="soft" centered>
              {t(`themes.${scheme}`)}
            </Words>
          </Column>
        ))}
      </Row>
      <Words>{t("themes.upgradePrompt", { name })}</Words>
      {canBuy ? (
        <Button icon="sparkles-outline" label={t("themes.upgrade")} onPress={upgrade} />
      ) : (
        <Notice tone="soft" icon="information-circle-outline" text={t("pro.unavailable")} />
      )}
      <Button kind="secondary" label={t(canBuy ? "themes.notNow" : "common:close")} onPress={onClose} />
    </Sheet>
  );
}
