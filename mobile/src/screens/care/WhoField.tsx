import type { Assignment } from "@lullakin/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Avatar } from "../../components/Avatar";
import { Chip } from "../../components/Choices";
import { FieldFrame } from "../../components/Field";
import { Row } from "../../components/Layout";
import { ListRow } from "../../components/ListRow";

/** An only child is always picked. Among several, nobody is until the sitter says so. */
export function firstPick({ childIds }: Assignment, wanted: string[] = []): string[] {
  return childIds.filter((id) => childIds.length === 1 || wanted.includes(id));
}

interface Props {
  assignment: Assignment;
  value: string[];
  onChange: (childIds: string[]) => void;
  error?: string;
}

export function WhoField({ assignment: { children }, value, onChange, error }: Props): ReactNode {
  const { t } = useTranslation("care");
  const [first, second] = children;
  if (first && !second) {
    return <ListRow leading={<Avatar person={{ displayName: first.name, photoUrl: null }} />} title={first.name} />;
  }
  return (
    <FieldFrame label={t("who")} error={error}>
      <Row wrap gap="sm" role="group" aria-label={t("who")}>
        {children.map(({ id, name }) => (
          <Chip
            key={id}
            role="checkbox"
            label={name}
            chosen={value.includes(id)}
            onPress={() => onChange(value.includes(id) ? value.filter((other) => other !== id) : [...value, id])}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
