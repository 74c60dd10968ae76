import { randomInt } from "node:crypto";
import { INVITE_ALPHABET, INVITE_CODE_LENGTH, INVITE_LIFETIME_MS, spacedCode } from "@lullakin/contract";
import { and, eq, isNull } from "drizzle-orm";
import { RegExpMatcher, englishDataset, englishRecommendedTransformers } from "obscenity";
import type { Transaction } from "../../database/transaction";
import { inviteCodes, type InviteCodeRow } from "../../models/inviteCodes";

const rudeWords = new RegExpMatcher({ ...englishDataset.build(), ...englishRecommendedTransformers });

export function drawCode(): string {
  return Array.from({ length: INVITE_CODE_LENGTH }, () => INVITE_ALPHABET[randomInt(INVITE_ALPHABET.length)]).join("");
}

/** Ends the group's current code and issues a new one. The caller holds the group's exclusive lock. */
export async function issueInviteCode(
  { db, now }: Transaction,
  groupId: string,
  createdBy: string,
  draw: () => string = drawCode,
): Promise<InviteCodeRow> {
  await db
    .update(inviteCodes)
    .set({ replacedAt: now })
    .where(and(eq(inviteCodes.groupId, groupId), isNull(inviteCodes.replacedAt)));
  const expiresAt = new Date(now.getTime() + INVITE_LIFETIME_MS);
  for (;;) {
    const code = draw();
    if (rudeWords.hasMatch(code) || rudeWords.hasMatch(spacedCode(code))) continue;
    const [issued] = await db
      .insert(inviteCodes)
      .values({ code, groupId, createdBy, expiresAt })
      .onConflictDoNothing({ target: inviteCodes.code })
      .returning();
    if (issued) return issued;
  }
}
