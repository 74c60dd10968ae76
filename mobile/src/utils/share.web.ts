import { setStringAsync } from "expo-clipboard";
import { Share } from "react-native";
import { download } from "./download.web";

export const EXPORT_SCALE: number = 3;

export async function shareText(message: string): Promise<"offered" | "copied"> {
  try {
    await Share.share({ message });
    return "offered";
  } catch (fault) {
    if (fault instanceof DOMException && fault.name === "AbortError") return "offered";
    // Many desktop browsers have no share sheet.
    if (!(await setStringAsync(message))) throw fault;
    return "copied";
  }
}

export function sharePng(base64: string, fileName: string): Promise<void> {
  download(`data:image/png;base64,${base64}`, fileName);
  return Promise.resolve();
}
