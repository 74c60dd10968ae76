import type { Like, NewComment, NewPost, Paged, Post, PostComment } from "@lullakin/contract";
import { request } from "./http";

export async function getPosts(groupId: string, cursor: string | null): Promise<Paged & { items: Post[] }> {
  const page = await request<Paged & { posts: Post[] }>("get", `/groups/${groupId}/posts`, { params: { cursor } });
  return { items: page.posts, nextCursor: page.nextCursor };
}

export async function submitPost(groupId: string, data: NewPost, send: typeof request): Promise<void> {
  await send("post", `/groups/${groupId}/posts`, { data });
}

export async function getPost(postId: string): Promise<Post> {
  return (await request<{ post: Post }>("get", `/posts/${postId}`)).post;
}

export function deletePost(postId: string): Promise<void> {
  return request("delete", `/posts/${postId}`);
}

export async function getComments(postId: string, cursor: string | null): Promise<Paged & { items: PostComment[] }> {
  const options = { params: { cursor } };
  const page = await request<Paged & { comments: PostComment[] }>("get", `/posts/${postId}/comments`, options);
  return { items: page.comments, nextCursor: page.nextCursor };
}

export async function postComment(postId: string, data: NewComment): Promise<PostComment> {
  return (await request<{ comment: PostComment }>("post", `/posts/${postId}/comments`, { data })).comment;
}

export async function getLikes(postId: string): Promise<Like[]> {
  return (await request<{ likes: Like[] }>("get", `/posts/${postId}/likes`)).likes;
}

export async function sendLike(postId: string, liked: boolean): Promise<Post> {
  return (await request<{ post: Post }>(liked ? "post" : "delete", `/posts/${postId}/likes`)).post;
}
