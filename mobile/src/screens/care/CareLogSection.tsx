import { CARE_TYPES, placeInCareWindow, statusAt, type Assignment, type CareType } from "@lullakin/contract";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { wasUnreachable } from "../../api/failure";
import { Button, ButtonRow } from "../../components/Button";
import { Notice } from "../../components/Notice";
import { Spinner } from "../../components/Placeholders";
import { Section } from "../../components/Section";
import { Words } from "../../components/Words";
import { useCareLog } from "../../hooks/useCareLog";
import { useNow } from "../../hooks/useNow";
import type { Read } from "../../hooks/useRead";
import { useAppNavigation } from "../../navigation/routes";
import { space } from "../../theme/scales";
import { useObstacle } from "../assignments/useObstacle";
import { CARE_ICONS } from "./careIcons";
import { CareTimeline } from "./CareTimeline";
import { QuickLogSheet } from "./QuickLogSheet";

function stageOf(assignment: Assignment, now: number): "upcoming" | "running" | "over" {
  if (!["open", "taken"].includes(statusAt(assignment, now))) return "over";
  return ({ before: "upcoming", within: "running", after: "over" } as const)[placeInCareWindow(assignment, now)];
}

// Small on purpose: logging goes on around it, even though the stored entries are missing.
function NotLoaded({ read: { error, refetch } }: { read: Read<unknown> }): ReactNode {
  const { t } = useTranslation(["care", "common"]);
  if (!error) return <Spinner />;
  if (wasUnreachable(error)) return <Words color="soft">{t("notLoadedOffline")}</Words>;
  return <Notice tone="warning" text={t("notLoaded")} action={{ label: t("common:tryAgain"), onPress: refetch }} />;
}

export function CareLogSection({ assignment }: { assignment: Assignment }): ReactNode {
  const { t } = useTranslation("care");
  const navigation = useAppNavigation();
  const now = useNow();
  const { read, entries } = useCareLog(assignment);
  const [quickType, setQuickType] = useState<CareType | null>(null);
  const canLog = useObstacle("addLog", assignment) === null;
  const link = { label: t("addEntry"), onPress: () => navigation.navigate("CareLog", { id: assignment.id }) };
  const stage = stageOf(assignment, now);
  // The "upcoming" text does not depend on the query result, so it needs no loading or error state.
  const isAwaitingEntries = !read.data && stage !== "upcoming";

  return (
    <Section title={t("title")} link={canLog ? link : undefined}>
      {canLog && (
        <ButtonRow>
          {CARE_TYPES.map((type) => (
            <Button
              key={type}
              kind="secondary"
              icon={CARE_ICONS[type]}
              label={t(`types.${type}`)}
              onPress={() => setQuickType(type)}
              style={styles.compactButton}
            />
          ))}
        </ButtonRow>
      )}
      {entries.length > 0 && <CareTimeline entries={entries} now={now} />}
      {isAwaitingEntries && <NotLoaded read={read} />}
      {!isAwaitingEntries && entries.length === 0 && (
        <Words color="soft">{t(`empty.${canLog ? "mine" : stage}`)}</Words>
      )}
      {quickType && <QuickLogSheet assignment={assignment} type={quickType} onClose={() => setQuickType(null)} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  // Fits three buttons in one row at a width of 320 points.
  compactButton: { gap: space.xs, paddingHorizontal: space.xs },
});
