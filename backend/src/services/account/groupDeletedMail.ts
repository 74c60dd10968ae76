import { wantsMail } from "@lullakin/contract";
import { eq } from "drizzle-orm";
import type { Context } from "../../context";
import { buildGroupDeletedMail } from "../../mail/groupDeleted";
import { users } from "../../models/users";
import type { JobKind } from "../schedule";

/** A job instead of an inbox entry, because a group's entries are deleted with it. */
export const MAIL_GROUP_DELETED: JobKind<{ userId: string }> = { name: "mailGroupDeleted" };

export async function mailGroupDeleted(context: Context, { userId }: { userId: string }): Promise<void> {
  const [applicant] = await context.db.select().from(users).where(eq(users.id, userId));
  if (!applicant?.authSubject || !wantsMail(applicant.notificationToggles, "members")) return;
  await context.mailer.send(buildGroupDeletedMail(applicant.authSubject, context.settings.publicUrl));
}
