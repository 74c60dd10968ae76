import { File } from "expo-file-system";

/** What a form takes for the photo at this address. */
export function photoFormPart(uri: string): Promise<Blob> {
  // React Native reads the file itself from this description. The server goes by the bytes, not by the type.
  return Promise.resolve({ uri, name: "photo", type: "application/octet-stream" } as unknown as Blob);
}

/** Frees a working copy that the picker or the shrinking made. */
export function releasePhotoFile(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}
