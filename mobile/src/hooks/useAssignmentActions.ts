import type { Assignment, AssignmentDraft, ChangeAnswer, Proposal, Viewer } from "@lullakin/contract";
import { useState } from "react";
import {
  patchAssignment,
  patchChangeRequest,
  postAssignment,
  postChangeRequest,
  postTransition,
  type Transition,
} from "../api/assignments";
import { randomId } from "../utils/randomId";
import { useAction, type Action } from "./useAction";
import { useActiveGroup } from "./useGroups";
import { useMe } from "./useMe";

export function useViewer(): Viewer {
  return { userId: useMe().id, role: useActiveGroup().role };
}

function contentOf({ childIds, startAt, endAt, note = "", location }: Assignment | AssignmentDraft): string {
  return JSON.stringify([childIds, startAt, endAt, note, location]);
}

/** Edits the assignment with this id, or posts a new one: once, however often it is tried. */
export function useSaveAssignment(groupId: string, id: string | undefined): Action<AssignmentDraft, Assignment> {
  const [clientId] = useState(randomId);
  async function save(draft: AssignmentDraft): Promise<Assignment> {
    if (id) return patchAssignment(id, draft);
    const posted = await postAssignment(groupId, { ...draft, clientId });
    // A try whose answer was lost may have posted what the form held then.
    return contentOf(posted) === contentOf(draft) ? posted : patchAssignment(posted.id, draft);
  }
  return useAction(save, ["assignments"]);
}

export function useAssignmentTransition(id: string): Action<Transition, Assignment> {
  return useAction((transition: Transition) => postTransition(id, transition), ["assignments", "progress"]);
}

export function useProposeChange(assignmentId: string): Action<Proposal, void> {
  return useAction((proposal: Proposal) => postChangeRequest(assignmentId, proposal), ["assignments"]);
}

export function useSettleChange(changeId: string): Action<ChangeAnswer, void> {
  return useAction((answer: ChangeAnswer) => patchChangeRequest(changeId, answer), ["assignments"]);
}
