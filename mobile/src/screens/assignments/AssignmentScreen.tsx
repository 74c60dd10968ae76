import type { Assignment, NotificationKind } from "@lullakin/contract";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, ButtonRow } from "../../components/Button";
import { BackHeader } from "../../components/Headers";
import { FailureNotice } from "../../components/Notice";
import { Screen } from "../../components/Screen";
import { useActiveGroup, useMyGroups } from "../../hooks/useGroups";
import { useMarkSeen } from "../../hooks/useMarkSeen";
import { openGroup, useAppNavigation, type ScreenProps } from "../../navigation/routes";
import { CareLogSection } from "../care/CareLogSection";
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

/** A link can lead to an assignment of another of my groups, where my role may differ. */
function useItsGroup({ id, groupId }: Assignment): void {
  const isFocused = useIsFocused();
  const isElsewhere = useActiveGroup().id !== groupId;
  const isMember = useMyGroups().data?.some((group) => group.id === groupId && group.membership.status === "active");
  useEffect(() => {
    if (!isFocused || !isElsewhere || !isMember) return;
    // When a link starts the app, this effect runs before the navigators above it are ready.
    const timer = setTimeout(() => openGroup(groupId, `/assignments/${id}`), 0);
    return () => clearTimeout(timer);
  }, [isFocused, isElsewhere, isMember, groupId, id]);
}

function AssignmentDetail({ assignment }: { assignment: Assignment }): ReactNode {
  const { t } = useTranslation("assignments");
  const navigation = useAppNavigation();
  const { id, groupId, pendingChange } = assignment;
  const { main, others, fault } = useActionButtons(assignment);
  useItsGroup(assignment);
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
