import type { PhotoSize } from "@lullakin/contract";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import type { ImagePickerAsset } from "expo-image-picker";

export interface LocalPhoto extends PhotoSize {
  uri: string;
}

// As a JPEG, their transparent parts would turn black on Android and in browsers. The server makes them white.
const MAY_BE_TRANSPARENT = /png|gif|webp|svg|avif|tiff/;

/** Fits a picked photo within a square. Every picker reports the size as seen, after any rotation. */
export async function shrinkPhoto(picked: ImagePickerAsset, side: number): Promise<LocalPhoto> {
  const work = ImageManipulator.manipulate(picked.uri);
  if (Math.max(picked.width, picked.height) > side) {
    work.resize(picked.width > picked.height ? { width: side } : { height: side });
  }
  const image = await work.renderAsync().finally(() => work.release());
  const format = MAY_BE_TRANSPARENT.test(picked.mimeType ?? "") ? SaveFormat.PNG : SaveFormat.JPEG;
  const { uri, width, height } = await image.saveAsync({ format, compress: 0.85 }).finally(() => image.release());
  return { uri, width, height };
}
