import type {
  Assignment,
  AssignmentEdits,
  AssignmentFilter,
  ChangeAnswer,
  NewAssignment,
  Paged,
  Proposal,
} from "@lullakin/contract";
import { request } from "./http";

export type Transition = "take" | "release" | "done" | "cancel";

type One = { assignment: Assignment };
type AssignmentPage = Paged & { items: Assignment[] };

async function getPage(path: string, filter: AssignmentFilter, cursor: string | null): Promise<AssignmentPage> {
  const page = await request<Paged & { assignments: Assignment[] }>("get", path, { params: { ...filter, cursor } });
  return { items: page.assignments, nextCursor: page.nextCursor };
}

async function getEveryPage(
  path: string,
  filter: AssignmentFilter,
  cursor: string | null = null,
): Promise<Assignment[]> {
  const { items, nextCursor } = await getPage(path, filter, cursor);
  return nextCursor ? [...items, ...(await getEveryPage(path, filter, nextCursor))] : items;
}

export function getAssignments(
  groupId: string,
  filter: AssignmentFilter,
  cursor: string | null,
): Promise<AssignmentPage> {
  return getPage(`/groups/${groupId}/assignments`, filter, cursor);
}

/** For a filter that keeps the answer short, such as one month. */
export function getAllAssignments(groupId: string, filter: AssignmentFilter): Promise<Assignment[]> {
  return getEveryPage(`/groups/${groupId}/assignments`, filter);
}

export function getHeldAssignments(): Promise<Assignment[]> {
  return getEveryPage("/me/assignments", {});
}

export async function getAssignment(id: string): Promise<Assignment> {
  return (await request<One>("get", `/assignments/${encodeURIComponent(id)}`)).assignment;
}

export async function postAssignment(groupId: string, data: NewAssignment): Promise<Assignment> {
  return (await request<One>("post", `/groups/${groupId}/assignments`, { data })).assignment;
}

export async function patchAssignment(id: string, data: AssignmentEdits): Promise<Assignment> {
  return (await request<One>("patch", `/assignments/${id}`, { data })).assignment;
}

export async function postTransition(id: string, transition: Transition): Promise<Assignment> {
  return (await request<One>("post", `/assignments/${id}/${transition}`)).assignment;
}

export async function postChangeRequest(assignmentId: string, data: Proposal): Promise<void> {
  await request("post", `/assignments/${assignmentId}/change-requests`, { data });
}

export async function patchChangeRequest(id: string, status: ChangeAnswer): Promise<void> {
  await request("patch", `/change-requests/${id}`, { data: { status } });
}
