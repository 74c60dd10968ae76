import { ASSIGNMENT_STATUSES, type Assignment, type PlainDate } from "@lullakin/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";
import { Touchable } from "../../components/Touchable";
import { Words } from "../../components/Words";
import { corner, space } from "../../theme/scales";
import { useLook } from "../../theme/useLook";
import type { CalendarPeriod } from "../../utils/calendarDays";
import { dayStart } from "../../utils/plainDate";
import { longDateLabel } from "../../utils/time";
import { MARK_SIZE, StatusMark } from "./StatusMark";

export interface DayChoice {
  period: CalendarPeriod;
  chosen: PlainDate;
  onChoose: (day: PlainDate) => void;
}

export interface GridState extends DayChoice {
  today: PlainDate;
  /** Undefined until the page has loaded. */
  byDay: Map<PlainDate, Assignment[]> | undefined;
}

// A browser allows no aria-selected on a button, and phones know no aria-pressed.
const CHOSEN_STATE = Platform.select({ web: "aria-pressed", default: "aria-selected" });

export function DayCell({ day, period, chosen, today, byDay, onChoose }: GridState & { day: PlainDate }): ReactNode {
  const { t } = useTranslation(["calendar", "assignments"]);
  const { colors } = useLook();
  const start = dayStart(day);
  const assignments = byDay?.get(day) ?? [];
  const tallies = ASSIGNMENT_STATUSES.map((status) => ({
    status,
    n: assignments.filter((assignment) => assignment.status === status).length,
  })).filter(({ n }) => n > 0);

  const date = longDateLabel(start.toMillis());
  const name = day === today ? t("todayNamed", { day: date }) : date;
  const summary = tallies
    .map(({ status, n }) => t("statusCount", { status: t(`assignments:status.${status}`), n }))
    .join(", ");
  const outside = period === "month" && !start.hasSame(dayStart(chosen), "month");

  return (
    <Touchable
      label={byDay ? t("daySummary", { day: name, summary: summary || t("nothing") }) : name}
      {...{ [CHOSEN_STATE]: day === chosen }}
      onPress={() => onChoose(day)}
      style={[
        styles.cell,
        day === today && { backgroundColor: colors.brandTint },
        day === chosen && { borderColor: colors.brand },
      ]}
    >
      <Words
        size={outside ? "body" : "strong"}
        color={day === today ? "brand" : outside ? "soft" : "text"}
        maxFontSizeMultiplier={1.5}
      >
        {start.toFormat("d")}
      </Words>
      <View style={styles.marks}>
        {tallies.map(({ status }) => (
          <StatusMark key={status} status={status} />
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Seven full targets do not fit across a small phone.
  cell: {
    minWidth: 0,
    flexGrow: 1,
    alignSelf: "stretch",
    alignItems: "center",
    justifyContent: "flex-start",
    paddingVertical: space.xs,
    borderRadius: corner.md,
    borderWidth: 2,
    borderColor: "transparent",
  },
  marks: {
    minHeight: MARK_SIZE,
    alignSelf: "stretch",
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
  },
});
