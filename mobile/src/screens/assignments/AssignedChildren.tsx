import type { Assignment } from "@lullakin/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Avatar } from "../../components/Avatar";
import { Badge } from "../../components/Badge";
import { Card } from "../../components/Card";
import { ListRow } from "../../components/ListRow";
import { useNow } from "../../hooks/useNow";
import { ageLabel } from "../../utils/plainDate";

export function AssignedChildren({ assignment }: { assignment: Assignment }): ReactNode {
  const { t } = useTranslation("assignments");
  const now = useNow();
  return (
    <Card>
      {assignment.children.map(({ id, name, birthDate, allergies }) => (
        <ListRow
          key={id}
          leading={<Avatar person={{ displayName: name, photoUrl: null }} />}
          title={name}
          detail={birthDate ? ageLabel(birthDate, now) : undefined}
          trailing={allergies ? <Badge tone="danger" label={t("detail.allergy", { allergies })} /> : null}
        />
      ))}
    </Card>
  );
}
