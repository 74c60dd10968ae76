import { getRandomBytes } from "expo-crypto";

// Browsers withhold randomUUID from plain-http pages.
export function randomId(): string {
  return Array.from(getRandomBytes(16), (byte) => byte.toString(16).padStart(2, "0")).join("");
}
