import AsyncStorage from "@react-native-async-storage/async-storage";

/** The version of the stored shapes. A release that changes one reads the old keys and writes new ones. */
const ROOT = "lullakin/v1";

export function deviceKey(name: string): string {
  return `${ROOT}/device/${name}`;
}

export function accountKey(userId: string, name: string): string {
  return `${ROOT}/account/${userId}/${name}`;
}

export async function readStored<Value>(key: string): Promise<Value | null> {
  const text = await AsyncStorage.getItem(key);
  return text === null ? null : (JSON.parse(text) as Value);
}

export function writeStored(key: string, value: unknown): Promise<void> {
  return value === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, JSON.stringify(value));
}

export async function keysUnder(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function wipeAccountStorage(userId: string): Promise<void> {
  await AsyncStorage.multiRemove(await keysUnder(accountKey(userId, "")));
}
