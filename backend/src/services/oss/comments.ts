import { randomUUID } from "node:crypto";
import type { NewComment, Paged, PostComment } from "@lullakin/contract";
import { and, desc, eq, sql } from "drizzle-orm";
import type { Context } from "../../context";
import { onlyRow, prepared } from "../../database/statements";
import { transact } from "../../database/transaction";
import { comments, type CommentRow } from "../../models/comments";
import { posts } from "../../models/posts";
import { users } from "../../models/users";
import { PAGE_FETCH, cutPage, buildCursorCondition, getCursorValues, type Position } from "../../utils/paging";
import { lockRecord, readRecord, roleIn } from "../access";
import { presentPerson } from "../account/profile";
import { signalGroup } from "../broadcast";
import { notify } from "../inbox/notify";
import { personColumns, type PersonRow } from "../personColumns";
import type { Caller } from "../signIn/sessions";

const selectPage = prepared((db) =>
  db
    .select({ comment: comments, author: personColumns })
    .from(comments)
    .innerJoin(users, eq(users.id, comments.authorId))
    .where(and(eq(comments.postId, sql.placeholder("postId")), buildCursorCondition(comments)))
    .orderBy(desc(comments.createdAt), desc(comments.id))
    .limit(PAGE_FETCH),
);

function presentComment(row: CommentRow, author: PersonRow): PostComment {
  const { id, postId, authorId, body } = row;
  return { id, postId, authorId, author: presentPerson(author), body, createdAt: row.createdAt.toISOString() };
}

export async function listComments(
  context: Context,
  caller: Caller,
  postId: string,
  cursor: Position | undefined,
): Promise<Paged & { comments: PostComment[] }> {
  await readRecord(context, caller, posts, postId);
  const fetched = await selectPage(context.db).execute({ postId, ...getCursorValues(cursor) });
  const { rows, nextCursor } = cutPage(
    fetched.map(({ comment, author }) => presentComment(comment, author)),
    ({ createdAt }) => new Date(createdAt),
  );
  return { comments: rows, nextCursor };
}

export function addComment(
  context: Context,
  authorId: string,
  postId: string,
  input: NewComment,
): Promise<PostComment> {
  return transact(context, async (tx) => {
    const { record: post, access } = await lockRecord(tx, authorId, posts, postId);
    const id = randomUUID();
    // On a retry the update changes nothing, and returns the first copy.
    const row = onlyRow(
      await tx.db
        .insert(comments)
        .values({ ...input, id, postId, authorId, createdAt: tx.now })
        .onConflictDoUpdate({ target: [comments.authorId, comments.clientId, comments.postId], set: { authorId } })
        .returning(),
    );
    if (row.id === id) {
      await tx.db
        .update(posts)
        .set({ commentCount: post.commentCount + 1 })
        .where(eq(posts.id, postId));
      const recipients = roleIn(access, post.authorId) ? [post.authorId] : [];
      await notify(tx, recipients, { kind: "commentAdded", groupId: post.groupId, refId: postId, actorId: authorId });
      signalGroup(tx, access, ["posts"]);
    }
    return presentComment(row, onlyRow(await tx.db.select(personColumns).from(users).where(eq(users.id, authorId))));
  });
}
