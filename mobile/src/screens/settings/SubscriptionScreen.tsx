import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useIsPro } from "../../billing/useEntitlement";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { BackHeader } from "../../components/Headers";
import { IconTile } from "../../components/Icon";
import { Column } from "../../components/Layout";
import { ListRow } from "../../components/ListRow";
import { Logo } from "../../components/Logo";
import { Notice } from "../../components/Notice";
import { Screen } from "../../components/Screen";
import { Words } from "../../components/Words";
import { useAppNavigation } from "../../navigation/routes";
import { appParts } from "../../parts";
import { space } from "../../theme/scales";
import { Checkout } from "./Checkout";

export function SubscriptionScreen(): ReactNode {
  const { t } = useTranslation("settings");
  const navigation = useAppNavigation();
  const isPro = useIsPro();
  const { billing } = appParts();
  const openThemes = (): void => navigation.navigate("Themes", undefined, { pop: true });

  return (
    <Screen header={<BackHeader title={t("pro.name")} />} footer={billing && <Checkout billing={billing} />}>
      <Column gap="md" style={styles.hero}>
        <Logo size={80} />
        <Words size="heading" role="heading" aria-level={2} aria-live="polite" centered>
          {t(isPro ? "pro.activeTitle" : "pro.offerTitle")}
        </Words>
        <Words color="soft" centered>
          {t(isPro ? "pro.thanks" : "pro.lead")}
        </Words>
      </Column>
      <Card>
        <ListRow leading={<IconTile name="eye-off-outline" />} title={t("pro.noAds")} detail={t("pro.noAdsDetail")} />
        <ListRow
          leading={<IconTile name="color-palette-outline" />}
          title={t("pro.themes")}
          detail={t("pro.themesDetail")}
          onPress={isPro ? undefined : openThemes}
        />
      </Card>
      {isPro && <Button label={t("pro.chooseTheme")} onPress={openThemes} />}
      {!isPro && !billing && <Notice tone="soft" icon="information-circle-outline" text={t("pro.unavailable")} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: "center", paddingVertical: space.lg },
});
