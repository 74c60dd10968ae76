import { promisify } from "node:util";
import { PHOTO_LIMITS } from "@lullakin/contract";
import multer from "multer";
import { readPhoto } from "../services/oss/photoAccess";
import { storeUpload } from "../services/oss/photos";
import { photoUrlOf } from "../services/oss/photoUrl";
import { Refusal } from "../utils/refusal";
import { pathId, type Call } from "./call";

const readForm = promisify(
  multer({ limits: { fileSize: PHOTO_LIMITS.bytes, files: 1, parts: 10, fieldSize: 1024 } }).single("photo"),
);

export async function upload({ context, caller, req, res }: Call): Promise<void> {
  await readForm(req, res).catch((fault: unknown) => {
    const tooLarge = fault instanceof multer.MulterError && fault.code === "LIMIT_FILE_SIZE";
    throw new Refusal(tooLarge ? "PHOTO_TOO_LARGE" : "PHOTO_MISSING");
  });
  if (!req.file) throw new Refusal("PHOTO_MISSING");
  res.status(201).json({ photoUrl: photoUrlOf(await storeUpload(context, caller.user.id, req.file.buffer)) });
}

export async function show({ context, caller, req, res }: Call): Promise<void> {
  const jpeg = await readPhoto(context, caller, pathId(req));
  // A browser may reuse it, but only for the session that was allowed to see it.
  res.set("Cache-Control", "private, max-age=86400, immutable").vary("Authorization").type("jpeg").send(jpeg);
}
