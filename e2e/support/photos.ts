import sharp from "sharp";
import { press } from "./screen";

export function drawing(width, height, sky = "#BFDDF5") {
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
      <rect width="100%" height="100%" fill="${sky}"/><circle cx="70%" cy="35%" r="12%" fill="#F7C04A"/>
      <ellipse cx="40%" cy="100%" rx="80%" ry="40%" fill="#4C9A63"/></svg>`),
  );
}

export async function choosePhoto(page, label, buffer, mimeType = "image/jpeg") {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), press(page, label)]);
  await chooser.setFiles({ name: "picture", mimeType, buffer: await buffer });
}

export const picture = (page, name) => page.locator(`img[alt="${name}"]`).filter({ visible: true });

export function queuedPhotoCount(page) {
  return page.evaluate(async () => {
    const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await done(indexedDB.open("keyval-store"));
    return done(database.transaction("keyval").objectStore("keyval").count());
  });
}
