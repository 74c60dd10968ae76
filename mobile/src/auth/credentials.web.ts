import { deviceKey, readStored, writeStored } from "../stores/storage";
import type { Credentials } from "./credentials";

const KEY = deviceKey("credentials");

export function readCredentials(): Promise<Credentials | null> {
  return readStored(KEY);
}

export function writeCredentials(credentials: Credentials | null): Promise<void> {
  return writeStored(KEY, credentials);
}

/** Hears another tab sign in or out. */
export function watchCredentials(onChange: () => void): () => void {
  function hear({ key }: StorageEvent): void {
    if (key === KEY) onChange();
  }
  addEventListener("storage", hear);
  return () => removeEventListener("storage", hear);
}
