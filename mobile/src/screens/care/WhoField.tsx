import type { Assignment } from "@lullakin/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Avatar } from "../../components/Avatar";
import { ListRow } from "../../components/ListRow";
import { ChildPicker } from "../assignments/ChildPicker";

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

export function WhoField({ assignment: { children }, ...field }: Props): ReactNode {
  const { t } = useTranslation("care");
  const [first, second] = children;
  if (first && !second) {
    return <ListRow leading={<Avatar person={{ displayName: first.name, photoUrl: null }} />} title={first.name} />;
  }
  return <ChildPicker label={t("who")} options={children} {...field} />;
}
