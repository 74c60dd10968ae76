import { PHOTO_LIMITS, type PhotoSize } from "@lullakin/contract";
import sharp from "sharp";
import { Refusal } from "../../utils/refusal";

// No upload is decoded twice, and the cache retains the buffers of a progressive JPEG.
sharp.cache(false);

// Checked first, because sharp parses a whole SVG document just to name its format.
const JPEG_PNG_OR_WEBP = /^(ffd8ff|89504e47|52494646.{8}57454250)/;

function refuseAsDamaged(): never {
  throw new Refusal("PHOTO_DAMAGED");
}

/** Turns an upload into an upright sRGB JPEG. sharp writes no metadata unless it is asked to. */
export async function reencodePhoto(upload: Buffer): Promise<PhotoSize & { jpeg: Buffer }> {
  if (!JPEG_PNG_OR_WEBP.test(upload.toString("hex", 0, 12))) throw new Refusal("NOT_A_PHOTO");
  // The default also fails on warnings, which whole pictures from some cameras raise.
  const image = sharp(upload, { failOn: "error", limitInputPixels: false });
  const { width, height } = await image.metadata().catch(refuseAsDamaged);
  if (width * height > PHOTO_LIMITS.pixels) throw new Refusal("PHOTO_TOO_MANY_PIXELS");
  const { data, info } = await image
    .autoOrient()
    .resize(PHOTO_LIMITS.side, PHOTO_LIMITS.side, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg({ quality: 82 })
    .toBuffer({ resolveWithObject: true })
    .catch(refuseAsDamaged);
  return { jpeg: data, width: info.width, height: info.height };
}
