import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Badge } from "../components/Badge";
import { Card } from "../components/Card";
import { ListRow } from "../components/ListRow";
import { useAppNavigation } from "../navigation/routes";
import { useIsPro } from "./useEntitlement";

/** A house card for the paid tier. It loads nothing and tells nobody that it was seen. */
export function AdSlot(): ReactNode {
  const { t } = useTranslation("settings");
  const navigation = useAppNavigation();
  const isPro = useIsPro();
  if (isPro) return null;
  return (
    <Card press={{ label: t("ad.spoken"), onPress: () => navigation.navigate("Subscription") }} style={styles.quiet}>
      <ListRow leading={<Badge tone="soft" label={t("ad.label")} />} title={t("pro.name")} detail={t("pro.pitch")} />
    </Card>
  );
}

const styles = StyleSheet.create({
  quiet: { backgroundColor: "transparent" },
});
