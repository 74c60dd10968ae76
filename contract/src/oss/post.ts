import { z } from "zod";
import type { Person } from "../account/user";
import { clientId, type Instant } from "../fields";
import { MAX_CHARACTERS } from "../limits";
import type { Role } from "../members/membership";
import { requiredText, typedText } from "../text";
import { photoUrlField, type PhotoSize } from "./photo";

export interface Post {
  id: string;
  groupId: string;
  authorId: string;
  author: Person;
  /** Empty when the photo stands alone. */
  body: string;
  photoUrl: string | null;
  photoSize: PhotoSize | null;
  likeCount: number;
  likedByMe: boolean;
  commentCount: number;
  clientId: string | null;
  createdAt: Instant;
}

export interface PostComment {
  id: string;
  postId: string;
  authorId: string;
  author: Person;
  body: string;
  createdAt: Instant;
}

export interface Like {
  postId: string;
  userId: string;
  user: Person;
}

export function mayDeletePost(post: Pick<Post, "authorId">, member: { userId: string; role: Role }): boolean {
  return post.authorId === member.userId || member.role === "guardian";
}

const POST_TEXT = { label: "A post", max: MAX_CHARACTERS.post, multiline: true };
const visiblePostText = requiredText(POST_TEXT);
const NOTHING_TO_POST = { path: ["body"], error: "A post cannot be blank. Write something or add a photo" };

function hasWords(body: string): boolean {
  return visiblePostText.safeParse(body).success;
}

/** A post as it is written, while its photo is still on the device. */
export const postDraftSchema = z
  .object({
    body: typedText(POST_TEXT),
    photo: z.object({ uri: z.string(), width: z.number(), height: z.number() }).nullable(),
  })
  .refine(({ body, photo }) => photo !== null || hasWords(body), NOTHING_TO_POST);
export type PostDraft = z.output<typeof postDraftSchema>;

export const newPostSchema = z
  .object({ body: typedText(POST_TEXT).default(""), photoUrl: photoUrlField.nullish(), clientId: clientId.optional() })
  .refine(({ body, photoUrl }) => Boolean(photoUrl) || hasWords(body), NOTHING_TO_POST);
export type NewPost = z.output<typeof newPostSchema>;

export const newCommentSchema = z.object({
  body: requiredText({ label: "A comment", max: MAX_CHARACTERS.comment, multiline: true }),
  clientId: clientId.optional(),
});
export type NewComment = z.output<typeof newCommentSchema>;
