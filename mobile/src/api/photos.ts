import { MINUTE_MS } from "@lullakin/contract";
import { photoFormPart } from "../utils/photoFile";
import { request } from "./http";

// Long enough for one bar of signal.
const UPLOAD_TIMEOUT_MS = 3 * MINUTE_MS;

/** Uploads a photo from this device and returns its photoUrl. */
export async function postPhoto(uri: string, send: typeof request = request): Promise<string> {
  const data = new FormData();
  data.append("photo", await photoFormPart(uri));
  return (await send<{ photoUrl: string }>("post", "/photos", { data, timeout: UPLOAD_TIMEOUT_MS })).photoUrl;
}
