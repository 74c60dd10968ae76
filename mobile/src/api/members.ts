import type { Decline, Member, Membership, Removal, RoleChange } from "@lullakin/contract";
import { request } from "./http";

/** A request's body, with the id of the membership that it is about. */
export type About<Body> = Body & { id: string };

type MembershipAnswer = { membership: Membership };

export async function getMembers(groupId: string): Promise<Member[]> {
  return (await request<{ members: Member[] }>("get", `/groups/${groupId}/members`)).members;
}

export async function getMyRemovals(): Promise<Removal[]> {
  return (await request<{ removals: Removal[] }>("get", "/me/removals")).removals;
}

/** Always names the role, since the person may have asked again for another one than the screen shows. */
export async function postApproval({ id, ...data }: About<RoleChange>): Promise<Membership> {
  return (await request<MembershipAnswer>("post", `/memberships/${id}/approve`, { data })).membership;
}

export async function postDecline({ id, ...data }: About<Decline>): Promise<Membership> {
  return (await request<MembershipAnswer>("post", `/memberships/${id}/decline`, { data })).membership;
}

export async function postUnblock(id: string): Promise<Membership> {
  return (await request<MembershipAnswer>("post", `/memberships/${id}/unblock`)).membership;
}

export async function postDismissal(id: string): Promise<Membership> {
  return (await request<MembershipAnswer>("post", `/memberships/${id}/dismiss`)).membership;
}

export async function patchMembership({ id, ...data }: About<RoleChange>): Promise<Membership> {
  return (await request<MembershipAnswer>("patch", `/memberships/${id}`, { data })).membership;
}

export async function deleteMembership(id: string): Promise<Membership> {
  return (await request<MembershipAnswer>("delete", `/memberships/${id}`)).membership;
}
