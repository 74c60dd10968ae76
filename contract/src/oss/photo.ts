import { z } from "zod";

export const PHOTO_LIMITS = {
  /** The longer side of a stored photo, in pixels. */
  side: 1600,
  bytes: 10 * 1024 * 1024,
  pixels: 50_000_000,
  /** For one person. Another upload pushes out the oldest. */
  unusedUploads: 10,
} as const;

export interface PhotoSize {
  width: number;
  height: number;
}

const BAD_PHOTO_URL = "photoUrl must be the answer of a photo upload";

export const photoUrlField = z
  .string(BAD_PHOTO_URL)
  .regex(/^\/api\/photos\/[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/, BAD_PHOTO_URL);
