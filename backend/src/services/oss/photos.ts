import { DAY_MS, PHOTO_LIMITS } from "@lullakin/contract";
import { and, desc, eq, inArray, isNotNull, isNull, lte, type SQL } from "drizzle-orm";
import type { Context } from "../../context";
import { onlyRow } from "../../database/statements";
import { transact, type Transaction } from "../../database/transaction";
import { photos } from "../../models/photos";
import { users } from "../../models/users";
import { Refusal } from "../../utils/refusal";
import { lockAccount } from "../access";
import { photoIdOf } from "./photoUrl";
import { reencodePhoto } from "./reencode";

const UNUSED_KEPT_FOR_MS = DAY_MS;

function isUnusedUploadOf(userId: string): SQL | undefined {
  return and(eq(photos.ownerId, userId), isNotNull(photos.unusedSince));
}

/** Keeps an upload until a post or a profile claims it, and returns its id. */
export async function storeUpload(context: Context, userId: string, upload: Buffer): Promise<string> {
  const photo = await reencodePhoto(upload);
  return transact(context, async (tx) => {
    await lockAccount(tx, userId);
    // The oldest give way: a refusal would let a poor connection's abandoned tries block the one that gets through.
    const surplus = tx.db
      .select({ id: photos.id })
      .from(photos)
      .where(isUnusedUploadOf(userId))
      .orderBy(desc(photos.unusedSince))
      .offset(PHOTO_LIMITS.unusedUploads - 1);
    await tx.db.delete(photos).where(inArray(photos.id, surplus));
    const values = { ...photo, ownerId: userId, unusedSince: tx.now };
    return onlyRow(await tx.db.insert(photos).values(values).returning({ id: photos.id })).id;
  });
}

/** Gives an unused upload to a post or, without one, to the profile. The caller holds the account's lock. */
export async function claimUpload(
  { db }: Transaction,
  userId: string,
  photoId: string,
  postId: string | null,
): Promise<void> {
  const { rowCount } = await db
    .update(photos)
    .set({ postId, unusedSince: null })
    .where(and(eq(photos.id, photoId), isUnusedUploadOf(userId)));
  if (!rowCount) throw new Refusal("PHOTO_UNAVAILABLE");
}

export async function dropUpload({ db }: Transaction, userId: string, photoId: string): Promise<void> {
  await db.delete(photos).where(and(eq(photos.id, photoId), isUnusedUploadOf(userId)));
}

/** Replaces or removes the profile photo, and deletes the old one. */
export async function setProfilePhoto(tx: Transaction, userId: string, photoUrl: string | null): Promise<void> {
  const photoId = photoUrl === null ? null : photoIdOf(photoUrl);
  await lockAccount(tx, userId);
  const old = onlyRow(await tx.db.select({ photoId: users.photoId }).from(users).where(eq(users.id, userId)));
  if (photoId === old.photoId) return;
  if (photoId) await claimUpload(tx, userId, photoId, null);
  await tx.db.update(users).set({ photoId }).where(eq(users.id, userId));
  if (old.photoId) await tx.db.delete(photos).where(eq(photos.id, old.photoId));
}

/** Erases the profile photo and unused uploads. A post's photo stays with the post. */
export async function erasePersonalPhotos({ db }: Transaction, userId: string): Promise<void> {
  await db.update(users).set({ photoId: null }).where(eq(users.id, userId));
  await db.delete(photos).where(and(eq(photos.ownerId, userId), isNull(photos.postId)));
}

export async function sweepUploads({ db, clock }: Context): Promise<void> {
  await db.delete(photos).where(lte(photos.unusedSince, new Date(clock.now().getTime() - UNUSED_KEPT_FOR_MS)));
}
