import type { Assignment, NotificationKind } from "@lullakin/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, ButtonRow } from "../../components/Button";
import { BackHeader } from "../../components/Headers";
import { FailureNotice } from "../../components/Notice";
import { Screen } from "../../components/Screen";
import { useMarkSeen } from "../../hooks/useMarkSeen";
import { useAppNavigation, type ScreenProps } from "../../navigation/routes";
import { CareLogSection } from "../care/CareLogSection";
import { useRecordGroup } from "../groups/useGroupRedirect";
import { AssignedChildren } from "./AssignedChildren";
import { AssignmentSummary } from "./AssignmentSummary";
import { PendingChange } from "./PendingChange";
import { useActionButtons } from "./useActionButtons";
import { WithAssignment } from "./WithAssignment";

const SEEN_HERE: NotificationKind[] = [
  "assignmentPosted",
  "assignmentTaken",
  "assignmentReleased",
  "assignmentReleasedLate",
  "assignmentCancelled",
  "assignmentExpired",
  "assignmentReminder",
  "changeRequested",
  "changeAccepted",
];

function AssignmentDetail({ assignment }: { assignment: Assignment }): ReactNode {
  const { t } = useTranslation("assignments");
  const navigation = useAppNavigation();
  const { id, groupId, pendingChange } = assignment;
  const { main, others, fault } = useActionButtons(assignment);
  useRecordGroup(groupId, `/assignments/${id}`);
  useMarkSeen({ groupId, kinds: SEEN_HERE, refId: id });

  const footer = (main ?? fault) && (
    <>
      <FailureNotice fault={fault} />
      {main && <Button {...main} />}
    </>
  );
  return (
    <Screen header={<BackHeader title={t("detail.title")} />} footer={footer}>
      <AssignmentSummary assignment={assignment} />
      {pendingChange && <PendingChange key={pendingChange.id} assignment={assignment} change={pendingChange} />}
      <AssignedChildren assignment={assignment} />
      <CareLogSection assignment={assignment} />
      <Button
        kind="secondary"
        icon="chatbubbles-outline"
        label={t("detail.chat")}
        onPress={() => navigation.navigate("Thread", { id })}
      />
      <ButtonRow>
        {others.map((button) => (
          <Button key={button.label} kind="quiet" {...button} />
        ))}
      </ButtonRow>
    </Screen>
  );
}

export function AssignmentScreen({ route }: ScreenProps<"Assignment">): ReactNode {
  const { t } = useTranslation("assignments");
  return (
    <WithAssignment id={route.params.id} title={t("detail.title")}>
      {(assignment) => <AssignmentDetail key={assignment.id} assignment={assignment} />}
    </WithAssignment>
  );
}
