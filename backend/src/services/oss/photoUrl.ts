import { photoUrlField } from "@lullakin/contract";
import { readInput } from "../../utils/refusal";

const PHOTOS_PATH = "/api/photos/";

export function photoUrlOf(photoId: string | null): string | null {
  return photoId && PHOTOS_PATH + photoId;
}

export function photoIdOf(photoUrl: string): string {
  return readInput(photoUrlField, photoUrl).slice(PHOTOS_PATH.length);
}
