import { HOUR_MS, PHOTO_LIMITS } from "@lullakin/contract";
import sharp from "sharp";
import supertest from "supertest";
import { ossJobs } from "../src/jobs/oss";
import { openPhoto, plainPicture, sendFile, uploadPicture } from "./support/pictures";
import { withWorld } from "./support/world";

const world = withWorld();
let nora;
beforeEach(async () => {
  nora = await world.signUp("Nora");
});

async function stored(bytes) {
  const { photoUrl } = (await sendFile(nora, await bytes).expect(201)).body;
  return sharp((await openPhoto(nora, photoUrl).expect(200).expect("Content-Type", "image/jpeg")).body);
}

/** Each channel rounded to off or on, since JPEG shifts colours a little. */
async function colourAt(image, left, top) {
  const pixel = await image.clone().extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  return [...pixel].map((channel) => Math.round(channel / 255));
}

function busyPicture() {
  const pixels = Buffer.from(Array.from({ length: 300 * 300 * 3 }, (_, index) => (index * index) % 251));
  return sharp(pixels, { raw: { width: 300, height: 300, channels: 3 } });
}

async function firstHalf(image) {
  const whole = await image.toBuffer();
  return whole.subarray(0, whole.length / 2);
}

const ownPhotos = () => world.query("select id from photos where owner_id = $1", [nora.id]);

describe("a stored photo", () => {
  it("is upright and has lost its location and other metadata", async () => {
    const blueHalf = await plainPicture(40, 40, "blue").png().toBuffer();
    const sideways = await plainPicture(80, 40, "red")
      .composite([{ input: blueHalf, left: 40, top: 0 }])
      .withMetadata({ orientation: 6 })
      .withExif({ IFD0: { Artist: "Nora Berg" }, IFD3: { GPSLatitudeRef: "N", GPSLatitude: "59/1 54/1 50/1" } })
      .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">Maple Street</x:xmpmeta>')
      .jpeg()
      .toBuffer();
    const before = await sharp(sideways).metadata();
    expect([before.orientation, before.exif.includes("Nora Berg"), before.xmp.includes("Maple")]).toEqual([
      6,
      true,
      true,
    ]);

    const image = await stored(sideways);
    const { width, height, orientation, exif, xmp, iptc, icc } = await image.metadata();
    expect({ width, height, orientation, exif, xmp, iptc, icc }).toEqual({ width: 40, height: 80 });
    expect(await colourAt(image, 20, 10)).toEqual([1, 0, 0]);
    expect(await colourAt(image, 20, 70)).toEqual([0, 0, 1]);
  });

  it.each([
    ["jpeg", 4000, 3000, 1600, 1200],
    ["png", 1000, 3200, 500, 1600],
    ["webp", 800, 600, 800, 600],
    ["png", 9000, 1, 1600, 1],
  ])("turns a %s of %i × %i into a JPEG of %i × %i", async (format, fromWidth, fromHeight, width, height) => {
    const image = await stored(plainPicture(fromWidth, fromHeight).toFormat(format).toBuffer());
    expect(await image.metadata()).toMatchObject({ format: "jpeg", width, height });
  });

  it("is white where a PNG was transparent", async () => {
    const clear = sharp({ create: { width: 20, height: 20, channels: 4, background: "transparent" } });
    expect(await colourAt(await stored(clear.png().toBuffer()), 10, 10)).toEqual([1, 1, 1]);
  });

  it("keeps the colours of a CMYK JPEG", async () => {
    const image = await stored(plainPicture(20, 20, "red").toColourspace("cmyk").jpeg().toBuffer());
    expect(await image.metadata()).toMatchObject({ space: "srgb", channels: 3 });
    expect(await colourAt(image, 10, 10)).toEqual([1, 0, 0]);
  });

  it("may come from a camera that leaves stray bytes between a JPEG's segments", async () => {
    const whole = await plainPicture(20, 20, "red").jpeg().toBuffer();
    const scanStart = whole.indexOf("ffda", 0, "hex");
    const image = await stored(
      Buffer.concat([whole.subarray(0, scanStart), Buffer.alloc(2), whole.subarray(scanStart)]),
    );
    expect(await colourAt(image, 10, 10)).toEqual([1, 0, 0]);
  });
});

