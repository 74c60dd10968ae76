import { statusAt, type Assignment, type PlainDate } from "@lullakin/contract";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "../../components/Card";
import { IconTile } from "../../components/Icon";
import { ListRow } from "../../components/ListRow";
import { Loaded } from "../../components/Placeholders";
import { Section } from "../../components/Section";
import { useCalendarPage } from "../../hooks/useCalendarPage";
import { fileByDay, weekAround } from "../../utils/calendarDays";
import { dayOf, dayStart } from "../../utils/plainDate";
import { longDateLabel } from "../../utils/time";
import { AssignmentCard } from "../assignments/AssignmentCard";
import type { DayChoice } from "./DayCell";
import { DayGrid } from "./DayGrid";
import { ExportCard } from "./ExportCard";

function cards(assignments: Assignment[]): ReactNode {
  return assignments.map((assignment) => <AssignmentCard key={assignment.id} assignment={assignment} />);
}

export function CalendarBody({ groupId, now, ...choice }: DayChoice & { groupId: string; now: number }): ReactNode {
  const { t } = useTranslation("calendar");
  const { period, chosen } = choice;
  const read = useCalendarPage(groupId, chosen);
  const byDay = useMemo(
    () => read.data && fileByDay(read.data.map((assignment) => ({ ...assignment, status: statusAt(assignment, now) }))),
    [read.data, now],
  );
  const on = (day: PlainDate): Assignment[] => byDay?.get(day) ?? [];
  const listed = on(chosen);
  const week = period === "week" ? weekAround(chosen) : [];
  const others = [...new Set(week.flatMap(on))].filter((assignment) => !listed.includes(assignment));

  return (
    <>
      <DayGrid {...choice} today={dayOf(now)} byDay={byDay} />
      <Loaded read={read}>
        {() => (
          <>
            <Section title={longDateLabel(dayStart(chosen).toMillis())}>
              {listed.length > 0 ? (
                cards(listed)
              ) : (
                <Card>
                  <ListRow
                    leading={<IconTile name="calendar-clear-outline" tone="soft" />}
                    title={t("nothing")}
                    detail={t("nothingHint")}
                  />
                </Card>
              )}
            </Section>
            {others.length > 0 && <Section title={t("restOfWeek")}>{cards(others)}</Section>}
          </>
        )}
      </Loaded>
      <Section title={t("export.title")}>
        <ExportCard groupId={groupId} />
      </Section>
    </>
  );
}
