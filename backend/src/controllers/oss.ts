import { newCommentSchema, newPostSchema } from "@lullakin/contract";
import { addComment, listComments } from "../services/oss/comments";
import { listPosts, showPost } from "../services/oss/feed";
import { listLikes, setLike } from "../services/oss/likes";
import { erasePost, publishPost } from "../services/oss/posts";
import { pageQuerySchema } from "../utils/paging";
import { readInput } from "../utils/refusal";
import { pathId, type Call } from "./call";

export async function list({ context, caller, req, res }: Call): Promise<void> {
  res.json(await listPosts(context, caller, pathId(req), readInput(pageQuerySchema, req.query).cursor));
}

export async function create({ context, caller, req, res }: Call): Promise<void> {
  const post = await publishPost(context, caller.user.id, pathId(req), readInput(newPostSchema, req.body));
  res.status(201).json({ post });
}

export async function show({ context, caller, req, res }: Call): Promise<void> {
  res.json({ post: await showPost(context, caller, pathId(req)) });
}

export async function erase({ context, caller, req, res }: Call): Promise<void> {
  await erasePost(context, caller.user.id, pathId(req));
  res.status(204).end();
}

export async function showComments({ context, caller, req, res }: Call): Promise<void> {
  res.json(await listComments(context, caller, pathId(req), readInput(pageQuerySchema, req.query).cursor));
}

export async function createComment({ context, caller, req, res }: Call): Promise<void> {
  const comment = await addComment(context, caller.user.id, pathId(req), readInput(newCommentSchema, req.body));
  res.status(201).json({ comment });
}

export async function showLikes({ context, caller, req, res }: Call): Promise<void> {
  res.json({ likes: await listLikes(context, caller, pathId(req)) });
}

export async function like({ context, caller, req, res }: Call): Promise<void> {
  res.status(201).json({ post: await setLike(context, caller.user.id, pathId(req), true) });
}

export async function unlike({ context, caller, req, res }: Call): Promise<void> {
  res.json({ post: await setLike(context, caller.user.id, pathId(req), false) });
}
