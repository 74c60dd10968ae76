export function photoUrlOf(photoId: string | null): string | null {
  return photoId && `/api/photos/${photoId}`;
}
