import type { Like, Post } from "@lullakin/contract";
import { and, eq } from "drizzle-orm";
import type { Context } from "../../context";
import { transact } from "../../database/transaction";
import { likes } from "../../models/likes";
import { posts } from "../../models/posts";
import { users } from "../../models/users";
import { lockRecord, readRecord } from "../access";
import { presentPerson } from "../account/profile";
import { signalGroup } from "../broadcast";
import { personColumns } from "../personColumns";
import type { Caller } from "../signIn/sessions";
import { loadPost } from "./feed";

export async function listLikes(context: Context, caller: Caller, postId: string): Promise<Like[]> {
  await readRecord(context, caller, posts, postId);
  const people = await context.db
    .select(personColumns)
    .from(likes)
    .innerJoin(users, eq(users.id, likes.userId))
    .where(eq(likes.postId, postId))
    .orderBy(users.displayName);
  return people.map((person) => ({ postId, userId: person.id, user: presentPerson(person) }));
}

export function setLike(context: Context, userId: string, postId: string, liked: boolean): Promise<Post> {
  return transact(context, async (tx) => {
    const { record: post, access } = await lockRecord(tx, userId, posts, postId);
    const { rowCount } = liked
      ? await tx.db.insert(likes).values({ postId, userId }).onConflictDoNothing()
      : await tx.db.delete(likes).where(and(eq(likes.postId, postId), eq(likes.userId, userId)));
    if (rowCount) {
      const likeCount = post.likeCount + (liked ? 1 : -1);
      await tx.db.update(posts).set({ likeCount }).where(eq(posts.id, postId));
      signalGroup(tx, access, ["posts"]);
    }
    return loadPost(tx.db, userId, postId);
  });
}