describe("an upload", () => {
  it.each([
    ["text", () => Buffer.from("Not a picture"), 415, "NOT_A_PHOTO"],
    ["an empty file", () => Buffer.alloc(0), 415, "NOT_A_PHOTO"],
    ["SVG", () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 415, "NOT_A_PHOTO"],
    ["HEIC", () => Buffer.from("\0\0\0\x18ftypheic\0\0\0\0mif1heic"), 415, "NOT_A_PHOTO"],
    ["GIF", () => plainPicture().gif().toBuffer(), 415, "NOT_A_PHOTO"],
    ["half a JPEG", () => firstHalf(busyPicture().jpeg()), 400, "PHOTO_DAMAGED"],
    ["half a PNG", () => firstHalf(busyPicture().png()), 400, "PHOTO_DAMAGED"],
    ["half a WebP", () => firstHalf(busyPicture().webp()), 400, "PHOTO_DAMAGED"],
    ["only the start of a JPEG", () => Buffer.from("ffd8ff", "hex"), 400, "PHOTO_DAMAGED"],
  ])("of %s is refused and not kept", async (_title, make, status, code) => {
    expect((await sendFile(nora, await make()).expect(status)).body.error.code).toBe(code);
    expect(await ownPhotos()).toEqual([]);
  });

  it("may be 10 MB and not a byte more", async () => {
    const small = await plainPicture().jpeg().toBuffer();
    await sendFile(nora, Buffer.concat([small], PHOTO_LIMITS.bytes)).expect(201);
    const refused = await sendFile(nora, Buffer.concat([small], PHOTO_LIMITS.bytes + 1)).expect(413);
    expect(refused.body.error.message).toBe("A photo can be at most 10 MB");
  });

  it("may be 50 megapixels and not a row more", async () => {
    await sendFile(nora, await plainPicture(10_000, 5000).jpeg().toBuffer()).expect(201);
    const refused = await sendFile(nora, await plainPicture(10_000, 5001).jpeg().toBuffer()).expect(413);
    expect(refused.body.error.message).toBe("A photo can be at most 50 megapixels");
  });

  it("must be one file in the field photo, from someone signed in", async () => {
    const bytes = await plainPicture().jpeg().toBuffer();
    const answers = await Promise.all([
      sendFile(nora, bytes, "picture"),
      sendFile(nora, bytes).attach("photo", bytes, "second.jpg"),
      nora.post("/photos", { photo: "text" }),
      nora.post("/photos").type("multipart/form-data").send("no boundary"),
      nora.post("/photos").type("multipart/form-data; boundary=x").send("--x\r\nContent-Disposition: form-da"),
    ]);
    expect(answers.map(({ body }) => body.error.code)).toEqual(Array(5).fill("PHOTO_MISSING"));
    await supertest(world.url).post("/api/photos").attach("photo", bytes, "photo.jpg").expect(401);
    expect(await ownPhotos()).toEqual([]);
  });
});

describe("unused uploads", () => {
  it("are capped for each person, and the oldest gives way", async () => {
    const mia = await world.signUp("Mia");
    const [mias, oldest] = [await uploadPicture(mia), await uploadPicture(nora)];
    world.advance(1000);
    await Promise.all(Array.from({ length: PHOTO_LIMITS.unusedUploads }, () => uploadPicture(nora)));
    expect(await ownPhotos()).toHaveLength(PHOTO_LIMITS.unusedUploads);
    await openPhoto(nora, oldest).expect(404);
    await openPhoto(mia, mias).expect(200);
  });

  it("are swept after a day, while photos in use stay", async () => {
    const { group, mia } = await world.family();
    const [unused, posted, avatar] = await Promise.all([1, 2, 3].map(() => uploadPicture(mia)));
    await mia.post(`/groups/${group.id}/posts`, { photoUrl: posted }).expect(201);
    await mia.patch("/me", { photoUrl: avatar }).expect(200);
    world.advance(HOUR_MS);
    const recent = await uploadPicture(mia);
    world.advance(23 * HOUR_MS);

    await ossJobs.find(({ repeats }) => repeats).run(world.context, undefined);
    await openPhoto(mia, unused).expect(404);
    for (const kept of [posted, avatar, recent]) await openPhoto(mia, kept).expect(200);
  });
});

test("an upload leaves no decoded image in sharp's cache", async () => {
  await uploadPicture(nora);
  expect(sharp.cache().items.current).toBe(0);
});
