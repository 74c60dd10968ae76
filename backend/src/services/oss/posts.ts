import { mayDeletePost, type NewPost, type Post } from "@lullakin/contract";
import { and, eq } from "drizzle-orm";
import type { Context } from "../../context";
import { onlyRow } from "../../database/statements";
import { transact, type Transaction } from "../../database/transaction";
import { deletedPosts, posts } from "../../models/posts";
import { Refusal } from "../../utils/refusal";
import { lockAccount, lockGroup, lockRecord, type Access } from "../access";
import { signalGroup } from "../broadcast";
import { forgetPost, rewardPost } from "../progress/rewards";
import { findSentPost, loadPost } from "./feed";
import { claimUpload, dropUpload } from "./photos";
import { photoIdOf } from "./photoUrl";

async function findFirstCopy(
  { db }: Transaction,
  { groupId, userId }: Access,
  clientId: string,
): Promise<Post | "deleted" | undefined> {
  // In this order, so that a deletion which commits in between is seen by one of the two.
  const post = await findSentPost(db, userId, groupId, clientId);
  if (post) return post;
  const deletions = await db.$count(
    deletedPosts,
    and(eq(deletedPosts.groupId, groupId), eq(deletedPosts.authorId, userId), eq(deletedPosts.clientId, clientId)),
  );
  return deletions > 0 ? "deleted" : undefined;
}

export async function publishPost(context: Context, authorId: string, groupId: string, input: NewPost): Promise<Post> {
  const { body, clientId, photoUrl } = input;
  const photoId = photoUrl && photoIdOf(photoUrl);
  const outcome = await transact(context, async (tx) => {
    await lockAccount(tx, authorId);
    const access = await lockGroup(tx, authorId, groupId);
    const firstCopy = clientId && (await findFirstCopy(tx, access, clientId));
    if (firstCopy) {
      if (photoId) await dropUpload(tx, authorId, photoId);
      return firstCopy;
    }
    const values = { groupId, authorId, clientId, body, createdAt: tx.now };
    const { id } = onlyRow(await tx.db.insert(posts).values(values).returning({ id: posts.id }));
    if (photoId) await claimUpload(tx, authorId, photoId, id);
    await rewardPost(tx, access, authorId);
    signalGroup(tx, access, ["posts"]);
    return loadPost(tx.db, authorId, id);
  });
  // Refused only after the commit, which takes the replay's photo away.
  if (outcome === "deleted") throw new Refusal("POST_DELETED");
  return outcome;
}

export function erasePost(context: Context, userId: string, postId: string): Promise<void> {
  return transact(context, async (tx) => {
    const { record, access } = await lockRecord(tx, userId, posts, postId);
    if (!mayDeletePost(record, access)) throw new Refusal("NOT_YOUR_POST");
    const { groupId, authorId, clientId } = record;
    await tx.db.delete(posts).where(eq(posts.id, postId));
    if (clientId) await tx.db.insert(deletedPosts).values({ groupId, authorId, clientId });
    await forgetPost(tx, access, authorId);
    signalGroup(tx, access, ["posts"]);
  });
}
