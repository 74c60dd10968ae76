import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "../../components/Card";
import { IconTile } from "../../components/Icon";
import { ListRow } from "../../components/ListRow";
import { Spinner } from "../../components/Placeholders";
import { useAssignmentList } from "../../hooks/useAssignments";
import { useActiveGroup } from "../../hooks/useGroups";
import { FirstSteps } from "./FirstSteps";

export function NothingPlanned(): ReactNode {
  const { t } = useTranslation("home");
  const { id, role, isGuardian } = useActiveGroup();
  const { data: everPosted, isPending } = useAssignmentList(id, {});
  if (isPending) return <Spinner />;
  const hasPosted = everPosted?.length !== 0;
  return (
    <>
      <Card>
        <ListRow
          leading={<IconTile name="calendar-clear-outline" />}
          title={t(hasPosted ? "empty.forNow" : "empty.never")}
          detail={t(`empty.${role}`)}
        />
      </Card>
      {isGuardian && <FirstSteps hasPosted={hasPosted} />}
    </>
  );
}
