import type { Member } from "@lullakin/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Avatar } from "../../components/Avatar";
import { Button } from "../../components/Button";
import { ListRow } from "../../components/ListRow";
import { useUnblock } from "../../hooks/useMembers";
import { toast } from "../../stores/prompts";

export function BlockedRow({ person }: { person: Member }): ReactNode {
  const { t } = useTranslation("members");
  const unblock = useUnblock();
  const name = person.displayName;

  async function lift(): Promise<void> {
    await unblock.mutateAsync(person.id);
    toast(t("blocked.done", { name }));
  }

  return (
    <ListRow
      leading={<Avatar person={{ displayName: name, photoUrl: null }} tone="soft" />}
      title={name}
      detail={person.email}
      trailing={
        <Button
          kind="secondary"
          label={t("blocked.lift")}
          spokenLabel={t("blocked.spoken", { name })}
          busy={unblock.isPending}
          onPress={lift}
        />
      }
    />
  );
}
