import { dropSession } from "../stores/session";
import { wipeAccountStorage } from "../stores/storage";
import { showAddress } from "../utils/address";
import { forgetImages } from "./forgetImages";
import { wipeQueuedPhotos } from "./queuedPhotos";

/** Returns to Welcome and leaves nothing of the account on this device. */
export async function forgetAccount(userId: string): Promise<void> {
  await dropSession(null);
  await Promise.all([wipeAccountStorage(userId), wipeQueuedPhotos(userId), forgetImages()]);
  showAddress("/");
}
