import { SECOND_MS, type JoinPreview, type JoinRequest, type Membership } from "@lullakin/contract";
import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { RequestFailure } from "../api/failure";
import { postJoin, postJoinPreview } from "../api/joining";
import { keepJoinLock, loadJoinLock, useJoinLocks } from "../stores/joinLock";
import { useAction, type Action } from "./useAction";
import { cacheMyGroup } from "./useGroups";
import { useMe } from "./useMe";
import { useNow } from "./useNow";

async function notingLock<Answer>(userId: string, attempt: Promise<Answer>): Promise<Answer> {
  try {
    return await attempt;
  } catch (fault) {
    if (fault instanceof RequestFailure && fault.details.lockedUntil) {
      // From the wait and not the instant, so that a phone with a wrong clock counts right.
      await keepJoinLock(userId, Date.now() + Number(fault.details.retryAfterSeconds) * SECOND_MS);
    }
    throw fault;
  }
}

/** An action and not a read: a failed preview costs a try, so nothing may repeat it unasked. */
export function usePreviewJoin(): Action<string, JoinPreview> {
  const { id } = useMe();
  return useAction((code: string) => notingLock(id, postJoinPreview(code)), []);
}

export function useJoinGroup(groupName: string): Action<JoinRequest, Membership> {
  const { id } = useMe();
  const client = useQueryClient();
  async function joinGroup(joinRequest: JoinRequest): Promise<Membership> {
    const membership = await notingLock(id, postJoin(joinRequest));
    cacheMyGroup(client, { id: membership.groupId, name: groupName, membership });
    return membership;
  }
  return useAction(joinGroup, ["groups"]);
}

/** Counts down while Join is locked; 0 when it is open. */
export function useLockedMs(): number {
  const { id } = useMe();
  const until = useJoinLocks((locks) => locks[id] ?? 0);
  const now = useNow(SECOND_MS);
  useEffect(() => void loadJoinLock(id), [id]);
  return Math.max(0, until - now);
}
