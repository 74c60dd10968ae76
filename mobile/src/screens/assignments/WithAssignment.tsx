import type { Assignment } from "@lullakin/contract";
import type { ReactNode } from "react";
import { refusedWith } from "../../api/failure";
import { BackHeader } from "../../components/Headers";
import { Loaded } from "../../components/Placeholders";
import { Screen } from "../../components/Screen";
import { useAssignment } from "../../hooks/useAssignments";

interface Props {
  id: string;
  title: string;
  /** Draws the whole screen. */
  children: (assignment: Assignment) => ReactNode;
}

/** Stands in for a screen while its assignment is loading, unreachable or gone. */
export function WithAssignment({ id, title, children }: Props): ReactNode {
  const read = useAssignment(id);
  if (read.data && !refusedWith(read.error, "NOT_FOUND")) return children(read.data);
  return (
    <Screen header={<BackHeader title={title} />}>
      <Loaded read={read}>{() => null}</Loaded>
    </Screen>
  );
}
