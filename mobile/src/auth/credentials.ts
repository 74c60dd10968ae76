import * as SecureStore from "expo-secure-store";

const KEY = "lullakin.v1.credentials";
// Readable when a notification wakes the app on a locked phone, and never copied to another device.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export interface Credentials {
  userId: string;
  token: string;
}

export async function readCredentials(): Promise<Credentials | null> {
  const text = await SecureStore.getItemAsync(KEY, OPTIONS);
  return text ? (JSON.parse(text) as Credentials) : null;
}

export function writeCredentials(credentials: Credentials | null): Promise<void> {
  return credentials
    ? SecureStore.setItemAsync(KEY, JSON.stringify(credentials), OPTIONS)
    : SecureStore.deleteItemAsync(KEY, OPTIONS);
}

/** Only one copy of the app runs on a phone, so nothing else can change them. */
export function watchCredentials(_onChange: () => void): () => void {
  return () => undefined;
}
