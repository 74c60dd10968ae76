import supertest from "supertest";
import { apiRoutes } from "../src/routes";
import { eventually } from "./support/eventually";
import { uploadPicture } from "./support/pictures";
import { withWorld } from "./support/world";

const world = withWorld();

describe("the profile", () => {
  it("saves a theme and refuses one that does not exist", async () => {
    const nora = await world.signUp("Nora");
    await nora.patch("/me", { themeId: "lagoon" }).expect(200);
    const refused = await nora.patch("/me", { themeId: "neon" }).expect(400);
    expect(refused.body.error.message).toBe("themeId must be one of default, sunset, lagoon, meadow");
    expect((await nora.get("/me")).body.user.themeId).toBe("lagoon");
  });

  it("keeps its photo through other changes, until it is set to null", async () => {
    const nora = await world.signUp("Nora");
    const photoUrl = await uploadPicture(nora);
    expect((await nora.patch("/me", { photoUrl })).body.user.photoUrl).toBe(photoUrl);
    expect((await nora.patch("/me", { displayName: "Nora B" })).body.user.photoUrl).toBe(photoUrl);
    expect((await nora.patch("/me", { photoUrl: null })).body.user.photoUrl).toBeNull();
  });

  it("tells the person's groups of a new name, but not of a new theme, and tells no outsider", async () => {
    const { nora, mia } = await world.family();
    const [member, outsider] = [await nora.connect(), await (await world.signUp("Stranger")).connect()];
    await mia.patch("/me", { themeId: "sunset" }).expect(200);
    await mia.patch("/me", { displayName: "Aunt Mia" }).expect(200);
    const signal = { groupId: null, topics: expect.arrayContaining(["members", "chat", "posts", "inbox"]) };
    await eventually(() => expect(member.heard).toEqual([["changed", signal]]));
    expect(outsider.heard).toEqual([]);
  });

  it("lets no route set isPro", async () => {
    const nora = await world.signUp("Nora");
    const claim = { isPro: true, is_pro: true, user: { isPro: true }, displayName: "Nora", name: "Home" };
    for (const [method, path] of apiRoutes.filter(([method]) => method !== "delete")) {
      const { status } = await nora.call(method, `${path.replace(":id", nora.id)}?isPro=true`, claim);
      expect(status).toBeLessThan(500);
    }
    await nora.post("/dev/purchase").expect(404);
    expect((await nora.get("/me").expect(200)).body.user.isPro).toBe(false);
  });
});

describe("the app's config", () => {
  it("holds a Sentry DSN only on a server that was given one, and needs no session", async () => {
    const sentryDsn = "https://key@sentry.example/7";
    const configAt = async (url) => (await supertest(url).get("/api/app-config").expect(200)).body.config;
    expect(await configAt(world.url)).toEqual({ sentryDsn: null });
    expect(await configAt(await world.addServer({ sentryDsn }))).toEqual({ sentryDsn });
  });
});
