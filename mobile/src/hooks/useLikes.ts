import type { Like, Post } from "@lullakin/contract";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { getLikes, sendLike } from "../api/oss";
import { tellFailure } from "./useAction";
import { replaceCachedPost } from "./usePosts";
import { useRead, type Read } from "./useRead";

export function useLikes({ id, groupId }: Post): Read<Like[]> {
  return useRead(["posts", groupId, "likes", id], () => getLikes(id));
}

/** My like, which shows at once and goes back if the server cannot be told. */
export function useMyLike(post: Post): { liked: boolean; count: number; toggle: () => void } {
  const client = useQueryClient();
  const { mutate, isPending, variables } = useMutation({
    // Quick taps reach the server in order.
    scope: { id: "likes" },
    mutationFn: ({ postId, liked }: { postId: string; liked: boolean }) => sendLike(postId, liked),
    onSuccess: (answer) => replaceCachedPost(client, answer),
    onError: tellFailure,
  });
  // A list reuses one card for other posts.
  const liked = isPending && variables.postId === post.id ? variables.liked : post.likedByMe;
  return {
    liked,
    count: post.likeCount + Number(liked) - Number(post.likedByMe),
    toggle: () => mutate({ postId: post.id, liked: !liked }),
  };
}
