import type { Post, PostDraft } from "@lullakin/contract";
import type { InfiniteData, QueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { deletePost, getPost, getPosts } from "../api/oss";
import { dropQueuedPhoto, keepQueuedPhoto, locateQueuedPhoto } from "../offline/queuedPhotos";
import type { ReadKey } from "../offline/readCache";
import { useAction, type Action } from "./useAction";
import { useMe } from "./useMe";
import { useSendLater } from "./useOutbox";
import { usePagedRead, useRead, type Page, type PagedRead, type Read } from "./useRead";

const feedKey = (groupId: string): ReadKey => ["posts", groupId, "feed"];
// No group id, because a link can open a post of any group.
const postKey = (postId: string): ReadKey => ["posts", null, "post", postId];

export function useFeed(groupId: string): PagedRead<Post> {
  return usePagedRead(feedKey(groupId), (cursor) => getPosts(groupId, cursor));
}

/** The feed's copy stands in while it is the fresher one, so a post opens at once and offline. */
export function usePost(groupId: string, postId: string): Pick<Read<Post>, "data" | "error" | "refetch"> {
  const { data, dataUpdatedAt, error, refetch } = useRead(postKey(postId), () => getPost(postId));
  const feed = useFeed(groupId);
  const listed = feed.dataUpdatedAt > dataUpdatedAt ? feed.data?.find(({ id }) => id === postId) : undefined;
  return { data: listed ?? data, error, refetch };
}

export function replaceCachedPost(client: QueryClient, post: Post): void {
  function replaceIn(page: Page<Post>): Page<Post> {
    return { ...page, items: page.items.map((item) => (item.id === post.id ? post : item)) };
  }
  client.setQueryData<Post>(postKey(post.id), (cached) => cached && post);
  client.setQueryData<InfiniteData<Page<Post>>>(
    feedKey(post.groupId),
    (feed) => feed && { ...feed, pages: feed.pages.map(replaceIn) },
  );
}

/** The returned function resolves once the post and its photo are safe on this device. */
export function useQueuePost(groupId: string): (draft: PostDraft) => Promise<void> {
  const { id: userId } = useMe();
  const sendLater = useSendLater("post", groupId);
  return async ({ body, photo }) => {
    if (!photo) return sendLater({ body });
    const { uri, ...size } = photo;
    const name = await keepQueuedPhoto(userId, uri);
    await sendLater({ body, photo: { name, ...size } }).catch(async (fault: unknown) => {
      await dropQueuedPhoto(userId, name);
      throw fault;
    });
  };
}

export function useQueuedPhotoUri(name: string): string | null {
  const { id: userId } = useMe();
  const [uri, setUri] = useState<string | null>(null);
  useEffect(() => {
    locateQueuedPhoto(userId, name).then(setUri, () => setUri(null));
  }, [userId, name]);
  return uri;
}

/** `onDeleted` runs before the reads are refreshed, so a screen can leave before it shows that its post is gone. */
export function useDeletePost(onDeleted: () => void): Action<string> {
  return useAction((postId: string) => deletePost(postId).then(onDeleted), ["posts"]);
}
