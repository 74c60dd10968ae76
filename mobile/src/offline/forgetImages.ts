import { Image } from "expo-image";

/** expo-image cannot drop single entries, so all go and the rest are fetched again. */
export async function forgetImages(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
