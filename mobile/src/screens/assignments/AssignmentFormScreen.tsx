import type { Assignment } from "@lullakin/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { BackHeader } from "../../components/Headers";
import { Explainer, Loaded } from "../../components/Placeholders";
import { Screen } from "../../components/Screen";
import { useChildren } from "../../hooks/useChildren";
import { useActiveGroup } from "../../hooks/useGroups";
import { useAppNavigation, type ScreenProps } from "../../navigation/routes";
import { AssignmentForm } from "./AssignmentForm";
import { WithAssignment } from "./WithAssignment";

function EditAssignment({ assignment }: { assignment: Assignment }): ReactNode {
  const inGroup = useChildren(assignment.groupId).data ?? [];
  const unlisted = assignment.children.filter((child) => !inGroup.some(({ id }) => id === child.id));
  return <AssignmentForm assignment={assignment} choices={[...inGroup, ...unlisted]} />;
}

function PostAssignment({ day }: { day?: string }): ReactNode {
  const { t } = useTranslation("assignments");
  const navigation = useAppNavigation();
  const { id, isGuardian } = useActiveGroup();
  const read = useChildren(id);
  if (isGuardian && read.data?.length) return <AssignmentForm day={day} choices={read.data} />;
  return (
    <Screen header={<BackHeader title={t("form.newTitle")} />}>
      {isGuardian ? (
        <Loaded read={read}>
          {() => (
            <Explainer icon="happy-outline" title={t("form.noChildrenTitle")} text={t("form.noChildren")}>
              <Button label={t("form.addChild")} onPress={() => navigation.navigate("ChildForm")} />
            </Explainer>
          )}
        </Loaded>
      ) : (
        <Explainer icon="lock-closed-outline" title={t("form.guardiansOnlyTitle")} text={t("form.guardiansOnly")} />
      )}
    </Screen>
  );
}

export function AssignmentFormScreen({ route }: ScreenProps<"AssignmentForm">): ReactNode {
  const { t } = useTranslation("assignments");
  const { id, day } = route.params ?? {};
  if (!id) return <PostAssignment day={day} />;
  return (
    <WithAssignment id={id} title={t("form.editTitle")}>
      {(assignment) => <EditAssignment key={id} assignment={assignment} />}
    </WithAssignment>
  );
}
