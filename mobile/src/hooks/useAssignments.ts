import type { Assignment, AssignmentFilter } from "@lullakin/contract";
import { useQueryClient, type InfiniteData, type QueryClient } from "@tanstack/react-query";
import { useMemo } from "react";
import { getAssignment, getAssignments } from "../api/assignments";
import { useActiveGroup } from "./useGroups";
import { usePagedRead, useRead, type Page, type PagedRead, type Read } from "./useRead";

/** Every shape that a read under the "assignments" topic has. */
type Cached = Assignment | Assignment[] | InfiniteData<Page<Assignment>>;

interface Copy {
  assignment: Assignment;
  readAt: number;
}

export function useAssignmentList(groupId: string, filter: AssignmentFilter): PagedRead<Assignment> {
  return usePagedRead(["assignments", groupId, "list", filter], (cursor) => getAssignments(groupId, filter, cursor));
}

function assignmentsIn(cached: Cached = []): Assignment[] {
  return "pages" in cached ? cached.pages.flatMap(({ items }) => items) : [cached].flat();
}

function freshestCopy(client: QueryClient, id: string): Copy | undefined {
  const copies = client.getQueriesData<Cached>({ queryKey: ["assignments"] }).flatMap(([key, cached]) => {
    const assignment = assignmentsIn(cached).find((candidate) => candidate.id === id);
    return assignment ? [{ assignment, readAt: client.getQueryState(key)?.dataUpdatedAt ?? 0 }] : [];
  });
  return copies.sort((one, other) => other.readAt - one.readAt)[0];
}

/** Until its own read answers, it shows the newest copy in any cached list, so it opens at once and offline. */
export function useAssignment(id: string): Pick<Read<Assignment>, "data" | "error" | "refetch"> {
  const client = useQueryClient();
  const groupId = useActiveGroup().id;
  const { data, dataUpdatedAt, error, refetch } = useRead(["assignments", groupId, "one", id], () => getAssignment(id));
  const copy = useMemo(() => freshestCopy(client, id), [client, id]);
  return { data: copy && copy.readAt > dataUpdatedAt ? copy.assignment : data, error, refetch };
}
