import { untilReadAgain } from "../../untilRead";
import type { OutboxKind } from "../kind";

export interface PostPayload {
  body: string;
  photoUrl?: string;
}

export const postKind: OutboxKind<PostPayload> = {
  deliver: ({ clientId, groupId, payload }, { request }) =>
    request("post", `/groups/${groupId}/posts`, { data: { ...payload, clientId } }),
  relist: ({ groupId }, { client }) => untilReadAgain(client, groupId, ["posts"]),
  summarize: ({ body }) => body,
};
