import type { Paged, Post } from "@lullakin/contract";
import { and, desc, eq, sql, type SQL } from "drizzle-orm";
import type { Context } from "../../context";
import type { Database } from "../../database/connection";
import { prepared } from "../../database/statements";
import { likes } from "../../models/likes";
import { photos } from "../../models/photos";
import { posts } from "../../models/posts";
import { users } from "../../models/users";
import { PAGE_FETCH, cutPage, buildCursorCondition, getCursorValues, type Position } from "../../utils/paging";
import { Refusal } from "../../utils/refusal";
import { readGroup } from "../access";
import { presentPerson } from "../account/profile";
import { personColumns } from "../personColumns";
import type { Caller } from "../signIn/sessions";
import { photoUrlOf } from "./photoUrl";

type PostReader = (db: Database, viewerId: string, values: object) => Promise<Post[]>;

/** One statement that reads posts with their author, their photo and the viewer's like. */
function postsWhere(condition: SQL | undefined): PostReader {
  const select = prepared((db) =>
    db
      .select({
        post: posts,
        author: personColumns,
        photo: { id: photos.id, width: photos.width, height: photos.height },
        likedByMe: sql<boolean>`${likes.userId} is not null`,
      })
      .from(posts)
      .innerJoin(users, eq(users.id, posts.authorId))
      .leftJoin(photos, eq(photos.postId, posts.id))
      .leftJoin(likes, and(eq(likes.postId, posts.id), eq(likes.userId, sql.placeholder("viewerId"))))
      .where(condition)
      .orderBy(desc(posts.createdAt), desc(posts.id))
      .limit(PAGE_FETCH),
  );
  return async (db, viewerId, values) => {
    const rows = await select(db).execute({ viewerId, ...values });
    return rows.map(({ post, author, photo, likedByMe }) => ({
      ...post,
      author: presentPerson(author),
      photoUrl: photo && photoUrlOf(photo.id),
      photoSize: photo && { width: photo.width, height: photo.height },
      likedByMe,
      createdAt: post.createdAt.toISOString(),
    }));
  };
}

const isInGroup = eq(posts.groupId, sql.placeholder("groupId"));
const readPage = postsWhere(and(isInGroup, buildCursorCondition(posts)));
const readById = postsWhere(eq(posts.id, sql.placeholder("postId")));
const readByClientId = postsWhere(
  and(isInGroup, eq(posts.authorId, sql.placeholder("viewerId")), eq(posts.clientId, sql.placeholder("clientId"))),
);

export async function listPosts(
  { db }: Context,
  caller: Caller,
  groupId: string,
  cursor: Position | undefined,
): Promise<Paged & { posts: Post[] }> {
  const { userId } = readGroup(caller, groupId);
  const fetched = await readPage(db, userId, { groupId, ...getCursorValues(cursor) });
  const { rows, nextCursor } = cutPage(fetched, ({ createdAt }) => new Date(createdAt));
  return { posts: rows, nextCursor };
}

/** Checks no access. */
export async function loadPost(db: Database, viewerId: string, postId: string): Promise<Post> {
  const [post] = await readById(db, viewerId, { postId });
  if (!post) throw new Refusal("NOT_FOUND");
  return post;
}

export async function findSentPost(
  db: Database,
  authorId: string,
  groupId: string,
  clientId: string,
): Promise<Post | undefined> {
  return (await readByClientId(db, authorId, { groupId, clientId }))[0];
}

export async function showPost({ db }: Context, caller: Caller, postId: string): Promise<Post> {
  const post = await loadPost(db, caller.user.id, postId);
  readGroup(caller, post.groupId);
  return post;
}
