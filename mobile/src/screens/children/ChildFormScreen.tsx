import type { Child } from "@lullakin/contract";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BackHeader } from "../../components/Headers";
import { Explainer, Loaded } from "../../components/Placeholders";
import { Screen } from "../../components/Screen";
import { useAddChild, useChildren, useEditChild } from "../../hooks/useChildren";
import { useActiveGroup } from "../../hooks/useGroups";
import type { ScreenProps } from "../../navigation/routes";
import { ChildForm } from "./ChildForm";
import { RemoveChildButton } from "./RemoveChildButton";

function AddChild({ groupId }: { groupId: string }): ReactNode {
  const { t } = useTranslation("children");
  const add = useAddChild(groupId);
  return (
    <ChildForm
      title={t("add")}
      stored={{ name: "" }}
      saving={add}
      onSave={({ details, onSuccess }) => add.mutate(details, { onSuccess })}
    />
  );
}

function EditChild({ child }: { child: Child }): ReactNode {
  const { t } = useTranslation("children");
  const edit = useEditChild(child.id);
  return (
    <ChildForm
      title={t("edit")}
      stored={child}
      saving={edit}
      // Sending every field would undo an allergy that another guardian added meanwhile.
      onSave={({ changes, onSuccess }) => edit.mutate(changes, { onSuccess })}
      extra={(leave) => <RemoveChildButton child={child} onRemoved={leave} />}
    />
  );
}

export function ChildFormScreen({ route }: ScreenProps<"ChildForm">): ReactNode {
  const { t } = useTranslation("children");
  const { id: groupId, isGuardian } = useActiveGroup();
  const read = useChildren(groupId);
  const childId = route.params?.id;
  const listed = read.data?.find(({ id }) => id === childId);
  // The form outlasts the child's removal, so that it can close itself or say why a save failed.
  const [opened, setOpened] = useState(listed);
  if (listed && listed !== opened) setOpened(listed);

  if (isGuardian && !childId) return <AddChild groupId={groupId} />;
  if (isGuardian && opened && opened.id === childId) return <EditChild key={childId} child={opened} />;
  return (
    <Screen header={<BackHeader title={t(childId ? "edit" : "add")} />}>
      {isGuardian ? (
        <Loaded read={read}>
          {() => <Explainer icon="help-outline" tone="soft" title={t("form.goneTitle")} text={t("form.gone")} />}
        </Loaded>
      ) : (
        <Explainer icon="lock-closed-outline" title={t("form.guardiansOnlyTitle")} text={t("form.guardiansOnly")} />
      )}
    </Screen>
  );
}
