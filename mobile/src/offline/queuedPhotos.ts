import { Directory, File, Paths } from "expo-file-system";
import { accountKey } from "../stores/storage";
import { randomId } from "../utils/randomId";

// The system may empty the cache folder, where a shrunk photo first lies, but not this one.
function folderOf(userId: string): Directory {
  return new Directory(Paths.document, accountKey(userId, "photos"));
}

/** Keeps a photo until its post is sent. Returns a name and not a path, since iOS moves the app's folder in updates. */
export async function keepQueuedPhoto(userId: string, uri: string): Promise<string> {
  const source = new File(uri);
  const name = randomId() + source.extension;
  const folder = folderOf(userId);
  folder.create({ intermediates: true, idempotent: true });
  await source.copy(new File(folder, name));
  return name;
}

/** An address to draw or upload the photo from; null if the device has lost it. */
export function locateQueuedPhoto(userId: string, name: string): Promise<string | null> {
  const file = new File(folderOf(userId), name);
  return Promise.resolve(file.exists ? file.uri : null);
}

function remove(entry: File | Directory): Promise<void> {
  if (entry.exists) entry.delete();
  return Promise.resolve();
}

export function dropQueuedPhoto(userId: string, name: string): Promise<void> {
  return remove(new File(folderOf(userId), name));
}

export function wipeQueuedPhotos(userId: string): Promise<void> {
  return remove(folderOf(userId));
}
