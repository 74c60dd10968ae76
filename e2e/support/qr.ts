import { readFileSync } from "node:fs";
import { writeFile } from "node:fs/promises";
import QRCode from "qrcode";
import sharp from "sharp";
import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader";

// Without wasmBinary, the library downloads its decoder from a CDN.
prepareZXingModule({ overrides: { wasmBinary: readFileSync(require.resolve("zxing-wasm/reader/zxing_reader.wasm")) } });

/** Decodes a dark-on-light QR, and measures the white border to its left in modules. */
export async function decodeQr(image: Buffer | string) {
  const { data, info } = await sharp(image).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  const [qr] = await readBarcodes(
    { data, width: info.width, height: info.height },
    { formats: ["QRCode"], tryInvert: false },
  );
  const { topLeft, topRight } = qr.position;
  const modulePixels = (topRight.x - topLeft.x) / (17 + 4 * Number(qr.version));
  const rowOffset = Math.round(topLeft.y + 3 * modulePixels) * info.width;
  let borderStartX = topLeft.x - 2;
  while (borderStartX > 0 && data[(rowOffset + borderStartX - 1) * 4] === 255) borderStartX--;
  return { text: qr.text, borderModules: (topLeft.x - borderStartX) / modulePixels };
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
