import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { Segments } from "../../components/Choices";
import { BackHeader } from "../../components/Headers";
import { loadLater } from "../../components/loadLater";
import { Explainer } from "../../components/Placeholders";
import { Screen } from "../../components/Screen";
import { useActiveGroup } from "../../hooks/useGroups";
import { useNow } from "../../hooks/useNow";
import { useAppNavigation, type ScreenProps } from "../../navigation/routes";
import { readDay } from "../../utils/calendarDays";
import { dayOf } from "../../utils/plainDate";
import { usePostButton } from "../assignments/usePostButton";

const PERIODS = ["month", "week"] as const;

const CalendarBody = loadLater(async () => (await import("./CalendarBody")).CalendarBody);

export function CalendarScreen({ route: { params } }: ScreenProps<"Calendar">): ReactNode {
  const { t } = useTranslation("calendar");
  const navigation = useAppNavigation();
  const { id: groupId, isGuardian } = useActiveGroup();
  const now = useNow();
  const period = params?.view === "week" ? "week" : "month";
  const chosen = readDay(params?.day) ?? dayOf(now);
  const postButton = usePostButton(chosen);

  if (!isGuardian) {
    return (
      <Screen header={<BackHeader title={t("title")} />}>
        <Explainer icon="calendar-outline" title={t("guardiansOnly.title")} text={t("guardiansOnly.text")} />
      </Screen>
    );
  }
  const toToday = (
    <Button
      kind="quiet"
      label={t("today")}
      spokenLabel={t("goToToday")}
      onPress={() => navigation.setParams({ day: dayOf(now) })}
    />
  );
  return (
    <Screen header={<BackHeader title={t("title")} accessory={toToday} />} add={postButton}>
      <Segments
        options={PERIODS.map((value) => ({ value, label: t(`${value}.name`) }))}
        value={period}
        onChange={(view) => navigation.setParams({ view })}
      />
      <CalendarBody
        groupId={groupId}
        period={period}
        chosen={chosen}
        now={now}
        onChoose={(day) => navigation.setParams({ day })}
      />
    </Screen>
  );
}
