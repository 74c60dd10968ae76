import sharp from "sharp";
import type { Actor } from "./world";

export function plainPicture(width = 40, height = 30, background = "tomato") {
  return sharp({ create: { width, height, channels: 3, background } });
}

export function sendFile(actor: Actor, bytes: Buffer, field = "photo") {
  return actor.post("/photos").attach(field, bytes, "photo.jpg");
}

/** Uploads a small picture and returns its photoUrl. */
export async function uploadPicture(actor: Actor) {
  return (await sendFile(actor, await plainPicture().jpeg().toBuffer()).expect(201)).body.photoUrl;
}

export function openPhoto(actor: Actor, photoUrl: string) {
  return actor.get(photoUrl.replace("/api", ""));
}
