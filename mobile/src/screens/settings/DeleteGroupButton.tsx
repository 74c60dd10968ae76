import type { MyGroup } from "@lullakin/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { useGroupDeletion } from "../../hooks/useDeletion";
import { useMembers } from "../../hooks/useMembers";
import { useAppNavigation } from "../../navigation/routes";

/** Shown only to a guardian who is alone in the group, and so has no other way out of it. */
export function DeleteGroupButton({ group }: { group: MyGroup }): ReactNode {
  const { t } = useTranslation("settings");
  const navigation = useAppNavigation();
  const active = useMembers(group.id).data?.filter(({ status }) => status === "active");
  const deletion = useGroupDeletion();

  async function erase(): Promise<void> {
    if (await deletion.start(group)) navigation.reset({ routes: [{ name: "Main" }] });
  }

  if (active?.length !== 1) return null;
  return (
    <Button kind="danger" icon="trash-outline" label={t("groupDeletion.action")} busy={deletion.busy} onPress={erase} />
  );
}
