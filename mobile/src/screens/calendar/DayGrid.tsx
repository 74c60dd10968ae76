import type { PlainDate } from "@lullakin/contract";
import { createContext, use, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Calendar, type DateData } from "react-native-calendars";
import { IconButton } from "../../components/Button";
import { Card } from "../../components/Card";
import { Column, Row } from "../../components/Layout";
import { Words } from "../../components/Words";
import { space } from "../../theme/scales";
import { firstWeekday, shiftDay, weekAround, weekStart } from "../../utils/calendarDays";
import { dayOf, dayStart } from "../../utils/plainDate";
import { shortDateLabel } from "../../utils/time";
import { DayCell, type DayChoice, type GridState } from "./DayCell";
import { StatusLegend } from "./StatusMark";

// The library reads its theme only once, so it paints nothing and the card behind it follows the app's look.
const UNPAINTED = { calendarBackground: "transparent", weekVerticalMargin: 0 };

const GridContext = createContext<GridState | null>(null);

function MonthDay({ date }: { date?: DateData }): ReactNode {
  const grid = use(GridContext);
  return grid && date && <DayCell {...grid} day={date.dateString} />;
}

function NoHeader(): null {
  return null;
}

function Pager({ period, chosen, onChoose }: DayChoice): ReactNode {
  const { t } = useTranslation("calendar");
  const first = dayStart(weekStart(chosen));
  const title =
    period === "month"
      ? dayStart(chosen).toLocaleString({ month: "long", year: "numeric" })
      : t("weekRange", {
          first: shortDateLabel(first.toMillis()),
          last: shortDateLabel(first.plus({ days: 6 }).toMillis()),
        });
  return (
    <Row gap="xs">
      <IconButton
        label={t(`${period}.previous`)}
        icon="chevron-back"
        color="brand"
        onPress={() => onChoose(shiftDay(chosen, period, -1))}
      />
      <Words size="section" role="heading" aria-level={2} aria-live="polite" centered style={styles.title}>
        {title}
      </Words>
      <IconButton
        label={t(`${period}.next`)}
        icon="chevron-forward"
        color="brand"
        onPress={() => onChoose(shiftDay(chosen, period, 1))}
      />
    </Row>
  );
}

function WeekRow({ around, draw }: { around: PlainDate; draw: (day: PlainDate) => ReactNode }): ReactNode {
  return (
    <View style={styles.week}>
      {weekAround(around).map((day) => (
        <Column key={day} grow>
          {draw(day)}
        </Column>
      ))}
    </View>
  );
}

function weekdayName(day: PlainDate): ReactNode {
  return (
    <Words aria-hidden size="caption" color="soft" centered numberOfLines={1} maxFontSizeMultiplier={1.2}>
      {dayStart(day).toLocaleString({ weekday: "short" })}
    </Words>
  );
}

export function DayGrid(grid: GridState): ReactNode {
  const { period, chosen } = grid;
  const month = dayOf(dayStart(chosen).startOf("month"));
  return (
    <Card style={styles.card}>
      <Pager {...grid} />
      <WeekRow around={chosen} draw={weekdayName} />
      {period === "week" ? (
        <WeekRow around={chosen} draw={(day) => <DayCell {...grid} day={day} />} />
      ) : (
        <GridContext value={grid}>
          <Calendar
            key={month}
            current={month}
            firstDay={firstWeekday()}
            customHeader={NoHeader}
            dayComponent={MonthDay}
            theme={UNPAINTED}
            style={styles.month}
          />
        </GridContext>
      )}
      <StatusLegend />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, padding: space.xs },
  title: { flex: 1 },
  week: { flexDirection: "row" },
  month: { paddingLeft: 0, paddingRight: 0 },
});
