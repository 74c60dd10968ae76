import { statusAt, type Assignment } from "@lullakin/contract";
import { useAssignmentList } from "../../hooks/useAssignments";
import { useActiveGroup } from "../../hooks/useGroups";
import { useMe } from "../../hooks/useMe";
import { useMyUpcoming } from "../../hooks/useMyUpcoming";
import { useNow } from "../../hooks/useNow";
import type { PagedRead } from "../../hooks/useRead";

interface GroupPlans {
  openRead: PagedRead<Assignment>;
  open: Assignment[];
  /** Taken ones that I hold or posted: those still to end, and those waiting to be marked done. */
  upcoming: Assignment[];
  ended: Assignment[];
  /** Whether an empty `upcoming` means that there are none. */
  isSettled: boolean;
}

export function usePlans(): GroupPlans {
  const { id } = useActiveGroup();
  const me = useMe();
  const now = useNow();
  const openRead = useAssignmentList(id, { view: "open" });
  const mineRead = useAssignmentList(id, { view: "mine" });
  // What I hold is kept for all my groups, so it is here offline even if this Home was never opened.
  const heldRead = useMyUpcoming();

  const held = heldRead.data?.filter(({ groupId }) => groupId === id) ?? [];
  const heldByOthers = mineRead.data?.filter(({ takenBy }) => takenBy !== me.id) ?? [];
  const taken = [...new Map([...heldByOthers, ...held].map((assignment) => [assignment.id, assignment])).values()]
    .filter(({ status }) => status === "taken")
    .sort((one, other) => Date.parse(one.startAt) - Date.parse(other.startAt));

  return {
    openRead,
    open: openRead.data?.filter((assignment) => statusAt(assignment, now) === "open") ?? [],
    upcoming: taken.filter(({ endAt }) => Date.parse(endAt) > now),
    ended: taken.filter(({ endAt }) => Date.parse(endAt) <= now),
    isSettled: !mineRead.isPending && !heldRead.isPending,
  };
}
