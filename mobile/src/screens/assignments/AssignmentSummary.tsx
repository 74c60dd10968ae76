import { statusAt, type Assignment } from "@lullakin/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Badge } from "../../components/Badge";
import { Card } from "../../components/Card";
import { Icon, type IconName } from "../../components/Icon";
import { Column, Row } from "../../components/Layout";
import { Notice } from "../../components/Notice";
import { Words } from "../../components/Words";
import { useViewer } from "../../hooks/useAssignmentActions";
import { useNow } from "../../hooks/useNow";
import { dayLabel, durationLabel } from "../../utils/time";
import { hoursLabel, statusBadge } from "./labels";

function Fact({ icon, text }: { icon: IconName; text: string | null }): ReactNode {
  if (!text) return null;
  return (
    <Row style={styles.fact}>
      <Icon name={icon} />
      <Column grow>
        <Words selectable>{text}</Words>
      </Column>
    </Row>
  );
}

export function AssignmentSummary({ assignment }: { assignment: Assignment }): ReactNode {
  const { t } = useTranslation("assignments");
  const { userId, role } = useViewer();
  const now = useNow();
  const { startAt, endAt, poster, taker, location, note, reopenedLate } = assignment;
  const status = statusAt(assignment, now);

  const overview = t(poster.id === userId ? "detail.overviewOwn" : "detail.overview", {
    day: dayLabel(startAt, now),
    length: durationLabel(Date.parse(endAt) - Date.parse(startAt)),
    name: poster.displayName,
  });

  function takerLine(): string | null {
    if (!taker || status === "cancelled") return null;
    // While it is taken, the badge says "Yours".
    if (taker.id === userId) return status === "taken" ? null : t("detail.takenByYou");
    const cameTooLate = status === "taken" && role === "babysitter";
    return t(cameTooLate ? "detail.alreadyTakenBy" : "detail.takenBy", { name: taker.displayName });
  }

  return (
    <>
      {status === "open" && reopenedLate && (
        <Notice tone="warning" lead={t("detail.neededNowLead")} text={t("detail.neededNow")} />
      )}
      <Card>
        <Column>
          <Row gap="xs" style={styles.top}>
            <Words size="heading" role="heading" aria-level={2}>
              {hoursLabel(assignment)}
            </Words>
            <Badge {...statusBadge(assignment, userId, now)} />
          </Row>
          <Words size="caption" color="soft">
            {overview}
          </Words>
        </Column>
        <Fact icon="person-outline" text={status === "expired" ? t("detail.expired") : takerLine()} />
        <Fact icon="location-outline" text={location} />
        <Fact icon="document-text-outline" text={note} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  // A badge that does not fit goes above the hours, which keeps the hours next to their date.
  top: { flexWrap: "wrap-reverse", justifyContent: "space-between" },
  fact: { alignItems: "flex-start" },
});
