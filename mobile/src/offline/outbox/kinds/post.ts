import type { PhotoSize } from "@lullakin/contract";
import { RequestFailure, refusedWith } from "../../../api/failure";
import { submitPost } from "../../../api/oss";
import { postPhoto } from "../../../api/photos";
import { i18n } from "../../../i18n";
import { dropQueuedPhoto, locateQueuedPhoto } from "../../queuedPhotos";
import { untilReadAgain } from "../../untilRead";
import type { Courier, OutboxKind } from "../kind";

export interface QueuedPhoto extends PhotoSize {
  name: string;
}

export interface PostPayload {
  body: string;
  photo?: QueuedPhoto;
}

async function upload({ name }: QueuedPhoto, { userId, request }: Courier): Promise<string> {
  const uri = await locateQueuedPhoto(userId, name);
  if (!uri) throw new RequestFailure(400, { code: "PHOTO_MISSING", message: i18n.t("oss:photo.lost") });
  return postPhoto(uri, request);
}

export const postKind: OutboxKind<PostPayload> = {
  async deliver({ clientId, groupId, payload: { body, photo } }, courier) {
    // Uploaded on every try, because the server may have swept the last try's copy.
    const photoUrl = photo && (await upload(photo, courier));
    await submitPost(groupId, { clientId, body, photoUrl }, courier.request).catch((fault: unknown) => {
      if (!refusedWith(fault, "POST_DELETED")) throw fault;
    });
  },
  relist: ({ groupId }, { client }) => untilReadAgain(client, groupId, ["posts"]),
  async cleanUp({ payload: { photo } }, userId) {
    if (photo) await dropQueuedPhoto(userId, photo.name);
  },
  summarize: ({ body }) => body,
};
