import type { Decline, Member, Membership, RoleChange } from "@lullakin/contract";
import {
  deleteMembership,
  getMembers,
  patchMembership,
  postApproval,
  postDecline,
  postDismissal,
  postUnblock,
  type About,
} from "../api/members";
import { useAction, type Action } from "./useAction";
import { useRead, type Read } from "./useRead";

/** A guardian's list also holds the people who are pending or blocked, so check each `status`. */
export function useMembers(groupId: string): Read<Member[]> {
  return useRead(["members", groupId], () => getMembers(groupId));
}

/** Asks the server and never the cache: for a decision that hangs on who is a guardian right now. */
export function useMemberLookup(): Action<string, Member[]> {
  return useAction(getMembers, []);
}

export function useApproveRequest(): Action<About<RoleChange>, Membership> {
  return useAction(postApproval, ["members"]);
}

export function useDeclineRequest(): Action<About<Decline>, Membership> {
  return useAction(postDecline, ["members", "group"]);
}

export function useUnblock(): Action<string, Membership> {
  return useAction(postUnblock, ["members"]);
}

export function useChangeRole(): Action<About<RoleChange>, Membership> {
  return useAction(patchMembership, ["members", "groups", "group", "assignments"]);
}

export function useRemoveMember(): Action<string, Membership> {
  return useAction(deleteMembership, ["members", "group", "assignments"]);
}

/** Ends one's own membership, or withdraws one's own request. */
export function useLeaveGroup(): Action<string, Membership> {
  return useAction(deleteMembership, ["groups"]);
}

export function useDismissEnding(): Action<string, Membership> {
  return useAction(postDismissal, ["groups"]);
}
