import { del, get, keys, set } from "idb-keyval";
import { accountKey } from "../stores/storage";
import { randomId } from "../utils/randomId";

const openAddresses = new Map<string, string>();

function keyOf(userId: string, name: string): string {
  return accountKey(userId, `photos/${name}`);
}

export async function keepQueuedPhoto(userId: string, uri: string): Promise<string> {
  const name = randomId();
  // Safari's private windows cannot store a Blob.
  await set(keyOf(userId, name), await (await fetch(uri)).arrayBuffer());
  return name;
}

export async function locateQueuedPhoto(userId: string, name: string): Promise<string | null> {
  const key = keyOf(userId, name);
  const bytes = await get<ArrayBuffer>(key);
  if (!bytes) return null;
  const address = openAddresses.get(key) ?? URL.createObjectURL(new Blob([bytes]));
  openAddresses.set(key, address);
  return address;
}

async function remove(key: string): Promise<void> {
  await del(key);
  const address = openAddresses.get(key);
  if (address) URL.revokeObjectURL(address);
  openAddresses.delete(key);
}

export function dropQueuedPhoto(userId: string, name: string): Promise<void> {
  return remove(keyOf(userId, name));
}

export async function wipeQueuedPhotos(userId: string): Promise<void> {
  const stored = await keys<string>();
  await Promise.all(stored.filter((key) => key.startsWith(keyOf(userId, ""))).map(remove));
}
