import { writeFile } from "node:fs/promises";
import jsQR from "jsqr";
import QRCode from "qrcode";
import sharp from "sharp";

/** Decodes a dark-on-light QR, and measures the white border to its left in modules. */
export async function decodeQr(image: Buffer | string) {
  const { data, info } = await sharp(image).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  const qr = jsQR(new Uint8ClampedArray(data), info.width, info.height, { inversionAttempts: "dontInvert" });
  const { topLeftCorner, topRightCorner } = qr.location;
  const modulePixels = (topRightCorner.x - topLeftCorner.x) / (17 + 4 * qr.version);
  const row = Math.round(topLeftCorner.y + 3 * modulePixels) * info.width;
  let edge = Math.round(topLeftCorner.x) - 2;
  while (edge > 0 && data[(row + edge - 1) * 4] === 255) edge--;
  return { text: qr.data, borderModules: (topLeftCorner.x - edge) / modulePixels };
}

/** Writes a one-frame video of a QR for Chromium's fake camera. */
export async function filmQr(text: string, file: string) {
  const frame = await sharp(await QRCode.toBuffer(text, { scale: 10 }))
    .resize(640, 480, { fit: "contain", background: "white" })
    .removeAlpha()
    .greyscale()
    .raw()
    .toBuffer();
  const neutralColour = Buffer.alloc(frame.length / 2, 128);
  await writeFile(file, [Buffer.from("YUV4MPEG2 W640 H480 F10:1 Ip A1:1 C420jpeg\nFRAME\n"), frame, neutralColour]);
}
