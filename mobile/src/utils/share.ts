import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

/** How much larger than its layout a drawing must be to export sharply. A phone applies its own pixel density. */
export const EXPORT_SCALE: number = 1;

export async function shareText(message: string): Promise<"offered" | "copied"> {
  await Share.share({ message });
  return "offered";
}

export async function sharePng(base64: string, fileName: string): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(base64, { encoding: "base64" });
  await shareAsync(file.uri, { mimeType: "image/png", UTI: "public.png" });
}
