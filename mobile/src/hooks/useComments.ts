import type { NewComment, Post, PostComment } from "@lullakin/contract";
import { useRef } from "react";
import { getComments, postComment } from "../api/oss";
import { randomId } from "../utils/randomId";
import { useAction, type Action } from "./useAction";
import { usePagedRead, type PagedRead } from "./useRead";

/** Newest first. */
export function useComments({ id, groupId }: Post): PagedRead<PostComment> {
  return usePagedRead(["posts", groupId, "comments", id], (cursor) => getComments(id, cursor));
}

export function useAddComment(postId: string): Action<string, PostComment> {
  // A try whose answer was lost may have arrived, so the same text goes again under the same clientId.
  const unanswered = useRef<NewComment | null>(null);
  return useAction(
    async (body: string) => {
      if (unanswered.current?.body !== body) unanswered.current = { body, clientId: randomId() };
      const comment = await postComment(postId, unanswered.current);
      unanswered.current = null;
      return comment;
    },
    ["posts"],
  );
}
