import { eq, sql } from "drizzle-orm";
import type { Context } from "../../context";
import type { Database } from "../../database/connection";
import { prepared } from "../../database/statements";
import { memberships } from "../../models/memberships";
import { photos } from "../../models/photos";
import { posts } from "../../models/posts";
import { Refusal } from "../../utils/refusal";
import { readGroup } from "../access";
import type { Caller } from "../signIn/sessions";

const selectPhoto = prepared((db) =>
  db
    .select({ jpeg: photos.jpeg, ownerId: photos.ownerId, unusedSince: photos.unusedSince, groupId: posts.groupId })
    .from(photos)
    .leftJoin(posts, eq(posts.id, photos.postId))
    .where(eq(photos.id, sql.placeholder("photoId"))),
);

const selectMemberships = prepared((db) =>
  db
    .select({ groupId: memberships.groupId, status: memberships.status })
    .from(memberships)
    .where(eq(memberships.userId, sql.placeholder("userId"))),
);

/** Fellow members see each other, and a guardian also sees whoever asks to join. */
async function seesProfile(db: Database, { roles }: Caller, userId: string): Promise<boolean> {
  const theirs = await selectMemberships(db).execute({ userId });
  return theirs.some(
    ({ groupId, status }) =>
      (status === "active" && roles[groupId] !== undefined) || (status === "pending" && roles[groupId] === "guardian"),
  );
}

export async function readPhoto({ db }: Context, caller: Caller, photoId: string): Promise<Buffer> {
  const [photo] = await selectPhoto(db).execute({ photoId });
  if (!photo) throw new Refusal("NOT_FOUND");
  if (photo.groupId) {
    readGroup(caller, photo.groupId);
  } else if (photo.ownerId !== caller.user.id) {
    if (photo.unusedSince || !(await seesProfile(db, caller, photo.ownerId))) throw new Refusal("NOT_FOUND");
  }
  return photo.jpeg;
}
