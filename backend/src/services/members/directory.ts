import type { Member } from "@lullakin/contract";
import { and, eq, isNull, ne, or, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Context } from "../../context";
import { prepared } from "../../database/statements";
import { memberships, type MembershipRow } from "../../models/memberships";
import { users } from "../../models/users";
import { readGroup } from "../access";
import { presentPerson } from "../account/profile";
import { personColumns } from "../personColumns";
import type { Caller } from "../signIn/sessions";
import { presentMembership } from "./records";

const approvers = alias(users, "approvers");

const selectMembers = prepared((db) =>
  db
    .select({
      membership: memberships,
      user: { ...personColumns, email: users.authSubject },
      approver: { id: approvers.id, displayName: approvers.displayName, photoId: approvers.photoId },
    })
    .from(memberships)
    .innerJoin(users, and(eq(users.id, memberships.userId), isNull(users.deletedAt)))
    .leftJoin(approvers, eq(approvers.id, memberships.approvedBy))
    .where(
      and(
        eq(memberships.groupId, sql.placeholder("groupId")),
        or(ne(memberships.status, "removed"), eq(memberships.blocked, true)),
      ),
    )
    .orderBy(memberships.role, memberships.cameByCode, memberships.requestedAt, users.displayName),
);

function howJoined({ status, approvedBy, cameByCode }: MembershipRow): Member["joinedBy"] {
  if (status !== "active") return null;
  if (approvedBy) return "approval";
  return cameByCode ? "code" : "founding";
}

export async function listMembers({ db }: Context, caller: Caller, groupId: string): Promise<Member[]> {
  const forGuardian = readGroup(caller, groupId).role === "guardian";
  const rows = await selectMembers(db).execute({ groupId });
  return rows
    .filter(({ membership }) => forGuardian || membership.status === "active")
    .map(({ membership, user, approver }) => ({
      ...presentPerson(user),
      ...presentMembership(membership),
      joinedBy: howJoined(membership),
      approvedBy: approver && presentPerson(approver),
      ...(forGuardian && { email: user.email ?? "", note: membership.note, blocked: membership.blocked }),
    }));
}
