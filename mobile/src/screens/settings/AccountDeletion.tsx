import type { DependentGroup } from "@lullakin/contract";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { ListRow } from "../../components/ListRow";
import { Sheet } from "../../components/Sheet";
import { Words } from "../../components/Words";
import { useAccountDeletion, useGroupDeletion } from "../../hooks/useDeletion";
import { openGroup } from "../../navigation/routes";

/** The Delete account button and, for a sole guardian, the way out of each group that needs them. */
export function AccountDeletion(): ReactNode {
  const { t } = useTranslation(["settings", "common"]);
  const accountDeletion = useAccountDeletion();
  const groupDeletion = useGroupDeletion();
  const [obstacles, setObstacles] = useState<DependentGroup[]>([]);
  const close = (): void => setObstacles([]);

  async function attempt(): Promise<void> {
    setObstacles(await accountDeletion.start());
  }

  async function removeObstacle(group: DependentGroup): Promise<void> {
    close();
    const gone = await groupDeletion.start(group);
    const remaining = gone ? obstacles.filter(({ id }) => id !== group.id) : obstacles;
    if (remaining.length > 0) setObstacles(remaining);
    else await attempt();
  }

  function handOver({ id }: DependentGroup): void {
    close();
    openGroup(id, "/family/members");
  }

  return (
    <>
      <Button
        kind="danger"
        icon="trash-outline"
        label={t("deletion.action")}
        busy={accountDeletion.busy || groupDeletion.busy}
        onPress={attempt}
      />
      {obstacles.length > 0 && (
        <Sheet title={t("deletion.blockedTitle")} onClose={close}>
          <Words color="soft">{t("deletion.blocked", { count: obstacles.length })}</Words>
          {obstacles.map((group) => (
            <Card key={group.id}>
              <ListRow title={group.name} detail={t(group.otherMembers > 0 ? "deletion.handOver" : "deletion.alone")} />
              {group.otherMembers > 0 ? (
                <Button
                  label={t("deletion.openMembers")}
                  spokenLabel={t("deletion.openMembersOf", { name: group.name })}
                  onPress={() => handOver(group)}
                />
              ) : (
                <Button
                  kind="danger"
                  label={t("groupDeletion.action")}
                  spokenLabel={t("groupDeletion.actionFor", { name: group.name })}
                  onPress={() => removeObstacle(group)}
                />
              )}
            </Card>
          ))}
          <Button kind="secondary" label={t("common:close")} onPress={close} />
        </Sheet>
      )}
    </>
  );
}
