import type { Child } from "@lullakin/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Avatar } from "../../components/Avatar";
import { Badge } from "../../components/Badge";
import { IconButton } from "../../components/Button";
import { Card } from "../../components/Card";
import { Column, Row } from "../../components/Layout";
import { ListRow } from "../../components/ListRow";
import { Words } from "../../components/Words";
import { useNow } from "../../hooks/useNow";
import { ageLabel, plainDateLabel } from "../../utils/plainDate";

export function ChildCard({ child, onEdit }: { child: Child; onEdit?: () => void }): ReactNode {
  const { t } = useTranslation("children");
  const now = useNow();
  const { name, birthDate, allergies, notes } = child;
  const born = birthDate ? t("born", { age: ageLabel(birthDate, now), date: plainDateLabel(birthDate) }) : undefined;
  return (
    <Card>
      <Row gap="xs">
        <Column grow>
          <ListRow leading={<Avatar person={{ displayName: name, photoUrl: null }} />} title={name} detail={born} />
        </Column>
        {onEdit && <IconButton label={t("editNamed", { name })} icon="create-outline" color="brand" onPress={onEdit} />}
      </Row>
      {allergies !== null && (
        <Row>
          <Badge tone="danger" label={t("allergies", { allergies })} />
        </Row>
      )}
      {notes !== null && <Words>{notes}</Words>}
    </Card>
  );
}
