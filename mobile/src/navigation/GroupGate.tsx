import type { ReactNode } from "react";
import { Loaded } from "../components/Placeholders";
import { Screen } from "../components/Screen";
import { ActiveGroupContext, useChosenGroup, useMyGroups } from "../hooks/useGroups";
import { GrouplessHeader } from "../screens/groups/GrouplessHeader";
import { NoGroupYet } from "../screens/groups/NoGroupYet";
import { WaitingScreen } from "../screens/members/WaitingScreen";

/** Shows a group's screens to its active members, and everyone else where they stand. */
export function GroupGate({ children }: { children: ReactNode }): ReactNode {
  const groups = useMyGroups();
  const group = useChosenGroup();
  if (group?.membership.status === "active") {
    return (
      <ActiveGroupContext key={group.id} value={group}>
        {children}
      </ActiveGroupContext>
    );
  }
  if (group) return <WaitingScreen group={group} />;
  return (
    <Screen header={<GrouplessHeader />}>
      <Loaded read={groups}>{() => <NoGroupYet />}</Loaded>
    </Screen>
  );
}
