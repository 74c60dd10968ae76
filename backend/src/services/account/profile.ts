import type { Person, User, UserChanges } from "@lullakin/contract";
import { eq, sql } from "drizzle-orm";
import type { Context } from "../../context";
import { onlyRow } from "../../database/statements";
import { transact } from "../../database/transaction";
import { users, type UserRow } from "../../models/users";
import { lockAccount } from "../access";
import { signalPeople } from "../broadcast";
import { setProfilePhoto } from "../oss/photos";
import { photoUrlOf } from "../oss/photoUrl";
import { signalChangedPerson } from "./changedPerson";

export function presentPerson({ id, displayName, photoId }: Pick<UserRow, "id" | "displayName" | "photoId">): Person {
  return { id, displayName, photoUrl: photoUrlOf(photoId) };
}

export function presentUser(row: UserRow): User {
  return {
    ...presentPerson(row),
    authSubject: row.authSubject ?? "",
    isPro: row.isPro,
    themeId: row.themeId,
    pushToken: row.pushToken,
    notificationToggles: row.notificationToggles,
    createdAt: row.createdAt.toISOString(),
  };
}

export function changeProfile(context: Context, userId: string, { photoUrl, ...changes }: UserChanges): Promise<User> {
  return transact(context, async (tx) => {
    await lockAccount(tx, userId);
    if (photoUrl !== undefined) await setProfilePhoto(tx, userId, photoUrl);
    const notificationToggles = sql`${users.notificationToggles} || ${JSON.stringify(changes.notificationToggles ?? {})}::jsonb`;
    const row = onlyRow(
      await tx.db
        .update(users)
        .set({ ...changes, notificationToggles })
        .where(eq(users.id, userId))
        .returning(),
    );
    signalPeople(tx, [userId], null, ["me"]);
    if (changes.displayName !== undefined || photoUrl !== undefined) await signalChangedPerson(tx, userId);
    return presentUser(row);
  });
}
