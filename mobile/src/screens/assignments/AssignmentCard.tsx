import { statusAt, type Assignment, type Instant } from "@lullakin/contract";
import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Badge } from "../../components/Badge";
import { Card } from "../../components/Card";
import { ListRow } from "../../components/ListRow";
import { Words } from "../../components/Words";
import { useMe } from "../../hooks/useMe";
import { useNow } from "../../hooks/useNow";
import { useAppNavigation } from "../../navigation/routes";
import { TARGET, corner, space } from "../../theme/scales";
import { useLook } from "../../theme/useLook";
import { daysFromToday, localTime, longDateLabel, shortDateLabel } from "../../utils/time";
import { hoursLabel, statusBadge } from "./labels";

const WEEK_DAYS = 7;

function DayTile({ moment }: { moment: Instant }): ReactNode {
  const { colors } = useLook();
  const day = localTime(moment);
  return (
    <View style={[styles.tile, { backgroundColor: colors.brandTint }]}>
      <Words size="label" color="brand" maxFontSizeMultiplier={1.3} style={styles.weekday}>
        {day.toLocaleString({ weekday: "short" })}
      </Words>
      <Words size="section" color="brand" maxFontSizeMultiplier={1.3}>
        {day.toFormat("d")}
      </Words>
    </View>
  );
}

/** The tile has no month, so anything beyond the coming week gets its date. */
function formatRelativeDay(t: TFunction<"assignments">, { status, startAt, endAt }: Assignment, now: number): string {
  if (status === "taken" && now >= Date.parse(startAt) && now < Date.parse(endAt)) return t("card.now");
  const days = daysFromToday(startAt, now);
  const nearby = (["yesterday", "today", "tomorrow"] as const)[days + 1];
  if (nearby) return t(`card.${nearby}`);
  return days > 0 && days < WEEK_DAYS ? t("card.inDays", { days }) : shortDateLabel(startAt);
}

function statePhrase(t: TFunction<"assignments">, assignment: Assignment, myId: string, now: number): string | null {
  const { taker, pendingChange, reopenedLate, endAt } = assignment;
  const status = statusAt(assignment, now);
  if (pendingChange) return t("card.changeWaiting");
  if (status === "open" && reopenedLate) return t("card.neededNow");
  if (!taker || taker.id === myId || status === "cancelled") return null;
  return t(now < Date.parse(endAt) ? "card.isSitting" : "card.wasSitting", { name: taker.displayName });
}

export function AssignmentCard({ assignment }: { assignment: Assignment }): ReactNode {
  const { t } = useTranslation("assignments");
  const navigation = useAppNavigation();
  const me = useMe();
  const now = useNow();
  const { id, startAt, children } = assignment;

  const hours = hoursLabel(assignment);
  const badge = statusBadge(assignment, me.id, now);
  const phrases = [
    children.map(({ name }) => name).join(", "),
    formatRelativeDay(t, assignment, now),
    statePhrase(t, assignment, me.id, now),
  ].filter(Boolean);
  const label = [longDateLabel(startAt), hours, ...phrases, badge.label].join(". ");

  return (
    <Card press={{ label, onPress: () => navigation.navigate("Assignment", { id }) }}>
      <ListRow
        leading={<DayTile moment={startAt} />}
        title={hours}
        detail={phrases.join(" · ")}
        trailing={<Badge {...badge} />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { minWidth: TARGET, padding: space.xs, borderRadius: corner.md, alignItems: "center" },
  weekday: { textTransform: "uppercase" },
});
