import type { MyTrophy } from "@lullakin/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Badge } from "../../components/Badge";
import { IconTile } from "../../components/Icon";
import { Column, Row } from "../../components/Layout";
import { ListRow } from "../../components/ListRow";
import { Words } from "../../components/Words";
import { corner } from "../../theme/scales";
import { useLook } from "../../theme/useLook";
import { shortDateLabel } from "../../utils/time";
import { TROPHY_ICONS } from "./trophyIcons";

/** `done` is the person's count on the trophy's metric. */
export function TrophyRow({ trophy, done }: { trophy: MyTrophy; done: number }): ReactNode {
  const { t } = useTranslation("trophies");
  const { colors } = useLook();
  const { code, title, metric, threshold, earnedAt } = trophy;
  const goal = t(`goals.${metric}`, { count: threshold });

  if (earnedAt) {
    const date = <Badge tone="good" label={shortDateLabel(earnedAt)} />;
    return (
      <ListRow
        leading={<IconTile name={TROPHY_ICONS[code]} tone="warning" />}
        title={title}
        detail={goal}
        trailing={date}
      />
    );
  }
  const share = (
    <Words size="label" color="soft">
      {t("share", { done, threshold })}
    </Words>
  );
  return (
    <Row>
      <IconTile name="lock-closed-outline" tone="soft" />
      <Column grow gap="xs">
        <ListRow title={title} detail={goal} trailing={share} />
        <View style={[styles.bar, { backgroundColor: colors.well }]}>
          <View style={[styles.bar, { backgroundColor: colors.brand, width: `${(100 * done) / threshold}%` }]} />
        </View>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: corner.pill, overflow: "hidden" },
});
